import { z } from 'zod';

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, type Project } from '@/core/records';
import { t } from '@/i18n';
import type { Dependencies } from '@/lib/dependencies';
import { readCurrentTier } from '@/lib/entitlement/current-tier';
import { FREE_MAX_PROJECT_COUNT, isActionAllowed } from '@/lib/entitlement/limits';
import { UserFacingError } from '@/lib/errors';
import { createOptionalTextSchema, nameFieldSchema } from '@/lib/forms/field-schemas';

const MAX_SITE_LENGTH = 200;

export const projectFormSchema = z.object({
  name: nameFieldSchema,
  client: createOptionalTextSchema(MAX_NAME_LENGTH),
  siteText: createOptionalTextSchema(MAX_SITE_LENGTH),
  notes: createOptionalTextSchema(MAX_NOTE_LENGTH),
});
export type ProjectDetails = z.output<typeof projectFormSchema>;

export async function createProject(
  { records, clock, idGenerator }: Pick<Dependencies, 'records' | 'clock' | 'idGenerator'>,
  details: ProjectDetails,
): Promise<Project> {
  const tier = await readCurrentTier({ records, clock });
  const projectCount = (await records.projects.list()).records.length;
  if (!isActionAllowed(tier, { type: 'createProject', projectCount })) {
    const maxCount = FREE_MAX_PROJECT_COUNT;
    throw new UserFacingError(t('projects.form.limitReached', { maxCount }));
  }
  const createdAt = clock.getNow().toISOString();
  const id = idGenerator.createId();
  return records.projects.save({ ...details, id, createdAt, updatedAt: createdAt });
}

export function updateProject(
  { records, clock }: Pick<Dependencies, 'records' | 'clock'>,
  projectId: string,
  details: ProjectDetails,
): Promise<Project> {
  const updatedAt = clock.getNow().toISOString();
  return records.projects.update(projectId, (stored) => ({ ...stored, ...details, updatedAt }));
}
