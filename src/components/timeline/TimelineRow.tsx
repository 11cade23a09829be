import { Image } from 'expo-image';
import { router } from 'expo-router';
import ImageOff from 'lucide-react-native/icons/image-off';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MEDIA_ICONS } from '@/components/charts/HistoryPlot';
import { Column, IconBadge, IconButton, Row, Text, Touchable } from '@/components/ui';
import { formatElapsed } from '@/core/format/durations';
import type { SiteClock } from '@/core/format/times';
import type { MediaItem } from '@/core/records';
import { usePhotoSource } from '@/hooks/usePhotoSource';
import { getMediaText } from '@/lib/media/media-form';
import { describeMediaOrigin } from '@/lib/media/media-text';
import { radii, sizes, spacing } from '@/theme';

const THUMBNAIL_SIZE = 56;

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
    <IconBadge icon={MEDIA_ICONS[type]} tone={type === 'note' ? 'neutral' : 'accent'} />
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
        <Column isFlexible>
          <Row align="baseline" justify="space-between">
            <Text variant="bodyStrong" numberOfLines={3} style={styles.title}>
              {text ?? kind}
            </Text>
            <Text variant="caption" color="textMuted" style={styles.offset}>
              {offset}
            </Text>
          </Row>
          {warning ? (
            <Text variant="captionStrong" color="warning">
              {warning}
            </Text>
          ) : null}
          {details.map((detail) => (
            <Text key={detail} variant="caption" color="textMuted">
              {detail}
            </Text>
          ))}
        </Column>
      </Touchable>
      <IconButton
        icon={Pencil}
        iconSize={16}
        color="textMuted"
        label={t(`capture.timeline.edit.${item.type}`, { offset })}
        onPress={() => onEdit(item)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, marginRight: -spacing.md },
  thumbnailButton: { marginRight: spacing.md, marginVertical: spacing.sm },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.badge },
  body: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget + spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  title: { minWidth: 0 },
  offset: { flexShrink: 0 },
});
