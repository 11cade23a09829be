import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

import { Column, Row } from './Layout';
import { Text } from './Text';

interface SectionProps {
  /** Shown in uppercase, so it must hold no unit or symbol. */
  title: string;
  accessory?: ReactNode;
  footnote?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Section({ title, accessory, footnote, style, children }: SectionProps) {
  return (
    <Column gap="sm" style={[styles.section, style]}>
      <Row justify="space-between" style={styles.inset}>
        <Text role="heading" variant="label" color="textMuted">
          {title}
        </Text>
        {accessory}
      </Row>
      {children}
      {footnote ? (
        <Text variant="caption" color="textMuted" style={styles.inset}>
          {footnote}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.xs },
  inset: { paddingHorizontal: spacing.xs },
});
