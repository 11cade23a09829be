import type { DocumentPicker, PageLayout, PdfPrinter, ShareSheet } from '@/services';
import { strFromU8, strToU8 } from 'fflate';

import type { MemoryVolume } from './memory-volume';

export interface FakeDocumentPicker extends DocumentPicker {
  /** The file that the user picks. Undefined simulates Cancel. */
  document?: { name: string; bytes: Uint8Array };
}

export function createFakeDocumentPicker(volume: MemoryVolume): FakeDocumentPicker {
  const documentPicker: FakeDocumentPicker = {
    async pickDocument() {
      if (!documentPicker.document) return undefined;
      const { name, bytes } = documentPicker.document;
      return { uri: volume.createTemporaryFile(name, bytes), name, sizeBytes: bytes.length };
    },
  };
  return documentPicker;
}

export interface FakePdfPrinter extends PdfPrinter {
  printJobs: { html: string; layout: PageLayout }[];
  /** Makes printToFile reject. */
  error?: Error;
}

/** The printed file holds the HTML, so the text of a shared PDF is its report. */
export function createFakePdfPrinter(volume: MemoryVolume): FakePdfPrinter {
  const pdfPrinter: FakePdfPrinter = {
    printJobs: [],
    async printToFile(html, layout) {
      if (pdfPrinter.error) throw pdfPrinter.error;
      pdfPrinter.printJobs.push({ html, layout });
      return volume.createTemporaryFile('print.pdf', strToU8(html));
    },
  };
  return pdfPrinter;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
  /** Decodes bytes as UTF-8. */
  getText(): string;
}

export function readSharedFile(volume: MemoryVolume, uri: string, mimeType: string): SharedFile {
  const path = volume.getPath(uri);
  const bytes = volume.getFile(path).slice();
  const fileName = path.slice(path.lastIndexOf('/') + 1);
  return { fileName, mimeType, bytes, getText: () => strFromU8(bytes) };
}

export interface FakeShareSheet extends ShareSheet {
  sharedFiles: SharedFile[];
  /** Makes shareFile reject. */
  error?: Error;
}

export function createFakeShareSheet(volume: MemoryVolume): FakeShareSheet {
  const shareSheet: FakeShareSheet = {
    sharedFiles: [],
    async shareFile(uri, mimeType) {
      if (shareSheet.error) throw shareSheet.error;
      shareSheet.sharedFiles.push(readSharedFile(volume, uri, mimeType));
    },
  };
  return shareSheet;
}
