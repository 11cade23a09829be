import { isActionAllowed } from './limits';

const FREE_ACTIONS = [
  { type: 'createProject', projectCount: 2 },
  { type: 'measureFor', durationS: 300 },
  { type: 'useWeighting', freqWeighting: 'A' },
  { type: 'useTemplate', templateId: 'short-summary' },
  { type: 'viewBands', tierAtStart: 'premium' },
  { type: 'viewAssessment', tierAtStart: 'premium' },
];

const PREMIUM_ACTIONS = [
  { type: 'createProject', projectCount: 3 },
  { type: 'measureFor', durationS: 301 },
  { type: 'useWeighting', freqWeighting: 'C' },
  { type: 'useWeighting', freqWeighting: 'Z' },
  { type: 'useTemplate', templateId: 'full-report' },
  { type: 'viewBands', tierAtStart: 'free' },
  { type: 'viewAssessment', tierAtStart: 'free' },
  { type: 'editAssessment' },
  { type: 'editExclusions' },
  { type: 'editTemplates' },
  { type: 'exportCsv' },
  { type: 'omitAppFooter' },
];

it.each(FREE_ACTIONS)('allows %j on the free tier', (action) => {
  expect(isActionAllowed('free', action)).toBe(true);
});

it.each(PREMIUM_ACTIONS)('allows %j on the premium tier only', (action) => {
  expect(isActionAllowed('free', action)).toBe(false);
  expect(isActionAllowed('premium', action)).toBe(true);
});
