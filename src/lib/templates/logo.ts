import { formatBytes } from '@/core/format/bytes';
import { t } from '@/i18n';
import type { Dependencies } from '@/lib/dependencies';
import { UserFacingError } from '@/lib/errors';
import { getLogoPath, getTemplateDirectory } from '@/lib/storage/paths';
import type { ResizeOptions } from '@/services';

export const MAX_LOGO_BYTES = 20e6;

/** PNG keeps a transparent background. */
export const LOGO_RESIZE_OPTIONS: ResizeOptions = { maxEdgePx: 600, format: 'png' };

type LogoDependencies = Pick<
  Dependencies,
  'documentPicker' | 'imageProcessor' | 'dataFiles' | 'cacheFiles' | 'idGenerator'
>;

/** Resolves with the URI of a temporary file. */
async function resizeLogo({ cacheFiles, imageProcessor }: LogoDependencies, sourcePath: string) {
  if (cacheFiles.getSizeBytes(sourcePath) > MAX_LOGO_BYTES) {
    const maxSize = formatBytes(MAX_LOGO_BYTES);
    throw new UserFacingError(t('templates.logo.tooLarge', { maxSize }));
  }
  try {
    return await imageProcessor.resizeToFile(cacheFiles.getUri(sourcePath), LOGO_RESIZE_OPTIONS);
  } catch (error) {
    throw new UserFacingError(t('templates.logo.notImage'), { cause: error });
  }
}

/**
 * Stores a picked image beside the template's saved logo, which stays in use until the template
 * is saved. Resolves with the new file's name, or undefined when the user cancels.
 */
export async function pickLogo(
  dependencies: LogoDependencies,
  templateId: string,
): Promise<string | undefined> {
  const { documentPicker, dataFiles, cacheFiles, idGenerator } = dependencies;
  const document = await documentPicker.pickDocument(['image/*']);
  if (!document) return undefined;

  const fileName = `${idGenerator.createId()}.png`;
  // The picker does not always report a size, and it leaves its copy behind.
  const sourcePath = `${fileName}.source`;
  try {
    await cacheFiles.importFile(document.uri, sourcePath);
    const resizedUri = await resizeLogo(dependencies, sourcePath);
    await dataFiles.importFile(resizedUri, getLogoPath(templateId, fileName));
    return fileName;
  } finally {
    cacheFiles.remove(sourcePath);
  }
}

/** Removes the logos that were replaced, or picked and never saved. */
export async function removeUnusedLogos(
  { records, dataFiles }: Pick<Dependencies, 'records' | 'dataFiles'>,
  templateId: string,
): Promise<void> {
  const template = await records.templates.find(templateId);
  for (const fileName of dataFiles.listDirectory(getTemplateDirectory(templateId))) {
    if (fileName !== template?.logoFileName) dataFiles.remove(getLogoPath(templateId, fileName));
  }
}
