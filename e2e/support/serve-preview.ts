import { statSync } from 'node:fs';
import path from 'node:path';

import type { Browser, Page } from '@playwright/test';

import { EXPORT_DIRECTORY } from './export-preview';
import { PRINT_ENDPOINT_PATH } from '../../dev/server/print-job';
import { printPdf } from '../../dev/server/print-pdf';

/** Answers the page's requests as the dev server would, from the static export. */
export async function servePreview(page: Page, browser: Browser): Promise<void> {
  await page.route(/^https?:/, async (route, request) => {
    const { pathname } = new URL(request.url());
    if (pathname === PRINT_ENDPOINT_PATH) {
      return route.fulfill({ body: await printPdf(browser, request.postDataJSON()) });
    }
    const filePath = path.join(EXPORT_DIRECTORY, decodeURIComponent(pathname));
    const isFile = statSync(filePath, { throwIfNoEntry: false })?.isFile();
    return route.fulfill({ path: isFile ? filePath : path.join(EXPORT_DIRECTORY, 'index.html') });
  });
}
