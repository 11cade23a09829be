import type { IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';

import { chromium } from '@playwright/test';

import { getChromiumLaunchOptions } from './chromium';
import { PRINT_ENDPOINT_PATH, type PrintJob } from './print-job';
import { printPdf } from './print-pdf';

type Middleware = (request: IncomingMessage, response: ServerResponse, next: () => void) => void;

async function printRequestBody(request: IncomingMessage): Promise<Buffer> {
  const job = (await json(request)) as PrintJob;
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    return await printPdf(browser, job);
  } finally {
    await browser.close();
  }
}

/** Extends the dev server, because a web page cannot turn HTML into a PDF file. */
export function addPrintEndpoint(metroMiddleware: Middleware): Middleware {
  return (request, response, next) => {
    // Another origin cannot send this content type without a CORS preflight.
    const isPrintRequest =
      request.url === PRINT_ENDPOINT_PATH && request.headers['content-type'] === 'application/json';
    if (!isPrintRequest) return metroMiddleware(request, response, next);
    printRequestBody(request).then(
      (pdf) => response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf),
      (error: unknown) => {
        console.error(error);
        response.writeHead(500, { 'Content-Type': 'text/plain' }).end(String(error));
      },
    );
  };
}
