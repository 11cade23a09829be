import { router, useIsFocused, usePathname } from 'expo-router';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pause from 'lucide-react-native/icons/pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, IconButton, Row, Text, Touchable } from '@/components/ui';
import { formatElapsed } from '@/core/format/durations';
import { formatLevel } from '@/core/format/numbers';
import type { Measurement } from '@/core/records';
import {
  useElapsedS,
  useMeasurementInProgress,
  useRecorder,
  useRecorderState,
} from '@/hooks/useRecorder';
import { useMeasurement } from '@/hooks/useRecords';
import { useColors } from '@/providers/ThemeProvider';
import { radii, sizes, spacing, type Tone } from '@/theme';

import { PHASE_TONES } from './phase-tones';

/** Leads to the measurement in progress, or to the results of one that ended out of sight. */
export function MeasurementBanner() {
  const inProgress = useMeasurementInProgress();
  const unseenId = useRecorderState((state) =>
    state.isEndUnseen ? state.measurement?.id : undefined,
  );
  if (inProgress) return <ProgressBanner measurement={inProgress} />;
  return unseenId ? <EndBanner measurementId={unseenId} /> : null;
}

function ProgressBanner({ measurement }: { measurement: Measurement }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const phase = useRecorderState((state) => state.phase);
  const tone = PHASE_TONES[phase];
  const phaseLabel = t(`live.phases.${phase}`);

  return (
    <BannerFrame tone={tone}>
      <Touchable
        aria-label={t('live.banner.open', { phase: phaseLabel, name: measurement.name })}
        onPress={() => router.navigate('/live')}
        style={styles.link}
      >
        <Icon icon={phase === 'paused' ? Pause : AudioLines} size={18} color={tone} />
        {/* Every mounted screen has a banner; only the visible one follows the levels. */}
        {isFocused && <LiveFigures measurement={measurement} phaseLabel={phaseLabel} tone={tone} />}
        <Icon icon={ChevronRight} size={18} color={tone} />
      </Touchable>
    </BannerFrame>
  );
}

interface LiveFiguresProps {
  measurement: Measurement;
  phaseLabel: string;
  tone: Tone;
}

function LiveFigures({ measurement: { freqWeighting }, phaseLabel, tone }: LiveFiguresProps) {
  const { t } = useTranslation();
  const elapsed = formatElapsed(useElapsedS());
  const level = useRecorderState(({ live }) => formatLevel(live?.readoutDb));
  return (
    <>
      <BannerText
        tone={tone}
        isFlexible
        text={t('live.banner.status', { phase: phaseLabel, elapsed })}
      />
      <BannerText tone={tone} text={t('live.banner.level', { level, freqWeighting })} />
    </>
  );
}

function EndBanner({ measurementId }: { measurementId: string }) {
  const { t } = useTranslation();
  const recorder = useRecorder();
  const { data: measurement } = useMeasurement(measurementId);
  const resultsPath = `/measurements/${measurementId}`;
  const isShowingResults = usePathname() === resultsPath;

  useEffect(() => {
    if (isShowingResults) recorder.markEndSeen();
  }, [isShowingResults, recorder]);

  if (!measurement || isShowingResults) return null;
  const { name, interruption } = measurement;
  const tone = interruption ? 'warning' : 'success';

  return (
    <BannerFrame tone={tone}>
      <Touchable onPress={() => router.navigate(resultsPath)} style={styles.link}>
        <Icon icon={interruption ? TriangleAlert : CircleCheck} size={18} color={tone} />
        <BannerText
          tone={tone}
          isFlexible
          text={t(interruption ? 'live.banner.interrupted' : 'live.banner.stopped', { name })}
        />
      </Touchable>
      <IconButton
        icon={X}
        iconSize={18}
        color={tone}
        label={t('common.dismiss')}
        onPress={() => recorder.markEndSeen()}
      />
    </BannerFrame>
  );
}

function BannerFrame({ tone, children }: { tone: Tone; children: ReactNode }) {
  const backgroundColor = useColors()[`${tone}Tint`];
  return <Row style={[styles.frame, { backgroundColor }]}>{children}</Row>;
}

function BannerText({
  text,
  tone,
  isFlexible,
}: {
  text: string;
  tone: Tone;
  isFlexible?: boolean;
}) {
  return (
    <Text
      variant="bodyStrong"
      color={tone}
      numberOfLines={1}
      maxFontSizeMultiplier={1.3}
      style={isFlexible && styles.flexible}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  frame: {
    gap: 0,
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
    borderRadius: radii.control,
  },
  link: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  flexible: { flex: 1 },
});
