import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg from 'react-native-svg';

import { LevelSymbol } from '@/components/levels';
import { Row, Text } from '@/components/ui';
import type { LevelSubscript } from '@/core/format/level-symbols';

export const SWATCH_SIZE = 12;

export function Legend({ children }: { children: ReactNode }) {
  return (
    <Row isWrapping gap="md" rowGap="xs">
      {children}
    </Row>
  );
}

interface LegendItemProps {
  /** SVG elements, drawn in a square of SWATCH_SIZE. */
  swatch?: ReactNode;
  subscript?: LevelSubscript;
  text?: string;
}

export function LegendItem({ swatch, subscript, text }: LegendItemProps) {
  return (
    <Row gap="xs">
      {swatch ? (
        <Svg width={SWATCH_SIZE} height={SWATCH_SIZE}>
          {swatch}
        </Svg>
      ) : null}
      {subscript && <LevelSymbol subscript={subscript} variant="caption" />}
      {text ? (
        <Text variant="caption" color="textMuted">
          {text}
        </Text>
      ) : null}
    </Row>
  );
}

/** Names the quantity of a band chart or table. */
export function BandUnitItem() {
  const { t } = useTranslation();
  return <LegendItem subscript="Zeq" text={t('charts.bands.unit')} />;
}
