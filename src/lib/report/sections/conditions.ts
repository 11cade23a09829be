import { formatCoordinates } from '@/core/format/numbers';
import type { Position, UnitSystem } from '@/core/records';
import { formatAccuracy, formatQuantity, type Quantity } from '@/core/units';
import { t } from '@/i18n';

import { renderFacts, renderSection, renderTypedText } from '../markup/blocks';
import { type Content, html, type Html } from '../markup/html';
import type { ReportData, ReportEntry } from '../report-data';

export function renderConditions(entry: ReportEntry, report: ReportData): Html {
  const { metadata, device, freqWeighting, timeWeighting } = entry.measurement;
  const notRecorded = html`<span class="muted">${t('report.notRecorded')}</span>`;
  const renderText = (text?: string) => (text ? renderTypedText(text) : notRecorded);
  const renderQuantity = (siValue: number | undefined, quantity: Quantity) =>
    siValue === undefined ? notRecorded : formatQuantity(siValue, quantity, report.units);
  const values = [
    ['operator', renderText(metadata.operator)],
    ['weather', renderText(metadata.weather)],
    ['windSpeed', renderQuantity(metadata.windSpeedMps, 'speed')],
    ['temperature', renderQuantity(metadata.temperatureC, 'temperature')],
    ['height', renderQuantity(metadata.heightM, 'length')],
    ['distance', renderQuantity(metadata.distanceM, 'length')],
    ['microphone', renderText(device.label)],
    ['weighting', `${freqWeighting}, ${t(`levels.timeWeighting.${timeWeighting}`)}`],
  ] as const;
  const facts = values.map(([key, value]) => ({ label: t(`report.conditions.${key}`), value }));
  const remarks = { label: t('report.conditions.remarks'), value: renderText(metadata.freeText) };
  return renderSection(t('report.conditions.title'), [
    renderFacts(facts),
    metadata.freeText && renderFacts([remarks], 1),
    isPositionAfterConditions(report) && renderPositionRow(entry, report),
  ]);
}

function describePosition(position: Position | undefined, units: UnitSystem): string {
  if (!position) return t('report.position.notRecorded');
  const coordinates = formatCoordinates(position);
  if (position.accuracyM === undefined) return t('report.position.coordinates', { coordinates });
  const accuracy = formatAccuracy(position.accuracyM, units);
  return t('report.position.coordinatesWithAccuracy', { coordinates, accuracy });
}

function renderPositionRow({ measurement }: ReportEntry, { units }: ReportData): Html {
  const value = describePosition(measurement.location, units);
  return renderFacts([{ label: t('report.position.title'), value }], 1);
}

/** The position is then the last row of the conditions, which keeps it off a page of its own. */
function isPositionAfterConditions({ sectionKeys }: ReportData): boolean {
  return sectionKeys.some((key, index) => key === 'metadata' && sectionKeys[index + 1] === 'map');
}

export function renderPosition(entry: ReportEntry, report: ReportData): Content {
  if (isPositionAfterConditions(report)) return undefined;
  return html`<section class="position">${renderPositionRow(entry, report)}</section>`;
}
