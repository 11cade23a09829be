export { type Interval, INTERVAL_LENGTHS_MIN, type IntervalLengthMin } from './intervals';
export {
  PERIOD_NAMES,
  type PeriodLevel,
  type PeriodLevels,
  type PeriodName,
} from './period-levels';
export * from './limit';
export * from './source-assessment';
export { findTones } from './tones';
