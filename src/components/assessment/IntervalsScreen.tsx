import noop from 'lodash/noop';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { SampleErrorNotice } from '@/components/charts/SampleErrorNotice';
import { INTERVAL_LENGTH_OPTIONS } from '@/components/export/interval-length-options';
import { MeasurementCaption } from '@/components/results/MeasurementCaption';
import {
  Button,
  Column,
  EmptyState,
  NavBar,
  Notice,
  Row,
  Screen,
  SegmentedControl,
  SkeletonCards,
} from '@/components/ui';
import type { Measurement } from '@/core/records';
import { useIntervals } from '@/hooks/useIntervals';
import { useIsWide } from '@/hooks/useIsWide';
import { usePremiumGate } from '@/hooks/usePremiumGate';
import { chooseIntervalLength, compareWithLimit } from '@/lib/assessment/interval-table';
import { spacing } from '@/theme';

import { IntervalsFooter } from './IntervalsFooter';
import { IntervalTable } from './IntervalTable';
import { LimitFilter } from './LimitFilter';
import { PeriodsCard } from './PeriodsCard';

export function IntervalsScreen({ measurement }: { measurement: Measurement }) {
  const { t } = useTranslation();
  const { isAllowed, runGated } = usePremiumGate();
  const action = { type: 'viewAssessment', tierAtStart: measurement.tierAtStart } as const;
  if (isAllowed(action)) return <UnlockedScreen measurement={measurement} />;

  return (
    <Screen header={<NavBar title={t('assessment.intervals.title')} />}>
      <EmptyState
        icon={Clock}
        title={t('assessment.intervals.lockedTitle')}
        message={t('assessment.intervals.lockedMessage')}
      >
        <Button label={t('assessment.intervals.unlock')} onPress={() => runGated(action, noop)} />
      </EmptyState>
    </Screen>
  );
}

function UnlockedScreen({ measurement }: { measurement: Measurement }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { spanS, limitDb } = measurement;
  const [lengthMin, setLengthMin] = useState(() => chooseIntervalLength(spanS));
  const [isFiltered, setIsFiltered] = useState(false);
  const { data: intervals, error, refetch } = useIntervals(measurement, lengthMin);
  const comparison =
    intervals?.length && limitDb !== undefined ? compareWithLimit(intervals, limitDb) : undefined;
  const shownIntervals =
    isFiltered && comparison?.outcome === 'exceeded' ? comparison.exceededIntervals : intervals;

  function renderEmptyTable() {
    if (error) {
      const title = t('assessment.intervals.unavailable');
      return <SampleErrorNotice title={title} error={error} onRetry={refetch} />;
    }
    if (!intervals) return <SkeletonCards />;
    return <Notice tone="neutral" message={t('charts.history.noSamples')} />;
  }

  const overview = (
    <Column gap="md" style={styles.overview}>
      <MeasurementCaption measurement={measurement} />
      <PeriodsCard measurement={measurement} />
      {!error && (
        <SegmentedControl
          label={t('assessment.intervals.length')}
          isLabelHidden
          options={INTERVAL_LENGTH_OPTIONS}
          value={lengthMin}
          onChange={setLengthMin}
        />
      )}
      {comparison && (
        <LimitFilter comparison={comparison} isOn={isFiltered} onChange={setIsFiltered} />
      )}
    </Column>
  );

  return (
    <Screen
      width="wide"
      isScrollable={false}
      header={<NavBar title={t('assessment.intervals.title')} />}
      footer={!error && <IntervalsFooter measurement={measurement} lengthMin={lengthMin} />}
    >
      <Row isFlexible align="stretch" gap="xxs">
        {isWide && <ScrollView style={styles.sidebar}>{overview}</ScrollView>}
        <Column style={styles.table}>
          <IntervalTable
            // Beside the controls, other rows start from the top. Below them, the position is kept.
            key={isWide ? `${lengthMin}-${isFiltered}` : undefined}
            measurement={measurement}
            intervals={shownIntervals ?? []}
            header={isWide ? undefined : overview}
            empty={renderEmptyTable()}
          />
        </Column>
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  overview: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  sidebar: { flexGrow: 2, flexBasis: 0, marginLeft: spacing.lg },
  table: { flexGrow: 3, flexBasis: 0 },
});
