import { findPostCalibration } from '@/core/calibration/post-calibration';
import type { Measurement } from '@/core/records';

import { useCalibrations } from './useRecords';

export function usePostCalibration(measurement: Measurement) {
  const { data, isPending } = useCalibrations();
  return { postCalibration: findPostCalibration(measurement, data?.records ?? []), isPending };
}
