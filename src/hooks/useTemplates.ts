import { useMutation, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';

import type { ReportTemplate } from '@/core/records';
import { deleteTemplate } from '@/lib/storage/deletion';
import { findTemplate, listTemplates } from '@/lib/templates/built-in-templates';
import { findPreviewSelection } from '@/lib/templates/preview-selection';
import { duplicateTemplate, updateTemplate } from '@/lib/templates/save-template';
import type { TemplateFormValues } from '@/lib/templates/template-form';
import { useDependencies } from '@/providers/DependenciesProvider';

import { usePremiumGate } from './usePremiumGate';

/** The built-in templates, then the user's. */
export function useTemplates() {
  const { records } = useDependencies();
  return useQuery({
    queryKey: ['templates'],
    queryFn: () => listTemplates(records),
    meta: { recordTypes: ['template'] },
  });
}

/** data is null when the template does not exist. */
export function useTemplate(templateId: string) {
  const { records } = useDependencies();
  return useQuery({
    queryKey: ['template', templateId],
    queryFn: async () => (await findTemplate(records, templateId)) ?? null,
    // The editor's form takes its values once, so it must not start from a stale entry.
    gcTime: 0,
    meta: { recordTypes: ['template'] },
  });
}

/** data is null when no measurement has ended yet. */
export function usePreviewSelection() {
  const { records } = useDependencies();
  return useQuery({
    queryKey: ['previewSelection'],
    queryFn: () => findPreviewSelection(records),
    meta: { recordTypes: ['project', 'measurement'] },
  });
}

export function useTemplateGate() {
  const { isAllowed, runGated } = usePremiumGate();
  const action = { type: 'editTemplates' } as const;
  return { isLocked: !isAllowed(action), runGated: (run: () => void) => runGated(action, run) };
}

/** Returns a function that copies a template and opens the copy in the editor. */
export function useDuplicateTemplate(navigationMethod: 'navigate' | 'replace' = 'navigate') {
  const dependencies = useDependencies();
  const { runGated } = useTemplateGate();
  const { mutate } = useMutation({
    mutationFn: (source: ReportTemplate) => duplicateTemplate(dependencies, source),
    onSuccess: ({ id }) => router[navigationMethod](`/templates/${id}`),
  });
  return (source: ReportTemplate) => runGated(() => mutate(source));
}

export function useUpdateTemplate(templateId: string) {
  const dependencies = useDependencies();
  return useMutation({
    mutationFn: (values: TemplateFormValues) => updateTemplate(dependencies, templateId, values),
  });
}

export function useDeleteTemplate() {
  const dependencies = useDependencies();
  return useMutation({
    mutationFn: (templateId: string) => deleteTemplate(dependencies, templateId),
  });
}
