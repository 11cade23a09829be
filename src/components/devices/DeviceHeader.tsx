import compact from 'lodash/compact';
import Cable from 'lucide-react-native/icons/cable';
import Mic from 'lucide-react-native/icons/mic';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Usb from 'lucide-react-native/icons/usb';
import type { ReactNode } from 'react';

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

/** The top of a device's card. The badge wraps below the captions where they need the width. */
export function DeviceHeader({ device, subtitle, badge }: DeviceHeaderProps) {
  const captions = compact([subtitle, device.serialNumber && describeSerialNumber(device)]);
  return (
    <Row gap="md">
      <IconBadge icon={DEVICE_ICONS[device.kind]} tone="accent" size={48} />
      <Column isFlexible gap="xxs">
        <Text variant="rowTitle">{device.label}</Text>
        <Row isWrapping gap="xs" justify="space-between">
          {captions.length > 0 && (
            <Text variant="caption" color="textMuted">
              {captions.join('\n')}
            </Text>
          )}
          {badge}
        </Row>
      </Column>
    </Row>
  );
}
