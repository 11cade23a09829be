import { useTranslation } from 'react-i18next';
import { Rect } from 'react-native-svg';

import { BAND_CHART_HEIGHT, BandChart } from '@/components/charts/BandChart';
import { BandUnitItem, Legend, LegendItem, SWATCH_SIZE } from '@/components/charts/Legend';
import { LineSwatch } from '@/components/charts/LevelLine';
import { TonePill } from '@/components/charts/TonePill';
import { Card, Section } from '@/components/ui';
import { findTones } from '@/core/assessment';
import type { Measurement } from '@/core/records';
import { usePremiumGate } from '@/hooks/usePremiumGate';
import { useColors } from '@/providers/ThemeProvider';

interface SpectraSectionProps {
  measurement: Measurement;
  residual: Measurement;
}

/** Renders nothing where Results shows no bands for measurement. */
export function SpectraSection({ measurement, residual }: SpectraSectionProps) {
  const { t } = useTranslation();
  const colors = useColors();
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
          height={BAND_CHART_HEIGHT}
        />
        <Legend>
          <LegendItem
            swatch={
              <Rect width={SWATCH_SIZE} height={SWATCH_SIZE} rx={2} fill={colors.chartTrace} />
            }
            text={t('assessment.source.steps.total')}
          />
          <LegendItem
            swatch={<LineSwatch kind="comparison" />}
            text={t('assessment.source.steps.residual')}
          />
          <BandUnitItem />
        </Legend>
        <TonePill tonesHz={tonesHz} />
      </Card>
    </Section>
  );
}
