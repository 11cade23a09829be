import compact from 'lodash/compact';
import partition from 'lodash/partition';

import {
  type Calibration,
  isInProgress,
  type Measurement,
  type Project,
  type ReportTemplate,
  type Tier,
  type UnitSystem,
} from '@/core/records';
import type { Dependencies } from '@/lib/dependencies';
import { readCurrentTier } from '@/lib/entitlement/current-tier';
import { FREE_TEMPLATE_ID, isActionAllowed } from '@/lib/entitlement/limits';
import { listProjectMeasurements } from '@/lib/storage/project-measurements';
import { FULL_TEMPLATE_ID, listTemplates } from '@/lib/templates/built-in-templates';

/** What the user can choose from when exporting a project. */
export interface ExportChoices {
  project: Project;
  /** The ended measurements, oldest first. */
  measurements: Measurement[];
  hasMeasurementInProgress: boolean;
  unreadableMeasurementCount: number;
  templates: ReportTemplate[];
  calibrations: Calibration[];
  units: UnitSystem;
  tier: Tier;
}

/** Resolves null when the project does not exist. */
export async function loadExportChoices(
  dependencies: Pick<Dependencies, 'records' | 'clock'>,
  projectId: string,
): Promise<ExportChoices | null> {
  const { records } = dependencies;
  const project = await records.projects.find(projectId);
  if (!project) return null;
  const list = await listProjectMeasurements(records, projectId);
  const [inProgress, ended] = partition(list.records, isInProgress);
  return {
    project,
    measurements: ended,
    hasMeasurementInProgress: inProgress.length > 0,
    unreadableMeasurementCount: list.unreadableIds.length,
    templates: (await listTemplates(records)).records,
    calibrations: (await records.calibrations.list()).records,
    units: (await records.settings.get()).units,
    tier: await readCurrentTier(dependencies),
  };
}

/** Returns the ids of measurementId and its residual, or of every measurement without one. */
export function getInitialIds(
  { measurements }: Pick<ExportChoices, 'measurements'>,
  measurementId: string | undefined,
): string[] {
  if (!measurementId) return measurements.map(({ id }) => id);
  const measurement = measurements.find(({ id }) => id === measurementId);
  return compact([measurementId, measurement?.sourceAssessment?.residualMeasurementId]);
}

/** Returns the chosen template, or the fullest built-in one that the tier allows. */
export function resolveTemplate(
  { templates, tier }: Pick<ExportChoices, 'templates' | 'tier'>,
  chosenId: string | undefined,
): ReportTemplate {
  const [template] = [chosenId, FULL_TEMPLATE_ID, FREE_TEMPLATE_ID]
    .flatMap((candidateId) => templates.filter(({ id }) => id === candidateId))
    .filter(({ id }) => isActionAllowed(tier, { type: 'useTemplate', templateId: id }));
  return template;
}
