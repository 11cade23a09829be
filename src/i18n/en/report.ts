export const report = {
  templates: { shortSummary: 'Short summary', fullReport: 'Full technical report' },
} as const;
