import { useStore } from 'zustand';

import type { Measurement } from '@/core/records';
import { isRecorderBusy, type RecorderState } from '@/lib/recording/recorder-state';
import { useRecorder } from '@/providers/RecorderProvider';

export { useRecorder };

/** Re-renders only when the selected value changes. */
export function useRecorderState<T>(selectValue: (state: RecorderState) => T): T {
  return useStore(useRecorder().store, selectValue);
}

/** The measurement that is running, paused or being saved. Its levels and times are not live. */
export function useMeasurementInProgress(): Measurement | undefined {
  return useRecorderState((state) => (isRecorderBusy(state) ? state.measurement : undefined));
}

/** The measured time in whole seconds, without pauses and gaps. */
export function useElapsedS(): number {
  return useRecorderState(({ live }) => Math.floor(live?.durationS ?? 0));
}
