import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { dismissToast, type Toast, useToastStore } from '@/lib/toast';
import { createThemedStyles, ThemeProvider } from '@/providers/ThemeProvider';
import { motion, radii, shadows, sizes, spacing } from '@/theme';

import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TONE_ICONS } from './Notice';
import { Text } from './Text';

const SHORT_TIMEOUT_MS = 3000;
const LONG_TIMEOUT_MS = 8000;

/** Shows the current toast below the header, clear of the keyboard and the pinned actions. */
export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  if (!toast) return null;
  return (
    <ThemeProvider scheme="dark">
      <ToastCard toast={toast} />
    </ThemeProvider>
  );
}

function ToastCard({ toast }: { toast: Toast }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { message, tone = 'success', action } = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const needsAttention = toast.action !== undefined || tone !== 'success';
    const timer = setTimeout(dismissToast, needsAttention ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [toast, tone]);

  return (
    <View style={[styles.host, { top: insets.top + sizes.button + spacing.sm }]}>
      <Animated.View entering={FadeIn.duration(motion.fadeMs)} style={styles.toast}>
        <Icon icon={TONE_ICONS[tone]} color={tone} />
        <Text role="alert" variant="bodyStrong" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            variant="link"
            size="small"
            label={action.label}
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          />
        )}
        <IconButton
          icon={X}
          iconSize={18}
          color="textMuted"
          label={t('common.dismiss')}
          onPress={dismissToast}
        />
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  host: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.thumb,
    borderRadius: radii.card,
    backgroundColor: colors.fill,
    boxShadow: shadows.raised,
  },
  message: { flex: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.lg },
}));
