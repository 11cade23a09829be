import noop from 'lodash/noop';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BAND_CHART_HEIGHT, BandChart } from '@/components/charts/BandChart';
import { BandUnitItem } from '@/components/charts/Legend';
import { TonePill } from '@/components/charts/TonePill';
import {
  Card,
  ListGroup,
  ListRow,
  Notice,
  Row,
  Section,
  SegmentedControl,
  Text,
} from '@/components/ui';
import { findTones } from '@/core/assessment';
import type { BandLevel, Measurement } from '@/core/records';
import { usePremiumGate } from '@/hooks/usePremiumGate';

import { BandTable } from './BandTable';

const VIEWS = ['chart', 'table'] as const;

export function BandsSection({ measurement }: { measurement: Measurement }) {
  const { t } = useTranslation();
  const { isAllowed, runGated } = usePremiumGate();
  const { results, tierAtStart } = measurement;
  const action = { type: 'viewBands', tierAtStart } as const;

  return (
    <Section title={t('results.bands.title')}>
      {isAllowed(action) ? (
        <BandsCard bands={results?.bands ?? []} isLowerBound={results?.isLowerBound ?? false} />
      ) : (
        <ListGroup>
          <ListRow
            icon={ChartColumn}
            tone="accent"
            title={t('results.bands.lockedTitle')}
            subtitle={t('results.bands.lockedMessage')}
            isLocked
            onPress={() => runGated(action, noop)}
          />
        </ListGroup>
      )}
    </Section>
  );
}

function BandsCard({ bands, isLowerBound }: { bands: BandLevel[]; isLowerBound: boolean }) {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('chart');
  if (bands.every(({ leq }) => leq === undefined)) {
    return <Notice tone="neutral" message={t('results.bands.empty')} />;
  }
  const tonesHz = findTones(bands);

  return (
    <Card>
      <SegmentedControl
        label={t('results.bands.view')}
        isLabelHidden
        options={VIEWS.map((value) => ({ value, label: t(`results.bands.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {view === 'chart' ? (
        <BandChart bands={bands} tonesHz={tonesHz} height={BAND_CHART_HEIGHT} />
      ) : (
        <BandTable bands={bands} tonesHz={tonesHz} isLowerBound={isLowerBound} />
      )}
      <Row isWrapping justify="space-between">
        <TonePill tonesHz={tonesHz} />
        {tonesHz.length === 0 && (
          <Text variant="caption" color="textMuted">
            {t('results.bands.noTones')}
          </Text>
        )}
        <BandUnitItem />
      </Row>
    </Card>
  );
}
