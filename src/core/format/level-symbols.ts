import type { FreqWeighting, Results, TimeWeighting } from '@/core/records';

export interface Weightings {
  freqWeighting: FreqWeighting;
  timeWeighting: TimeWeighting;
}

/** What follows the L of a level symbol: 'Aeq' in LAeq. */
export type LevelSubscript =
  | `${FreqWeighting}eq`
  | `${FreqWeighting}${TimeWeighting}${'' | 'max' | 'min'}`
  | 'Cpeak'
  | 'AE'
  | '10'
  | '50'
  | '90'
  | 'day'
  | 'evening'
  | 'night'
  | 'den';

export interface LabelledLevel {
  subscript: LevelSubscript;
  levelDb: number | undefined;
}

export function getTraceSubscript({ freqWeighting, timeWeighting }: Weightings): LevelSubscript {
  return `${freqWeighting}${timeWeighting}`;
}

/** Returns the summary, whose quantities do not depend on the selected weightings. */
export function getSummaryLevels(results: Partial<Results> | undefined): LabelledLevel[] {
  return [
    { subscript: 'Aeq', levelDb: results?.laeq },
    { subscript: 'AFmax', levelDb: results?.lmax },
    { subscript: 'AFmin', levelDb: results?.lmin },
    { subscript: 'Cpeak', levelDb: results?.lpeak },
    { subscript: '10', levelDb: results?.l10 },
    { subscript: '50', levelDb: results?.l50 },
    { subscript: '90', levelDb: results?.l90 },
  ];
}

/** Returns the selected weightings' values that the summary does not already hold. */
export function getSelectedLevels(
  { freqWeighting, timeWeighting }: Weightings,
  selected: Results['selected'] | undefined,
): LabelledLevel[] {
  const levels: LabelledLevel[] = [
    { subscript: `${freqWeighting}eq`, levelDb: selected?.leq },
    { subscript: `${freqWeighting}${timeWeighting}max`, levelDb: selected?.lmax },
    { subscript: `${freqWeighting}${timeWeighting}min`, levelDb: selected?.lmin },
  ];
  const summarySubscripts = getSummaryLevels(undefined).map(({ subscript }) => subscript);
  return levels.filter(({ subscript }) => !summarySubscripts.includes(subscript));
}
