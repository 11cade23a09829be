import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CaptureBar } from '@/components/capture/CaptureBar';
import { Button, Column, Notice } from '@/components/ui';
import type { Measurement } from '@/core/records';
import { useRecorder, useRecorderState } from '@/hooks/useRecorder';
import { sizes } from '@/theme';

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
    <Column gap={isCompact ? 'sm' : 'md'} style={styles.controls}>
      <CaptureBar measurement={measurement} isCompact={isCompact} />
      {phase === 'countdown' && (
        <Button variant="secondary" label={t('live.cancelStart')} onPress={() => recorder.stop()} />
      )}
      {phase === 'saveFailed' && (
        <>
          <Notice
            tone="danger"
            title={t('live.saveFailed.title')}
            message={t('live.saveFailed.message')}
          />
          <Button label={t('common.retry')} onPress={() => recorder.retrySave()} />
        </>
      )}
      {phase !== 'countdown' && phase !== 'saveFailed' && (
        <TransportBar measurement={measurement} isCompact={isCompact} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { width: '100%', maxWidth: sizes.narrowContent, alignSelf: 'center' },
});
