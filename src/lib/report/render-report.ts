import intersection from 'lodash/intersection';
import takeWhile from 'lodash/takeWhile';
import truncate from 'lodash/truncate';

import type { Steps } from '@/core/levels/steps';
import type { Project, SectionKey } from '@/core/records';
import { t } from '@/i18n';

import { renderTypedText } from './markup/blocks';
import { type Content, html, type Html, toMarkup } from './markup/html';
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
const MAX_RUNNING_NAME_LENGTH = 48;

/** When these come first, they stay on the heading's page and precede the findings. */
const LEADING_SECTION_KEYS: SectionKey[] = ['summary', 'chart', 'map'];
/** With one of these and a cover, a measurement fills most of a page or more. */
const LARGE_SECTION_KEYS: SectionKey[] = ['bands', 'intervals', 'photos'];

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

function getRunningName({ name }: Project): string {
  return truncate(name, { length: MAX_RUNNING_NAME_LENGTH });
}

function hasCover({ sectionKeys }: ReportData): boolean {
  return sectionKeys.includes('cover');
}

function renderMeasurement(entry: ReportEntry, report: ReportData): Html {
  const keys = report.sectionKeys.filter((key) => key in MEASUREMENT_SECTIONS);
  const renderSections = (sectionKeys: SectionKey[]) =>
    sectionKeys.map((key) => MEASUREMENT_SECTIONS[key]?.(entry, report));
  const leadingKeys = takeWhile(keys, (key) => LEADING_SECTION_KEYS.includes(key));
  // A measurement without these fits one page and is kept on it. A longer one follows the one
  // before, since starting a new page would leave the last page of each nearly empty.
  const isLong = Boolean(entry.mediaItems.length || entry.intervals || entry.sourceAssessment);
  return html`<article class="${!isLong && report.entries.length > 1 && 'short'}">
    <div class="unbroken">${renderMeasurementHeading(entry)}${renderSections(leadingKeys)}</div>
    ${renderExclusions(entry)} ${renderLimit(entry)} ${renderSourceAssessment(entry)}
    ${renderSections(keys.slice(leadingKeys.length))}
  </article>`;
}

function renderLetterhead({ project, headerText, logoDataUri }: ReportData): Html {
  const projectName = renderTypedText(getRunningName(project));
  const isBranded = Boolean(headerText || logoDataUri);
  return html`<div class="letterhead">
    ${logoDataUri && html`<img src="${logoDataUri}" alt="" />`}
    <strong>${isBranded ? renderTypedText(headerText) : projectName}</strong>
    <span class="muted">${isBranded && [projectName, ' · ']}${t('report.title')}</span>
  </div>`;
}

/** measurements holds the markup of each of report.entries. */
function arrangeContent(report: ReportData, measurements: Html[]): Content {
  const { sectionKeys } = report;
  const renderSections = (keys: SectionKey[]) => keys.map((key) => REPORT_SECTIONS[key]?.(report));
  // A report section goes before the measurements unless a measurement section precedes it.
  const frontKeys = takeWhile(sectionKeys, (key) => key in REPORT_SECTIONS);
  const front = [frontKeys[0] !== 'cover' && renderTitle(report), renderSections(frontKeys)];
  const back = renderSections(sectionKeys.slice(frontKeys.length));
  if (!hasCover(report)) return [front, measurements, back];

  const pageStart = html`<div class="page-start">${renderLetterhead(report)}</div>`;
  const isLarge = intersection(sectionKeys, LARGE_SECTION_KEYS).length > 0;
  return [
    html`<div class="${frontKeys[0] === 'cover' && 'first-page'}">${front}</div>`,
    measurements.map((measurement, index) => [(isLarge || index === 0) && pageStart, measurement]),
    back,
    renderMethod(),
  ];
}

/** Returns a self-contained HTML document that needs no script and no network. */
export function* renderReport(report: ReportData): Steps<string> {
  const { project, entries, layout, issuedDate, hasAppFooter } = report;
  const measurements: Html[] = [];
  for (const entry of entries) {
    measurements.push(renderMeasurement(entry, report));
    yield measurements.length / entries.length;
  }
  const title = `${getRunningName(project)} · ${t('report.title')}`;
  return toMarkup(
    html`<!doctype html>
      <html lang="en">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=${PREVIEW_WIDTH_PX}" />
          <meta name="format-detection" content="telephone=no" />
          <title>${title}</title>
          ${renderStyles(layout, `${title} · ${issuedDate}`)}
        </head>
        <body>
          <div class="sheet">
            <div class="frame">
              <header>${renderLetterhead(report)}</header>
              <main>${arrangeContent(report, measurements)}</main>
              ${hasAppFooter && html`<footer><p>${t('report.appFooter')}</p></footer>`}
            </div>
          </div>
        </body>
      </html>`,
  );
}
