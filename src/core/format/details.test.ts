import { joinDetails } from './details';

describe('joinDetails', () => {
  it('leaves out absent details', () => {
    expect(joinDetails(['21:55', false, undefined, 'Indicative'])).toBe('21:55 · Indicative');
  });

  it('keeps a number with its unit', () => {
    expect(joinDetails(['21:55', '30 s'])).toBe('21:55 · 30\u00A0s');
  });
});
