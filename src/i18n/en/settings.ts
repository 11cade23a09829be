export const settings = {
  defaults: {
    title: 'New measurements',
    footnote: 'You can change these for each measurement.',
  },
  units: {
    title: 'Units',
    metric: 'Metric',
    imperial: 'Imperial',
    hint: 'Wind in {{speed}}, temperature in {{temperature}}, distances in {{length}}',
  },
  calibrator: {
    title: 'Reference calibrator',
    levelHint: 'Each calibration starts from this level.',
  },
  data: {
    title: 'Your data',
    footnote: 'Everything stays on this device until you share it.',
    storage: 'Storage used',
    free: '{{size}} free on this device',
  },
  deleteAll: {
    action: 'Delete all data',
    title: 'Delete all data?',
    message:
      'This removes every project, measurement, photo, calibration, template and setting from this device. It cannot be undone. Your subscription is not affected.',
    confirm: 'Delete all',
    done: 'All data deleted',
    failed: 'Some data could not be deleted. Try again.',
  },
} as const;
