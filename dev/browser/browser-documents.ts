import type { DocumentPicker, PdfPrinter, ShareSheet } from '@/services';

import type { BrowserVolume } from './browser-volume';
import { PRINT_ENDPOINT_PATH, type PrintJob } from '../server/print-job';
import { readSharedFile } from '../stand-ins/fake-documents';

/** Opens the browser's file dialog; resolves undefined on Cancel. */
export function pickFile(mimeTypes: string[]): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: mimeTypes.join(','),
  });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

export function createBrowserDocumentPicker(volume: BrowserVolume): DocumentPicker {
  return {
    async pickDocument(mimeTypes) {
      const file = await pickFile(mimeTypes);
      if (!file) return undefined;
      const uri = await volume.storeTemporaryBlob(file.name, file);
      return { uri, name: file.name, sizeBytes: file.size };
    },
  };
}

export function createBrowserPdfPrinter(volume: BrowserVolume): PdfPrinter {
  return {
    async printToFile(html, layout) {
      const response = await fetch(PRINT_ENDPOINT_PATH, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ html, layout } satisfies PrintJob),
      });
      if (!response.ok) {
        throw new Error(`Printing failed with status ${response.status}: ${await response.text()}`);
      }
      return volume.storeTemporaryBlob('print.pdf', await response.blob());
    },
  };
}

/** Sharing downloads the file. */
export function createBrowserShareSheet(volume: BrowserVolume): ShareSheet {
  return {
    async shareFile(uri, mimeType) {
      const { fileName, bytes } = readSharedFile(volume, uri, mimeType);
      const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
      Object.assign(document.createElement('a'), { href, download: fileName }).click();
    },
  };
}
