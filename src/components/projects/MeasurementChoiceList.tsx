import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ChoiceRow, ListGroup } from '@/components/ui';
import { joinDetails } from '@/core/format/details';
import { formatDuration } from '@/core/format/durations';
import { formatLevel } from '@/core/format/numbers';
import { formatTime } from '@/core/format/times';
import type { Measurement } from '@/core/records';

const COLLAPSED_ROW_COUNT = 6;
const ROWS_PER_EXPANSION = 50;

interface MeasurementChoiceListProps {
  role: 'checkbox' | 'radio';
  measurements: readonly Measurement[];
  selectedIds: readonly string[];
  isLocked?: boolean;
  onPress(measurementId: string): void;
}

/** Measurements to choose from, collapsed to the first few. */
export function MeasurementChoiceList(props: MeasurementChoiceListProps) {
  const { role, measurements, selectedIds, isLocked, onPress } = props;
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(COLLAPSED_ROW_COUNT);
  // A partial selection at mount stays in view wherever it is in the list.
  const [pinnedIds] = useState(selectedIds.length < measurements.length ? selectedIds : []);
  const visibleMeasurements = measurements.filter(
    ({ id }, index) => index < rowCount || pinnedIds.includes(id),
  );
  const hiddenCount = measurements.length - visibleMeasurements.length;

  function renderRow(measurement: Measurement) {
    const { id, name, startedAt, timeZone, durationS, deviceClass, results } = measurement;
    const details = joinDetails([
      `${formatTime(startedAt, timeZone, 'dayMonth')}, ${formatTime(startedAt, timeZone, 'minute')}`,
      formatDuration(durationS),
      deviceClass === 'indicative' && t('levels.deviceClass.indicative'),
    ]);
    return (
      <ChoiceRow
        key={id}
        role={role}
        title={name}
        subtitle={details}
        value={`${formatLevel(results?.laeq, results?.isLowerBound)} ${t('levels.decibelSymbol')}`}
        isChecked={selectedIds.includes(id)}
        isLocked={isLocked}
        isRepeatable={role === 'checkbox'}
        onPress={() => onPress(id)}
      />
    );
  }

  return (
    <ListGroup>
      {visibleMeasurements.map(renderRow)}
      {hiddenCount > 0 && (
        <Button
          variant="link"
          size="small"
          label={t('common.showMore', { count: Math.min(hiddenCount, ROWS_PER_EXPANSION) })}
          onPress={() => setRowCount(rowCount + ROWS_PER_EXPANSION)}
        />
      )}
    </ListGroup>
  );
}
