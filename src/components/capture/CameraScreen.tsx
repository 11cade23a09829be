import CameraOff from 'lucide-react-native/icons/camera-off';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, goBack, NavBar, Screen } from '@/components/ui';
import type { Measurement } from '@/core/records';
import { type Permission, usePermission } from '@/hooks/usePermission';
import { useMeasurementInProgress } from '@/hooks/useRecorder';

import { CameraPane } from './CameraPane';

export function CameraScreen({ measurement }: { measurement: Measurement }) {
  const { t } = useTranslation();
  const permission = usePermission('camera');
  const isGranted = permission.status === 'granted';
  return (
    <Screen
      width="wide"
      isScrollable={!isGranted}
      hasBanner={false}
      header={<NavBar title={t('capture.camera.title')} leading="close" />}
    >
      {isGranted && <CameraPane measurement={measurement} />}
      {!isGranted && permission.status && <PermissionState permission={permission} />}
    </Screen>
  );
}

function PermissionState({ permission }: { permission: Permission }) {
  const { t } = useTranslation();
  // Android's dialog sends the app to the background; a change in iOS Settings terminates it.
  const isMeasuring = useMeasurementInProgress() !== undefined;
  const isDenied = permission.status === 'denied';
  return (
    <EmptyState
      icon={CameraOff}
      tone="warning"
      title={t('capture.camera.permissionTitle')}
      message={t(
        `capture.camera.${isMeasuring ? 'permissionWhileMeasuring' : 'permissionMessage'}`,
      )}
    >
      {isMeasuring ? (
        <Button variant="secondary" label={t('common.back')} onPress={goBack} />
      ) : (
        <Button
          label={t(isDenied ? 'common.openSystemSettings' : 'capture.camera.allow')}
          onPress={isDenied ? permission.openSettings : permission.request}
        />
      )}
    </EmptyState>
  );
}
