import { useState } from 'react';

import { ListGroup, ListRow, Sheet } from '@/components/ui';
import type { Measurement } from '@/core/records';
import type { Concern } from '@/lib/export/readiness';

import { ConditionForm } from './ConditionForm';

interface ConcernSheetProps {
  title: string;
  concern: Concern;
  onSelect(measurement: Measurement): void;
  onClose(): void;
}

/** The measurements that share a concern, with one field for all where that resolves it. */
export function ConcernSheet({ title, concern, onSelect, onClose }: ConcernSheetProps) {
  const { kind, measurements } = concern;
  const [isDirty, setIsDirty] = useState(false);
  return (
    <Sheet isOpen title={title} isDirty={isDirty} onClose={onClose}>
      {(kind === 'operator' || kind === 'weather') && (
        <ConditionForm
          name={kind}
          measurements={measurements}
          onDirtyChange={setIsDirty}
          onDone={onClose}
        />
      )}
      <ListGroup>
        {measurements.map((measurement) => (
          <ListRow
            key={measurement.id}
            title={measurement.name}
            onPress={() => onSelect(measurement)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
