import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AnalysisSection } from '@/components/assessment/AnalysisSection';
import { CalibrationCard } from '@/components/calibration/CalibrationCard';
import { DriftNotice } from '@/components/calibration/DriftNotice';
import { InterruptionNotice } from '@/components/live/InterruptionNotice';
import { PositionCard } from '@/components/timeline/PositionCard';
import { Timeline } from '@/components/timeline/Timeline';
import { Button, EqualRow, NavBar, Notice, Screen, SplitView } from '@/components/ui';
import type { Measurement } from '@/core/records';
import { spacing } from '@/theme';

import { BandsSection } from './BandsSection';
import { ConditionsSection } from './ConditionsSection';
import { HistorySection } from './HistorySection';
import { ResultsMenu } from './ResultsMenu';
import { SummaryCard } from './SummaryCard';
import { useHistoryFocus } from './useHistoryFocus';

export function ResultsScreen({ measurement }: { measurement: Measurement }) {
  const { t } = useTranslation();
  const { scrollRef, contentRef, historyFrameRef, historyRef, showOffset } = useHistoryFocus();
  const { id, projectId, results } = measurement;
  const openEdit = () => router.navigate(`/measurements/${id}/edit`);
  const openExport = () => router.navigate(`/projects/${projectId}/export?measurementId=${id}`);

  return (
    <Screen
      width="wide"
      scrollRef={scrollRef}
      header={
        <NavBar title={t('results.title')} trailing={<ResultsMenu measurement={measurement} />} />
      }
      footer={
        <EqualRow>
          <Button variant="secondary" icon={Pencil} label={t('common.edit')} onPress={openEdit} />
          <Button icon={Share} label={t('results.export')} onPress={openExport} />
        </EqualRow>
      }
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <InterruptionNotice measurement={measurement} />
        <DriftNotice measurement={measurement} />
        {results?.isLowerBound && (
          <Notice
            tone="danger"
            title={t('results.overload.title')}
            message={t('results.overload.message')}
          />
        )}
        <SplitView
          start={<SummaryCard measurement={measurement} />}
          end={
            <View ref={historyFrameRef} collapsable={false} style={styles.history}>
              <HistorySection ref={historyRef} measurement={measurement} style={styles.history} />
            </View>
          }
        />
        <SplitView
          start={
            <>
              <BandsSection measurement={measurement} />
              <Timeline measurement={measurement} onSelectOffset={showOffset} />
              <AnalysisSection measurement={measurement} />
            </>
          }
          end={
            <>
              <CalibrationCard measurement={measurement} />
              <ConditionsSection metadata={measurement.metadata} onEdit={openEdit} />
              <PositionCard position={measurement.location} />
            </>
          }
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  // Beside the summary, the chart grows to the summary's height.
  history: { flexGrow: 1 },
});
