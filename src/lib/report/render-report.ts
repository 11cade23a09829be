import intersection from 'lodash/intersection';
import takeWhile from 'lodash/takeWhile';
import truncate from 'lodash/truncate';

import type { Steps } from '@/core/levels/steps';
import type { SectionKey } from '@/core/records';
import { t } from '@/i18n';

import { renderTypedText } from './markup/blocks';
import { type Content, html, type Html } from './markup/html';
import { renderStyles } from './markup/styles';
import type { ReportData, ReportEntry } from './report-data';
import { renderBands } from './sections/bands';
import { renderCalibration } from './sections/calibration';
import { renderConditions, renderPosition } from './sections/conditions';
import { renderExclusions } from './sections/exclusions';
import { renderIntervals } from './sections/intervals';
import { renderLimit } from './sections/limit';
import { renderMeasurementHeading } from './sections/measurement-heading';
import { renderNotes, renderPhotos } from './sections/media';
import { renderMethod } from './sections/method';
import { renderOverview } from './sections/overview';
import { renderSourceAssessment } from './sections/source-assessment';
import { renderSummary } from './sections/summary';
import { renderTimeHistory } from './sections/time-history';
import { renderCover, renderTitle } from './sections/title';

// The width at which a preview lays the pages out before scaling them to its own width.
const PREVIEW_WIDTH_PX = 840;
const MAX_FOOTER_NAME_LENGTH = 60;

/** Sections printed once for the whole report. */
const REPORT_SECTIONS: Partial<Record<SectionKey, (report: ReportData) => Content>> = {
  cover: renderCover,
  summary: (report) => (hasCover(report) || report.entries.length > 1) && renderOverview(report),
  calibration: renderCalibration,
};

/** Sections printed for each measurement. */
const MEASUREMENT_SECTIONS: Partial<
  Record<SectionKey, (entry: ReportEntry, report: ReportData) => Content>
> = {
  summary: renderSummary,
  chart: renderTimeHistory,
  bands: renderBands,
  intervals: renderIntervals,
  metadata: renderConditions,
  map: renderPosition,
  photos: renderPhotos,
  notes: renderNotes,
};

function hasCover({ sectionKeys }: ReportData): boolean {
  return sectionKeys.includes('cover');
}

function renderMeasurement(entry: ReportEntry, report: ReportData): Html {
  const keys = report.sectionKeys.filter((key) => key in MEASUREMENT_SECTIONS);
  const renderSections = (sectionKeys: SectionKey[]) =>
    sectionKeys.map((key) => MEASUREMENT_SECTIONS[key]?.(entry, report));
  // The findings follow the levels and the chart that they refer to, when those come first.
  const leadingKeys = takeWhile(keys, (key) => key === 'summary' || key === 'chart');
  return html`<article>
    <div class="unbroken">${renderMeasurementHeading(entry)}${renderSections(leadingKeys)}</div>
    ${renderExclusions(entry)} ${renderLimit(entry)} ${renderSourceAssessment(entry)}
    ${renderSections(keys.slice(leadingKeys.length))}
  </article>`;
}

/** A sheet starts a new page under the header, and runs over as many pages as it needs. */
function renderSheet(content: Content, report: ReportData): Html {
  const { project, headerText, logoDataUri, hasAppFooter } = report;
  return html`<div class="sheet">
    <header>
      ${logoDataUri && html`<img src="${logoDataUri}" alt="" />`}
      <strong>${renderTypedText(headerText)}</strong>
      <span class="muted">${renderTypedText(project.name)} · ${t('report.title')}</span>
    </header>
    ${content} ${hasAppFooter && html`<footer>${t('report.appFooter')}</footer>`}
  </div>`;
}

/** Returns the content of each sheet. */
function arrangeSheets(report: ReportData, measurements: Html[]): Content[] {
  const { sectionKeys } = report;
  const renderSections = (keys: SectionKey[]) => keys.map((key) => REPORT_SECTIONS[key]?.(report));
  // A report section goes before the measurements unless a measurement section precedes it.
  const frontKeys = takeWhile(sectionKeys, (key) => key in REPORT_SECTIONS);
  const front = [!frontKeys.includes('cover') && renderTitle(report), renderSections(frontKeys)];
  const back = renderSections(sectionKeys.slice(frontKeys.length));

  if (!hasCover(report)) return [[front, measurements, back]];
  const fillsPages = intersection(sectionKeys, ['bands', 'intervals', 'photos']).length > 0;
  return fillsPages
    ? [front, ...measurements, [back, renderMethod()]]
    : [front, [measurements, back, renderMethod()]];
}

/** Returns a self-contained HTML document that needs no script and no network. */
export function* renderReport(report: ReportData): Steps<string> {
  const { project, entries, layout, issuedDate } = report;
  const measurements: Html[] = [];
  for (const entry of entries) {
    measurements.push(renderMeasurement(entry, report));
    yield measurements.length / entries.length;
  }
  const title = `${truncate(project.name, { length: MAX_FOOTER_NAME_LENGTH })} · ${t('report.title')}`;
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=${PREVIEW_WIDTH_PX}" />
        <meta name="format-detection" content="telephone=no" />
        <title>${title}</title>
        ${renderStyles(layout, `${title} · ${issuedDate}`)}
      </head>
      <body>
        ${arrangeSheets(report, measurements).map((content) => renderSheet(content, report))}
      </body>
    </html>`.markup;
}
