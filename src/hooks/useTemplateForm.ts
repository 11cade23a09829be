import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import type { ReportTemplate } from '@/core/records';
import { pickLogo, removeUnusedLogos } from '@/lib/templates/logo';
import { getTemplateFormValues, templateFormSchema } from '@/lib/templates/template-form';
import { useDependencies } from '@/providers/DependenciesProvider';

export function useTemplateForm(template: ReportTemplate) {
  return useForm({
    resolver: zodResolver(templateFormSchema),
    mode: 'onChange',
    defaultValues: getTemplateFormValues(template),
  });
}

export type TemplateFormControl = ReturnType<typeof useTemplateForm>['control'];

export function usePickLogo(templateId: string) {
  const dependencies = useDependencies();
  return useMutation({
    mutationFn: () => pickLogo(dependencies, templateId),
    meta: { hasInlineError: true },
  });
}

/** Removes the template's unused logo files when the editor unmounts. */
export function useLogoCleanup(templateId: string): void {
  const dependencies = useDependencies();
  useEffect(
    () => () => void removeUnusedLogos(dependencies, templateId).catch(console.warn),
    [dependencies, templateId],
  );
}
