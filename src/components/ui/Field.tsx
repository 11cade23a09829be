import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Keeps label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  /** Replaces hint. */
  error?: string;
}

/** The label above a control and the hint or error below it. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  ref,
  children,
}: FieldProps & { ref?: Ref<View>; children: ReactNode }) {
  return (
    <View ref={ref} collapsable={false} style={styles.field}>
      {!isLabelHidden && <Text variant="bodyStrong">{label}</Text>}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
