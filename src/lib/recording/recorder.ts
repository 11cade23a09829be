import { createStore } from 'zustand/vanilla';

import type { ExcludedRange, InterruptionCause } from '@/core/records';
import type { Dependencies } from '@/lib/dependencies';
import { deleteMeasurement } from '@/lib/storage/deletion';

import { createDeferredListener } from './deferred-listener';
import { endMeasurement, recoverMeasurements } from './end-measurement';
import { createRecentRange, saveRangeChange } from './live-exclusion';
import {
  type MeasurementRequest,
  MeasurementStartError,
  openMeasurement,
  saveStartPosition,
} from './open-measurement';
import { isRecorderBusy, type RecorderState } from './recorder-state';
import { RecordingSession } from './recording-session';

/** The measurement state machine. One instance lives as long as the app, outside React. */
export class Recorder {
  readonly store = createStore<RecorderState>(() => ({ phase: 'idle' }));

  private session?: RecordingSession;
  private recovery?: Promise<void>;

  /** onError receives the failures that no caller awaits. */
  constructor(
    private readonly dependencies: Dependencies,
    private readonly onError: (error: unknown) => void,
  ) {}

  /** Ends the measurements that a killed app left in progress. Runs once, before any start. */
  recover(): Promise<void> {
    this.recovery ??= recoverMeasurements(this.dependencies, this.onError).then(([measurement]) => {
      if (measurement && this.phase === 'idle') {
        this.store.setState({ phase: 'ended', measurement, isEndUnseen: true });
      }
    }, this.onError);
    return this.recovery;
  }

  /** Resolves with the new measurement's id; rejects with MeasurementStartError or a write error. */
  async start(request: MeasurementRequest): Promise<string> {
    if (isRecorderBusy(this.store.getState())) throw new MeasurementStartError('busy');
    this.store.setState({ phase: 'starting' }, true);
    try {
      await this.recover();
      const { listener, attach } = createDeferredListener();
      const opened = await openMeasurement(this.dependencies, request, listener);
      this.session = new RecordingSession(this.dependencies, opened, this.store, (cause) =>
        this.endSession(cause),
      );
      attach({
        onSamples: (samples) => this.session?.processSamples(samples),
        onInterruption: (cause) => this.endSession(cause),
        onPauseRequest: (isPaused) => void this.setPaused(isPaused),
      });
      saveStartPosition(this.dependencies, opened.measurement.id).catch(this.onError);
      return opened.measurement.id;
    } catch (error) {
      this.store.setState({ phase: 'idle' }, true);
      throw error;
    }
  }

  async setPaused(isPaused: boolean): Promise<void> {
    const { session } = this;
    if (!session || this.phase !== (isPaused ? 'running' : 'paused')) return;
    const state = isPaused ? 'paused' : 'running';
    session.setPaused(isPaused);
    this.store.setState({ phase: state });
    await this.dependencies.records.measurements
      .update(session.measurementId, (stored) => ({ ...stored, state }))
      .catch(this.onError);
  }

  /** Stops and saves. A measurement that has not reached its first block is discarded. */
  async stop(): Promise<void> {
    const { session } = this;
    if (!session || !this.isCapturing) return;
    this.store.setState({ phase: 'saving' });
    // The capture first delivers its queued samples.
    await session.capture.stop();
    await this.save(session);
  }

  async retrySave(): Promise<void> {
    if (this.session && this.phase === 'saveFailed') await this.save(this.session);
  }

  /** Excludes the last 10 s before now, or before the pause. Resolves with a function to undo it. */
  async excludeRecent(): Promise<() => Promise<void>> {
    const { session } = this;
    if (!session) throw new Error('excludeRecent requires a measurement in progress');
    // A kill must not leave a range that ends after the stored samples.
    session.blocks.flush();
    const range = createRecentRange(session.blocks.lastMeasuredS);
    await this.changeRange(session, range, true);
    return () => this.changeRange(session, range, false);
  }

  /** Returns the present offset in the measurement, or its span once it has ended. */
  getOffsetS(): number {
    return this.session?.blocks.spanS ?? this.store.getState().measurement?.spanS ?? 0;
  }

  markEndSeen(): void {
    this.store.setState({ isEndUnseen: false });
  }

  /** Drops the measurement that ended last, once its record has been deleted. */
  clearEndedMeasurement(): void {
    if (this.phase === 'ended') this.store.setState({ phase: 'idle' }, true);
  }

  private get phase() {
    return this.store.getState().phase;
  }

  private get isCapturing(): boolean {
    return this.phase === 'countdown' || this.phase === 'running' || this.phase === 'paused';
  }

  private async changeRange(session: RecordingSession, range: ExcludedRange, isExcluded: boolean) {
    const saved = await saveRangeChange(
      this.dependencies,
      session.measurementId,
      range,
      isExcluded,
    );
    if (session !== this.session) return;
    this.store.setState({ measurement: saved });
    session.setExcludedRanges(saved.excludedRanges);
  }

  private endSession(cause?: InterruptionCause): void {
    const { session } = this;
    if (session && this.isCapturing) void this.save(session, cause);
  }

  private async save(session: RecordingSession, interruption?: InterruptionCause): Promise<void> {
    const isRetry = this.phase === 'saveFailed';
    this.store.setState({ phase: 'saving' });
    const { cause } = session.close(interruption);
    let nextState: RecorderState;
    try {
      const measurement = await endMeasurement(this.dependencies, session.measurementId, cause);
      const isEmpty = !cause && session.blocks.spanS === 0;
      if (isEmpty) await deleteMeasurement(this.dependencies, measurement.id).catch(this.onError);
      nextState = isEmpty
        ? { phase: 'idle', measurement: undefined }
        : { phase: 'ended', measurement, isEndUnseen: true };
      this.session = undefined;
    } catch (error) {
      nextState = { phase: 'saveFailed' };
      // The phase reports the first failure.
      if (isRetry) this.onError(error);
    }
    // Released last, because iOS suspends a background app soon after its capture ends.
    await session.capture.stop();
    this.store.setState(nextState);
  }
}
