import compact from 'lodash/compact';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LevelSymbol } from '@/components/levels';
import { Icon, Row, Text } from '@/components/ui';
import type { Interval } from '@/core/assessment';
import { formatTime } from '@/core/format/times';
import type { Measurement } from '@/core/records';
import { getSpokenLevel } from '@/i18n/spoken-levels';
import { formatIntervalRow, INTERVAL_COLUMNS } from '@/lib/assessment/interval-table';
import { createThemedStyles } from '@/providers/ThemeProvider';
import { radii, spacing } from '@/theme';

// Five columns share the width of a phone.
const MAX_FONT_SCALE = 1.25;
const FITTED_TEXT = {
  maxFontSizeMultiplier: MAX_FONT_SCALE,
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  align: 'right',
} as const;

/** Hidden from screen readers, since each row speaks its own column names. */
export function HeadingRow({ isStacked }: { isStacked: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.headingBackdrop}>
      <View style={[styles.row, styles.heading, styles.line]}>
        {!isStacked && (
          <Text variant="captionStrong" color="textMuted" style={styles.timeColumn}>
            {t('assessment.intervals.time')}
          </Text>
        )}
        {INTERVAL_COLUMNS.map(({ subscript, field }) => (
          <View
            key={field}
            style={[styles.levelColumn, field === 'lmax' && styles.maximumColumn, styles.symbol]}
          >
            <LevelSymbol subscript={subscript} maxFontScale={MAX_FONT_SCALE} />
          </View>
        ))}
        <Text
          variant="captionStrong"
          color="textMuted"
          style={styles.coverageColumn}
          {...FITTED_TEXT}
        >
          {t('assessment.intervals.coverage')}
        </Text>
      </View>
    </View>
  );
}

interface IntervalTableRowProps {
  interval: Interval;
  measurement: Measurement;
  /** A row shows its date only when it differs from the date of this instant. */
  previousStartMs: number;
  isStacked: boolean;
  isLast: boolean;
}

export const IntervalTableRow = memo(function IntervalTableRow({
  interval,
  measurement,
  previousStartMs,
  isStacked,
  isLast,
}: IntervalTableRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { date, time, levels, coverage, isExceeded } = formatIntervalRow(interval, measurement);
  const isNewDate = date !== formatTime(previousStartMs, measurement.timeZone, 'dayMonth');
  const spokenText = compact([
    `${date}, ${time}`,
    isExceeded && t('assessment.intervals.exceeded'),
    ...INTERVAL_COLUMNS.map(({ subscript, field }) =>
      getSpokenLevel(subscript, interval[field], interval.isLowerBound),
    ),
    t('assessment.intervals.spokenCoverage', { coverage }),
  ]).join('. ');
  const caption = (
    <Row isWrapping rowGap="xxs">
      {isStacked && <Text variant="captionStrong">{time}</Text>}
      {isNewDate && (
        <Text variant="caption" color="textMuted">
          {date}
        </Text>
      )}
      {isExceeded && (
        <Row gap="xs">
          <Icon icon={TriangleAlert} size={12} color="danger" />
          <Text variant="captionStrong" color="danger">
            {t('assessment.intervals.exceeded')}
          </Text>
        </Row>
      )}
    </Row>
  );

  return (
    <View
      accessible
      aria-label={spokenText}
      style={[styles.row, isExceeded && styles.exceededRow, isLast && styles.lastRow]}
    >
      {isStacked && caption}
      <View style={styles.line}>
        {!isStacked && (
          <Text variant="captionStrong" style={styles.timeColumn}>
            {time}
          </Text>
        )}
        {INTERVAL_COLUMNS.map(({ field }, index) => (
          <Text
            key={field}
            variant={field === 'laeq' ? 'bodyStrong' : 'body'}
            color={field === 'laeq' && isExceeded ? 'danger' : 'text'}
            style={[styles.levelColumn, field === 'lmax' && styles.maximumColumn]}
            {...FITTED_TEXT}
          >
            {levels[index]}
          </Text>
        ))}
        <Text color="textMuted" style={styles.coverageColumn} {...FITTED_TEXT}>
          {coverage}
        </Text>
      </View>
      {!isStacked && caption}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  line: { flexDirection: 'row', alignItems: 'center' },
  exceededRow: { backgroundColor: colors.dangerTint },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  // Covers the rows that scroll behind the heading's rounded corners.
  headingBackdrop: { backgroundColor: colors.background },
  heading: {
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.fill,
  },
  timeColumn: { flexGrow: 1.8, flexBasis: 0 },
  levelColumn: { flexGrow: 1, flexBasis: 0, paddingLeft: spacing.xxs },
  // The maximum is the first to reach three digits.
  maximumColumn: { flexGrow: 1.2 },
  symbol: { alignItems: 'flex-end' },
  coverageColumn: { flexGrow: 1.4, flexBasis: 0 },
}));
