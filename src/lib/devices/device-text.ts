import type { Device } from '@/core/records';
import { t } from '@/i18n';

type NamedDevice = Pick<Device, 'label' | 'serialNumber'>;

export function describeSerialNumber({ serialNumber }: NamedDevice): string {
  return serialNumber ? t('devices.serialNumber', { serialNumber }) : t('devices.noSerialNumber');
}

/** Returns "miniDSP UMIK-1 (S/N 7175488)", or the label alone without a serial number. */
export function describeUnit(device: NamedDevice): string {
  return device.serialNumber ? `${device.label} (${describeSerialNumber(device)})` : device.label;
}

/** Returns "Connected · 48 kHz" or "Not connected". */
export function describeConnection({ sampleRate }: Device, isConnected: boolean): string {
  return isConnected
    ? t('devices.connected', { sampleRateKHz: sampleRate / 1000 })
    : t('devices.notConnected');
}

/** Returns text followed by the serial number, when device has one. */
export function appendSerialNumber(text: string, device: NamedDevice): string {
  return device.serialNumber ? `${text} · ${describeSerialNumber(device)}` : text;
}
