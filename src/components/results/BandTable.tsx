import chunk from 'lodash/chunk';
import { useTranslation } from 'react-i18next';

import { Column, EqualRow, Row, Text } from '@/components/ui';
import { formatLevel } from '@/core/format/numbers';
import type { BandLevel } from '@/core/records';
import { createThemedStyles } from '@/providers/ThemeProvider';
import { spacing } from '@/theme';

const COLUMN_COUNT = 2;

interface BandTableProps {
  bands: readonly BandLevel[];
  tonesHz: readonly number[];
  isLowerBound: boolean;
}

export function BandTable({ bands, tonesHz, isLowerBound }: BandTableProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  function renderRow({ centerHz: frequency, leq }: BandLevel, rowIndex: number) {
    const isTone = tonesHz.includes(frequency);
    const level = formatLevel(leq, isLowerBound);
    return (
      <Row
        key={frequency}
        accessible
        aria-label={t(`results.bands.${isTone ? 'spokenTone' : 'spokenRow'}`, { frequency, level })}
        gap="xs"
        justify="space-between"
        style={[styles.row, rowIndex % 2 === 0 && styles.stripedRow, isTone && styles.toneRow]}
      >
        <Text color={isTone ? 'warning' : 'textMuted'}>
          {t('results.bands.frequency', { frequency })}
        </Text>
        <Text variant="bodyStrong" color={isTone ? 'warning' : 'text'}>
          {level}
        </Text>
      </Row>
    );
  }

  return (
    <EqualRow gap="sm">
      {chunk(bands, Math.ceil(bands.length / COLUMN_COUNT)).map((columnBands) => (
        <Column key={columnBands[0].centerHz}>{columnBands.map(renderRow)}</Column>
      ))}
    </EqualRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderRadius: 6 },
  stripedRow: { backgroundColor: colors.fill },
  toneRow: { backgroundColor: colors.warningTint },
}));
