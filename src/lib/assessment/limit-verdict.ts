import { getLimitExcessDb, getLimitOutcome, type LimitOutcome } from '@/core/assessment';
import { formatLevel } from '@/core/format/numbers';
import type { Measurement } from '@/core/records';
import { t } from '@/i18n';

export interface LimitVerdict {
  outcome: LimitOutcome;
  isExceeded: boolean;
  /** In dB, without a sign. */
  margin: string;
  /** Names the margin and the limit. */
  text: string;
}

/** Compares LAeq with the limit; undefined without either. */
export function getLimitVerdict({ results, limitDb }: Measurement): LimitVerdict | undefined {
  if (limitDb === undefined || results?.laeq === undefined) return undefined;
  const excessDb = getLimitExcessDb(results.laeq, limitDb);
  const outcome = getLimitOutcome(excessDb, results.isLowerBound);
  const margin = formatLevel(Math.abs(excessDb));
  const text = t(`results.limit.${outcome}`, { margin, limit: formatLevel(limitDb) });
  return { outcome, isExceeded: excessDb > 0, margin, text };
}
