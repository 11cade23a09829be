import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import { ActionSheet, Icon } from '@/components/ui';
import { sizes, spacing } from '@/theme';

interface SectionHandleProps {
  name: string;
  index: number;
  rowCount: number;
  pan: PanGesture;
  onMove(toIndex: number): void;
}

/** Returns the moves that are possible from index. */
function listMoves(index: number, rowCount: number) {
  const upward = [
    { name: 'moveToTop', icon: ArrowUpToLine, toIndex: 0 },
    { name: 'moveUp', icon: ArrowUp, toIndex: index - 1 },
  ] as const;
  const downward = [
    { name: 'moveDown', icon: ArrowDown, toIndex: index + 1 },
    { name: 'moveToBottom', icon: ArrowDownToLine, toIndex: rowCount - 1 },
  ] as const;
  return [...(index > 0 ? upward : []), ...(index < rowCount - 1 ? downward : [])];
}

/** Moves a row by a drag, by a menu that a tap opens, or by accessibility actions. */
export function SectionHandle({ name, index, rowCount, pan, onMove }: SectionHandleProps) {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const actions = listMoves(index, rowCount).map((move) => ({
    ...move,
    label: t(`templates.sections.${move.name}`),
    onPress: () => onMove(move.toIndex),
  }));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(() => setIsMenuOpen(true));

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    if (actionName === 'activate') setIsMenuOpen(true);
    else actions.find((action) => action.name === actionName)?.onPress();
  }

  return (
    <>
      <GestureDetector gesture={Gesture.Race(pan, tap)}>
        <View
          accessible
          role="button"
          aria-label={t('templates.sections.handle', {
            name,
            position: index + 1,
            total: rowCount,
          })}
          accessibilityActions={[
            { name: 'activate' },
            ...actions.map((action) => ({ name: action.name, label: action.label })),
          ]}
          onAccessibilityAction={handleAccessibilityAction}
          style={styles.handle}
        >
          <Icon icon={GripVertical} size={18} color="textMuted" />
        </View>
      </GestureDetector>
      <ActionSheet
        isOpen={isMenuOpen}
        title={name}
        actions={actions}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  handle: { width: sizes.touchTarget + spacing.xs, alignItems: 'center', justifyContent: 'center' },
});
