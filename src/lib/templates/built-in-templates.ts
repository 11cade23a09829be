import sortBy from 'lodash/sortBy';

import type { ReportTemplate, SectionKey } from '@/core/records';
import { t } from '@/i18n';
import { FREE_TEMPLATE_ID } from '@/lib/entitlement/limits';
import type { RecordList } from '@/lib/storage/record-collection';
import type { RecordStore } from '@/lib/storage/record-store';

export const FULL_TEMPLATE_ID = 'full-report';

const ALL_SECTION_KEYS: SectionKey[] = [
  'cover',
  'summary',
  'calibration',
  'chart',
  'bands',
  'intervals',
  'metadata',
  'map',
  'photos',
  'notes',
];

function createBuiltInTemplate(id: string, name: string, keys: SectionKey[]): ReportTemplate {
  const disabledKeys = ALL_SECTION_KEYS.filter((key) => !keys.includes(key));
  const sections = [...keys, ...disabledKeys].map((key, order) => ({
    key,
    enabled: keys.includes(key),
    order,
  }));
  return { id, name, builtIn: true, sections, headerText: '' };
}

export const FULL_TEMPLATE = createBuiltInTemplate(
  FULL_TEMPLATE_ID,
  t('report.templates.fullReport'),
  ALL_SECTION_KEYS,
);

/** Defined in code and never stored, so they cannot be changed. */
export const BUILT_IN_TEMPLATES: readonly ReportTemplate[] = [
  createBuiltInTemplate(FREE_TEMPLATE_ID, t('report.templates.shortSummary'), [
    'summary',
    'chart',
    'map',
    'calibration',
  ]),
  FULL_TEMPLATE,
];

/** Returns the built-in templates, then the user's in order of name. */
export async function listTemplates(records: RecordStore): Promise<RecordList<ReportTemplate>> {
  const list = await records.templates.list();
  const customTemplates = sortBy(list.records, ({ name }) => name.toLowerCase());
  return { ...list, records: [...BUILT_IN_TEMPLATES, ...customTemplates] };
}

export async function findTemplate(
  records: RecordStore,
  templateId: string,
): Promise<ReportTemplate | undefined> {
  return (
    BUILT_IN_TEMPLATES.find(({ id }) => id === templateId) ?? records.templates.find(templateId)
  );
}

/** Returns the keys of the enabled sections in print order. */
export function getEnabledSectionKeys({ sections }: ReportTemplate): SectionKey[] {
  return sortBy(sections, 'order')
    .filter(({ enabled }) => enabled)
    .map(({ key }) => key);
}

/** Returns one line that says what the template prints. */
export function describeTemplate(template: ReportTemplate): string {
  if (template.id === FREE_TEMPLATE_ID) return t('exporting.templates.descriptions.short');
  if (template.id === FULL_TEMPLATE_ID) return t('exporting.templates.descriptions.full');
  return t('exporting.templates.custom', { count: getEnabledSectionKeys(template).length });
}
