import Cable from 'lucide-react-native/icons/cable';
import Mic from 'lucide-react-native/icons/mic';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Usb from 'lucide-react-native/icons/usb';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, IconBadge, type IconComponent, Row, Text } from '@/components/ui';
import type { Device, DeviceKind } from '@/core/records';
import { describeSerialNumber } from '@/lib/devices/device-text';

export const DEVICE_ICONS: Record<DeviceKind, IconComponent> = {
  builtin: Smartphone,
  usbClass2: Mic,
  class1Set: Cable,
  other: Usb,
};

interface DeviceHeaderProps {
  device: Device;
  subtitle?: string;
  badge: ReactNode;
}

/** The top of a device's card. The badge wraps below the name on a narrow screen. */
export function DeviceHeader({ device, subtitle, badge }: DeviceHeaderProps) {
  return (
    <Row gap="md">
      <IconBadge icon={DEVICE_ICONS[device.kind]} tone="accent" size={48} />
      <Row isFlexible isWrapping gap="xs">
        <Column style={styles.name}>
          <Text variant="rowTitle">{device.label}</Text>
          {subtitle ? (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          ) : null}
          {device.serialNumber ? (
            <Text variant="caption" color="textMuted">
              {describeSerialNumber(device)}
            </Text>
          ) : null}
        </Column>
        {badge}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ name: { flexGrow: 1, flexShrink: 1, flexBasis: 150 } });
