import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BandChart } from '@/components/charts/BandChart';
import { LegendText } from '@/components/charts/HistoryLegend';
import { TonePill } from '@/components/charts/TonePill';
import { LevelSymbol } from '@/components/levels';
import { Card, Row, Section } from '@/components/ui';
import { findTones } from '@/core/assessment';
import type { Measurement } from '@/core/records';
import { usePremiumGate } from '@/hooks/usePremiumGate';
import { createThemedStyles } from '@/providers/ThemeProvider';
import { spacing } from '@/theme';

const CHART_HEIGHT = 180;

interface SpectraSectionProps {
  measurement: Measurement;
  residual: Measurement;
}

/** Renders nothing where Results shows no bands for measurement. */
export function SpectraSection({ measurement, residual }: SpectraSectionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isAllowed } = usePremiumGate();
  const bands = measurement.results?.bands ?? [];
  const hasBands = bands.some(({ leq }) => leq !== undefined);
  if (!hasBands || !isAllowed({ type: 'viewBands', tierAtStart: measurement.tierAtStart })) {
    return null;
  }
  const tonesHz = findTones(bands);

  return (
    <Section title={t('assessment.source.spectra')}>
      <Card>
        <BandChart
          bands={bands}
          tonesHz={tonesHz}
          comparisonBands={residual.results?.bands}
          height={CHART_HEIGHT}
        />
        <Row isWrapping gap="md" style={styles.legend}>
          <Row gap="xs">
            <View style={styles.barSwatch} />
            <LegendText text={t('assessment.source.steps.total')} />
          </Row>
          <Row gap="xs">
            <View style={styles.lineSwatch} />
            <LegendText text={t('assessment.source.steps.residual')} />
          </Row>
          <Row gap="xs" align="baseline">
            <LevelSymbol subscript="Zeq" variant="caption" />
            <LegendText text={t('results.bands.unit')} />
          </Row>
        </Row>
        <TonePill tonesHz={tonesHz} />
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  legend: { rowGap: spacing.xxs },
  barSwatch: { width: 10, height: 10, borderRadius: 2, backgroundColor: colors.chartTrace },
  lineSwatch: { width: 12, height: 1.5, backgroundColor: colors.text },
}));
