import { createLevelAxis, getLevelDomain } from './level-axis';

const getTickTexts = (minDb: number, maxDb: number, height: number) =>
  createLevelAxis({ minDb, maxDb }, { top: 0, bottom: height }).ticks.map(({ text }) => text);

describe('getLevelDomain', () => {
  it('extends outward to 10 dB steps', () => {
    expect(getLevelDomain([47.9, undefined, 78])).toEqual({ minDb: 40, maxDb: 80 });
  });

  it('keeps a steady level away from the edges', () => {
    expect(getLevelDomain([60])).toEqual({ minDb: 50, maxDb: 80 });
  });

  it('returns a finite domain without levels', () => {
    expect(getLevelDomain([undefined])).toEqual({ minDb: 30, maxDb: 80 });
  });
});

describe('createLevelAxis', () => {
  it('puts ticks 10 dB apart', () => {
    expect(getTickTexts(40, 80, 160)).toEqual(['40', '50', '60', '70', '80']);
  });

  it('puts ticks 20 dB apart when labels would touch', () => {
    expect(getTickTexts(20, 100, 100)).toEqual(['20', '40', '60', '80', '100']);
  });
});
