import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { type History, mergeHistory } from '@/core/charts/history';
import { readHistory, type SampleSource } from '@/core/levels';
import type { Measurement } from '@/core/records';
import { openSampleSource } from '@/lib/samples';
import { useDependencies } from '@/providers/DependenciesProvider';

import type { ChartViewport } from './useChartViewport';

const BUCKET_COUNT = 300;
const DETAIL_DEBOUNCE_MS = 100;

export interface SampleHistory {
  source: SampleSource;
  overview: History;
}

/** Opens the measurement's sample file and reads its whole history. */
export function useSampleHistory(measurement: Measurement) {
  const dependencies = useDependencies();
  return useQuery({
    queryKey: ['sampleHistory', measurement.id, measurement.spanS],
    async queryFn({ signal }): Promise<SampleHistory> {
      const source = await openSampleSource(dependencies, measurement, { signal });
      return { source, overview: readHistory(source, 0, source.spanS, BUCKET_COUNT) };
    },
    structuralSharing: false,
    gcTime: 0,
  });
}

/**
 * Returns the history for the viewport. The file is read once the window has stopped moving;
 * until then the buckets already in memory are redrawn, so that a gesture never waits for a read.
 */
export function useVisibleHistory(
  measurementId: string,
  { source, overview }: SampleHistory,
  { window: { fromS, toS }, isZoomed }: ChartViewport,
): History {
  const [settledWindow, setSettledWindow] = useState({ fromS, toS });

  useEffect(() => {
    const timer = setTimeout(() => setSettledWindow({ fromS, toS }), DETAIL_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [fromS, toS]);

  const { data: detail } = useQuery({
    queryKey: ['historyDetail', measurementId, settledWindow],
    queryFn: () => readHistory(source, settledWindow.fromS, settledWindow.toS, BUCKET_COUNT),
    enabled: isZoomed,
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
  });

  return isZoomed ? mergeHistory(overview, detail) : overview;
}
