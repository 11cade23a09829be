import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type ColorName, spacing, type Tone } from '@/theme';

import { Card } from './Card';
import { Icon, IconBadge, type IconComponent } from './Icon';
import { Column, Divider } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  icon?: IconComponent;
  /** The tone of the icon's badge. */
  tone?: Tone;
  /** Replaces the icon's badge. */
  leading?: ReactNode;
  value?: string;
  /** A control here needs a row without onPress, since a screen reader reads a button as one. */
  trailing?: ReactNode;
  /** Defaults to true for a pressable row without trailing. */
  hasChevron?: boolean;
  isLocked?: boolean;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  isLocked = false,
  onPress,
  hasChevron = Boolean(onPress) && !trailing && !isLocked,
  style,
  ...props
}: ListRowProps) {
  const { t } = useTranslation();
  const content = (
    <>
      {leading ?? (icon && <IconBadge icon={icon} tone={tone} />)}
      <Column isFlexible>
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {value ? (
        <Text variant="bodyStrong" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {isLocked && <Icon icon={Lock} size={16} color="textMuted" />}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="textMuted" />}
    </>
  );

  if (!onPress) {
    return (
      <View testID={props.testID} style={[styles.row, style]}>
        {content}
      </View>
    );
  }
  const label = [title, subtitle, value].filter(Boolean).join(', ');
  return (
    <Touchable
      aria-label={isLocked ? t('common.premiumLabel', { label }) : label}
      onPress={onPress}
      style={[styles.row, style]}
      {...props}
    >
      {content}
    </Touchable>
  );
}

/** A card of rows, with a divider between its direct children. */
export function ListGroup({ children }: { children: ReactNode }) {
  return (
    <Card isPadded={false} style={styles.group}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: spacing.lg },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  value: { maxWidth: '50%' },
});
