import xor from 'lodash/xor';
import { useState } from 'react';

import type { IntervalLengthMin } from '@/core/assessment';
import { type ExportChoices, getInitialIds, resolveTemplate } from '@/lib/export/export-choices';
import { findConcerns } from '@/lib/export/readiness';
import type { ReportRequest } from '@/lib/report/build-report';
import { useDependencies } from '@/providers/DependenciesProvider';

import { usePremiumGate } from './usePremiumGate';

export interface InitialSelection {
  /** Selects only this measurement and its residual; by default all are selected. */
  measurementId?: string;
  templateId?: string;
}

/** Holds what the user has chosen on Export. */
export function useExportRequest(choices: ExportChoices, initial: InitialSelection) {
  const { clock } = useDependencies();
  const { runGated } = usePremiumGate();
  const allIds = choices.measurements.map(({ id }) => id);
  const [templateId, setTemplateId] = useState(initial.templateId);
  const [intervalLengthMin, setIntervalLengthMin] = useState<IntervalLengthMin>();
  const [selectedIds, setSelectedIds] = useState(() =>
    getInitialIds(choices, initial.measurementId),
  );

  const request: ReportRequest = {
    project: choices.project,
    measurements: choices.measurements.filter(({ id }) => selectedIds.includes(id)),
    template: resolveTemplate(choices, templateId),
    intervalLengthMin,
  };

  return {
    request,
    concerns: findConcerns(request.measurements, choices.calibrations, clock.getNow().getTime()),
    setIntervalLengthMin,
    selectTemplate: (id: string) =>
      runGated({ type: 'useTemplate', templateId: id }, () => setTemplateId(id)),
    toggleMeasurement: (id: string) => setSelectedIds((ids) => xor(ids, [id])),
    setAllSelected: (isSelected: boolean) => setSelectedIds(isSelected ? allIds : []),
  };
}
