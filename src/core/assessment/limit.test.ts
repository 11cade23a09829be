import { getLimitExcessDb, isLimitExceeded } from './limit';

describe('the limit', () => {
  it('is not exceeded by a level that prints as the limit', () => {
    expect(isLimitExceeded(55.04, 55)).toBe(false);
  });

  it('is exceeded by a level that prints 0.1 dB above it', () => {
    expect(isLimitExceeded(55.06, 55)).toBe(true);
  });

  it('gives a negative excess below it', () => {
    expect(getLimitExcessDb(54.6, 55)).toBe(-0.4);
  });
});
