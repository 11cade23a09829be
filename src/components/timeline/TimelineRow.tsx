import { Image } from 'expo-image';
import { router } from 'expo-router';
import ImageOff from 'lucide-react-native/icons/image-off';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, IconBadge, IconButton, Row, Text, Touchable } from '@/components/ui';
import { joinDetails } from '@/core/format/details';
import { formatElapsed } from '@/core/format/durations';
import type { SiteClock } from '@/core/format/times';
import type { MediaItem } from '@/core/records';
import { usePhotoSource } from '@/hooks/usePhotoSource';
import { getMediaText } from '@/lib/media/media-form';
import { describeMediaOrigin } from '@/lib/media/media-text';
import { radii, sizes, spacing } from '@/theme';

import { MEDIA_ICONS } from './media-icons';

// Shared by thumbnails and badges, so that the text of every row starts in one column.
const THUMBNAIL_SIZE = sizes.touchTarget;
const ROW_PADDING = 10;

interface TimelineRowProps {
  siteClock: SiteClock;
  item: MediaItem;
  /** Without it, a tap on the row edits the item. */
  onSelectOffset?(offsetS: number): void;
  onEdit(item: MediaItem): void;
}

export function TimelineRow(props: TimelineRowProps) {
  const { type } = props.item;
  if (type === 'photo') return <PhotoRow {...props} />;
  const badge = (
    <IconBadge
      icon={MEDIA_ICONS[type]}
      tone={type === 'note' ? 'neutral' : 'accent'}
      size={THUMBNAIL_SIZE}
    />
  );
  return <RowLayout {...props} badge={badge} />;
}

function PhotoRow(props: TimelineRowProps) {
  const { t } = useTranslation();
  const { id, measurementId, tOffsetS } = props.item;
  const photoSource = usePhotoSource(props.item);
  const thumbnail = (
    <Touchable
      aria-label={t('capture.timeline.openPhoto', { offset: formatElapsed(tOffsetS) })}
      onPress={() => router.navigate(`/measurements/${measurementId}/photos/${id}`)}
      style={styles.thumbnailButton}
    >
      {photoSource ? (
        <Image {...photoSource} contentFit="cover" style={styles.thumbnail} />
      ) : (
        <IconBadge icon={ImageOff} tone="warning" size={THUMBNAIL_SIZE} />
      )}
    </Touchable>
  );
  const warning = photoSource ? undefined : t('capture.photo.missingTitle');
  return <RowLayout {...props} thumbnail={thumbnail} warning={warning} />;
}

interface RowLayoutProps extends TimelineRowProps {
  /** A button of its own, beside the row's. */
  thumbnail?: ReactNode;
  badge?: ReactNode;
  warning?: string;
}

function RowLayout({
  siteClock,
  item,
  thumbnail,
  badge,
  warning,
  onSelectOffset,
  onEdit,
}: RowLayoutProps) {
  const { t } = useTranslation();
  const offset = formatElapsed(item.tOffsetS);
  const kind = t(`capture.kinds.${item.type}`);
  const text = getMediaText(item);
  const details = describeMediaOrigin(siteClock, item);

  return (
    <Row style={styles.row}>
      {thumbnail}
      <Touchable
        aria-label={[kind, offset, text, warning, ...details].filter(Boolean).join(', ')}
        accessibilityHint={onSelectOffset && t('capture.timeline.showOnChart')}
        onPress={() => (onSelectOffset ? onSelectOffset(item.tOffsetS) : onEdit(item))}
        style={styles.body}
      >
        {badge}
        <Column isFlexible gap="xxs">
          <Text variant="bodyStrong" numberOfLines={3}>
            {text ?? kind}
          </Text>
          {warning ? (
            <Text variant="captionStrong" color="warning">
              {warning}
            </Text>
          ) : null}
          <Text variant="caption" color="textMuted">
            {joinDetails(details)}
          </Text>
        </Column>
        <Text variant="caption" color="textMuted" style={styles.offset}>
          {offset}
        </Text>
      </Touchable>
      <IconButton
        icon={Pencil}
        iconSize={18}
        color="textMuted"
        label={t(`capture.timeline.edit.${item.type}`, { offset })}
        onPress={() => onEdit(item)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, marginRight: -spacing.md },
  thumbnailButton: { marginRight: spacing.md },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.badge },
  body: {
    flex: 1,
    minWidth: 0,
    minHeight: THUMBNAIL_SIZE + 2 * ROW_PADDING,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: ROW_PADDING,
  },
  title: { minWidth: 0 },
  offset: { flexShrink: 0 },
});
