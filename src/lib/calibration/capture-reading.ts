import {
  convertToLevelDb,
  READING_DURATION_S,
  type ReadingBlock,
} from '@/core/calibration/reading';
import { createLevelMeter, type LevelMeter, MIN_SAMPLE_RATE } from '@/core/dsp/level-meter';
import { BLOCKS_PER_SECOND, type MeterBlock } from '@/core/dsp/meter-block';
import { type CaptureFormat, getMeasuringChain } from '@/core/microphones/device-status';
import type { Dependencies } from '@/lib/dependencies';
import type { Microphone } from '@/lib/devices/connected-microphone';
import type { AudioInterruptionCause, CaptureStartFailure } from '@/services';

const READING_BLOCK_COUNT = READING_DURATION_S * BLOCKS_PER_SECOND;

export type ReadingAbortCause =
  AudioInterruptionCause | CaptureStartFailure | 'permissionDenied' | 'cancelled';

export interface AbortedReading {
  status: 'aborted';
  cause: ReadingAbortCause;
}

export interface ReadingProgress {
  levelDb: number;
  /** 0 to 1. */
  fraction: number;
}

export interface ReadingOptions {
  signal?: AbortSignal;
  onProgress?(progress: ReadingProgress): void;
}

type CapturedReading = { status: 'captured'; blocks: ReadingBlock[]; format: CaptureFormat };

/** Meters 5 s of microphone, timed by the frame count, and releases the input. */
export async function captureReading(
  { audioInput }: Pick<Dependencies, 'audioInput'>,
  microphone: Microphone,
  { signal, onProgress }: ReadingOptions,
): Promise<CapturedReading | AbortedReading> {
  let meter: LevelMeter | undefined;
  let settle: (cause?: ReadingAbortCause) => void;
  const ended = new Promise<ReadingAbortCause | undefined>((resolve) => (settle = resolve));
  function endReading(cause?: ReadingAbortCause): void {
    meter = undefined;
    settle(cause);
  }
  signal?.addEventListener('abort', () => endReading('cancelled'));
  if (signal?.aborted) return { status: 'aborted', cause: 'cancelled' };

  const start = await audioInput.startCapture(
    { input: microphone.input, channelIndex: microphone.device.channelIndex },
    { onSamples: (samples) => meter?.process(samples), onInterruption: endReading },
  );
  if (start.status === 'failed') return { status: 'aborted', cause: start.failure };
  const { capture } = start;
  const { fullScaleDb } = getMeasuringChain(microphone, capture).device;
  const blocks: ReadingBlock[] = [];

  function onBlock({ meanSquareZ, bandMeanSquares, isOverloaded, isSilent }: MeterBlock): void {
    if (!meter) return;
    if (isSilent) return endReading('silenced');
    blocks.push({ meanSquareZ, isOverloaded, bandMeanSquares: bandMeanSquares.slice() });
    onProgress?.({
      levelDb: convertToLevelDb(meanSquareZ, fullScaleDb),
      fraction: blocks.length / READING_BLOCK_COUNT,
    });
    if (blocks.length === READING_BLOCK_COUNT) endReading();
  }

  const { sampleRate } = capture;
  if (sampleRate < MIN_SAMPLE_RATE) endReading('sampleRateTooLow');
  else meter = createLevelMeter({ sampleRate, freqWeighting: 'Z', timeWeighting: 'F', onBlock });

  const cause = await ended;
  await capture.stop();
  return cause ? { status: 'aborted', cause } : { status: 'captured', blocks, format: capture };
}
