import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DeviceClassBadge } from '@/components/levels';
import { Card, Column, Divider, ListRow } from '@/components/ui';
import { formatLevel, NO_DATA_TEXT } from '@/core/format/numbers';
import { type DeviceStatus, getMaxLevelDb } from '@/core/microphones/device-status';
import { useConnectedUnits } from '@/hooks/useConnectedMicrophone';
import { describeConnection } from '@/lib/devices/device-text';
import { spacing } from '@/theme';

import { DeviceHeader } from './DeviceHeader';

export function DeviceSummaryCard({ status }: { status: DeviceStatus }) {
  const { t } = useTranslation();
  const { device, deviceClass, isOffsetMissing } = status;
  const units = useConnectedUnits().data;
  const isConnected = units?.some((unit) => unit.device.id === device.id) === true;
  // With several units of the connected model, only the user knows which one is plugged in.
  const isConnectionKnown = units !== undefined && (!isConnected || units.length === 1);
  const maxLevelDb = getMaxLevelDb(status);

  return (
    <Card>
      <DeviceHeader
        device={device}
        subtitle={isConnectionKnown ? describeConnection(device, isConnected) : undefined}
        badge={<DeviceClassBadge deviceClass={deviceClass} />}
      />
      <Column style={styles.rows}>
        <Divider />
        {maxLevelDb === undefined ? (
          <ListRow
            title={t('devices.detail.maxLevel')}
            subtitle={t(
              `devices.detail.maxLevelAfter${isOffsetMissing ? 'Offset' : 'Measurement'}`,
            )}
            value={NO_DATA_TEXT}
          />
        ) : (
          <ListRow
            title={t('devices.detail.maxLevel')}
            subtitle={t('devices.detail.maxLevelHint')}
            value={t('calibration.decibels', { value: formatLevel(maxLevelDb) })}
          />
        )}
        {device.kind !== 'builtin' && (
          <>
            <Divider />
            <ListRow title={t('devices.detail.inputName')} subtitle={device.inputName} />
          </>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ rows: { marginBottom: -spacing.md } });
