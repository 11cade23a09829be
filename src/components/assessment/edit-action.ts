export const EDIT_ACTION = { type: 'editAssessment' } as const;
