import chunk from 'lodash/chunk';

import { formatCoordinates } from '@/core/format/numbers';
import { formatClockTime, formatTime } from '@/core/format/times';
import type { Measurement } from '@/core/records';
import { t } from '@/i18n';

import { isLongTable, renderSection, renderTable, renderTypedText } from '../markup/blocks';
import { type Content, html, type Html } from '../markup/html';
import type { ReportEntry, ReportMediaItem } from '../report-data';

const PHOTOS_PER_ROW = 2;

function renderProvenance({ addedAt, location }: ReportMediaItem, timeZone: string): Content {
  const details = [
    location && formatCoordinates(location),
    addedAt && t('report.media.addedLater', { date: formatTime(addedAt, timeZone, 'date') }),
  ];
  return details.map((detail) => detail && html`<span class="detail">${detail}</span>`);
}

function renderPhoto(photo: ReportMediaItem, measurement: Measurement): Html {
  const { number, dataUri, caption, tOffsetS } = photo;
  const image = dataUri ? html`<img src="${dataUri}" alt="" />` : t('report.media.photoMissing');
  return html`<figure>
    <div class="photo">${image}</div>
    <figcaption>
      <strong>${number}</strong> · ${formatClockTime(measurement, tOffsetS)}
      ${caption && html` · <strong>${renderTypedText(caption)}</strong>`}
      ${renderProvenance(photo, measurement.timeZone)}
    </figcaption>
  </figure>`;
}

export function renderPhotos({ measurement, mediaItems }: ReportEntry): Content {
  const figures = mediaItems
    .filter(({ type }) => type === 'photo')
    .map((photo) => renderPhoto(photo, measurement));
  const [firstRow, ...otherRows] = chunk(figures, PHOTOS_PER_ROW).map(
    (row) => html`<div class="unbroken"><div class="photos">${row}</div></div>`,
  );
  return firstRow && [renderSection(t('report.media.photos'), firstRow), otherRows];
}

export function renderNotes({ measurement, mediaItems }: ReportEntry): Content {
  const rows = mediaItems
    .filter(({ type }) => type !== 'photo')
    .map((item) => [
      html`<strong>${item.number}</strong>`,
      formatClockTime(measurement, item.tOffsetS),
      t(`capture.kinds.${item.type}`),
      [renderTypedText(item.text ?? ''), renderProvenance(item, measurement.timeZone)],
    ]);
  if (rows.length === 0) return undefined;
  const columns = [
    { heading: t('report.media.number'), widthPercent: 6 },
    { heading: t('report.media.time'), widthPercent: 16 },
    { heading: t('report.media.kind'), widthPercent: 10 },
    { heading: t('report.media.text') },
  ];
  const table = renderTable(columns, rows);
  return renderSection(t('report.media.notes'), table, isLongTable(rows.length));
}
