import { StyleSheet } from 'react-native';

import { Icon, type IconComponent } from './Icon';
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
      <Row style={styles.icon}>
        <Icon icon={icon} size={14} color="textMuted" />
      </Row>
      <Text variant="caption" color="textMuted" numberOfLines={numberOfLines}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { flexShrink: 1, gap: 6 }, icon: { paddingTop: 1 } });
