import type { LevelSubscript } from '@/core/format/level-symbols';
import { formatLevel } from '@/core/format/numbers';
import { timeWeightingSchema } from '@/core/records';

import { t } from '.';

/** Returns a level symbol in words: "A-weighted equivalent level" for 'Aeq'. */
export function getSpokenLevelName(subscript: LevelSubscript): string {
  switch (subscript) {
    case 'Cpeak':
    case 'AE':
    case 'day':
    case 'evening':
    case 'night':
    case 'den':
      return t(`levels.spoken.${subscript}`);
    case '10':
    case '50':
    case '90':
      return t('levels.spoken.percentile', { percent: subscript });
  }
  const freqWeighting = subscript[0];
  if (subscript.endsWith('eq')) return t('levels.spoken.eq', { freqWeighting });

  const timeWeighting = t(`levels.timeWeighting.${timeWeightingSchema.parse(subscript[1])}`);
  const suffix = subscript.slice(2);
  const quantity = suffix === 'max' || suffix === 'min' ? suffix : 'current';
  return t(`levels.spoken.${quantity}`, { freqWeighting, timeWeighting });
}

/** Returns "A-weighted equivalent level, 54.8 decibels". */
export function getSpokenLevel(
  subscript: LevelSubscript,
  levelDb: number | undefined,
  isLowerBound = false,
): string {
  const name = getSpokenLevelName(subscript);
  if (levelDb === undefined) return t('levels.spoken.noData', { name });
  const level = formatLevel(levelDb);
  return t(isLowerBound ? 'levels.spoken.lowerBound' : 'levels.spoken.value', { name, level });
}
