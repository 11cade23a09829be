import truncate from 'lodash/truncate';

import { MAX_NAME_LENGTH } from '@/core/records';
import { t } from '@/i18n';

import type { ProjectRecords } from './backup-format';

function getCopyName(name: string): string {
  const suffix = ` ${t('backup.copySuffix')}`;
  return truncate(name, { length: MAX_NAME_LENGTH - suffix.length, omission: '…' }) + suffix;
}

/** Returns the records under the project and measurement ids that getCopyId maps them to. */
export function copyRecords(
  { project, measurements, mediaItems, calibrations }: ProjectRecords,
  getCopyId: (id: string) => string,
): ProjectRecords {
  return {
    project: { ...project, id: getCopyId(project.id), name: getCopyName(project.name) },
    measurements: measurements.map(({ sourceAssessment, ...measurement }) => ({
      ...measurement,
      id: getCopyId(measurement.id),
      projectId: getCopyId(project.id),
      sourceAssessment: sourceAssessment && {
        ...sourceAssessment,
        residualMeasurementId: getCopyId(sourceAssessment.residualMeasurementId),
      },
    })),
    mediaItems: mediaItems.map((item) => ({
      ...item,
      measurementId: getCopyId(item.measurementId),
    })),
    calibrations,
  };
}
