import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { DeviceClassBadge } from '@/components/levels';
import { UnreadableNotice } from '@/components/projects/UnreadableNotice';
import { ListGroup, ListRow, QueryState, Section } from '@/components/ui';
import { SUPPORTED_MODELS } from '@/core/microphones/catalogue';
import type { DeviceStatus } from '@/core/microphones/device-status';
import { useDeviceStatuses } from '@/hooks/useDevices';
import { appendSerialNumber, describeConnection } from '@/lib/devices/device-text';

import { DEVICE_ICONS } from './DeviceHeader';

// In a narrower window a badge would leave the name a few letters per line.
const MIN_BADGE_WINDOW_WIDTH = 360;

function SavedDeviceRow({ status: { device, deviceClass } }: { status: DeviceStatus }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const hasBadge = width / fontScale >= MIN_BADGE_WINDOW_WIDTH;
  return (
    <ListRow
      icon={DEVICE_ICONS[device.kind]}
      title={device.label}
      subtitle={
        device.kind === 'builtin'
          ? t('devices.others.manualOffset')
          : appendSerialNumber(describeConnection(device, false), device)
      }
      aria-valuetext={t(`levels.deviceClass.${deviceClass}`)}
      trailing={hasBadge && <DeviceClassBadge deviceClass={deviceClass} />}
      onPress={() => router.navigate(`/devices/${device.id}`)}
    />
  );
}

/** The saved devices other than hiddenDeviceIds, then the supported models not yet seen. */
export function OtherMicrophones({ hiddenDeviceIds }: { hiddenDeviceIds: string[] }) {
  const { t } = useTranslation();
  return (
    <QueryState query={useDeviceStatuses()}>
      {({ records: statuses, unreadableIds }) => (
        <Section title={t('devices.others.title')} footnote={t('devices.others.footnote')}>
          <UnreadableNotice count={unreadableIds.length} />
          <ListGroup>
            {statuses
              .filter(({ device }) => !hiddenDeviceIds.includes(device.id))
              .map((status) => (
                <SavedDeviceRow key={status.device.id} status={status} />
              ))}
            {!statuses.some(({ device }) => device.kind === 'builtin') && (
              <ListRow
                icon={DEVICE_ICONS.builtin}
                title={t('devices.builtIn')}
                subtitle={t('devices.others.unusedBuiltIn')}
              />
            )}
            {SUPPORTED_MODELS.filter(
              (model) => !statuses.some(({ device }) => device.modelId === model.id),
            ).map(({ id, kind, label, deviceClass }) => (
              <ListRow
                key={id}
                icon={DEVICE_ICONS[kind]}
                title={label}
                subtitle={t('devices.others.supported', {
                  deviceClass: t(`levels.deviceClass.${deviceClass}`),
                })}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </QueryState>
  );
}
