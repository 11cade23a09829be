import { z } from 'zod';

import { idSchema } from './common';

/** Names a deleted record until the files and records that belong to it are removed. */
export const pendingDeletionSchema = z.object({
  id: idSchema,
  target: z.enum(['measurement', 'project', 'template']),
});
export type PendingDeletion = z.infer<typeof pendingDeletionSchema>;
