import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { SwitchIndicator, Text, Touchable } from '@/components/ui';
import type { SectionChoice } from '@/lib/templates/template-form';
import { createThemedStyles } from '@/providers/ThemeProvider';
import { radii, shadows, spacing } from '@/theme';

import { SectionHandle } from './SectionHandle';
import { type RowDragOptions, useRowDrag } from './useRowDrag';

interface SectionRowProps extends RowDragOptions {
  section: SectionChoice;
  isEditable: boolean;
  onToggle(isEnabled: boolean): void;
}

export function SectionRow({ section, isEditable, onToggle, ...drag }: SectionRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { pan, isDragging, positionStyle } = useRowDrag(drag);
  const name = t(`templates.sections.names.${section.key}`);

  return (
    <Animated.View
      style={[styles.row, { height: drag.rowHeight }, isDragging && styles.lifted, positionStyle]}
    >
      {drag.displayedIndex > 0 && !isDragging && <View style={styles.divider} />}
      {isEditable && (
        <SectionHandle
          name={name}
          index={drag.index}
          rowCount={drag.rowCount}
          pan={pan.withTestId(`drag-${section.key}`)}
          onMove={drag.onMove}
        />
      )}
      <Touchable
        role="switch"
        aria-label={name}
        aria-checked={section.enabled}
        isRepeatable
        isDisabled={!isEditable}
        isDimmed={false}
        onPress={() => onToggle(!section.enabled)}
        style={[styles.toggle, !isEditable && styles.withoutHandle]}
      >
        <Text variant="bodyStrong" color={section.enabled ? 'text' : 'textMuted'} numberOfLines={2}>
          {name}
        </Text>
        <View style={!isEditable && styles.dimmed}>
          <SwitchIndicator isOn={section.enabled} />
        </View>
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { position: 'absolute', top: 0, left: 0, right: 0, flexDirection: 'row' },
  lifted: {
    zIndex: 1,
    borderRadius: radii.control,
    backgroundColor: colors.thumb,
    boxShadow: shadows.raised,
  },
  divider: {
    position: 'absolute',
    top: 0,
    left: spacing.lg,
    right: spacing.lg,
    height: 1,
    backgroundColor: colors.border,
  },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingRight: spacing.lg,
  },
  withoutHandle: { paddingLeft: spacing.lg },
  dimmed: { opacity: 0.45 },
}));
