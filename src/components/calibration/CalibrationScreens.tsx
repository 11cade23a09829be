import { router } from 'expo-router';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NoInputState } from '@/components/devices/NoInputState';
import { UnitChoiceRows } from '@/components/devices/UnitChoiceRows';
import {
  Button,
  EmptyState,
  ListGroup,
  NavBar,
  QueryScreen,
  QueryState,
  Screen,
} from '@/components/ui';
import { isCalibratable, isSameConfiguration } from '@/core/microphones/device-status';
import type { Calibration } from '@/core/records';
import { useConnectedMicrophone } from '@/hooks/useConnectedMicrophone';
import { useDeviceStatus } from '@/hooks/useDevices';
import { useMeasurement } from '@/hooks/useRecords';
import { useSettings } from '@/hooks/useSettings';

import { CalibratorScreen } from './CalibratorScreen';
import { ManualOffsetScreen } from './ManualOffsetScreen';
import { UnitConfirmation } from './UnitConfirmation';

interface DeviceCalibrationProps {
  deviceId: string;
  checkedCalibration?: Calibration;
}

/** Calibrates one saved device, and stays with it when it is unplugged. */
export function DeviceCalibration({ deviceId, checkedCalibration }: DeviceCalibrationProps) {
  const { t } = useTranslation();
  const statusQuery = useDeviceStatus(deviceId);
  const settingsQuery = useSettings();
  const title = t('calibration.title');

  return (
    <QueryScreen query={statusQuery} title={title} notFoundTitle={t('devices.detail.notFound')}>
      {(status) => (
        <QueryScreen query={settingsQuery} title={title}>
          {(settings) =>
            isCalibratable(status.device) ? (
              <CalibratorScreen
                status={status}
                settings={settings}
                checkedCalibration={
                  checkedCalibration?.traceable &&
                  isSameConfiguration(checkedCalibration.device, status.device)
                    ? checkedCalibration
                    : undefined
                }
              />
            ) : (
              <ManualOffsetScreen status={status} settings={settings} />
            )
          }
        </QueryScreen>
      )}
    </QueryScreen>
  );
}

/** Checks the device and calibration that a measurement used. */
export function MeasurementCalibration({ measurementId }: { measurementId: string }) {
  const { t } = useTranslation();
  return (
    <QueryScreen
      query={useMeasurement(measurementId)}
      title={t('calibration.checkTitle')}
      notFoundTitle={t('common.notFound.measurement')}
    >
      {({ device, calibration }) => (
        <UnitConfirmation device={device}>
          <DeviceCalibration deviceId={device.id} checkedCalibration={calibration} />
        </UnitConfirmation>
      )}
    </QueryScreen>
  );
}

/** Calibrates the first device that is found connected. */
export function ConnectedInputCalibration() {
  const { t } = useTranslation();
  const connection = useConnectedMicrophone();
  const [deviceId, setDeviceId] = useState<string>();
  if (!deviceId && connection.microphone && connection.query.isFetchedAfterMount) {
    setDeviceId(connection.microphone.device.id);
  }

  if (deviceId) return <DeviceCalibration deviceId={deviceId} />;
  return (
    <Screen header={<NavBar title={t('calibration.title')} />}>
      <QueryState query={connection.query}>
        {(units) => (
          <>
            {units.length === 0 && <NoInputState />}
            {units.length > 1 && (
              <ListGroup>
                <UnitChoiceRows connection={connection} />
              </ListGroup>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

export function BlockedCalibration() {
  const { t } = useTranslation();
  return (
    <Screen header={<NavBar title={t('calibration.title')} />}>
      <EmptyState
        icon={AudioLines}
        title={t('calibration.blocked.title')}
        message={t('calibration.blocked.message')}
      >
        <Button label={t('calibration.blocked.action')} onPress={() => router.navigate('/live')} />
      </EmptyState>
    </Screen>
  );
}
