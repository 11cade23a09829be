import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { createThemedStyles } from '@/providers/ThemeProvider';
import { motion, radii, shadows } from '@/theme';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

const TRACK_WIDTH = 48;
const TRACK_PADDING = 3;
const THUMB_SIZE = 22;
const THUMB_TRAVEL = TRACK_WIDTH - 2 * TRACK_PADDING - THUMB_SIZE;

/** The look of a switch, for use inside a control that has the switch role. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, motion.spring) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

interface SwitchRowProps extends Omit<ListRowProps, 'onPress' | 'trailing'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps) {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      isRepeatable
      onPress={() => onChange(!isOn)}
      trailing={<SwitchIndicator isOn={isOn} />}
      {...props}
    />
  );
}

interface ChoiceRowProps extends Omit<ListRowProps, 'leading' | 'icon'> {
  role: 'checkbox' | 'radio';
  isChecked: boolean;
}

export function ChoiceRow({ role, isChecked, ...props }: ChoiceRowProps) {
  const styles = useStyles();
  return (
    <ListRow
      role={role}
      aria-checked={isChecked}
      isRepeatable
      hasChevron={false}
      leading={
        <View style={[styles.mark, styles[role], isChecked && styles.markChecked]}>
          {isChecked && <Icon icon={Check} size={16} color="onAccentSolid" />}
        </View>
      }
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radii.full,
    backgroundColor: colors.neutralSolid,
  },
  trackOn: { backgroundColor: colors.switchTrack },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.switchThumb,
    boxShadow: shadows.thumb,
  },
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.textMuted,
  },
  checkbox: { borderRadius: 7 },
  radio: { borderRadius: radii.full },
  markChecked: { borderColor: colors.accentSolid, backgroundColor: colors.accentSolid },
}));
