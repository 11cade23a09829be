import { listProjectSummaries } from './project-summaries';
import { createTestServices } from '../../../dev/stand-ins';
import { buildMeasurement, buildProject } from '../../../tests/support/record-builders';

const JANUARY = '2026-01-01T00:00:00.000Z';
const FEBRUARY = '2026-02-01T00:00:00.000Z';
const MARCH = '2026-03-01T00:00:00.000Z';

async function listSampleSummaries() {
  const { records } = createTestServices();
  await records.projects.save(buildProject({ id: 'empty', createdAt: FEBRUARY }));
  await records.projects.save(buildProject({ id: 'measured', createdAt: JANUARY }));
  for (const [index, startedAt] of [MARCH, JANUARY].entries()) {
    const id = `measurement-${index}`;
    await records.measurements.save(buildMeasurement({ id, projectId: 'measured', startedAt }));
  }
  return (await listProjectSummaries({ records })).summaries;
}

describe('listProjectSummaries', () => {
  it('lists the most recently measured or created project first', async () => {
    const summaries = await listSampleSummaries();

    expect(summaries.map(({ project }) => project.id)).toEqual(['measured', 'empty']);
  });

  it("counts each project's own measurements", async () => {
    const summaries = await listSampleSummaries();

    expect(summaries.map(({ measurementCount }) => measurementCount)).toEqual([2, 0]);
  });
});
