import { StyleSheet } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** A muted caption after a small icon. */
export function IconLabel({ icon, label }: { icon: IconComponent; label: string }) {
  return (
    <Row align="flex-start" style={styles.row}>
      <Row style={styles.icon}>
        <Icon icon={icon} size={14} color="textMuted" />
      </Row>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { flexShrink: 1, gap: 6 }, icon: { paddingTop: 1 } });
