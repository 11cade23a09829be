import { router, useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { create } from 'zustand';

import { isRecorderBusy } from '@/lib/recording/recorder-state';

import { useRecorder, useRecorderState } from './useRecorder';

const useExitBlockerStore = create(() => ({ blockerCount: 0 }));

/** Keeps Live open after the measurement ends, so that text being typed in a sheet is not lost. */
export function useLiveExitBlocker(isBlocking: boolean): void {
  useEffect(() => {
    if (!isBlocking) return;
    const addToCount = (change: number) =>
      useExitBlockerStore.setState(({ blockerCount }) => ({ blockerCount: blockerCount + change }));
    addToCount(1);
    return () => addToCount(-1);
  }, [isBlocking]);
}

/** Replaces Live with Results when the measurement ends; calls onNoResults when there are none. */
export function useLiveExit(onNoResults: () => void): void {
  const recorder = useRecorder();
  const isFocused = useIsFocused();
  const isBusy = useRecorderState(isRecorderBusy);
  const isBlocked = useExitBlockerStore(({ blockerCount }) => blockerCount > 0);
  const hasExitedRef = useRef(false);

  useEffect(() => {
    if (isBusy || isBlocked || !isFocused || hasExitedRef.current) return;
    hasExitedRef.current = true;
    const { measurement, isEndUnseen } = recorder.store.getState();
    if (!measurement || !isEndUnseen) return onNoResults();
    recorder.markEndSeen();
    router.replace(`/measurements/${measurement.id}`);
  }, [isBusy, isBlocked, isFocused, recorder, onNoResults]);
}
