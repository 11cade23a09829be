import { formatDuration } from '@/core/format/durations';
import { t } from '@/i18n';

import { renderNotice, renderRemark, renderTypedText } from '../markup/blocks';
import { html, type Html } from '../markup/html';
import { renderWithSymbols } from '../markup/symbols';
import { getQualifications } from '../qualifications';
import type { ReportEntry } from '../report-data';
import { formatMeasurementPeriod } from '../report-times';

/** Printed whatever the template is, so that no template can hide a qualification. */
export function renderMeasurementHeading(entry: ReportEntry): Html {
  const { measurement, unreadableMediaCount } = entry;
  const { deviceClass } = measurement;
  const timing = t('report.timing', {
    duration: formatDuration(measurement.durationS),
    evaluated: formatDuration(measurement.results?.evaluatedS ?? 0),
    overloadCount: measurement.overloadCount,
  });
  const notices = getQualifications(entry).map(({ tone, title, detail }) =>
    renderNotice(tone, `${title}.`, renderWithSymbols(detail)),
  );
  const unreadableRemark = t('report.media.unreadable', { count: unreadableMediaCount });
  return html`<div class="heading">
      <h2><span class="number">${entry.number}</span> ${renderTypedText(measurement.name)}</h2>
      <span class="badge class-${deviceClass}">${t(`levels.deviceClass.${deviceClass}`)}</span>
    </div>
    <p class="period">${formatMeasurementPeriod(measurement)} · ${timing}</p>
    ${notices} ${unreadableMediaCount > 0 && renderRemark(unreadableRemark)}`;
}
