export const settings = {
  defaults: {
    title: 'New measurements',
    footnote: 'You can change the weightings for each measurement before you start.',
  },
  units: {
    title: 'Units',
    metric: 'Metric',
    imperial: 'Imperial',
    footnote: 'Wind speed, temperature and distances are shown in {{units}}.',
  },
  calibrator: {
    title: 'Reference calibrator',
    levelLabel: 'Reference level',
    levelHint: 'Filled in for each calibration',
  },
  data: {
    title: 'Your data',
    footnote: 'Everything stays on this device until you share it.',
    storage: 'Storage used',
    free: '{{size}} free on this device',
  },
  deleteAll: {
    action: 'Delete all data',
    inProgress: 'Stop the running measurement first',
    title: 'Delete all data?',
    message:
      'This removes every project, measurement, photo, calibration, template and setting from this device. It cannot be undone. Your subscription is not affected.',
    confirm: 'Delete all',
    done: 'All data deleted',
    failed: 'Some data could not be deleted. Try again.',
  },
} as const;
