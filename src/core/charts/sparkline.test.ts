import { computeSparklinePath } from './sparkline';

describe('computeSparklinePath', () => {
  it('fills the height when the levels span more than 20 dB', () => {
    expect(computeSparklinePath([40, 80, 60], 102, 22)).toBe('M1,21L51,1L101,11');
  });

  it('keeps a 1 dB ripple within a twentieth of the height', () => {
    expect(computeSparklinePath([50, 51], 102, 22)).toBe('M1,21L101,20');
  });

  it('breaks the line where there is no data', () => {
    expect(computeSparklinePath([50, 50, null, 50, 50], 102, 22)).toBe('M1,21L26,21M76,21L101,21');
  });

  it('returns an empty path without levels', () => {
    expect(computeSparklinePath([null], 102, 22)).toBe('');
  });
});
