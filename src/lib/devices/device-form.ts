import { z } from 'zod';

import { MAX_NAME_LENGTH } from '@/core/records';
import { t } from '@/i18n';
import { createOptionalDecimalSchema, createOptionalTextSchema } from '@/lib/forms/field-schemas';

import type { DeviceDetails } from './saved-devices';

export const SENSITIVITY_RANGES = {
  sensitivityMvPa: { min: 1, max: 200, unit: 'mV/Pa' },
  sensFactorDb: { min: -30, max: 30, unit: 'dB' },
};

const detailsSchema = z.object({
  serialNumber: createOptionalTextSchema(MAX_NAME_LENGTH),
  channelIndex: z.int(),
  sensitivityMvPa: createOptionalDecimalSchema(SENSITIVITY_RANGES.sensitivityMvPa),
  sensFactorDb: createOptionalDecimalSchema(SENSITIVITY_RANGES.sensFactorDb),
});

export type DeviceFormValues = z.input<typeof detailsSchema>;
export type DeviceFormOutput = z.output<typeof detailsSchema>;

/** otherUnits share the device's input name, so only a serial number tells it from them. */
export function createDeviceFormSchema(otherUnits: readonly DeviceDetails[]) {
  return detailsSchema.superRefine(({ serialNumber }, context) => {
    const reject = (message: string) =>
      context.addIssue({ code: 'custom', path: ['serialNumber'], message });
    const isSameSerialNumber = (unit: DeviceDetails) =>
      unit.serialNumber?.toLowerCase() === serialNumber?.toLowerCase();

    if (otherUnits.length === 0) return;
    if (!serialNumber) reject(t('devices.fields.serialNumberRequired'));
    else if (otherUnits.some(isSameSerialNumber)) reject(t('devices.fields.serialNumberTaken'));
  });
}

export function getDeviceFormValues(details: DeviceDetails): DeviceFormValues {
  return {
    serialNumber: details.serialNumber ?? '',
    channelIndex: details.channelIndex,
    sensitivityMvPa: String(details.sensitivityMvPa ?? ''),
    sensFactorDb: String(details.sensFactorDb ?? ''),
  };
}
