import { useLocalSearchParams } from 'expo-router';

import { BlockedCalibration } from '@/components/calibration/BlockedCalibration';
import { ConnectedInputCalibration } from '@/components/calibration/ConnectedInputCalibration';
import { DeviceCalibration } from '@/components/calibration/DeviceCalibration';
import { MeasurementCalibration } from '@/components/calibration/MeasurementCalibration';
import { useMeasurementInProgress } from '@/hooks/useRecorder';

export default function CalibrationRoute() {
  const { deviceId, measurementId } = useLocalSearchParams<{
    deviceId?: string;
    measurementId?: string;
  }>();
  const measurementInProgress = useMeasurementInProgress();

  if (measurementInProgress) return <BlockedCalibration />;
  if (measurementId) return <MeasurementCalibration measurementId={measurementId} />;
  if (deviceId) return <DeviceCalibration key={deviceId} deviceId={deviceId} />;
  return <ConnectedInputCalibration />;
}
