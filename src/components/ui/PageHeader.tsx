import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

import { Column, Row } from './Layout';
import { Text } from './Text';

const LONG_TITLE_LENGTH = 40;

interface PageHeaderProps {
  title: string;
  /** The small uppercase line above title. */
  eyebrow?: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function PageHeader({ title, eyebrow, trailing, style }: PageHeaderProps) {
  return (
    <Row gap="md" style={[styles.header, style]}>
      <Column isFlexible gap="xxs">
        {eyebrow ? (
          <Text variant="label" color="textMuted">
            {eyebrow}
          </Text>
        ) : null}
        <Text role="heading" variant={title.length > LONG_TITLE_LENGTH ? 'heading' : 'title'}>
          {title}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: spacing.xs } });
