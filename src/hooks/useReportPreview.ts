import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { buildReport, type ReportRequest } from '@/lib/report/build-report';
import { useDependencies } from '@/providers/DependenciesProvider';

/** Builds the report while isEnabled, and again when anything that it prints changes. */
export function useReportPreview(request: ReportRequest, isEnabled: boolean) {
  const dependencies = useDependencies();
  const [progress, setProgress] = useState(0);
  const query = useQuery({
    queryKey: ['report', request],
    queryFn: ({ signal }) =>
      buildReport(dependencies, request, { signal, onProgress: setProgress }),
    enabled: isEnabled && request.measurements.length > 0,
    // A report with photos takes megabytes.
    gcTime: 0,
    meta: { recordTypes: ['measurement', 'mediaItem', 'calibration', 'settings', 'entitlement'] },
  });
  return { query, progress };
}

export type ReportPreviewState = ReturnType<typeof useReportPreview>;
