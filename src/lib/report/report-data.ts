import type { Interval, IntervalLengthMin, PeriodLevels } from '@/core/assessment';
import type { PostCalibration } from '@/core/calibration/post-calibration';
import type { History } from '@/core/charts/history';
import type { Measurement, MediaItem, Project, SectionKey, UnitSystem } from '@/core/records';
import type { SourceAssessmentResult } from '@/lib/assessment/source-assessment';
import type { PageLayout } from '@/services';

export interface ReportMediaItem extends MediaItem {
  /** Ties the item to its label on the time history. */
  number: number;
  /** A photo's image; undefined when its file is missing or unreadable. */
  dataUri?: string;
}

export interface ReportIntervals {
  lengthMin: IntervalLengthMin;
  rows: Interval[];
  /** Absent for a measurement too short to describe a period of the day. */
  periods?: PeriodLevels;
}

/** One measurement with what its sections print. What the tier does not allow is absent. */
export interface ReportEntry {
  /** Counts from 1 in the order of the report. */
  number: number;
  measurement: Measurement;
  postCalibration?: PostCalibration;
  /** The items of the enabled sections, in timeline order. */
  mediaItems: ReportMediaItem[];
  unreadableMediaCount: number;
  /** Undefined when the sample file cannot be read. */
  history?: History;
  intervals?: ReportIntervals;
  hasBands: boolean;
  sourceAssessment?: SourceAssessmentResult;
  residualPostCalibration?: PostCalibration;
}

export interface ReportData {
  project: Project;
  entries: ReportEntry[];
  /** The enabled sections in print order. */
  sectionKeys: SectionKey[];
  headerText: string;
  logoDataUri?: string;
  issuedDate: string;
  units: UnitSystem;
  layout: PageLayout;
  hasAppFooter: boolean;
}
