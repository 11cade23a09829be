import { DroppedFrameDetector } from './dropped-frame-detector';

const BUFFER_MS = 125;

/** Delivers durationS of audio, each buffer at getArrivalMs(audioMs); returns every loss found. */
function findDrops(durationS: number, getArrivalMs: (audioMs: number) => number) {
  const detector = new DroppedFrameDetector();
  const drops: { audioMs: number; droppedMs: number }[] = [];
  for (let audioMs = BUFFER_MS; audioMs <= durationS * 1000; audioMs += BUFFER_MS) {
    const droppedMs = detector.findDroppedMs(audioMs, getArrivalMs(audioMs));
    if (droppedMs > 0) drops.push({ audioMs, droppedMs });
  }
  return drops;
}

describe('DroppedFrameDetector', () => {
  it('reports a 2 s drop once, 10 s after it', () => {
    const drops = findDrops(120, (audioMs) => audioMs + (audioMs >= 13_000 ? 2000 : 0));
    expect(drops).toEqual([{ audioMs: 23_000, droppedMs: 2000 }]);
  });

  it('reports the sum of two drops in one window', () => {
    const drops = findDrops(
      120,
      (audioMs) => audioMs + (audioMs >= 13_000 ? 2000 : 0) + (audioMs >= 15_000 ? 1000 : 0),
    );
    expect(drops.reduce((sumMs, drop) => sumMs + drop.droppedMs, 0)).toBe(3000);
  });

  it('ignores buffers that queue for 30 s behind a busy thread', () => {
    const isQueued = (audioMs: number) => audioMs > 20_000 && audioMs < 50_000;
    expect(findDrops(120, (audioMs) => (isQueued(audioMs) ? 50_000 : audioMs))).toEqual([]);
  });

  it('ignores buffers that arrive in batches of 1 s', () => {
    expect(findDrops(120, (audioMs) => Math.ceil(audioMs / 1000) * 1000)).toEqual([]);
  });

  it('ignores 200 ppm of clock drift over 24 h', () => {
    expect(findDrops(86_400, (audioMs) => audioMs * 1.0002)).toEqual([]);
  });
});
