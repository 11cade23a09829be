import compact from 'lodash/compact';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, ChoiceRow, ListGroup, Section } from '@/components/ui';
import { formatDuration } from '@/core/format/durations';
import { formatLevel } from '@/core/format/numbers';
import { formatTime } from '@/core/format/times';
import type { Measurement } from '@/core/records';
import type { ExportChoices } from '@/lib/export/export-choices';
import { spacing } from '@/theme';

const COLLAPSED_ROW_COUNT = 6;
const ROWS_PER_EXPANSION = 50;

interface MeasurementPickerProps {
  choices: ExportChoices;
  selected: readonly Measurement[];
  onToggle(measurementId: string): void;
  onSelectAll(isSelected: boolean): void;
}

function describeTiming({ startedAt, timeZone, durationS }: Measurement): string {
  const day = formatTime(startedAt, timeZone, 'dayMonth');
  return `${day}, ${formatTime(startedAt, timeZone, 'minute')} · ${formatDuration(durationS)}`;
}

export function MeasurementPicker({
  choices,
  selected,
  onToggle,
  onSelectAll,
}: MeasurementPickerProps) {
  const { t } = useTranslation();
  const { measurements, hasMeasurementInProgress, unreadableMeasurementCount } = choices;
  const [rowCount, setRowCount] = useState(COLLAPSED_ROW_COUNT);
  // The measurements that Export was opened for stay in view wherever they are in the list.
  const [pinnedIds] = useState(
    selected.length < measurements.length ? selected.map(({ id }) => id) : [],
  );
  const visible = measurements.filter(
    ({ id }, index) => index < rowCount || pinnedIds.includes(id),
  );
  const hiddenCount = measurements.length - visible.length;
  const isAllSelected = selected.length === measurements.length;
  const footnotes = compact([
    hasMeasurementInProgress && t('exporting.measurements.inProgress'),
    unreadableMeasurementCount > 0 &&
      t('exporting.measurements.unreadable', { count: unreadableMeasurementCount }),
  ]);

  return (
    <Section
      title={t('exporting.measurements.title', {
        selectedCount: selected.length,
        totalCount: measurements.length,
      })}
      footnote={footnotes.join(' ')}
      accessory={
        measurements.length > 1 && (
          <Button
            variant="link"
            size="small"
            label={t(`exporting.measurements.${isAllSelected ? 'selectNone' : 'selectAll'}`)}
            style={styles.accessory}
            onPress={() => onSelectAll(!isAllSelected)}
          />
        )
      }
    >
      <ListGroup>
        {visible.map((measurement) => (
          <ChoiceRow
            key={measurement.id}
            role="checkbox"
            title={measurement.name}
            subtitle={describeTiming(measurement)}
            value={`${formatLevel(measurement.results?.laeq, measurement.results?.isLowerBound)} dB`}
            isChecked={selected.includes(measurement)}
            onPress={() => onToggle(measurement.id)}
          />
        ))}
        {hiddenCount > 0 && (
          <Button
            variant="link"
            size="small"
            label={t('exporting.measurements.showMore', {
              count: Math.min(hiddenCount, ROWS_PER_EXPANSION),
            })}
            onPress={() => setRowCount(rowCount + ROWS_PER_EXPANSION)}
          />
        )}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  // Keeps the 44 pt target without making this heading taller than the others.
  accessory: { marginVertical: -spacing.sm },
});
