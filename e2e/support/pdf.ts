import { execFileSync } from 'node:child_process';

// These run pdftotext and pdfimages from Poppler.

/** Returns the text of each page, with every run of white space as one space. */
export function readPdfPages(filePath: string): string[] {
  const text = execFileSync('pdftotext', ['-layout', filePath, '-'], { encoding: 'utf8' });
  return text
    .split('\f')
    .slice(0, -1)
    .map((page) => page.replace(/\s+/g, ' '));
}

/** Returns the pixel size of each bitmap, once for every page that it is drawn on. */
export function listPdfImages(filePath: string): { width: number; height: number }[] {
  const table = execFileSync('pdfimages', ['-list', filePath], { encoding: 'utf8' });
  const [, , ...rows] = table.trim().split('\n');
  return rows
    .map((row) => row.trim().split(/\s+/))
    .filter(([, , type]) => type === 'image')
    .map(([, , , width, height]) => ({ width: Number(width), height: Number(height) }));
}
