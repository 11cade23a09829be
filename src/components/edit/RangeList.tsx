import sortBy from 'lodash/sortBy';
import Plus from 'lucide-react-native/icons/plus';
import Scissors from 'lucide-react-native/icons/scissors';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton, ListGroup, ListRow, Row } from '@/components/ui';
import { formatElapsed } from '@/core/format/durations';
import type { ExcludedRange } from '@/core/records';
import { spacing } from '@/theme';

interface RangeListProps {
  ranges: readonly ExcludedRange[];
  isLocked: boolean;
  /** index is ranges.length for a new range. */
  onOpen(index: number): void;
  onRemove(index: number): void;
}

export function RangeList({ ranges, isLocked, onOpen, onRemove }: RangeListProps) {
  const { t } = useTranslation();

  function renderRow([index, { fromS, toS, reason }]: [number, ExcludedRange]) {
    const times = t('edit.ranges.times', { from: formatElapsed(fromS), to: formatElapsed(toS) });
    return (
      <Row key={index} gap="xs">
        <ListRow
          icon={Scissors}
          tone="warning"
          title={times}
          subtitle={reason ?? t('edit.ranges.addReason')}
          hasChevron={false}
          isLocked={isLocked}
          onPress={() => onOpen(index)}
          style={styles.range}
        />
        {!isLocked && (
          <IconButton
            icon={Trash}
            iconSize={18}
            color="textMuted"
            label={t('edit.ranges.remove', { times })}
            onPress={() => onRemove(index)}
            style={styles.removeButton}
          />
        )}
      </Row>
    );
  }

  return (
    <ListGroup>
      {sortBy([...ranges.entries()], ([, { fromS }]) => fromS).map(renderRow)}
      <ListRow
        icon={Plus}
        tone="accent"
        title={t('edit.ranges.add')}
        titleColor="accent"
        hasChevron={false}
        isLocked={isLocked}
        onPress={() => onOpen(ranges.length)}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  range: { flex: 1 },
  removeButton: { marginRight: -spacing.md },
});
