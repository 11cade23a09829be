import omit from 'lodash/omit';

import type { Measurement, Metadata } from '@/core/records';
import { t } from '@/i18n';
import type { Dependencies } from '@/lib/dependencies';
import { readCurrentTier } from '@/lib/entitlement/current-tier';
import { type GatedAction, isActionAllowed } from '@/lib/entitlement/limits';
import { listProjectMeasurements } from '@/lib/storage/project-measurements';

import { findUnusedName } from './measurement-names';
import { type SetupFormValues, toDurationValues } from './setup-form';

export interface SetupDefaults {
  values: SetupFormValues;
  metadata: Metadata;
  /** The measurement that this one follows in a series. */
  previous?: Measurement;
}

/** Continues a series, or else uses Settings. Resolves null when the project does not exist. */
export async function loadSetupDefaults(
  dependencies: Pick<Dependencies, 'records' | 'clock'>,
  projectId: string,
  previousMeasurementId?: string,
): Promise<SetupDefaults | null> {
  const { records } = dependencies;
  if (!(await records.projects.find(projectId))) return null;
  const settings = await records.settings.get();
  const tier = await readCurrentTier(dependencies);
  const measurements = (await listProjectMeasurements(records, projectId)).records;
  const previous = measurements.find(({ id }) => id === previousMeasurementId);

  const isAllowed = (action: GatedAction) => isActionAllowed(tier, action);
  const name = previous?.name ?? t('setup.defaultName', { number: measurements.length + 1 });
  const usedNames = measurements.map((measurement) => measurement.name);
  const freqWeighting = previous?.freqWeighting ?? settings.defaultFreqWeighting;
  const durationS = previous?.plannedDurationS;
  const isDurationAllowed = isAllowed({ type: 'measureFor', durationS: durationS ?? 0 });

  return {
    values: {
      name: findUnusedName(name, usedNames),
      freqWeighting: isAllowed({ type: 'useWeighting', freqWeighting }) ? freqWeighting : 'A',
      timeWeighting: previous?.timeWeighting ?? settings.defaultTimeWeighting,
      duration: toDurationValues(isDurationAllowed ? durationS : undefined),
      startDelayS: previous?.startDelayS ?? 0,
      limitDb: isAllowed({ type: 'editAssessment' }) ? String(previous?.limitDb ?? '') : '',
    },
    // The free text describes one measurement rather than the site.
    metadata: omit(previous?.metadata, 'freeText'),
    previous,
  };
}
