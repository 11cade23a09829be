import { execFileSync } from 'node:child_process';

import type { Download } from '@playwright/test';

/** Extracts the text with Poppler's pdftotext. */
export async function readPdfText(download: Download): Promise<string> {
  return execFileSync('pdftotext', ['-layout', await download.path(), '-'], { encoding: 'utf8' });
}
