import { z } from 'zod';

import { idSchema, nameSchema } from './common';

export const sectionKeySchema = z.enum([
  'cover',
  'summary',
  'chart',
  'bands',
  'intervals',
  'metadata',
  'photos',
  'notes',
  'map',
  'calibration',
]);
export type SectionKey = z.infer<typeof sectionKeySchema>;

export const reportTemplateSchema = z.object({
  id: idSchema,
  name: nameSchema,
  builtIn: z.boolean(),
  sections: z.array(z.object({ key: sectionKeySchema, enabled: z.boolean(), order: z.int() })),
  headerText: z.string(),
  /** The logo's file in the template's directory. */
  logoFileName: z.string().optional(),
});
export type ReportTemplate = z.infer<typeof reportTemplateSchema>;
