import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';

import { MAX_DRIFT_DB } from '@/core/calibration/tolerances';
import { formatLevel, formatLevelDifference } from '@/core/format/numbers';
import { formatTime } from '@/core/format/times';
import type { CalibratorReading, DeviceSnapshot, Measurement } from '@/core/records';
import { t } from '@/i18n';

import {
  type Column,
  renderFacts,
  renderRemark,
  renderScope,
  renderSection,
  renderTable,
  renderTypedText,
} from '../markup/blocks';
import { type Content, html, type Html } from '../markup/html';
import type { ReportData, ReportEntry } from '../report-data';

function getColumns(): Column[] {
  return [
    { heading: t('report.calibration.check'), widthPercent: 9 },
    { heading: t('report.calibration.time'), widthPercent: 21 },
    { heading: t('report.calibration.calibrator') },
    { heading: t('report.calibration.reading'), widthPercent: 11, isNumeric: true },
    { heading: t('report.calibration.offset'), widthPercent: 11, isNumeric: true },
    { heading: t('report.calibration.result'), widthPercent: 15, isNumeric: true },
  ];
}

function getReadingCells(reading: CalibratorReading, timeZone: string): Content[] {
  const { at, calibratorModel, calibratorSerialNumber: serialNumber } = reading;
  const identity = compact([
    calibratorModel,
    serialNumber && t('report.calibration.calibratorSerialNumber', { serialNumber }),
  ]).join(', ');
  return [
    html`${formatTime(at, timeZone, 'date')}, ${formatTime(at, timeZone, 'minute')}
      <span class="detail">${formatTime(at, timeZone, 'utcOffset')}</span>`,
    html`${formatLevel(reading.nominalDb)} dB, ${reading.frequencyHz} Hz
      <span class="detail">${renderTypedText(identity)}</span>`,
    `${formatLevel(reading.measuredDb)} dB`,
    `${formatLevelDifference(reading.offsetDb)} dB`,
  ];
}

function renderReadings(before: CalibratorReading, { measurement, postCalibration }: ReportEntry) {
  const { timeZone } = measurement;
  const rows = [
    [
      t('report.calibration.before'),
      ...getReadingCells(before, timeZone),
      t('report.calibration.passed'),
    ],
  ];
  if (postCalibration) {
    const { reading, driftDb, isDriftExcessive } = postCalibration;
    const drift = t('report.calibration.drift', {
      drift: formatLevelDifference(driftDb, MAX_DRIFT_DB),
    });
    rows.push([
      t('report.calibration.after'),
      ...getReadingCells(reading, timeZone),
      html`<span class="${isDriftExcessive && 'flag'}">${drift}</span>`,
    ]);
  }
  return renderTable(getColumns(), rows);
}

function describeMissingReading({ measurement, postCalibration }: ReportEntry): string | undefined {
  const { calibration } = measurement;
  if (!calibration) return t('report.calibration.uncalibrated');
  if (!calibration.traceable) {
    const offset = formatLevelDifference(calibration.offsetDb);
    return t('report.calibration.manualOffset', { offset });
  }
  return postCalibration ? undefined : t('report.calibration.noPostCalibration');
}

function describeClass({ deviceClass }: Measurement): string {
  if (deviceClass === 'indicative') return t('report.calibration.indicativeStatement');
  return t('report.calibration.classStatement', {
    deviceClass: t(`levels.deviceClass.${deviceClass}`),
  });
}

function describeSensitivity({ sensitivityMvPa, sensFactorDb, kind }: DeviceSnapshot): string {
  if (sensitivityMvPa !== undefined) return `${sensitivityMvPa} mV/Pa`;
  if (sensFactorDb !== undefined) {
    return t('report.calibration.sensFactor', { factor: sensFactorDb });
  }
  return kind === 'other' ? t('report.notRecorded') : t('report.calibration.nominal');
}

function renderInstrument(entry: ReportEntry): Html {
  const { device, calibration } = entry.measurement;
  const facts = renderFacts([
    { label: t('report.calibration.microphone'), value: renderTypedText(device.label) },
    {
      label: t('report.calibration.serialNumber'),
      value: renderTypedText(device.serialNumber ?? t('report.notRecorded')),
    },
    { label: t('report.calibration.sensitivity'), value: describeSensitivity(device) },
    { label: t('report.calibration.sampleRate'), value: `${device.sampleRate / 1000} kHz` },
  ]);
  const remarks = compact([describeMissingReading(entry), describeClass(entry.measurement)]);
  return html`${facts} ${calibration?.traceable && renderReadings(calibration, entry)}
  ${renderRemark(remarks.join(' '))}`;
}

function getInstrumentKey({ measurement, postCalibration }: ReportEntry): string {
  const { device, calibrationId, deviceClass, timeZone } = measurement;
  const { id, serialNumber, fullScaleDb, sampleRate } = device;
  const afterId = postCalibration?.reading.id;
  const deviceKey = [id, serialNumber, fullScaleDb, sampleRate].join('/');
  return [deviceKey, deviceClass, calibrationId, afterId, timeZone].join('/');
}

/** Returns "1–3, 5" for the ascending numbers 1, 2, 3 and 5. */
function formatNumberRanges(numbers: number[]): string {
  const firsts = numbers.filter((number) => !numbers.includes(number - 1));
  const lasts = numbers.filter((number) => !numbers.includes(number + 1));
  return firsts.map((first, index) => uniq([first, lasts[index]]).join('–')).join(', ');
}

/** One statement for the measurements that share a microphone and its readings before and after. */
export function renderCalibration({ entries }: ReportData): Content {
  return Object.values(groupBy(entries, getInstrumentKey)).map((group) => {
    const numbers = formatNumberRanges(group.map(({ number }) => number));
    const scope = t('report.measurementNumbers', { count: group.length, numbers });
    const title = [t('report.calibration.title'), entries.length > 1 && renderScope(scope)];
    return renderSection(title, renderInstrument(group[0]));
  });
}
