import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { createContext, type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, ThemeProvider, useScheme } from '@/providers/ThemeProvider';
import { radii, sizes, spacing } from '@/theme';

import { DiscardDialog } from './ConfirmDialog';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { SheetContainer } from './SheetProvider';
import { Text } from './Text';

export const IsInSheetContext = createContext(false);

interface SheetProps {
  isOpen: boolean;
  title: string;
  /** Makes a dismissal by the user ask before discarding. */
  isDirty?: boolean;
  onClose(): void;
  /** Rendered in a portal at the root, so route hooks and screen contexts do not reach it. */
  children: ReactNode;
}

/** A bottom sheet that fits its content and follows the keyboard. */
export function Sheet({ isOpen, ...props }: SheetProps) {
  return isOpen ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ title, isDirty = false, onClose, children }: Omit<SheetProps, 'isOpen'>) {
  const { t } = useTranslation();
  const scheme = useScheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  // The library keeps the old inset when a rotation changes it after the window's height.
  const [topInset] = useState(insets.top);
  const modalRef = useRef<BottomSheetModal>(null);
  const [isConfirming, setIsConfirming] = useState(false);

  const requestClose = () => (isDirty ? setIsConfirming(true) : onClose());
  const requestCloseRef = useRef(requestClose);
  useEffect(() => {
    requestCloseRef.current = requestClose;
  });

  // A new component on each render would remount the backdrop and drop a tap in progress.
  const Backdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        // Snapping to the open index leaves the closing to requestClose.
        pressBehavior={0}
        onPress={() => requestCloseRef.current()}
      />
    ),
    [],
  );

  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestCloseRef.current();
      return true;
    });
    return () => {
      subscription.remove();
      // Unmounting alone leaves a sheet that has not been laid out yet on the screen for good.
      modal?.dismiss();
      Keyboard.dismiss();
    };
  }, []);

  return (
    <>
      <BottomSheetModal
        ref={modalRef}
        accessible={false}
        stackBehavior="push"
        topInset={topInset}
        // After a rotation the library does not move a sheet whose new position is exactly 0.
        maxDynamicContentSize={height - topInset - spacing.sm}
        enablePanDownToClose={!isDirty}
        keyboardBehavior="interactive"
        keyboardBlurBehavior="restore"
        // An edge-to-edge Android window does not resize for the keyboard.
        android_keyboardInputMode="adjustPan"
        // The library also reports the dismissal that follows unmounting, when the ref is null.
        onDismiss={() => modalRef.current && onClose()}
        containerComponent={SheetContainer}
        backdropComponent={Backdrop}
        style={{ marginHorizontal: Math.max((width - sizes.narrowContent) / 2, 0) }}
        backgroundStyle={styles.background}
        handleIndicatorStyle={styles.handle}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <ThemeProvider scheme={scheme}>
            <View
              onAccessibilityEscape={requestClose}
              style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
            >
              <Row justify="space-between" style={styles.header}>
                <Text role="heading" variant="heading" numberOfLines={2}>
                  {title}
                </Text>
                <IconButton
                  icon={X}
                  color="textMuted"
                  label={t('common.close')}
                  onPress={requestClose}
                />
              </Row>
              <IsInSheetContext value>{children}</IsInSheetContext>
            </View>
          </ThemeProvider>
        </BottomSheetScrollView>
      </BottomSheetModal>
      <DiscardDialog
        isOpen={isConfirming}
        onConfirm={onClose}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: { borderRadius: radii.sheet, backgroundColor: colors.card },
  handle: { width: 36, backgroundColor: colors.neutralSolid },
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl },
  header: { marginRight: -spacing.md, marginBottom: -spacing.sm },
}));
