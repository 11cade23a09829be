import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MeasurementChoiceList } from '@/components/projects/MeasurementChoiceList';
import { Button, Section } from '@/components/ui';
import type { Measurement } from '@/core/records';
import type { ExportChoices } from '@/lib/export/export-choices';
import { spacing } from '@/theme';

interface MeasurementPickerProps {
  choices: ExportChoices;
  selectedMeasurements: readonly Measurement[];
  onToggle(measurementId: string): void;
  onSelectAll(isSelected: boolean): void;
}

export function MeasurementPicker({
  choices,
  selectedMeasurements,
  onToggle,
  onSelectAll,
}: MeasurementPickerProps) {
  const { t } = useTranslation();
  const { measurements, hasMeasurementInProgress, unreadableMeasurementCount } = choices;
  const isAllSelected = selectedMeasurements.length === measurements.length;
  const footnotes = compact([
    hasMeasurementInProgress && t('exporting.measurements.inProgress'),
    unreadableMeasurementCount > 0 &&
      t('exporting.measurements.unreadable', { count: unreadableMeasurementCount }),
  ]);

  return (
    <Section
      title={t('exporting.measurements.title', {
        selectedCount: selectedMeasurements.length,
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
      <MeasurementChoiceList
        role="checkbox"
        measurements={measurements}
        selectedIds={selectedMeasurements.map(({ id }) => id)}
        onPress={onToggle}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  // Keeps the 44 pt target without making this heading taller than the others.
  accessory: { marginVertical: -spacing.sm },
});
