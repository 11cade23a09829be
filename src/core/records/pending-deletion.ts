import { z } from 'zod';

import { idSchema } from './common';

/** Marks the record with the same id as deleted until all its files and records are removed. */
export const pendingDeletionSchema = z.object({
  id: idSchema,
  target: z.enum(['measurement', 'project', 'template']),
});
export type PendingDeletion = z.infer<typeof pendingDeletionSchema>;
