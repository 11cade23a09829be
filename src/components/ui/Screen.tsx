import { useIsFocused } from 'expo-router';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { StatusBar } from 'expo-status-bar';
import { createContext, type ReactNode, type RefObject, use } from 'react';
import { type ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardInset } from '@/hooks/useKeyboardInset';
import { createThemedStyles, useScheme } from '@/providers/ThemeProvider';
import { sizes, spacing } from '@/theme';

import { FieldScrollView } from './FieldScrollView';
import { useIsSheetPresented } from './SheetProvider';

/** Content that every Screen shows above its header. */
export const ScreenBannerContext = createContext<ReactNode>(null);

interface ScreenProps {
  /** A NavBar or a PageHeader. It does not scroll. */
  header?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** The widest that the content gets on a tablet: one readable column, or two. */
  width?: 'narrow' | 'wide';
  /** False gives children the remaining space without padding, for a list or a fixed layout. */
  isScrollable?: boolean;
  hasBanner?: boolean;
  scrollRef?: RefObject<ScrollView | null>;
  children: ReactNode;
}

/** The frame of every route: safe areas, the keyboard, the gutter and the tablet width. */
export function Screen({
  header,
  footer,
  width = 'narrow',
  isScrollable = true,
  hasBanner = true,
  scrollRef,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const scheme = useScheme();
  const isFocused = useIsFocused();
  const banner = use(ScreenBannerContext);
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext) ?? 0;
  const windowKeyboardInset = useKeyboardInset();
  // A sheet moves above the keyboard by itself; the screen behind it keeps its layout.
  const keyboardInset = useIsSheetPresented() ? 0 : Math.max(windowKeyboardInset - tabBarHeight, 0);

  const bottomInset = tabBarHeight > 0 || keyboardInset > 0 ? 0 : insets.bottom;
  const bodyBottomInset = footer ? 0 : bottomInset;
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const column = [styles.column, styles[width]];

  return (
    <View
      testID="screen"
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: keyboardInset }]}
    >
      {isFocused && <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />}
      <View style={sideInsets}>
        {/* Always wide, so that Back stays in one position from screen to screen. */}
        <View style={[styles.column, styles.wide]}>
          {hasBanner && banner}
          {header}
        </View>
      </View>
      <View style={[styles.body, sideInsets]}>
        {isScrollable ? (
          <FieldScrollView
            scrollRef={scrollRef}
            contentContainerStyle={[
              column,
              styles.content,
              { paddingBottom: spacing.xl + bodyBottomInset },
            ]}
          >
            {children}
          </FieldScrollView>
        ) : (
          <View style={[column, styles.body, { paddingBottom: bodyBottomInset }]}>{children}</View>
        )}
      </View>
      {footer ? (
        <View
          style={[styles.footer, sideInsets, { paddingBottom: Math.max(bottomInset, spacing.md) }]}
        >
          <View style={[styles.column, styles.narrow, styles.footerContent]}>{footer}</View>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  narrow: { maxWidth: sizes.narrowContent },
  wide: { maxWidth: sizes.wideContent },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  footerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
