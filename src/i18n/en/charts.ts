export const charts = {
  bands: {
    summary: 'Third-octave band chart. Highest band {{frequency}} hertz, {{level}} decibels.',
    tones: 'Prominent tones at {{frequencies}} hertz.',
    residual: 'Highest band of the residual sound {{frequency}} hertz, {{level}} decibels.',
    empty: 'Third-octave band chart. No data.',
    unit: 'in dB',
  },
  history: {
    summary:
      'Time history from {{from}} to {{to}}, between {{min}} and {{max}} decibels, highest at {{peakTime}}.',
    empty: 'Time history from {{from}} to {{to}}. No data.',
    noSamples: 'The measurement ended before any level was recorded.',
    loading: 'Reading the time history',
    unavailable: 'Time history not available',
  },
  sampleFile: {
    missing: 'The level recording is missing from this device. The saved results are unchanged.',
    foreign: 'The level recording is damaged. The saved results are unchanged.',
    newerFormat: 'The level recording was made by a newer version of Levelbook. Update the app.',
  },
  legend: {
    excluded: 'Excluded',
    pause: 'Paused',
    gap: 'No signal',
    overload: 'Overload',
    limit: 'limit',
  },
  tones_one: 'Prominent tone at {{frequencies}} Hz',
  tones_other: 'Prominent tones at {{frequencies}} Hz',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  earlier: 'Show earlier',
  later: 'Show later',
  showAll: 'Show all',
} as const;
