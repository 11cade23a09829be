import type { FreqWeighting, Tier } from '@/core/records';

export const FREE_MAX_DURATION_S = 5 * 60;
export const FREE_MAX_PROJECT_COUNT = 3;
export const FREE_TEMPLATE_ID = 'short-summary';

export type GatedAction =
  | { type: 'createProject'; projectCount: number }
  | { type: 'measureFor'; durationS: number }
  | { type: 'useWeighting'; freqWeighting: FreqWeighting }
  | { type: 'useTemplate'; templateId: string }
  /** Bands and tones stay readable for a measurement that started on the premium tier. */
  | { type: 'viewBands'; tierAtStart: Tier }
  /** Intervals and further values follow the same rule as bands. */
  | { type: 'viewAssessment'; tierAtStart: Tier }
  /** Sets a limit or a source assessment. A stored one stays readable on every tier. */
  | { type: 'editAssessment' }
  | { type: 'editExclusions' }
  | { type: 'editTemplates' }
  | { type: 'exportCsv' }
  | { type: 'omitAppFooter' };

/** Decides every free and premium limit. */
export function isActionAllowed(tier: Tier, action: GatedAction): boolean {
  if (tier === 'premium') return true;
  switch (action.type) {
    case 'createProject':
      return action.projectCount < FREE_MAX_PROJECT_COUNT;
    case 'measureFor':
      return action.durationS <= FREE_MAX_DURATION_S;
    case 'useWeighting':
      return action.freqWeighting === 'A';
    case 'useTemplate':
      return action.templateId === FREE_TEMPLATE_ID;
    case 'viewBands':
    case 'viewAssessment':
      return action.tierAtStart === 'premium';
    case 'editAssessment':
    case 'editExclusions':
    case 'editTemplates':
    case 'exportCsv':
    case 'omitAppFooter':
      return false;
  }
}
