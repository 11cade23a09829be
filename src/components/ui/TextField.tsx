import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ComponentType, type ReactNode, type Ref, use, useRef, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { createThemedStyles, useColors, useScheme } from '@/providers/ThemeProvider';
import { getMaxFontScale, radii, sizes, spacing, typography } from '@/theme';

import { Field, type FieldProps } from './Field';
import { FocusedFieldContext } from './FieldScrollView';
import { Icon, type IconComponent } from './Icon';
import { IsInSheetContext } from './Sheet';
import { Text } from './Text';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

// The library types its ref as gesture-handler's TextInput; the instance is React Native's.
const SheetTextInput = BottomSheetTextInput as ComponentType<InputProps>;

export interface TextFieldProps extends FieldProps, Omit<InputProps, 'style'> {
  icon?: IconComponent;
  unit?: string;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  unit,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const scheme = useScheme();
  const styles = useStyles();
  const fieldRef = useRef<View>(null);
  const setFocusedField = use(FocusedFieldContext);
  const Input = use(IsInSheetContext) ? SheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field ref={fieldRef} label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <View
        style={[
          styles.box,
          inputProps.editable === false && styles.readOnly,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {icon && <Icon icon={icon} size={18} color="textMuted" />}
        <Input
          aria-label={label}
          accessibilityHint={error ?? unit}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={getMaxFontScale('bodyLarge')}
          onFocus={(event) => {
            setIsFocused(true);
            setFocusedField(fieldRef.current);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            setFocusedField(null);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {unit ? (
          <Text variant="bodyLarge" color="textMuted" style={styles.unit}>
            {unit}
          </Text>
        ) : null}
        {trailing}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  readOnly: { backgroundColor: colors.fill },
  focused: { borderColor: colors.chartTrace, boxShadow: `0 0 0 3px ${colors.accentTint}` },
  invalid: { borderColor: colors.danger, boxShadow: [] },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field - 2,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontSize: typography.bodyLarge.fontSize,
    color: colors.text,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 104,
    maxHeight: 180,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
  unit: { flexShrink: 0 },
}));
