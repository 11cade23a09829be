import { useMutation } from '@tanstack/react-query';
import round from 'lodash/round';
import { useEffect, useRef, useState } from 'react';

import { type CsvRequest, shareCsv } from '@/lib/csv/share-csv';
import { buildReport, type Report, type ReportRequest } from '@/lib/report/build-report';
import { shareReport } from '@/lib/report/share-report';
import type { TaskOptions } from '@/lib/run-in-slices';
import { useDependencies } from '@/providers/DependenciesProvider';

export type ExportStage = 'report' | 'pdf' | 'csv';

// The printer reports no progress, so the end of the bar stands for it.
const REPORT_SHARE_OF_PROGRESS = 0.8;

/** Runs one export at a time. Cancelling, or leaving the screen, keeps the share sheet closed. */
export function useExportTask() {
  const dependencies = useDependencies();
  const controllerRef = useRef<AbortController>(undefined);
  const [stage, setStage] = useState<ExportStage>('report');
  const [fraction, setFraction] = useState(0);
  const mutation = useMutation({
    mutationFn: (run: () => Promise<void>) => run(),
    gcTime: 0,
    meta: { hasInlineError: true },
  });
  useEffect(() => () => controllerRef.current?.abort(), []);

  function startTask(firstStage: ExportStage, run: (task: Required<TaskOptions>) => Promise<void>) {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setStage(firstStage);
    setFraction(0);
    // Whole percentages limit the renders of a long export to 100.
    const onProgress = (value: number) => setFraction(round(value, 2));
    mutation.mutate(() => run({ signal, onProgress }));
  }

  /** previewedReport, when given, is printed as it is. */
  function sharePdf(request: ReportRequest, previewedReport: Report | undefined): void {
    startTask('report', async ({ signal, onProgress }) => {
      const report =
        previewedReport ??
        (await buildReport(dependencies, request, {
          signal,
          onProgress: (value) => onProgress(value * REPORT_SHARE_OF_PROGRESS),
        }));
      setStage('pdf');
      onProgress(REPORT_SHARE_OF_PROGRESS);
      await shareReport(dependencies, report, signal);
    });
  }

  return {
    progress: mutation.isPending ? { stage, fraction } : undefined,
    error: mutation.error,
    sharePdf,
    shareCsv: (request: CsvRequest) =>
      startTask('csv', (task) => shareCsv(dependencies, request, task)),
    cancel() {
      controllerRef.current?.abort();
      mutation.reset();
    },
  };
}

export type ExportTask = ReturnType<typeof useExportTask>;
