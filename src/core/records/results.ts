import { z } from 'zod';

import { timestampSchema } from './common';

/** A level in dB; undefined means no data. */
const levelSchema = z.number().optional();

const bandLevelSchema = z.object({ centerHz: z.number(), leq: levelSchema });
/** An unweighted third-octave Leq; centerHz is the nominal mid-band frequency. */
export type BandLevel = z.infer<typeof bandLevelSchema>;

export const resultsSchema = z.object({
  laeq: levelSchema,
  lceq: levelSchema,
  lzeq: levelSchema,
  lae: levelSchema,
  /** LAFmax. */
  lmax: levelSchema,
  /** LAFmin. */
  lmin: levelSchema,
  /** LCpeak. */
  lpeak: levelSchema,
  l10: levelSchema,
  l50: levelSchema,
  l90: levelSchema,
  /** Values under the measurement's freqWeighting and timeWeighting. */
  selected: z.object({ leq: levelSchema, lmax: levelSchema, lmin: levelSchema }),
  bands: z.array(bandLevelSchema),
  laeqBeforeExclusions: levelSchema,
  /** Time covered by the blocks that enter Leq. */
  evaluatedS: z.number(),
  /** Measured time inside excluded ranges. */
  excludedS: z.number(),
  /** True when an evaluated block is overloaded, which makes the levels lower bounds. */
  isLowerBound: z.boolean(),
  /** Evenly spaced levels for list rows; null where there is no data. */
  sparklineDb: z.array(z.number().nullable()),
  computedAt: timestampSchema,
});
export type Results = z.infer<typeof resultsSchema>;
