import { z } from 'zod';

import { idSchema, nameSchema, timestampSchema } from './common';

export const projectSchema = z.object({
  id: idSchema,
  name: nameSchema,
  client: z.string().optional(),
  siteText: z.string().optional(),
  notes: z.string().optional(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Project = z.infer<typeof projectSchema>;
