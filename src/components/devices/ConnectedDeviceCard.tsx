import { router } from 'expo-router';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Pencil from 'lucide-react-native/icons/pencil';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { openCalibration } from '@/components/calibration/open-calibration';
import { DeviceClassBadge, Metric } from '@/components/levels';
import { Button, Card, Column, Divider, ListRow, Notice, Row, Text } from '@/components/ui';
import { formatLevel, formatLevelDifference } from '@/core/format/numbers';
import { type DeviceStatus, getMaxLevelDb, isCalibratable } from '@/core/microphones/device-status';
import type { Calibration } from '@/core/records';
import { useMeasurementInProgress } from '@/hooks/useRecorder';
import { formatRelativeDay } from '@/i18n/relative-day';
import { summarizeCalibration } from '@/lib/calibration/calibration-text';
import { describeConnection } from '@/lib/devices/device-text';
import { useDependencies } from '@/providers/DependenciesProvider';
import { spacing } from '@/theme';

import { DeviceHeader } from './DeviceHeader';

function CalibrationMetrics({ calibration }: { calibration: Calibration }) {
  const { t } = useTranslation();
  const { clock, region } = useDependencies();
  const { traceable, at, offsetDb } = calibration;
  return (
    <Row isWrapping style={styles.metrics}>
      <Column style={styles.metric}>
        <Metric
          label={t(traceable ? 'devices.card.calibrated' : 'devices.card.offsetSet')}
          value={formatRelativeDay(at, region.getTimeZone(), clock.getNow())}
        />
      </Column>
      {traceable && (
        <Column style={styles.metric}>
          <Metric label={t('devices.card.level')} value={formatLevel(calibration.nominalDb)} />
        </Column>
      )}
      <Column style={styles.metric}>
        <Metric label={t('devices.card.offset')} value={formatLevelDifference(offsetDb)} />
      </Column>
    </Row>
  );
}

export function ConnectedDeviceCard({ status }: { status: DeviceStatus }) {
  const { t } = useTranslation();
  const { clock, region } = useDependencies();
  const isBlocked = useMeasurementInProgress() !== undefined;
  const { device, calibration, deviceClass } = status;
  const maxLevelDb = getMaxLevelDb(status);
  const summary = summarizeCalibration(status, region.getTimeZone(), clock.getNow());

  return (
    <Card>
      <DeviceHeader
        device={device}
        subtitle={describeConnection(device, true)}
        badge={<DeviceClassBadge deviceClass={deviceClass} />}
      />
      {calibration && <Divider />}
      {calibration && <CalibrationMetrics calibration={calibration} />}
      {summary.tone !== 'success' && <Notice {...summary} />}
      <Button
        icon={isCalibratable(device) ? Crosshair : Pencil}
        label={t(isCalibratable(device) ? 'calibration.calibrate' : 'calibration.enterOffset')}
        isDisabled={isBlocked}
        onPress={() => openCalibration({ deviceId: device.id })}
      />
      {isBlocked && (
        <Text variant="caption" color="textMuted" align="center">
          {t('calibration.blocked.message')}
        </Text>
      )}
      <ListRow
        icon={SlidersHorizontal}
        title={t('devices.card.details')}
        subtitle={
          maxLevelDb === undefined
            ? undefined
            : t('devices.card.maxLevel', { level: formatLevel(maxLevelDb) })
        }
        onPress={() => router.navigate(`/devices/${device.id}`)}
        style={styles.detailsRow}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  metrics: { columnGap: spacing.md },
  metric: { flexGrow: 1 },
  detailsRow: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
});
