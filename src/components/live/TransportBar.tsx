import { useMutation } from '@tanstack/react-query';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Eraser from 'lucide-react-native/icons/eraser';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, Row } from '@/components/ui';
import { formatDuration } from '@/core/format/durations';
import type { Measurement } from '@/core/records';
import { usePremiumGate } from '@/hooks/usePremiumGate';
import { useRecorder, useRecorderState } from '@/hooks/useRecorder';
import { LIVE_EXCLUSION_S } from '@/lib/recording/live-exclusion';
import { showErrorToast, showToast } from '@/lib/toast';

import { ElapsedTime } from './ElapsedTime';
import { TransportButton } from './TransportButton';

interface TransportBarProps {
  measurement: Measurement;
  isCompact: boolean;
}

export function TransportBar({ measurement, isCompact }: TransportBarProps) {
  const { t } = useTranslation();
  const recorder = useRecorder();
  const phase = useRecorderState((state) => state.phase);
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);
  const isPaused = phase === 'paused';
  const isActive = isPaused || phase === 'running';
  const buttonProps = { slotSize: isCompact ? 54 : 70, isDisabled: !isActive };

  function confirmStop(): Promise<void> {
    setIsConfirmingStop(false);
    return recorder.stop();
  }

  return (
    <Row gap={isCompact ? 'md' : 'lg'}>
      <ElapsedTime measurement={measurement} isCompact={isCompact} />
      <ExcludeButton {...buttonProps} isCompact={isCompact} />
      <TransportButton
        {...buttonProps}
        variant="primary"
        icon={isPaused ? Play : Pause}
        label={t(isPaused ? 'live.resume' : 'live.pause')}
        onPress={() => recorder.setPaused(!isPaused)}
      />
      <TransportButton
        {...buttonProps}
        variant="danger"
        icon={Square}
        label={t('live.stop')}
        onPress={() => setIsConfirmingStop(true)}
      />
      <ConfirmDialog
        isOpen={isConfirmingStop && isActive}
        icon={CircleStop}
        title={t('live.confirmStop.title')}
        message={t('live.confirmStop.message')}
        confirmLabel={t('live.confirmStop.confirm')}
        cancelLabel={t('live.confirmStop.cancel')}
        onConfirm={confirmStop}
        onCancel={() => setIsConfirmingStop(false)}
      />
    </Row>
  );
}

interface ExcludeButtonProps {
  slotSize: number;
  isDisabled: boolean;
  isCompact: boolean;
}

function ExcludeButton({ slotSize, isDisabled, isCompact }: ExcludeButtonProps) {
  const { t } = useTranslation();
  const recorder = useRecorder();
  const { isAllowed, runGated } = usePremiumGate();
  const canExclude = useRecorderState(({ live }) => live?.canExcludeRecent === true);
  const duration = formatDuration(LIVE_EXCLUSION_S);
  const { mutate: excludeRecent } = useMutation({
    mutationFn: () => recorder.excludeRecent(),
    onSuccess: (undo) =>
      showToast({
        message: t('live.exclusion.done', { duration }),
        action: { label: t('common.undo'), onPress: () => void undo().catch(showErrorToast) },
      }),
  });
  const isLocked = !isAllowed({ type: 'editExclusions' });

  return (
    <TransportButton
      variant="neutral"
      icon={Eraser}
      label={t(`live.exclusion.${isCompact ? 'shortButton' : 'button'}`, { duration })}
      spokenLabel={t('live.exclusion.label', { duration })}
      slotSize={slotSize}
      isDisabled={isDisabled || !(canExclude || isLocked)}
      isLocked={isLocked}
      // After a purchase the last 10 s are no longer the ones that the user meant.
      onPress={() => runGated({ type: 'editExclusions' }, () => isLocked || excludeRecent())}
    />
  );
}
