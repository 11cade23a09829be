import { getDocumentAsync } from 'expo-document-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Dimensions } from 'react-native';

import type { DocumentPicker, PdfPrinter, ShareSheet } from '@/services';

import { withTimeout } from './with-timeout';

// A crash of the web renderer leaves the print promise pending.
const PRINT_TIMEOUT_MS = 120_000;

export const documentPicker: DocumentPicker = {
  async pickDocument(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    const asset = assets?.[0];
    return asset && { uri: asset.uri, name: asset.name, sizeBytes: asset.size };
  },
};

export const pdfPrinter: PdfPrinter = {
  async printToFile(html, { widthPt, heightPt, marginsPt }) {
    const options = { html, width: widthPt, height: heightPt, margins: marginsPt, textZoom: 100 };
    const { uri } = await withTimeout(printToFileAsync(options), PRINT_TIMEOUT_MS);
    return uri;
  },
};

// Height of the pinned footer, whose buttons start every share.
const POPOVER_BOTTOM_OFFSET_PT = 96;

export const shareSheet: ShareSheet = {
  shareFile(uri, mimeType) {
    const { width, height } = Dimensions.get('window');
    const anchor = { x: width / 2, y: height - POPOVER_BOTTOM_OFFSET_PT };
    return shareAsync(uri, { mimeType, anchor });
  },
};
