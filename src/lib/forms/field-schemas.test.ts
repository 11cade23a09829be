import { createDecimalSchema, createOptionalDecimalSchema, nameFieldSchema } from './field-schemas';

const TEMPERATURE_RANGE = { min: -40, max: 60, unit: '°C' };

describe('createDecimalSchema', () => {
  const schema = createDecimalSchema(TEMPERATURE_RANGE);

  it.each([
    [' 1,5 ', 1.5],
    ['−40', -40],
    ['60', 60],
  ])('parses "%s" as %d', (text, expected) => {
    expect(schema.parse(text)).toBe(expected);
  });

  it.each([
    ['60.1', 'Enter −40 to 60 °C'],
    ['-40.1', 'Enter −40 to 60 °C'],
    ['warm', 'Enter a number from −40 to 60 °C'],
    ['', 'Enter a number from −40 to 60 °C'],
  ])('rejects "%s" with "%s"', (text, expectedMessage) => {
    expect(schema.safeParse(text).error?.issues[0].message).toBe(expectedMessage);
  });

  it('rejects a fraction when isInteger is set', () => {
    const result = createDecimalSchema({ min: 1, max: 9, isInteger: true }).safeParse('1.5');

    expect(result.error?.issues[0].message).toBe('Enter a whole number from 1 to 9');
  });
});

it('parses blank text as undefined in an optional decimal field', () => {
  expect(createOptionalDecimalSchema(TEMPERATURE_RANGE).parse(' ')).toBeUndefined();
});

it('trims a name before it checks the length', () => {
  const name = 'x'.repeat(80);

  expect(nameFieldSchema.parse(` ${name} `)).toBe(name);
});
