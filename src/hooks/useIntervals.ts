import { useQuery } from '@tanstack/react-query';

import type { IntervalLengthMin } from '@/core/assessment';
import type { Measurement } from '@/core/records';
import { hasPeriodLevels } from '@/lib/assessment/period-table';
import { shareCsv } from '@/lib/csv/share-csv';
import { computeIntervals, computePeriodLevels } from '@/lib/samples';
import { useDependencies } from '@/providers/DependenciesProvider';

import { useCancellableTask } from './useCancellableTask';

/** The fields whose change makes the levels of a measurement stale. */
function getEvaluationKey({ id, spanS, excludedRanges }: Measurement) {
  return { id, spanS, excludedRanges };
}

export function useIntervals(
  measurement: Measurement,
  lengthMin: IntervalLengthMin,
  isEnabled = true,
) {
  const dependencies = useDependencies();
  return useQuery({
    queryKey: ['intervals', getEvaluationKey(measurement), lengthMin],
    queryFn: ({ signal }) => computeIntervals(dependencies, measurement, lengthMin, { signal }),
    enabled: isEnabled,
    structuralSharing: false,
  });
}

/** Never fetches for a measurement too short to describe a period. */
export function usePeriodLevels(measurement: Measurement) {
  const dependencies = useDependencies();
  return useQuery({
    queryKey: ['periodLevels', getEvaluationKey(measurement)],
    queryFn: ({ signal }) => computePeriodLevels(dependencies, measurement, { signal }),
    enabled: hasPeriodLevels(measurement.spanS),
  });
}

export function useIntervalCsvTask(measurement: Measurement) {
  const dependencies = useDependencies();
  const { start, ...task } = useCancellableTask();

  function shareIntervals(lengthMin: IntervalLengthMin): void {
    start(async (taskOptions) => {
      const project = await dependencies.records.projects.get(measurement.projectId);
      const options = { content: 'intervals', lengthMin } as const;
      await shareCsv(dependencies, { project, measurements: [measurement], options }, taskOptions);
    });
  }

  return { ...task, shareIntervals };
}
