import { BLOCK_DURATION_S } from '@/core/dsp/meter-block';
import { shareCsv } from '@/lib/csv/share-csv';
import type { Dependencies } from '@/lib/dependencies';
import type { ExportSelection } from '@/lib/export/export-selection';
import { buildReport } from '@/lib/report/build-report';
import { BUILT_IN_TEMPLATES } from '@/lib/templates/built-in-templates';

import { buildProject } from './support/record-builders';
import { startRecording } from './support/recording';
import { saveMeasurement, setUpProject } from './support/report-fixtures';

type Exporter = (dependencies: Dependencies, selection: ExportSelection) => Promise<unknown>;

const [, template] = BUILT_IN_TEMPLATES;
const options = { content: 'history', stepS: 1, hasBands: false } as const;

const EXPORTERS: [string, Exporter][] = [
  ['a report', (dependencies, selection) => buildReport(dependencies, { ...selection, template })],
  ['a CSV file', (dependencies, selection) => shareCsv(dependencies, { ...selection, options })],
];

it.each(EXPORTERS)('stores every block that arrives while %s is exported', async (_, runExport) => {
  const services = await setUpProject();
  const measurements = [await saveMeasurement(services, {}, { spanS: 600 })];
  const { stop } = await startRecording(services);
  let elapsedMs = 0;
  let blockCount = 0;
  // Every step of the export uses up its slice, and one block of audio arrives between slices.
  const clock = {
    ...services.clock,
    getMonotonicMs: () => (elapsedMs += 100),
    async yieldToEventLoop() {
      services.audioInput.advance(BLOCK_DURATION_S);
      blockCount++;
    },
  };

  await runExport({ ...services, clock }, { project: buildProject(), measurements });

  expect(blockCount).toBeGreaterThan(0);
  expect((await stop()).durationS).toBe(blockCount * BLOCK_DURATION_S);
});
