export const live = {
  notificationTitle: 'Measuring: {{name}}',
  exclusion: { reason: 'Excluded on site' },
} as const;
