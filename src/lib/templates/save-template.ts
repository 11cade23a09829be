import truncate from 'lodash/truncate';

import { MAX_NAME_LENGTH, type ReportTemplate } from '@/core/records';
import { t } from '@/i18n';
import type { Dependencies } from '@/lib/dependencies';
import { findUnusedName } from '@/lib/recording/measurement-names';
import { getLogoPath, getTemplateDirectory } from '@/lib/storage/paths';

import { listTemplates } from './built-in-templates';
import { applyTemplateForm, type TemplateFormValues } from './template-form';

type TemplateStorage = Pick<Dependencies, 'records' | 'dataFiles' | 'idGenerator'>;

async function createCopyName({ records }: TemplateStorage, name: string): Promise<string> {
  const suffix = t('templates.copySuffix');
  const prefix = truncate(name, { length: MAX_NAME_LENGTH - suffix.length, omission: '' });
  const usedNames = (await listTemplates(records)).records.map((template) => template.name);
  return findUnusedName(prefix + suffix, usedNames);
}

/** Returns the copy's logoFileName, which is undefined when the source's file is missing. */
function copyLogo({ dataFiles }: TemplateStorage, source: ReportTemplate, copyId: string) {
  const { logoFileName } = source;
  if (!logoFileName) return undefined;
  const sourcePath = getLogoPath(source.id, logoFileName);
  if (!dataFiles.exists(sourcePath)) return undefined;
  const bytes = dataFiles.readBytes(sourcePath, 0, dataFiles.getSizeBytes(sourcePath));
  dataFiles.appendBytes(getLogoPath(copyId, logoFileName), bytes);
  return logoFileName;
}

export async function duplicateTemplate(
  storage: TemplateStorage,
  source: ReportTemplate,
): Promise<ReportTemplate> {
  const id = storage.idGenerator.createId();
  const name = await createCopyName(storage, source.name);
  try {
    const logoFileName = copyLogo(storage, source, id);
    const copy = { ...source, id, name, builtIn: false, logoFileName };
    return await storage.records.templates.save(copy);
  } catch (error) {
    storage.dataFiles.remove(getTemplateDirectory(id));
    throw error;
  }
}

/** Rejects for a built-in template, which has no stored record. */
export function updateTemplate(
  { records }: Pick<Dependencies, 'records'>,
  templateId: string,
  values: TemplateFormValues,
): Promise<ReportTemplate> {
  return records.templates.update(templateId, (stored) => applyTemplateForm(stored, values));
}
