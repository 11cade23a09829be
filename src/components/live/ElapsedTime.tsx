import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, ProgressBar, Text } from '@/components/ui';
import { formatDuration, formatElapsed } from '@/core/format/durations';
import type { Measurement } from '@/core/records';
import { useElapsedS } from '@/hooks/useRecorder';
import { getDurationLimitS } from '@/lib/recording/duration-limit';
import { spacing } from '@/theme';

interface ElapsedTimeProps {
  measurement: Measurement;
  isCompact: boolean;
}

export function ElapsedTime({ measurement, isCompact }: ElapsedTimeProps) {
  const { t } = useTranslation();
  const elapsedS = useElapsedS();
  const limitS = getDurationLimitS(measurement);

  return (
    <Column isFlexible gap="xs">
      <Column
        accessible
        role="timer"
        aria-label={t('live.elapsed', { duration: formatDuration(elapsedS) })}
      >
        <Text
          variant={isCompact ? 'heading' : 'metric'}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
        >
          {formatElapsed(elapsedS)}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {limitS
            ? t('live.ofDuration', { duration: formatElapsed(limitS) })
            : t('live.openDuration')}
        </Text>
      </Column>
      {limitS !== undefined && (
        <Column style={styles.progress}>
          <ProgressBar fraction={elapsedS / limitS} label={t('live.progress')} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ progress: { maxWidth: 160, marginRight: spacing.sm } });
