import compact from 'lodash/compact';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ChoiceRow, ListGroup } from '@/components/ui';
import { formatLevel } from '@/core/format/numbers';
import { formatTimeSpan } from '@/core/format/times';
import type { Measurement } from '@/core/records';

const ROWS_PER_PAGE = 20;

interface ResidualListProps {
  candidates: readonly Measurement[];
  selectedId?: string;
  isLocked?: boolean;
  onSelect(residualId: string): void;
}

export function ResidualList({ candidates, selectedId, isLocked, onSelect }: ResidualListProps) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(ROWS_PER_PAGE);
  const shownCandidates = candidates.filter(
    ({ id }, index) => index < rowCount || id === selectedId,
  );
  const hiddenCount = candidates.length - shownCandidates.length;

  function renderCandidate(candidate: Measurement) {
    const { id, name, spanS, deviceClass, results } = candidate;
    const details = compact([
      formatTimeSpan(candidate, spanS),
      deviceClass === 'indicative' && t('levels.deviceClass.indicative'),
    ]);
    return (
      <ChoiceRow
        key={id}
        role="radio"
        title={name}
        subtitle={details.join(' · ')}
        value={`${formatLevel(results?.laeq, results?.isLowerBound)} ${t('levels.decibelSymbol')}`}
        isChecked={id === selectedId}
        isLocked={isLocked}
        isRepeatable={false}
        onPress={() => onSelect(id)}
      />
    );
  }

  return (
    <ListGroup>
      {shownCandidates.map(renderCandidate)}
      {hiddenCount > 0 && (
        <Button
          variant="link"
          size="small"
          label={t('exporting.measurements.showMore', {
            count: Math.min(hiddenCount, ROWS_PER_PAGE),
          })}
          onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)}
        />
      )}
    </ListGroup>
  );
}
