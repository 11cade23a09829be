import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MediaSheet } from '@/components/capture/MediaSheet';
import {
  Column,
  EmptyState,
  goBack,
  IconButton,
  NavBar,
  NavBarButton,
  NotFoundState,
  Row,
  Screen,
  Text,
} from '@/components/ui';
import { formatElapsed } from '@/core/format/durations';
import type { Measurement, MediaItem } from '@/core/records';
import { usePhotoSource } from '@/hooks/usePhotoSource';
import { describeMediaOrigin } from '@/lib/media/media-text';
import { spacing } from '@/theme';

import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoScreenProps {
  measurement: Measurement;
  items: readonly MediaItem[];
  mediaItemId: string;
}

export function PhotoScreen({ measurement, items, mediaItemId }: PhotoScreenProps) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const photos = items.filter(({ type }) => type === 'photo');
  const index = photos.findIndex(({ id }) => id === mediaItemId);

  if (index < 0) {
    return (
      <Screen header={<NavBar leading="close" />}>
        <NotFoundState title={t('capture.photo.notFound')} />
      </Screen>
    );
  }

  const photo = photos[index];
  const renderStepButton = (direction: 'previous' | 'next', target: MediaItem | undefined) =>
    photos.length > 1 && (
      <IconButton
        variant="outlined"
        icon={direction === 'next' ? ChevronRight : ChevronLeft}
        label={t(`capture.photo.${direction}`)}
        isDisabled={!target}
        isRepeatable
        onPress={() => router.setParams({ mediaItemId: target?.id })}
      />
    );

  return (
    <Screen
      width="wide"
      isScrollable={false}
      header={
        <NavBar
          title={t('capture.photo.title', { number: index + 1, count: photos.length })}
          leading="close"
          trailing={<NavBarButton label={t('common.edit')} onPress={() => setIsEditing(true)} />}
        />
      }
    >
      <PhotoPane key={photo.id} photo={photo} />
      <Row gap="md" style={styles.details}>
        {renderStepButton('previous', photos[index - 1])}
        <Column isFlexible gap="xxs">
          <Text variant="rowTitle" align="center" numberOfLines={4}>
            {photo.caption ??
              t('capture.sheet.title', {
                kind: t('capture.kinds.photo'),
                offset: formatElapsed(photo.tOffsetS),
              })}
          </Text>
          <Text variant="caption" color="textMuted" align="center">
            {describeMediaOrigin(measurement, photo).join('\n')}
          </Text>
        </Column>
        {renderStepButton('next', photos[index + 1])}
      </Row>
      {isEditing && (
        <MediaSheet
          measurement={measurement}
          item={photo}
          onClose={() => setIsEditing(false)}
          onDeleted={goBack}
        />
      )}
    </Screen>
  );
}

function PhotoPane({ photo }: { photo: MediaItem }) {
  const { t } = useTranslation();
  const photoSource = usePhotoSource(photo);
  return photoSource ? (
    <ZoomablePhoto photoSource={photoSource} label={photo.caption ?? t('capture.kinds.photo')} />
  ) : (
    <EmptyState
      icon={ImageOff}
      tone="warning"
      title={t('capture.photo.missingTitle')}
      message={t('capture.photo.missingMessage')}
    />
  );
}

const styles = StyleSheet.create({ details: { padding: spacing.lg } });
