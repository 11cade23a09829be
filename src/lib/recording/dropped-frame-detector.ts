const WINDOW_MS = 10_000;
const LAG_RISE_THRESHOLD_MS = 250;
const MIN_FINAL_WINDOW_MS = 1000;

/**
 * Finds dropped frames from the lag of the frame count behind a monotonic clock. A busy
 * JavaScript thread raises the lag only until its queue drains; a drop raises it permanently.
 */
export class DroppedFrameDetector {
  private baselineLagMs = Infinity;
  private window?: { startMs: number; startAudioMs: number; lengthMs: number; minLagMs: number };

  /** Takes the total audio delivered at monotonicMs; returns the newly found loss, usually 0. */
  findDroppedMs(audioMs: number, monotonicMs: number): number {
    const lagMs = monotonicMs - audioMs;
    if (this.hasLagRisen(lagMs) !== this.hasLagRisen(this.window?.minLagMs ?? lagMs)) {
      // The window restarts when the lag crosses the threshold, so a drop is found after one window.
      this.window = undefined;
    }
    const window = (this.window ??= {
      startMs: monotonicMs,
      startAudioMs: audioMs,
      lengthMs: 0,
      minLagMs: lagMs,
    });
    window.minLagMs = Math.min(window.minLagMs, lagMs);
    this.baselineLagMs = Math.min(this.baselineLagMs, lagMs);

    window.lengthMs = Math.min(monotonicMs - window.startMs, audioMs - window.startAudioMs);
    return this.closeWindow(WINDOW_MS);
  }

  /** Returns the loss in the unfinished window, when the capture ends. */
  findFinalDroppedMs(): number {
    return this.closeWindow(MIN_FINAL_WINDOW_MS);
  }

  private closeWindow(minLengthMs: number): number {
    const { window } = this;
    if (!window || window.lengthMs < minLengthMs) return 0;
    const droppedMs = this.hasLagRisen(window.minLagMs) ? window.minLagMs - this.baselineLagMs : 0;
    // Following each window's minimum ignores the slow drift between the two clocks.
    this.baselineLagMs = window.minLagMs;
    this.window = undefined;
    return droppedMs;
  }

  private hasLagRisen(lagMs: number): boolean {
    return lagMs - this.baselineLagMs > LAG_RISE_THRESHOLD_MS;
  }
}
