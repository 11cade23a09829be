import { useTranslation } from 'react-i18next';

import { CaptureBar } from '@/components/capture/CaptureBar';
import { Button, Column } from '@/components/ui';
import type { Measurement } from '@/core/records';
import { useRecorder, useRecorderState } from '@/hooks/useRecorder';

import { TransportBar } from './TransportBar';

interface LiveControlsProps {
  measurement: Measurement;
  isCompact: boolean;
}

/** The actions pinned at the bottom of Live. */
export function LiveControls({ measurement, isCompact }: LiveControlsProps) {
  const { t } = useTranslation();
  const recorder = useRecorder();
  const phase = useRecorderState((state) => state.phase);

  return (
    <Column gap={isCompact ? 'sm' : 'md'}>
      <CaptureBar measurement={measurement} isCompact={isCompact} />
      {phase === 'countdown' && (
        <Button variant="secondary" label={t('live.cancelStart')} onPress={() => recorder.stop()} />
      )}
      {phase === 'saveFailed' && (
        <Button label={t('common.retry')} onPress={() => recorder.retrySave()} />
      )}
      {phase !== 'countdown' && phase !== 'saveFailed' && (
        <TransportBar measurement={measurement} isCompact={isCompact} />
      )}
    </Column>
  );
}
