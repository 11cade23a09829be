import fc from 'fast-check';

import { estimateLabelWidth, getPlotArea } from './plot-area';
import { getTimeLabels } from './time-axis';

const PLOT = getPlotArea({ width: 326, height: 200 });
const ANCHOR_FRACTIONS = { start: 0, middle: 0.5, end: 1 };

function getLabelTexts(startedAt: string, timeZone: string, toS: number): string[] {
  return getTimeLabels({ startedAt, timeZone }, { fromS: 0, toS }, PLOT).map(({ text }) => text);
}

describe('getTimeLabels', () => {
  it('labels 15 min in 5 min steps', () => {
    const texts = getLabelTexts('2027-01-10T21:55:00Z', 'Europe/London', 900);
    expect(texts).toEqual(['21:55', '22:00', '22:05', '22:10']);
  });

  it('shows seconds in a short window', () => {
    const texts = getLabelTexts('2027-01-10T21:55:03Z', 'Europe/London', 30);
    expect(texts).toEqual(['21:55:10', '21:55:20', '21:55:30']);
  });

  it('aligns to the hours of a zone with a half-hour offset', () => {
    const texts = getLabelTexts('2027-01-10T00:00:00Z', 'Asia/Kolkata', 86400);
    expect(texts).toEqual(['06:00', '12:00', '18:00', '00:00']);
  });

  it('skips the hour that daylight saving removes', () => {
    const texts = getLabelTexts('2027-03-28T00:00:00Z', 'Europe/London', 3 * 3600);
    expect(texts).toEqual(['00:00', '02:00', '03:00', '04:00']);
  });

  it('labels the start of a window that holds no whole second', () => {
    expect(getLabelTexts('2027-01-10T21:55:03.1Z', 'UTC', 0.5)).toEqual(['21:55:03']);
  });

  it('never overlaps labels', () => {
    const siteClock = { startedAt: '2027-01-10T21:55:03Z', timeZone: 'UTC' };
    const offsetS = fc.integer({ min: 1, max: 300_000 });
    const property = fc.property(offsetS, offsetS, (fromS, lengthS) => {
      let previousRight = 0;
      const labels = getTimeLabels(siteClock, { fromS, toS: fromS + lengthS }, PLOT);
      for (const { x, text, anchor } of labels) {
        const width = estimateLabelWidth(text.length);
        const left = x - width * ANCHOR_FRACTIONS[anchor];
        expect(left).toBeGreaterThan(previousRight);
        previousRight = left + width;
      }
    });
    fc.assert(property, { seed: 1 });
  });
});
