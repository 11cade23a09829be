import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui';
import type { DeviceClass } from '@/core/records';
import type { Tone } from '@/theme';

export const DEVICE_CLASS_TONES: Record<DeviceClass, Tone> = {
  1: 'success',
  2: 'accent',
  indicative: 'warning',
};

interface DeviceClassBadgeProps {
  deviceClass: DeviceClass;
  isDense?: boolean;
}

export function DeviceClassBadge({ deviceClass, isDense }: DeviceClassBadgeProps) {
  const { t } = useTranslation();
  return (
    <Pill
      label={t(`levels.deviceClass.${deviceClass}`)}
      tone={DEVICE_CLASS_TONES[deviceClass]}
      isDense={isDense}
    />
  );
}
