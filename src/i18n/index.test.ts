import { t } from '.';

describe('without Intl.PluralRules, which Hermes lacks', () => {
  beforeEach(() => jest.replaceProperty(globalThis, 'Intl', { NumberFormat: Intl.NumberFormat }));
  afterEach(() => jest.restoreAllMocks());

  it.each([
    [0, '0 measurements'],
    [1, '1 measurement'],
    [1200, '1,200 measurements'],
  ])('words a count of %i as "%s"', (count, expected) => {
    expect(t('projects.measurementCount', { count })).toBe(expected);
  });
});
