import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';
import { z } from 'zod';

import { type ReportTemplate, sectionKeySchema } from '@/core/records';
import { t } from '@/i18n';
import { createTextSchema, nameFieldSchema } from '@/lib/forms/field-schemas';

const MAX_HEADER_LENGTH = 120;

const sectionChoiceSchema = z.object({ key: sectionKeySchema, enabled: z.boolean() });
export type SectionChoice = z.infer<typeof sectionChoiceSchema>;

export const templateFormSchema = z.object({
  name: nameFieldSchema,
  headerText: createTextSchema(MAX_HEADER_LENGTH),
  /** Null without a logo, since react-hook-form reads undefined as the default value. */
  logoFileName: z.string().nullable(),
  /** In print order. */
  sections: z
    .array(sectionChoiceSchema)
    .refine(
      (sections) => sections.some(({ enabled }) => enabled),
      t('templates.sections.required'),
    ),
});
export type TemplateFormValues = z.infer<typeof templateFormSchema>;

/** A section that the template does not list comes last, disabled. */
export function getTemplateFormValues(template: ReportTemplate): TemplateFormValues {
  const listed = sortBy(template.sections, 'order').map(({ key, enabled }) => ({ key, enabled }));
  const disabled = sectionKeySchema.options.map((key) => ({ key, enabled: false }));
  return {
    name: template.name,
    headerText: template.headerText,
    logoFileName: template.logoFileName ?? null,
    sections: unionBy(listed, disabled, 'key'),
  };
}

export function applyTemplateForm(
  template: ReportTemplate,
  values: TemplateFormValues,
): ReportTemplate {
  return {
    ...template,
    ...values,
    logoFileName: values.logoFileName ?? undefined,
    sections: values.sections.map((section, order) => ({ ...section, order })),
  };
}

export function moveSection(
  sections: readonly SectionChoice[],
  fromIndex: number,
  toIndex: number,
): SectionChoice[] {
  const others = sections.filter((_section, index) => index !== fromIndex);
  return [...others.slice(0, toIndex), sections[fromIndex], ...others.slice(toIndex)];
}
