import { router } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MEDIA_ICONS } from '@/components/timeline/media-icons';
import { Button, Column, Row, Text } from '@/components/ui';
import type { Measurement, MediaItem } from '@/core/records';
import { useLiveExitBlocker } from '@/hooks/useLiveExit';
import { useMediaCapture } from '@/hooks/useMedia';
import { usePermission } from '@/hooks/usePermission';
import { useRecorderState } from '@/hooks/useRecorder';
import { radii, spacing } from '@/theme';

import { MediaSheet } from './MediaSheet';

interface CaptureBarProps {
  measurement: Measurement;
  isCompact: boolean;
}

/** Must stay mounted in every recorder phase, since it owns the sheet being typed in. */
export function CaptureBar({ measurement, isCompact }: CaptureBarProps) {
  const { t } = useTranslation();
  const { createDraft, addMarker } = useMediaCapture(measurement);
  const { status: cameraStatus } = usePermission('camera');
  const isMeasuring = useRecorderState(({ phase }) => phase === 'running' || phase === 'paused');
  const [openItem, setOpenItem] = useState<MediaItem>();
  useLiveExitBlocker(openItem !== undefined);

  const isCameraDenied = cameraStatus !== undefined && cameraStatus !== 'granted';
  const buttonProps = {
    variant: 'secondary',
    size: isCompact ? 'small' : 'regular',
    maxFontScale: 1.2,
    isDisabled: !isMeasuring,
    style: styles.button,
  } as const;

  return (
    <Column gap="xs">
      <Row>
        <Button
          {...buttonProps}
          icon={isCameraDenied ? CameraOff : MEDIA_ICONS.photo}
          label={t('capture.kinds.photo')}
          isDisabled={!isMeasuring || isCameraDenied}
          onPress={() => router.navigate(`/measurements/${measurement.id}/camera`)}
        />
        <Button
          {...buttonProps}
          icon={MEDIA_ICONS.note}
          label={t('capture.kinds.note')}
          onPress={() => setOpenItem(createDraft('note'))}
        />
        <Button
          {...buttonProps}
          icon={MEDIA_ICONS.marker}
          label={t('capture.kinds.marker')}
          onPress={() => addMarker(setOpenItem)}
        />
      </Row>
      {isCameraDenied && (
        <Text variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1.2}>
          {t('capture.cameraDeniedOnLive')}
        </Text>
      )}
      {openItem && (
        <MediaSheet
          key={openItem.id}
          measurement={measurement}
          item={openItem}
          isDraft={openItem.type === 'note'}
          notice={isMeasuring ? undefined : t('capture.sheet.ended')}
          onClose={() => setOpenItem(undefined)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingHorizontal: spacing.xs, borderRadius: radii.card },
});
