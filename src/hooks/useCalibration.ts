import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import type { CalibratorTone } from '@/core/calibration/reading';
import type { CalibratorReading } from '@/core/records';
import type { ReadingProgress } from '@/lib/calibration/capture-reading';
import { runCalibration } from '@/lib/calibration/run-calibration';
import {
  type CalibratorIdentity,
  saveManualOffset,
  saveReading,
} from '@/lib/calibration/save-calibration';
import { useDependencies } from '@/providers/DependenciesProvider';

/** Takes calibrator readings with one device. Unmounting cancels a reading in progress. */
export function useCalibrationRun(deviceId: string) {
  const dependencies = useDependencies();
  const controllerRef = useRef<AbortController>(undefined);
  const [progress, setProgress] = useState<ReadingProgress>();

  const mutation = useMutation({
    mutationFn(tone: CalibratorTone) {
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      return runCalibration(dependencies, deviceId, tone, { signal, onProgress: setProgress });
    },
    onSettled: () => setProgress(undefined),
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  const outcome = mutation.data;
  return {
    isRunning: mutation.isPending,
    progress,
    attempt: outcome?.status === 'completed' ? outcome : undefined,
    abortCause: outcome?.status === 'aborted' ? outcome.cause : undefined,
    start: mutation.mutate,
    cancel: () => controllerRef.current?.abort(),
    reset: mutation.reset,
  };
}

export type CalibrationRun = ReturnType<typeof useCalibrationRun>;

export function useSaveReading() {
  const dependencies = useDependencies();
  return useMutation({
    mutationFn: (variables: { reading: CalibratorReading; calibrator: CalibratorIdentity }) =>
      saveReading(dependencies, variables.reading, variables.calibrator),
  });
}

export function useSaveManualOffset(deviceId: string) {
  const dependencies = useDependencies();
  return useMutation({
    mutationFn: (offsetDb: number) => saveManualOffset(dependencies, deviceId, offsetDb),
  });
}
