import { createLevelMeter, PRE_ROLL_BLOCK_COUNT } from '@/core/dsp/level-meter';
import { BLOCK_DURATION_S, type MeterBlock } from '@/core/dsp/meter-block';
import type { Measurement } from '@/core/records';
import type { Clock } from '@/services';

import type { BlockRecorder } from './block-recorder';
import { DroppedFrameDetector } from './dropped-frame-detector';

/** Meters the samples after the start delay into blocks, and stores dropped frames as a gap. */
export class SamplePipeline {
  isPaused = false;

  private readonly sampleRate;
  private readonly delayFrameCount;
  private readonly meter;
  private readonly detector = new DroppedFrameDetector();
  private frameCount = 0;
  /** The frameCount at the end of the latest paused buffer. */
  private pauseEndFrameCount = 0;
  /** An input can deliver zeros while it starts. */
  private firstSoundFrameIndex = Infinity;
  private meteredBlockCount = PRE_ROLL_BLOCK_COUNT;

  constructor(
    private readonly clock: Clock,
    { device: { sampleRate }, freqWeighting, timeWeighting, startDelayS = 0 }: Measurement,
    private readonly blocks: BlockRecorder,
  ) {
    this.sampleRate = sampleRate;
    this.delayFrameCount = startDelayS * sampleRate;
    this.meter = createLevelMeter({
      sampleRate,
      freqWeighting,
      timeWeighting,
      onBlock: (block) => this.addBlock(block),
    });
  }

  get remainingDelayS(): number {
    return this.remainingDelayFrameCount / this.sampleRate;
  }

  process(samples: Float32Array): void {
    // The meter never receives the delay's sound, which Slow and Impulse would hold for seconds.
    const meteredSamples = samples.subarray(this.remainingDelayFrameCount);
    if (this.firstSoundFrameIndex === Infinity) {
      const soundIndex = samples.findIndex((sample) => sample !== 0);
      if (soundIndex >= 0) this.firstSoundFrameIndex = this.frameCount + soundIndex;
    }
    this.frameCount += samples.length;
    if (this.isPaused) this.pauseEndFrameCount = this.frameCount;

    const audioMs = (this.frameCount / this.sampleRate) * 1000;
    this.blocks.addGap(this.detector.findDroppedMs(audioMs, this.clock.getMonotonicMs()) / 1000);
    this.meter.process(meteredSamples);
  }

  finish(): void {
    this.blocks.addGap(this.detector.findFinalDroppedMs() / 1000);
  }

  private get remainingDelayFrameCount(): number {
    return Math.max(0, this.delayFrameCount - this.frameCount);
  }

  /** A block that holds any paused frame is paused, so no sound from a pause enters a result. */
  private addBlock(block: MeterBlock): void {
    const startS = this.meteredBlockCount++ * BLOCK_DURATION_S;
    const startFrameIndex = this.delayFrameCount + Math.floor(startS * this.sampleRate);
    // The detectors need one block of sound to settle; until then a block counts as a gap.
    const soundS = (startFrameIndex - this.firstSoundFrameIndex) / this.sampleRate;
    const isSilent = block.isSilent || soundS < BLOCK_DURATION_S;
    this.blocks.addBlock({ ...block, isSilent }, startFrameIndex < this.pauseEndFrameCount);
  }
}
