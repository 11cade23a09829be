import { useState } from 'react';

import { type CsvRequest, shareCsv } from '@/lib/csv/share-csv';
import { buildReport, type Report, type ReportRequest } from '@/lib/report/build-report';
import { shareReport } from '@/lib/report/share-report';
import { useDependencies } from '@/providers/DependenciesProvider';

import { type TaskRunner, useCancellableTask } from './useCancellableTask';

export type ExportStage = 'report' | 'pdf' | 'csv';

// The printer reports no progress, so the end of the bar stands for it.
const REPORT_SHARE_OF_PROGRESS = 0.8;

/** Runs one export at a time. Cancelling, or leaving the screen, keeps the share sheet closed. */
export function useExportTask() {
  const dependencies = useDependencies();
  const task = useCancellableTask();
  const [stage, setStage] = useState<ExportStage>('report');

  function startTask(firstStage: ExportStage, run: TaskRunner): void {
    setStage(firstStage);
    task.start(run);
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
    progress: task.isRunning ? { stage, fraction: task.fraction } : undefined,
    error: task.error,
    sharePdf,
    shareCsv: (request: CsvRequest) =>
      startTask('csv', (options) => shareCsv(dependencies, request, options)),
    cancel: task.cancel,
  };
}

export type ExportTask = ReturnType<typeof useExportTask>;
