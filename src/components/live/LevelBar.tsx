import clamp from 'lodash/clamp';
import range from 'lodash/range';
import { View } from 'react-native';

import { Column, Text } from '@/components/ui';
import { useRecorderState } from '@/hooks/useRecorder';
import { createThemedStyles } from '@/providers/ThemeProvider';
import { spacing } from '@/theme';

const MIN_DB = 20;
const SHORT_SCALE_MAX_DB = 120;
const LONG_SCALE_MAX_DB = 140;
/** An input whose full scale is above this level gets the long scale. */
const MAX_SHORT_SCALE_INPUT_DB = 125;
const SEGMENT_DB = 2;
const LABEL_STEP_DB = 20;
const LABEL_WIDTH = 32;

/** The current level in 2 dB segments, with the maximum held. It repeats the figures around it. */
export function LevelBar({ fullScaleDb }: { fullScaleDb: number }) {
  const styles = useStyles();
  const maxDb = fullScaleDb > MAX_SHORT_SCALE_INPUT_DB ? LONG_SCALE_MAX_DB : SHORT_SCALE_MAX_DB;
  const labelsDb = range(MIN_DB, maxDb + 1, LABEL_STEP_DB);

  return (
    <Column aria-hidden gap="xs">
      <Segments segmentCount={(maxDb - MIN_DB) / SEGMENT_DB} />
      <View style={styles.labels}>
        {labelsDb.map((levelDb) => (
          <View key={levelDb} style={styles.tick}>
            <Text
              variant="caption"
              color="textMuted"
              allowFontScaling={false}
              style={[
                styles.label,
                levelDb === MIN_DB && styles.firstLabel,
                levelDb === maxDb && styles.lastLabel,
              ]}
            >
              {levelDb}
            </Text>
          </View>
        ))}
      </View>
    </Column>
  );
}

function Segments({ segmentCount }: { segmentCount: number }) {
  const styles = useStyles();
  const countSegments = (levelDb = MIN_DB) =>
    clamp(Math.round((levelDb - MIN_DB) / SEGMENT_DB), 0, segmentCount);
  const filledCount = useRecorderState(({ currentDb }) => countSegments(currentDb));
  const maxCount = useRecorderState(({ live }) => countSegments(live?.levels.selected.lmax));
  const filledStyle = useRecorderState(({ phase }) =>
    phase === 'running' ? styles.running : styles.idle,
  );

  return (
    <View style={styles.segments}>
      {range(segmentCount).map((index) => (
        <View
          key={index}
          style={[
            styles.segment,
            index < filledCount && filledStyle,
            index === maxCount - 1 && styles.maximum,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  segments: { flexDirection: 'row', gap: spacing.xxs },
  segment: { flex: 1, height: spacing.md, borderRadius: 1.5, backgroundColor: colors.fill },
  running: { backgroundColor: colors.accentSolid },
  idle: { backgroundColor: colors.neutralSolid },
  maximum: { backgroundColor: colors.text },
  labels: { flexDirection: 'row', justifyContent: 'space-between', height: spacing.lg },
  tick: { width: 0 },
  label: { position: 'absolute', left: -LABEL_WIDTH / 2, width: LABEL_WIDTH, textAlign: 'center' },
  firstLabel: { left: 0, textAlign: 'left' },
  lastLabel: { left: -LABEL_WIDTH, textAlign: 'right' },
}));
