import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import type { Device } from '@/core/records';
import type { CalibrationRun } from '@/hooks/useCalibration';
import { describeAbortCause } from '@/lib/calibration/calibration-text';
import { describeUnit } from '@/lib/devices/device-text';
import { useDependencies } from '@/providers/DependenciesProvider';

interface ReadingNoticeProps {
  device: Device;
  isUnplugged: boolean;
  run: CalibrationRun;
}

/** Says why a reading cannot start or did not finish. */
export function ReadingNotice({ device, isUnplugged, run }: ReadingNoticeProps) {
  const { t } = useTranslation();
  const { systemSettings } = useDependencies();
  const cause = run.abortCause;

  if (isUnplugged && !run.attempt) {
    return (
      <Notice
        icon={Unplug}
        title={t('calibration.connect.title')}
        message={t('calibration.connect.message', { name: describeUnit(device) })}
      />
    );
  }
  if (!cause || cause === 'cancelled') return null;
  const settingsAction = {
    label: t('common.openSystemSettings'),
    onPress: () => systemSettings.openAppSettings(),
  };
  return (
    <Notice
      tone="danger"
      title={t('calibration.aborted.title')}
      message={describeAbortCause(cause)}
      action={cause === 'permissionDenied' ? settingsAction : undefined}
    />
  );
}
