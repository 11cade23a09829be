import type { Browser } from '@playwright/test';

import type { PrintJob } from './print-job';

const POINTS_PER_INCH = 72;

/** Prints as Android does: Chromium, without scripts, with the margins of the CSS. */
export async function printPdf(browser: Browser, { html, layout }: PrintJob): Promise<Buffer> {
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.setContent(html);
    return await page.pdf({
      width: `${layout.widthPt / POINTS_PER_INCH}in`,
      height: `${layout.heightPt / POINTS_PER_INCH}in`,
      printBackground: true,
    });
  } finally {
    await page.close();
  }
}
