import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { Platform } from 'react-native';

import { TextField, type TextFieldProps } from './TextField';

// The iPhone's decimal pad has no minus key.
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A TextField bound to a string value of a react-hook-form form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  onBlur,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur: markTouched },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      error={error?.message}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        markTouched();
        onBlur?.(event);
      }}
      {...props}
    />
  );
}

/** A FormTextField with a number keypad. The value stays text until the schema parses it. */
export function FormDecimalField<Values extends FieldValues, Output>({
  isSigned = false,
  ...props
}: FormTextFieldProps<Values, Output> & { isSigned?: boolean }) {
  return (
    <FormTextField
      keyboardType={isSigned ? SIGNED_KEYBOARD_TYPE : 'decimal-pad'}
      returnKeyType="done"
      autoCorrect={false}
      {...props}
    />
  );
}
