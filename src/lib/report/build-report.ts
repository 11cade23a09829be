import type { IntervalLengthMin } from '@/core/assessment';
import { formatTime } from '@/core/format/times';
import type { ReportTemplate } from '@/core/records';
import { t } from '@/i18n';
import type { Dependencies } from '@/lib/dependencies';
import { readCurrentTier } from '@/lib/entitlement/current-tier';
import { isActionAllowed } from '@/lib/entitlement/limits';
import { UserFacingError } from '@/lib/errors';
import { buildExportFileName, type ExportSelection } from '@/lib/export/export-selection';
import { getPartOptions, runInSlices, type TaskOptions } from '@/lib/run-in-slices';
import { getLogoPath } from '@/lib/storage/paths';
import { getEnabledSectionKeys } from '@/lib/templates/built-in-templates';
import { LOGO_RESIZE_OPTIONS } from '@/lib/templates/logo';
import type { PageLayout } from '@/services';

import { type EntryDependencies, loadReportEntry } from './load-report-entry';
import { getPageLayout } from './page-layout';
import { renderReport } from './render-report';
import type { ReportEntry } from './report-data';

type ReportDependencies = EntryDependencies & Pick<Dependencies, 'region'>;

export interface ReportRequest extends ExportSelection {
  template: ReportTemplate;
  /** By default each measurement gets a length that suits its span. */
  intervalLengthMin?: IntervalLengthMin;
}

/** The preview shows html, and the printer prints the same string. */
export interface Report {
  html: string;
  layout: PageLayout;
  fileName: string;
}

async function loadLogo(
  { dataFiles, imageProcessor }: ReportDependencies,
  { id, logoFileName }: ReportTemplate,
): Promise<string | undefined> {
  if (!logoFileName) return undefined;
  const uri = dataFiles.getUri(getLogoPath(id, logoFileName));
  try {
    return await imageProcessor.resizeToDataUri(uri, LOGO_RESIZE_OPTIONS);
  } catch (error) {
    throw new UserFacingError(t('exporting.errors.logoUnreadable'), { cause: error });
  }
}

export async function buildReport(
  dependencies: ReportDependencies,
  request: ReportRequest,
  options: TaskOptions = {},
): Promise<Report> {
  const { records, clock, region } = dependencies;
  const { project, measurements, template, intervalLengthMin } = request;
  const tier = await readCurrentTier(dependencies);
  const sectionKeys = getEnabledSectionKeys(template);
  const logoDataUri = await loadLogo(dependencies, template);
  const { records: calibrations } = await records.calibrations.list();

  const entries: ReportEntry[] = [];
  for (const [index, measurement] of measurements.entries()) {
    const partOptions = getPartOptions(options, index, measurements.length);
    const context = { sectionKeys, tier, calibrations, intervalLengthMin, ...partOptions };
    const entry = await loadReportEntry(dependencies, measurement, context);
    entries.push({ ...entry, number: index + 1 });
    partOptions.onProgress?.(1);
  }

  const layout = getPageLayout(region.getRegionCode());
  const steps = renderReport({
    project,
    entries,
    sectionKeys,
    headerText: template.headerText,
    logoDataUri,
    issuedDate: formatTime(clock.getNow(), region.getTimeZone(), 'date'),
    units: (await records.settings.get()).units,
    layout,
    hasAppFooter: !isActionAllowed(tier, { type: 'omitAppFooter' }),
  });
  const html = await runInSlices(clock, steps, { signal: options.signal });
  return { html, layout, fileName: buildExportFileName(request, t('report.title'), 'pdf') };
}
