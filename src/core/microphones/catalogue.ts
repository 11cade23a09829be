import type { Device, DeviceClass, DeviceKind } from '@/core/records';

import {
  getBuiltInFullScaleDb,
  getClass1SetFullScaleDb,
  getUmikFullScaleDb,
  type SensitivityValues,
} from './sensitivity';

export interface MicrophoneModel {
  id: string;
  kind: DeviceKind;
  deviceClass: DeviceClass;
  channelCount: number;
  /** The Device field in which the user enters the unit's own sensitivity. */
  sensitivityField?: 'sensitivityMvPa' | 'sensFactorDb';
  /** dB SPL = dBFS + the result; undefined when the sensitivity is unknown. */
  getFullScaleDb(values: SensitivityValues): number | undefined;
}

export interface SupportedModel extends MicrophoneModel {
  label: string;
  /** Matches the input name that the operating system reports. */
  namePattern: RegExp;
}

/** The microphones that can reach a class. Supporting another one is adding an entry. */
export const SUPPORTED_MODELS: readonly SupportedModel[] = [
  {
    id: 'pcb-378b02',
    kind: 'class1Set',
    label: 'PCB 378B02 with 485B39',
    deviceClass: 1,
    namePattern: /485B39/i,
    channelCount: 2,
    sensitivityField: 'sensitivityMvPa',
    getFullScaleDb: getClass1SetFullScaleDb,
  },
  {
    id: 'umik-1',
    kind: 'usbClass2',
    label: 'miniDSP UMIK-1',
    deviceClass: 2,
    namePattern: /umik[\s_-]*1(?!\d)/i,
    channelCount: 1,
    sensitivityField: 'sensFactorDb',
    getFullScaleDb: getUmikFullScaleDb,
  },
];

export const BUILT_IN_MODEL: MicrophoneModel = {
  id: 'builtin',
  kind: 'builtin',
  deviceClass: 'indicative',
  channelCount: 1,
  getFullScaleDb: getBuiltInFullScaleDb,
};

export const UNKNOWN_MODEL: MicrophoneModel = {
  id: 'other',
  kind: 'other',
  deviceClass: 'indicative',
  channelCount: 2,
  getFullScaleDb: () => undefined,
};

export function findSupportedModel(inputName: string): SupportedModel | undefined {
  return SUPPORTED_MODELS.find(({ namePattern }) => namePattern.test(inputName));
}

export function getModel({ modelId }: Pick<Device, 'modelId'>): MicrophoneModel {
  return [...SUPPORTED_MODELS, BUILT_IN_MODEL].find(({ id }) => id === modelId) ?? UNKNOWN_MODEL;
}
