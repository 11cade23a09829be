import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { useIsWide } from '@/hooks/useIsWide';
import { createThemedStyles } from '@/providers/ThemeProvider';
import { radii, spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

interface SwipeToDeleteProps {
  isEnabled?: boolean;
  onDelete(): void;
  children: ReactNode;
}

/** Reveals a Delete button behind children. The caller also offers a way without the gesture. */
export function SwipeToDelete({ isEnabled = true, onDelete, children }: SwipeToDeleteProps) {
  const styles = useStyles();
  // In two columns, an unclipped card would slide over its neighbour.
  const overflow = useIsWide() ? 'hidden' : 'visible';

  function renderAction(progress: SharedValue<number>, _offset: unknown, row: SwipeableMethods) {
    return (
      <DeleteAction
        progress={progress}
        onPress={() => {
          row.close();
          onDelete();
        }}
      />
    );
  }

  return (
    <Swipeable
      enabled={isEnabled}
      overshootRight={false}
      renderRightActions={renderAction}
      containerStyle={[styles.grow, { overflow }]}
      childrenContainerStyle={styles.grow}
    >
      {children}
    </Swipeable>
  );
}

function DeleteAction({ progress, onPress }: { progress: SharedValue<number>; onPress(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const revealStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return (
    <Animated.View aria-hidden style={revealStyle}>
      <Pressable testID="swipe-delete" focusable={false} onPress={onPress} style={styles.action}>
        <Icon icon={Trash} color="onDangerSolid" />
        <Text variant="captionStrong" color="onDangerSolid" maxFontSizeMultiplier={1.4}>
          {t('common.delete')}
        </Text>
      </Pressable>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grow: { flexGrow: 1 },
  action: {
    flex: 1,
    width: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginLeft: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.dangerSolid,
  },
}));
