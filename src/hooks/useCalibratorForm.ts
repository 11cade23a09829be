import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import type { CalibratorTone } from '@/core/calibration/reading';
import type { Settings } from '@/core/records';
import {
  calibratorFormSchema,
  DEFAULT_FREQUENCY_HZ,
  formatNominalLevel,
} from '@/lib/calibration/calibration-forms';

/** Starts from tone when a check repeats an earlier calibration, otherwise from settings. */
export function useCalibratorForm(settings: Settings, tone?: CalibratorTone) {
  return useForm({
    resolver: zodResolver(calibratorFormSchema),
    mode: 'onTouched',
    defaultValues: {
      nominalDb: formatNominalLevel(tone?.nominalDb ?? settings.calibratorLevelDb),
      frequencyHz: String(tone?.frequencyHz ?? DEFAULT_FREQUENCY_HZ),
      calibratorModel: settings.calibratorModel ?? '',
      calibratorSerialNumber: settings.calibratorSerialNumber ?? '',
    },
  });
}

export type CalibratorFormControl = ReturnType<typeof useCalibratorForm>['control'];
