import { INTERVAL_LENGTHS_MIN } from '@/core/assessment';
import { formatDuration } from '@/core/format/durations';

export const INTERVAL_LENGTH_OPTIONS = INTERVAL_LENGTHS_MIN.map((value) => ({
  value,
  label: formatDuration(value * 60),
}));
