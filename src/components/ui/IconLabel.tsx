import { StyleSheet } from 'react-native';

import { type IconComponent, LeadingIcon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface IconLabelProps {
  icon: IconComponent;
  label: string;
  numberOfLines?: number;
}

/** A muted caption after a small icon. */
export function IconLabel({ icon, label, numberOfLines }: IconLabelProps) {
  return (
    <Row align="flex-start" style={styles.row}>
      <LeadingIcon icon={icon} size={14} color="textMuted" textVariant="caption" />
      <Text variant="caption" color="textMuted" numberOfLines={numberOfLines}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { flexShrink: 1, gap: 6 } });
