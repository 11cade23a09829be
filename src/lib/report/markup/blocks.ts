import chunk from 'lodash/chunk';

import { type Content, html, type Html } from './html';

// A longer table may continue on the next page.
const MAX_UNBROKEN_ROW_COUNT = 8;

export type Tone = 'neutral' | 'warning' | 'danger';

export interface Column {
  heading: Content;
  /** Columns without a width share the rest of the row. */
  widthPercent?: number;
  isNumeric?: boolean;
}

export interface Fact {
  label: Content;
  value: Content;
}

/** A titled block. It stays on one page unless canBreak is set. */
export function renderSection(title: Content, body: Content, canBreak = false): Html {
  return html`<section class="${canBreak ? 'breakable' : 'unbroken'}">
    <h3>${title}</h3>
    ${body}
  </section>`;
}

/** Lighter text after a section's title. */
export function renderScope(text: string): Html {
  return html` <span class="scope">${text}</span>`;
}

export function isLongTable(rowCount: number): boolean {
  return rowCount > MAX_UNBROKEN_ROW_COUNT;
}

function getCellAttributes({ widthPercent, isNumeric }: Column): Html {
  const flex = widthPercent === undefined ? '1' : `0 0 ${widthPercent}%`;
  return html`class="${isNumeric ? 'numeric' : 'text'}" style="flex:${flex}"`;
}

/** Each row holds one cell per column. */
export function renderTable(columns: readonly Column[], rows: readonly Content[][]): Html {
  const attributes = columns.map(getCellAttributes);
  const headings = columns.map(
    ({ heading }, index) => html`<th ${attributes[index]}>${heading}</th>`,
  );
  const renderCell = (cell: Content, index: number) => html`<td ${attributes[index]}>${cell}</td>`;
  return html`<table>
    <thead>
      <tr>
        ${headings}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        (cells) =>
          html`<tr>
            ${cells.map(renderCell)}
          </tr>`,
      )}
    </tbody>
  </table>`;
}

/** Labelled values, columnCount to a row. */
export function renderFacts(facts: readonly Fact[], columnCount: 1 | 2 = 2): Html {
  const renderFact = ({ label, value }: Fact) =>
    html`<div class="fact columns-${columnCount}">
      <dt>${label}</dt>
      <dd>${value}</dd>
    </div>`;
  return html`${chunk(facts, columnCount).map((row) => html`<dl>${row.map(renderFact)}</dl>`)}`;
}

export function renderNotice(tone: Tone, title: Content, detail?: Content): Html {
  return html`<p class="notice ${tone}"><strong>${title}</strong> ${detail}</p>`;
}

export function renderRemark(text: Content): Html {
  return html`<p class="remark">${text}</p>`;
}

/** Text that a user typed, with its line breaks and its own writing direction. */
export function renderTypedText(text: string): Html {
  return html`<bdi class="typed">${text}</bdi>`;
}
