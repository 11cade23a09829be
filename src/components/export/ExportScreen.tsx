import { useIsFocused } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { EmptyState, NavBar, NavBarButton, Screen, SegmentedControl } from '@/components/ui';
import { type InitialSelection, useExportRequest } from '@/hooks/useExportRequest';
import { useExportTask } from '@/hooks/useExportTask';
import { useIsWide } from '@/hooks/useIsWide';
import { usePremiumGate } from '@/hooks/usePremiumGate';
import { useReportPreview } from '@/hooks/useReportPreview';
import type { ExportChoices } from '@/lib/export/export-choices';
import { sizes, spacing } from '@/theme';

import { CsvSheet } from './CsvSheet';
import { ExportFooter } from './ExportFooter';
import { MeasurementPicker } from './MeasurementPicker';
import { PreviewPane } from './PreviewPane';
import { ReadinessList } from './ReadinessList';
import { ReportPages } from './ReportPages';
import { TemplatePicker } from './TemplatePicker';

const VIEWS = ['contents', 'preview'] as const;

interface ExportScreenProps {
  choices: ExportChoices;
  initial: InitialSelection;
}

/** A phone switches between the contents and the preview; a tablet shows both. */
export function ExportScreen({ choices, initial }: ExportScreenProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const { runGated } = usePremiumGate();
  const [view, setView] = useState<(typeof VIEWS)[number]>('contents');
  const [isCsvSheetOpen, setIsCsvSheetOpen] = useState(false);
  const { request, concerns, ...actions } = useExportRequest(choices, initial);
  const isContentsShown = isWide || view === 'contents';
  const isPreviewShown = isWide || view === 'preview';
  const preview = useReportPreview(request, isPreviewShown && isFocused);
  const task = useExportTask();
  const contentsRef = useRef<ScrollView>(null);
  const hasSelection = request.measurements.length > 0;

  const concernsButton = concerns.length > 0 && isContentsShown && (
    <NavBarButton
      label={t('exporting.readiness.concernCount', { count: concerns.length })}
      onPress={() => contentsRef.current?.scrollToEnd({ animated: !isMotionReduced })}
    />
  );

  const isPreviewCurrent = isPreviewShown && preview.query.isSuccess && !preview.query.isFetching;
  const footer = (
    <ExportFooter
      task={task}
      hasSelection={hasSelection}
      onSharePdf={() => task.sharePdf(request, isPreviewCurrent ? preview.query.data : undefined)}
      onShareCsv={() => runGated({ type: 'exportCsv' }, () => setIsCsvSheetOpen(true))}
    />
  );

  return (
    <Screen
      header={<NavBar title={t('exporting.title')} trailing={concernsButton} />}
      footer={footer}
      width="wide"
      isScrollable={false}
    >
      {!isWide && (
        <View style={styles.viewSwitch}>
          <SegmentedControl
            label={t('exporting.view.label')}
            isLabelHidden
            options={VIEWS.map((value) => ({ value, label: t(`exporting.view.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </View>
      )}
      <View style={styles.panes}>
        {isContentsShown && (
          <ScrollView
            ref={contentsRef}
            style={isWide && styles.sidebar}
            contentContainerStyle={styles.contents}
          >
            <TemplatePicker
              templates={choices.templates}
              request={request}
              onSelect={actions.selectTemplate}
              onIntervalLengthChange={actions.setIntervalLengthMin}
            />
            <MeasurementPicker
              choices={choices}
              selectedMeasurements={request.measurements}
              onToggle={actions.toggleMeasurement}
              onSelectAll={actions.setAllSelected}
            />
            {hasSelection && <ReadinessList concerns={concerns} units={choices.units} />}
          </ScrollView>
        )}
        {isPreviewShown && (
          <PreviewPane>
            {hasSelection ? (
              <ReportPages preview={preview} />
            ) : (
              <EmptyState
                icon={FileText}
                title={t('exporting.preview.emptyTitle')}
                message={t('exporting.preview.emptyMessage')}
              />
            )}
          </PreviewPane>
        )}
      </View>
      <CsvSheet
        isOpen={isCsvSheetOpen}
        measurements={request.measurements}
        onClose={() => setIsCsvSheetOpen(false)}
        onShare={(options) => {
          setIsCsvSheetOpen(false);
          task.shareCsv({ ...request, options });
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewSwitch: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  panes: { flex: 1, flexDirection: 'row' },
  sidebar: { flexGrow: 0, flexShrink: 0, width: sizes.sidebar },
  contents: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
});
