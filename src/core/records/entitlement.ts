import { z } from 'zod';

import { timestampSchema } from './common';

export const entitlementSchema = z.object({
  premium: z.boolean(),
  expiresAt: timestampSchema.optional(),
  checkedAt: timestampSchema.optional(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;
