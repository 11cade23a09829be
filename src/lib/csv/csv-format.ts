import { unparse } from 'papaparse';

import { formatPlainDecimal } from '@/core/format/numbers';
import { createUtcOffsetLookup, formatTime } from '@/core/format/times';

const LINE_END = '\r\n';
/** Makes Excel read the file as UTF-8. */
export const BYTE_ORDER_MARK = '\uFEFF';

// A spreadsheet evaluates a cell that starts like this, even when it is quoted.
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;
// It also converts a quoted name such as "1.10", "007" or "3/4" to a number or a date.
const NUMBER_PATTERN = /^[\s(.,]*\d[\d\s.,:/%()eE+-]*$/;
const ESCAPED_TEXT_PATTERN = new RegExp(`${FORMULA_PATTERN.source}|${NUMBER_PATTERN.source}`);

export interface CsvFormat {
  /** Returns a quoted cell that a spreadsheet shows as text. */
  formatText(text: string): string;
  /** Returns an empty cell for undefined. */
  formatNumber(value: number | undefined, fractionDigitCount: number): string;
  joinCells(cells: readonly string[]): string;
}

/** Spreadsheets expect semicolons between the cells where the decimal separator is a comma. */
export function createCsvFormat(decimalSeparator: '.' | ','): CsvFormat {
  const delimiter = decimalSeparator === ',' ? ';' : ',';
  return {
    formatText: (text) =>
      text && unparse([[text]], { quotes: true, escapeFormulae: ESCAPED_TEXT_PATTERN }),
    formatNumber: (value, fractionDigitCount) =>
      value === undefined
        ? ''
        : formatPlainDecimal(value, fractionDigitCount).replace('.', decimalSeparator),
    joinCells: (cells) => cells.join(delimiter) + LINE_END,
  };
}

/** Returns a formatter for "2027-01-10T21:55:00.125+01:00" that is fast on consecutive instants. */
export function createTimestampFormatter(timeZone: string): (instantMs: number) => string {
  const getOffsetMs = createUtcOffsetLookup(timeZone);
  let offset = { ms: NaN, text: '' };
  return (instantMs) => {
    const ms = getOffsetMs(instantMs);
    if (ms !== offset.ms) offset = { ms, text: formatTime(instantMs, timeZone, 'isoOffset') };
    return new Date(instantMs + ms).toISOString().replace('Z', offset.text);
  };
}
