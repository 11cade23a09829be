import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import orderBy from 'lodash/orderBy';

import { type Measurement, measurementSchema, type Project } from '@/core/records';
import type { Dependencies } from '@/lib/dependencies';

import { buildSearchKey } from './search-projects';

const summaryFieldSchema = measurementSchema.pick({
  projectId: true,
  startedAt: true,
  timeZone: true,
});

export interface ProjectSummary {
  project: Project;
  measurementCount: number;
  lastMeasurement?: Pick<Measurement, 'startedAt' | 'timeZone'>;
  searchKey: string;
}

export interface ProjectSummaryList {
  summaries: ProjectSummary[];
  /** Projects and measurements that failed validation. */
  unreadableCount: number;
}

/** Returns every project, the most recently measured or created first. */
export async function listProjectSummaries({
  records,
}: Pick<Dependencies, 'records'>): Promise<ProjectSummaryList> {
  const [projects, measurements] = await Promise.all([
    records.projects.list(),
    records.measurements.listFields(summaryFieldSchema),
  ]);
  const measurementsByProjectId = groupBy(measurements.records, 'projectId');

  const summaries = projects.records.map((project): ProjectSummary => {
    const projectMeasurements = measurementsByProjectId[project.id] ?? [];
    return {
      project,
      measurementCount: projectMeasurements.length,
      lastMeasurement: maxBy(projectMeasurements, 'startedAt'),
      searchKey: buildSearchKey(project),
    };
  });
  const getLastActivity = ({ project, lastMeasurement }: ProjectSummary) =>
    lastMeasurement?.startedAt ?? project.createdAt;

  return {
    summaries: orderBy(summaries, getLastActivity, 'desc'),
    unreadableCount: projects.unreadableIds.length + measurements.unreadableIds.length,
  };
}
