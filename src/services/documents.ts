export interface PickedDocument {
  /** A temporary copy that the caller may move. */
  uri: string;
  name: string;
  sizeBytes?: number;
}

export interface DocumentPicker {
  /** Resolves undefined when the user cancels. */
  pickDocument(mimeTypes: string[]): Promise<PickedDocument | undefined>;
}

export interface PageLayout {
  widthPt: number;
  heightPt: number;
  /** Must equal the HTML's @page margins: iOS reads these, Android reads the CSS. */
  marginsPt: { top: number; right: number; bottom: number; left: number };
}

export interface PdfPrinter {
  /** Returns the URI of a temporary PDF file. Rejects after a timeout. */
  printToFile(html: string, layout: PageLayout): Promise<string>;
}

export interface ShareSheet {
  /** The recipient sees the last segment of uri as the file name. */
  shareFile(uri: string, mimeType: string): Promise<void>;
}
