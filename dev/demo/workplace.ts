import { addMinutes } from 'date-fns/addMinutes';

import type { DemoWriter } from './demo-writer';
import { createLevelProfile } from './level-profiles';

const MACHINES = [
  { name: 'Blanking press', levelDb: 91 },
  { name: 'Press brake', levelDb: 82 },
  { name: 'Guillotine', levelDb: 86 },
  { name: 'Deburring bench', levelDb: 88 },
  { name: 'Packing table', levelDb: 73 },
];
const LINE_NUMBERS = [1, 2, 3, 4];
const MINUTES_BETWEEN_STARTS = 4;

/** Twenty one-minute measurements. */
export async function saveWorkplace(writer: DemoWriter): Promise<void> {
  const project = await writer.saveProject({
    id: 'demo-workplace',
    name: 'Press shop',
    client: 'Arden Metalworks',
    siteText: 'Unit 6, Foundry Lane',
    createdAt: writer.getTimestamp(39, '08:40'),
  });
  const device = await writer.findOrCreateDevice('usbClass2');
  const calibration = await writer.saveCalibration(device, writer.getTimestamp(39, '08:54'), 0.3);
  await writer.saveCalibration(device, writer.getTimestamp(39, '10:25'), 0.3);

  const workstations = LINE_NUMBERS.flatMap((lineNumber) =>
    MACHINES.map(({ name, levelDb }) => ({
      name: `Line ${lineNumber}, ${name.toLowerCase()}`,
      levelDb: levelDb - 0.7 * lineNumber,
    })),
  );
  const firstStart = writer.getTimestamp(39, '09:00');
  for (const [index, { name, levelDb }] of workstations.entries()) {
    const impact = { atS: 10 + ((index * 17) % 40), peakDb: levelDb + 9, widthS: 2 };
    await writer.saveMeasurement({
      id: `demo-workplace-${index + 1}`,
      projectId: project.id,
      name,
      startedAt: addMinutes(firstStart, index * MINUTES_BETWEEN_STARTS).toISOString(),
      device,
      calibration,
      plannedDurationS: 60,
      limitDb: 85,
      metadata: { heightM: 1.6, distanceM: 0.5 },
      samples: { spanS: 60, getLevelDb: createLevelProfile(levelDb, [impact]) },
    });
  }
}
