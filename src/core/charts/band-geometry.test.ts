import { computeBandGeometry } from './band-geometry';

const SIZE = { width: 326, height: 160 };
const BANDS = [
  { centerHz: 80, leq: 52 },
  { centerHz: 100, leq: 68 },
  { centerHz: 125, leq: undefined },
];

describe('computeBandGeometry', () => {
  it('draws no bar for a band without data', () => {
    const { bars } = computeBandGeometry({ ...SIZE, bands: BANDS });
    expect(bars.map(({ centerHz }) => centerHz)).toEqual([80, 100]);
  });

  it('ends a bar at its level', () => {
    const { bars, levelAxis } = computeBandGeometry({ ...SIZE, bands: BANDS });
    expect(bars[1].y).toBeCloseTo(levelAxis.getY(68));
  });

  it('flags the bands in tonesHz', () => {
    const { bars } = computeBandGeometry({ ...SIZE, bands: BANDS, tonesHz: [100] });
    expect(bars.map(({ isTone }) => isTone)).toEqual([false, true]);
  });

  it('fits the axis to both spectra', () => {
    const comparisonBands = [{ centerHz: 80, leq: 35 }];
    const { levelAxis } = computeBandGeometry({ ...SIZE, bands: BANDS, comparisonBands });
    expect(levelAxis.ticks[0].text).toBe('30');
  });
});
