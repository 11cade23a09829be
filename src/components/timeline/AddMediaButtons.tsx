import { router } from 'expo-router';
import FileImage from 'lucide-react-native/icons/file-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MediaSheet } from '@/components/capture/MediaSheet';
import { ActionSheet, Button, Column, EqualRow, type MenuAction } from '@/components/ui';
import type { Measurement, MediaItem } from '@/core/records';
import { useMediaCapture } from '@/hooks/useMedia';
import { useMeasurementInProgress } from '@/hooks/useRecorder';

import { MEDIA_ICONS } from './media-icons';

/** Adds a photo or a note to a measurement that has ended. */
export function AddMediaButtons({ measurement }: { measurement: Measurement }) {
  const { t } = useTranslation();
  const { createDraft, choosePhoto, isPending } = useMediaCapture(measurement);
  const isAnotherMeasuring = useMeasurementInProgress() !== undefined;
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const [draft, setDraft] = useState<MediaItem>();

  const photoActions: MenuAction[] = [
    {
      label: t('capture.camera.takePhoto'),
      icon: MEDIA_ICONS.photo,
      onPress: () => router.navigate(`/measurements/${measurement.id}/camera`),
    },
    {
      label: t('capture.timeline.chooseFile'),
      icon: FileImage,
      // Android's picker sends the app to the background.
      disabledReason: isAnotherMeasuring ? t('capture.timeline.whileMeasuring') : undefined,
      onPress: choosePhoto,
    },
  ];

  return (
    <Column>
      <EqualRow>
        <Button
          variant="link"
          size="small"
          icon={MEDIA_ICONS.photo}
          label={t('capture.timeline.addPhoto')}
          isBusy={isPending}
          onPress={() => setIsChoosingSource(true)}
        />
        <Button
          variant="link"
          size="small"
          icon={MEDIA_ICONS.note}
          label={t('capture.timeline.addNote')}
          onPress={() => setDraft(createDraft('note'))}
        />
      </EqualRow>
      <ActionSheet
        isOpen={isChoosingSource}
        title={t('capture.timeline.addPhoto')}
        actions={photoActions}
        onClose={() => setIsChoosingSource(false)}
      />
      {draft && (
        <MediaSheet
          measurement={measurement}
          item={draft}
          isDraft
          onClose={() => setDraft(undefined)}
        />
      )}
    </Column>
  );
}
