import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, ListGroup, ListRow, Row, Section, Text } from '@/components/ui';
import { formatCoordinates } from '@/core/format/numbers';
import type { Position } from '@/core/records';
import { formatAccuracy } from '@/core/units';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSettings } from '@/hooks/useSettings';
import { useDependencies } from '@/providers/DependenciesProvider';
import { createThemedStyles, useScheme } from '@/providers/ThemeProvider';
import { spacing } from '@/theme';

export function PositionCard({ position }: { position: Position | undefined }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colorScheme = useScheme();
  const { PositionMap } = useDependencies();
  const isOnline = useIsOnline();
  const { data: settings } = useSettings();

  if (!position) {
    return (
      <Section title={t('capture.position.title')}>
        <ListGroup>
          <ListRow
            icon={MapPinOff}
            title={t('capture.position.notRecorded')}
            subtitle={t('capture.position.notRecordedDetail')}
          />
        </ListGroup>
      </Section>
    );
  }

  return (
    <Section
      title={t('capture.position.title')}
      footnote={PositionMap && !isOnline ? t('capture.position.offline') : undefined}
    >
      <Card isPadded={false}>
        {PositionMap && isOnline && (
          <View aria-hidden style={styles.map}>
            <PositionMap position={position} colorScheme={colorScheme} />
          </View>
        )}
        <Row justify="space-between" style={styles.coordinates}>
          <Text selectable>{formatCoordinates(position)}</Text>
          {settings && position.accuracyM !== undefined && (
            <Text variant="caption" color="textMuted">
              {t('capture.position.accuracy', {
                accuracy: formatAccuracy(position.accuracyM, settings.units),
              })}
            </Text>
          )}
        </Row>
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: { height: 150, backgroundColor: colors.fill },
  coordinates: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
