import { router } from 'expo-router';
import ImageOff from 'lucide-react-native/icons/image-off';
import List from 'lucide-react-native/icons/list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MediaSheet } from '@/components/capture/MediaSheet';
import { ListGroup, ListRow, Notice, QueryState, Section } from '@/components/ui';
import type { Measurement, MediaItem } from '@/core/records';
import { useMediaItems } from '@/hooks/useRecords';

import { AddMediaButtons } from './AddMediaButtons';
import { TimelineRow } from './TimelineRow';

/** A list inside a scroll view cannot be virtualised, so the rest is on TimelineScreen. */
const MAX_ROW_COUNT = 8;

interface TimelineProps {
  measurement: Measurement;
  footnote?: string;
  /** Without it, a tap on an item edits the item. */
  onSelectOffset?(offsetS: number): void;
}

export function Timeline({ measurement, footnote, onSelectOffset }: TimelineProps) {
  const { t } = useTranslation();
  const query = useMediaItems(measurement.id);
  const [editedItem, setEditedItem] = useState<MediaItem>();

  return (
    <Section title={t('capture.timeline.title')} footnote={footnote}>
      <QueryState query={query}>
        {({ records: items, unreadableIds }) => (
          <>
            {unreadableIds.length > 0 && (
              <Notice message={t('capture.timeline.unreadable', { count: unreadableIds.length })} />
            )}
            <ListGroup>
              {items.length === 0 && (
                <ListRow icon={ImageOff} title={t('capture.timeline.emptyTitle')} />
              )}
              {items.slice(0, MAX_ROW_COUNT).map((item) => (
                <TimelineRow
                  key={item.id}
                  siteClock={measurement}
                  item={item}
                  onSelectOffset={onSelectOffset}
                  onEdit={setEditedItem}
                />
              ))}
              {items.length > MAX_ROW_COUNT && (
                <ListRow
                  icon={List}
                  title={t('capture.timeline.showAll', { count: items.length })}
                  onPress={() => router.navigate(`/measurements/${measurement.id}/timeline`)}
                />
              )}
              <AddMediaButtons measurement={measurement} />
            </ListGroup>
          </>
        )}
      </QueryState>
      {editedItem && (
        <MediaSheet
          measurement={measurement}
          item={editedItem}
          onClose={() => setEditedItem(undefined)}
        />
      )}
    </Section>
  );
}
