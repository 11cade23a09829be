import type { PageLayout } from '@/services';

/** The preview POSTs a PrintJob here as JSON and receives the PDF. */
export const PRINT_ENDPOINT_PATH = '/print-pdf';

export interface PrintJob {
  html: string;
  layout: PageLayout;
}
