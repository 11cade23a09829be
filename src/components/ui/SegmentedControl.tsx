import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '@/providers/ThemeProvider';
import { radii, shadows, sizes, spacing } from '@/theme';

import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** More segments than this share the width in proportion to their labels. */
const MAX_EQUAL_SEGMENT_COUNT = 3;

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  /** Shows the premium lock. onChange is still called, so that the caller can gate it. */
  isLocked?: boolean;
}

interface SegmentedControlProps<Value> extends FieldProps {
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  isDisabled?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  isDisabled,
  ...fieldProps
}: SegmentedControlProps<Value>) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} style={styles.track}>
        {options.map(({ value: optionValue, label, isLocked }) => {
          const isSelected = optionValue === value;
          return (
            <Touchable
              key={optionValue}
              role="radio"
              aria-checked={isSelected}
              aria-label={isLocked ? t('common.premiumLabel', { label }) : label}
              isDisabled={isDisabled}
              isRepeatable={!isLocked}
              onPress={() => onChange(optionValue)}
              style={[styles.segment, options.length <= MAX_EQUAL_SEGMENT_COUNT && styles.equal]}
            >
              <View style={[styles.face, isSelected && styles.selectedFace]}>
                <Text
                  variant="bodyStrong"
                  color={isSelected ? 'text' : 'textMuted'}
                  align="center"
                  maxFontSizeMultiplier={1.4}
                >
                  {label}
                </Text>
                {isLocked && <Icon icon={Lock} size={12} color="textMuted" />}
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: 3,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sheet,
    backgroundColor: colors.fill,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingVertical: 3,
  },
  equal: { flexBasis: 0 },
  face: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sheet - 4,
  },
  selectedFace: { backgroundColor: colors.thumb, boxShadow: shadows.thumb },
}));
