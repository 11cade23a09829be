import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { Button, type ButtonProps } from './Button';
import { goBack } from './go-back';
import { IconButton } from './IconButton';
import { Text } from './Text';

const WIDE_SIDE_WIDTH = 88;
const LEADING_ICONS = { back: ChevronLeft, close: X, minimize: ChevronDown };

interface NavBarProps {
  title?: string;
  leading?: keyof typeof LEADING_ICONS | 'cancel';
  /** Replaces the leading control's "Back", "Close" or "Cancel". */
  leadingLabel?: string;
  onLeadingPress?(): void;
  /** IconButtons or a NavBarButton. */
  trailing?: ReactNode;
}

/** The header of a stack screen. */
export function NavBar({
  title,
  leading = 'back',
  leadingLabel,
  onLeadingPress = goBack,
  trailing,
}: NavBarProps) {
  const { t } = useTranslation();
  const label = leadingLabel ?? t(`common.${leading === 'minimize' ? 'close' : leading}`);
  // Equal bases centre the title, and a wide one holds a text button or two icons.
  const flexBasis = leading === 'cancel' || trailing ? WIDE_SIDE_WIDTH : sizes.touchTarget;

  return (
    <View style={styles.bar}>
      <View style={[styles.side, { flexBasis }]}>
        {leading === 'cancel' ? (
          <NavBarButton variant="mutedLink" label={label} onPress={onLeadingPress} />
        ) : (
          <IconButton
            icon={LEADING_ICONS[leading]}
            iconSize={24}
            label={label}
            onPress={onLeadingPress}
          />
        )}
      </View>
      {title ? (
        <Text
          role="heading"
          variant="rowTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      <View style={[styles.side, styles.trailing, { flexBasis }]}>{trailing}</View>
    </View>
  );
}

/** A text action in a NavBar, such as Save. */
export function NavBarButton(props: ButtonProps) {
  return <Button variant="link" maxFontScale={1.3} style={styles.textButton} {...props} />;
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touchTarget + spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xxs,
  },
  side: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  trailing: { justifyContent: 'flex-end' },
  title: { textAlign: 'center' },
  textButton: { flexShrink: 0, paddingHorizontal: 14 },
});
