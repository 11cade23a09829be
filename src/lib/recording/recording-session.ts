import type { StoreApi } from 'zustand/vanilla';

import type { ExcludedRange, InterruptionCause } from '@/core/records';
import type { Dependencies } from '@/lib/dependencies';

import { BlockRecorder, type RecordingEnd } from './block-recorder';
import { LIVE_UPDATE_INTERVAL_S } from './live-values';
import type { OpenMeasurement } from './open-measurement';
import type { RecorderState } from './recorder-state';
import { SamplePipeline } from './sample-pipeline';

/** Connects one open capture to its sample file, the screen lock and the recorder's store. */
export class RecordingSession {
  readonly measurementId;
  readonly capture;
  readonly blocks;

  private readonly pipeline;
  private readonly unsubscribeFromLifecycle;

  /** onEnd is called when the session ends by itself, without cause at its duration limit. */
  constructor(
    private readonly dependencies: Dependencies,
    { measurement, capture, levelOffsetDb, isBackgroundAudioEnabled }: OpenMeasurement,
    private readonly store: StoreApi<RecorderState>,
    private readonly onEnd: (cause?: InterruptionCause) => void,
  ) {
    const { appLifecycle, clock, screenLock } = dependencies;
    this.measurementId = measurement.id;
    this.capture = capture;
    this.blocks = new BlockRecorder(dependencies, measurement, levelOffsetDb);
    this.pipeline = new SamplePipeline(clock, measurement, this.blocks);

    screenLock.setKeepAwake(!isBackgroundAudioEnabled);
    this.unsubscribeFromLifecycle = appLifecycle.subscribe((isInBackground) => {
      if (!isInBackground) this.publishAll();
      else if (!isBackgroundAudioEnabled) onEnd('background');
    });
    store.setState({
      phase: measurement.startDelayS ? 'countdown' : 'running',
      measurement,
      countdownS: measurement.startDelayS,
      live: this.blocks.getLiveValues(),
    });
  }

  processSamples(samples: Float32Array): void {
    if (!this.blocks.end) this.pipeline.process(samples);
    if (this.blocks.end) this.onEnd(this.blocks.end.cause);
    else this.publishProgress();
  }

  setPaused(isPaused: boolean): void {
    this.pipeline.isPaused = isPaused;
    this.capture.showPaused(isPaused);
  }

  setExcludedRanges(ranges: ExcludedRange[]): void {
    this.blocks.setExcludedRanges(ranges);
    this.publishAll();
  }

  /** Idempotent. Leaves the capture open. */
  close(cause?: InterruptionCause): RecordingEnd {
    this.pipeline.finish();
    this.unsubscribeFromLifecycle();
    this.dependencies.screenLock.setKeepAwake(false);
    this.publishAll();
    return this.blocks.close(cause);
  }

  private publishProgress(): void {
    const { blocks, pipeline, store } = this;
    const { phase, live } = store.getState();
    if (phase === 'countdown' && pipeline.remainingDelayS === 0)
      store.setState({ phase: 'running' });
    if (this.dependencies.appLifecycle.isInBackground()) return;

    const publishedS = live?.spanS ?? 0;
    const isFirstBlock = publishedS === 0 && blocks.spanS > 0;
    if (isFirstBlock || getUpdateIndex(blocks.spanS) > getUpdateIndex(publishedS)) {
      this.publishAll();
    } else {
      store.setState({
        currentDb: blocks.currentDb,
        countdownS: Math.ceil(pipeline.remainingDelayS),
      });
    }
  }

  private publishAll(): void {
    this.store.setState({ currentDb: this.blocks.currentDb, live: this.blocks.getLiveValues() });
  }
}

function getUpdateIndex(spanS: number): number {
  return Math.floor(spanS / LIVE_UPDATE_INTERVAL_S);
}
