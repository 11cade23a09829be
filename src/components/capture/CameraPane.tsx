import CameraOff from 'lucide-react-native/icons/camera-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { PHASE_TONES } from '@/components/live/phase-tones';
import { Button, Column, EmptyState, goBack, Text, Touchable } from '@/components/ui';
import { formatElapsed } from '@/core/format/durations';
import type { Measurement } from '@/core/records';
import { useIsShort } from '@/hooks/useIsShort';
import { useMediaCapture } from '@/hooks/useMedia';
import { useElapsedS, useMeasurementInProgress, useRecorderState } from '@/hooks/useRecorder';
import { useDependencies } from '@/providers/DependenciesProvider';
import { createThemedStyles, useColors } from '@/providers/ThemeProvider';
import type { ViewfinderHandle } from '@/services';
import { radii, spacing } from '@/theme';

const SHUTTER_SIZE = 76;

/** The viewfinder and its shutter. Goes back once a photo is stored. */
export function CameraPane({ measurement }: { measurement: Measurement }) {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const isShort = useIsShort();
  const { Viewfinder } = useDependencies().camera;
  const { takePhoto, isPending } = useMediaCapture(measurement);
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const handleReady = useCallback(() => setStatus('ready'), []);
  const handleError = useCallback(() => setStatus('failed'), []);

  if (status === 'failed') {
    return (
      <EmptyState
        icon={CameraOff}
        tone="danger"
        title={t('capture.camera.unavailableTitle')}
        message={t('capture.camera.unavailableMessage')}
      >
        <Button
          variant="secondary"
          icon={RotateCw}
          label={t('common.retry')}
          onPress={() => setStatus('starting')}
        />
      </EmptyState>
    );
  }

  return (
    <Column isFlexible gap="md" align="center" style={[styles.pane, isShort && styles.sideBySide]}>
      <View style={styles.viewfinder}>
        <Viewfinder ref={viewfinderRef} onReady={handleReady} onError={handleError} />
      </View>
      <Column gap="md" align="center" style={isShort && styles.sideControls}>
        <MeasurementStatus measurementId={measurement.id} />
        <Touchable
          aria-label={t('capture.camera.takePhoto')}
          aria-busy={isPending}
          isDisabled={status !== 'ready' || isPending}
          onPress={() => viewfinderRef.current && takePhoto(viewfinderRef.current, goBack)}
          style={styles.shutter}
        >
          <View style={styles.shutterFace}>
            {isPending && <ActivityIndicator color={colors.background} />}
          </View>
        </Touchable>
      </Column>
    </Column>
  );
}

function MeasurementStatus({ measurementId }: { measurementId: string }) {
  const { t } = useTranslation();
  const isMeasuring = useMeasurementInProgress()?.id === measurementId;
  const phase = useRecorderState((state) => state.phase);
  const elapsed = formatElapsed(useElapsedS());
  return (
    <Text
      variant="bodyStrong"
      color={isMeasuring ? PHASE_TONES[phase] : 'textMuted'}
      align="center"
    >
      {isMeasuring
        ? t('live.banner.status', { phase: t(`live.phases.${phase}`), elapsed })
        : t('capture.camera.later')}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pane: { paddingHorizontal: spacing.sm, paddingBottom: spacing.lg },
  sideBySide: { flexDirection: 'row' },
  sideControls: { width: 2 * SHUTTER_SIZE },
  viewfinder: {
    flex: 1,
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderWidth: 3,
    borderColor: colors.text,
    borderRadius: radii.full,
  },
  shutterFace: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
}));
