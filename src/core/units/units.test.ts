import { convertToSi, formatQuantity } from '.';

describe('formatQuantity', () => {
  it.each([
    [1.5, 'speed', 'metric', '1.5 m/s'],
    [10, 'speed', 'imperial', '22.37 mph'],
    [-2, 'temperature', 'metric', '−2 °C'],
    [0, 'temperature', 'metric', '0 °C'],
    [10, 'temperature', 'imperial', '50 °F'],
    [100, 'length', 'metric', '100 m'],
    [1.524, 'length', 'imperial', '5 ft'],
  ] as const)('formats %d (%s, %s) as %s', (siValue, quantity, units, expected) => {
    expect(formatQuantity(siValue, quantity, units)).toBe(expected);
  });
});

describe('convertToSi', () => {
  it('applies the offset of the Fahrenheit scale', () => {
    expect(convertToSi(-40, 'temperature', 'imperial')).toBeCloseTo(-40);
  });
});
