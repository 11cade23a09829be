import { createLevelMeter } from '@/core/dsp/level-meter';
import type { Measurement } from '@/core/records';
import type { Clock } from '@/services';

import type { BlockRecorder } from './block-recorder';
import { DroppedFrameDetector } from './dropped-frame-detector';

/** Meters samples into blocks and stores dropped frames as a gap. */
export function createSamplePipeline(
  clock: Clock,
  { device: { sampleRate }, freqWeighting, timeWeighting }: Measurement,
  blocks: BlockRecorder,
) {
  const meter = createLevelMeter({
    sampleRate,
    freqWeighting,
    timeWeighting,
    onBlock: (block) => blocks.addBlock(block),
  });
  const detector = new DroppedFrameDetector();
  let frameCount = 0;

  return {
    process(samples: Float32Array): void {
      frameCount += samples.length;
      const audioMs = (frameCount / sampleRate) * 1000;
      blocks.addGap(detector.findDroppedMs(audioMs, clock.getMonotonicMs()) / 1000);
      meter.process(samples);
    },
    finish: () => blocks.addGap(detector.findFinalDroppedMs() / 1000),
  };
}
