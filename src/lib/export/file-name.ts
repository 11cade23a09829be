import { strToU8 } from 'fflate';

// Reserved on Windows, macOS or Android, or unsafe in a file URI; then control and bidi characters.
const RESERVED_CHARACTERS = /[<>:"/\\|?*#%[\]^{}`\u0000-\u001f\u007f\u202a-\u202e\u2066-\u2069]/g;

// File systems allow 255 bytes: room for two typed names, a label and a date.
const MAX_PART_BYTE_COUNT = 90;

function sanitizePart(part: string): string {
  const text = part.replace(/\s+/g, ' ').replace(RESERVED_CHARACTERS, '_');
  const codePoints = Array.from(text.replace(/^[. ]+/, ''));
  while (strToU8(codePoints.join('')).length > MAX_PART_BYTE_COUNT) codePoints.pop();
  return codePoints.join('').replace(/[. ]+$/, '');
}

/** Returns a name such as "Depot East - Report - 2027-01-10.pdf". parts may hold typed text. */
export function buildFileName(parts: readonly string[], extension: string): string {
  return `${parts.map(sanitizePart).filter(Boolean).join(' - ')}.${extension}`;
}
