import type { BuiltInSource, Device } from '@/core/records';

export type SensitivityValues = Pick<
  Device,
  'inputName' | 'channelIndex' | 'sensitivityMvPa' | 'sensFactorDb' | 'builtInSource'
>;

const REFERENCE_PRESSURE_PA = 20e-6;

const PCB_378B02_NOMINAL_MV_PA = 50;

// The 485B39's name: format digit, serial number, then counts per volt of channels 1 and 2.
const INTERFACE_NAME_PATTERN = /485B39\s*(\d)\d{6}(\d{7})(\d{7})/i;
const INTERFACE_FULL_SCALE_COUNTS = 2 ** 23;
const INTERFACE_NOMINAL_FULL_SCALE_V = 10.4;
// Format 3 states counts per 50 mV.
const FORMAT_3_COUNT_FACTOR = 20;

const UMIK_GAIN_PATTERN = /gain\W*(\d+)\s*dB/i;
const UMIK_DEFAULT_GAIN_DB = 18;
const UMIK_FULL_SCALE_DB = 124;

const BUILT_IN_FULL_SCALE_DB: Record<BuiltInSource, number> = {
  // Android Compatibility Definition 5.11.
  androidUnprocessed: 130,
  // Android Compatibility Definition 5.4.2.
  androidVoiceRecognition: 112.35,
  // Inferred from a reported 104 dB maximum for a sine.
  iosMeasurement: 107,
};

function getInterfaceFullScaleV({ inputName, channelIndex }: SensitivityValues): number {
  const [, format, ...countTexts] = INTERFACE_NAME_PATTERN.exec(inputName) ?? [];
  const countsPerV =
    Number(countTexts[channelIndex]) * (format === '3' ? FORMAT_3_COUNT_FACTOR : 1);
  return countsPerV > 0 ? INTERFACE_FULL_SCALE_COUNTS / countsPerV : INTERFACE_NOMINAL_FULL_SCALE_V;
}

export function getClass1SetFullScaleDb(values: SensitivityValues): number {
  const sensitivityVPa = (values.sensitivityMvPa ?? PCB_378B02_NOMINAL_MV_PA) / 1000;
  return 20 * Math.log10(getInterfaceFullScaleV(values) / sensitivityVPa / REFERENCE_PRESSURE_PA);
}

export function getUmikFullScaleDb({ inputName, sensFactorDb = 0 }: SensitivityValues): number {
  const gainDb = Number(UMIK_GAIN_PATTERN.exec(inputName)?.[1] ?? UMIK_DEFAULT_GAIN_DB);
  return UMIK_FULL_SCALE_DB - sensFactorDb + (UMIK_DEFAULT_GAIN_DB - gainDb);
}

/** Returns undefined until a capture has reported builtInSource. */
export function getBuiltInFullScaleDb({ builtInSource }: SensitivityValues): number | undefined {
  return builtInSource && BUILT_IN_FULL_SCALE_DB[builtInSource];
}
