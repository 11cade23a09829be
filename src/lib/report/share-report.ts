import { t } from '@/i18n';
import type { Dependencies } from '@/lib/dependencies';
import { UserFacingError } from '@/lib/errors';
import { type ShareDependencies, shareExport } from '@/lib/export/share-export';

import type { Report } from './build-report';

/** Prints report to a PDF file and opens the share sheet. */
export function shareReport(
  dependencies: ShareDependencies & Pick<Dependencies, 'pdfPrinter'>,
  { html, layout, fileName }: Report,
  signal?: AbortSignal,
): Promise<void> {
  const { pdfPrinter, cacheFiles } = dependencies;
  return shareExport(dependencies, {
    fileName,
    mimeType: 'application/pdf',
    signal,
    async write(path) {
      const uri = await pdfPrinter.printToFile(html, layout).catch((error: unknown) => {
        throw new UserFacingError(t('exporting.errors.print'), { cause: error });
      });
      await cacheFiles.importFile(uri, path);
    },
  });
}
