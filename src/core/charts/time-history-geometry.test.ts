import { readHistory } from '@/core/levels';
import { openSampleSource } from '@/lib/samples';

import type { History } from './history';
import {
  computeTimeHistoryGeometry,
  getHatchPath,
  type TimeHistoryInput,
} from './time-history-geometry';
import { setUpSamples } from '../../../tests/support/synthetic-measurement';

function buildHistory(levelsDb: (number | undefined)[]): History {
  const buckets = levelsDb.map((levelDb, index) => ({
    fromS: index * 10,
    toS: index * 10 + 10,
    minDb: levelDb,
    maxDb: levelDb,
    meanDb: levelDb,
  }));
  return { buckets, spans: [] };
}

function computeGeometry(overrides: Partial<TimeHistoryInput>) {
  return computeTimeHistoryGeometry({
    width: 326,
    height: 200,
    siteClock: { startedAt: '2027-01-10T21:55:00Z', timeZone: 'UTC' },
    window: { fromS: 0, toS: 50 },
    history: buildHistory([50, 52, 54, 52, 50]),
    ...overrides,
  });
}

describe('computeTimeHistoryGeometry', () => {
  it('breaks the trace where there is no data', () => {
    const { tracePath } = computeGeometry({ history: buildHistory([50, 52, undefined, 52, 50]) });
    expect(tracePath.match(/M/g)).toHaveLength(2);
  });

  it('draws the envelope up to a single 125 ms peak in 24 h', async () => {
    const window = { fromS: 0, toS: 86_400 };
    const getLevelDb = (offsetS: number) => (offsetS === 50_000 ? 95 : 40);
    const { services, measurement } = setUpSamples({ spanS: window.toS, getLevelDb });
    const history = readHistory(await openSampleSource(services, measurement), 0, window.toS, 300);

    const { envelopePath, levelAxis } = computeGeometry({ window, history });

    const pointYs = [...envelopePath.matchAll(/,([\d.]+)/g)].map(([, y]) => Number(y));
    // The Fast detector reaches 2 dB below the level of a 125 ms burst.
    expect(Math.min(...pointYs)).toBeCloseTo(levelAxis.getY(93), 0);
  }, 60_000);

  it('extends the level axis to a limit above the levels', () => {
    const { limitY, plot } = computeGeometry({ limitDb: 95 });
    expect(limitY).toBeGreaterThan(plot.top);
  });

  it('clips an excluded range to the window', () => {
    const { spans, plot } = computeGeometry({
      window: { fromS: 20, toS: 30 },
      excludedRanges: [{ fromS: 0, toS: 50 }],
    });
    expect(spans).toEqual([{ kind: 'excluded', x: plot.left, width: plot.width }]);
  });

  it('widens a one-block span to 2 pt', () => {
    const { spans } = computeGeometry({ excludedRanges: [{ fromS: 10, toS: 10.125 }] });
    expect(spans[0].width).toBe(2);
  });

  it('omits the icon of a marker that would cover the previous one', () => {
    const markers = [10, 10.5, 30].map((tOffsetS) => ({
      id: String(tOffsetS),
      type: 'marker' as const,
      tOffsetS,
    }));
    const hasIcon = computeGeometry({ markers }).markers.map(({ iconX }) => iconX !== undefined);
    expect(hasIcon).toEqual([true, false, true]);
  });
});

describe('getHatchPath', () => {
  it('ends each line on the edges of the span', () => {
    expect(getHatchPath({ x: 1, width: 5 }, { top: 0, bottom: 10 })).toBe('M1,6L6,1M4,10L6,8');
  });
});
