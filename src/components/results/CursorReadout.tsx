import clamp from 'lodash/clamp';
import { useTranslation } from 'react-i18next';

import { Column, Text } from '@/components/ui';
import { findHistoryBucket, type History } from '@/core/charts/history';
import { getWindowLengthS } from '@/core/charts/time-window';
import { formatDuration } from '@/core/format/durations';
import { formatLevel } from '@/core/format/numbers';
import { formatClockTime } from '@/core/format/times';
import type { Measurement } from '@/core/records';
import type { ChartViewport } from '@/hooks/useChartViewport';

const STEPS_PER_WINDOW = 20;
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface CursorReadoutProps {
  measurement: Measurement;
  history: History;
  viewport: ChartViewport;
}

/** The time and level at the cursor. A screen reader moves the cursor by adjusting it. */
export function CursorReadout({ measurement, history, viewport }: CursorReadoutProps) {
  const { t } = useTranslation();
  const { window, cursorS, setCursorS } = viewport;
  const bucket = cursorS === undefined ? undefined : findHistoryBucket(history, cursorS);
  const hasLevel = bucket?.meanDb !== undefined;
  const reading =
    cursorS === undefined
      ? undefined
      : t(hasLevel ? 'results.history.reading' : 'results.history.noReading', {
          time: formatClockTime(measurement, cursorS),
          level: formatLevel(bucket?.meanDb),
        });

  function stepCursor(direction: number) {
    const stepS = (direction * getWindowLengthS(window)) / STEPS_PER_WINDOW;
    const nextS = cursorS === undefined ? window.fromS : cursorS + stepS;
    setCursorS(clamp(nextS, window.fromS, window.toS));
  }

  return (
    <Column
      accessible
      accessibilityRole="adjustable"
      aria-label={t('results.history.cursor')}
      aria-valuetext={reading}
      accessibilityActions={STEP_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        stepCursor(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
    >
      {reading ? (
        <Text variant="bodyStrong">{reading}</Text>
      ) : (
        <Text variant="caption" color="textMuted">
          {t('results.history.hint')}
        </Text>
      )}
      {hasLevel && (
        <Text variant="caption" color="textMuted">
          {t('results.history.extremes', {
            min: formatLevel(bucket.minDb),
            max: formatLevel(bucket.maxDb),
            duration: formatDuration(getWindowLengthS(bucket)),
          })}
        </Text>
      )}
    </Column>
  );
}
