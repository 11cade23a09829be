import type { MinuteFileFormat } from '@/core/levels/minute-file';
import { OVERVIEW_FILE } from '@/core/levels/overview-file';
import { SUMMARY_FILE } from '@/core/levels/summary-file';
import { getMeasurementDirectory } from '@/lib/storage/paths';

/** The files beside the sample file that are rebuilt from it when missing or damaged. */
export const MINUTE_FILES: readonly MinuteFileFormat[] = [OVERVIEW_FILE, SUMMARY_FILE];

export function getSampleFilePath(measurementId: string): string {
  return `${getMeasurementDirectory(measurementId)}/samples.bin`;
}

export function getMinuteFilePath(measurementId: string, { fileName }: MinuteFileFormat): string {
  return `${getMeasurementDirectory(measurementId)}/${fileName}`;
}
