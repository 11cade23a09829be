import { useIsFocused } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { NavBar, NavBarButton, Screen, SegmentedControl } from '@/components/ui';
import { type InitialSelection, useExportRequest } from '@/hooks/useExportRequest';
import { useExportTask } from '@/hooks/useExportTask';
import { useIsWide } from '@/hooks/useIsWide';
import { usePremiumGate } from '@/hooks/usePremiumGate';
import { useReportPreview } from '@/hooks/useReportPreview';
import type { ExportChoices } from '@/lib/export/export-choices';
import { spacing } from '@/theme';

import { CsvSheet } from './CsvSheet';
import { ExportFooter } from './ExportFooter';
import { MeasurementPicker } from './MeasurementPicker';
import { PreviewPane } from './PreviewPane';
import { ReadinessList } from './ReadinessList';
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
  const { runGated } = usePremiumGate();
  const [view, setView] = useState<(typeof VIEWS)[number]>('contents');
  const [isCsvSheetOpen, setIsCsvSheetOpen] = useState(false);
  const { request, concerns, ...actions } = useExportRequest(choices, initial);
  const showsPreview = isWide || view === 'preview';
  const preview = useReportPreview(request, showsPreview && isFocused);
  const task = useExportTask();
  const contentsRef = useRef<ScrollView>(null);
  const hasSelection = request.measurements.length > 0;

  const concernsButton = concerns.length > 0 && (isWide || view === 'contents') && (
    <NavBarButton
      icon={TriangleAlert}
      label={String(concerns.length)}
      aria-label={t('exporting.readiness.concernCount', { count: concerns.length })}
      onPress={() => contentsRef.current?.scrollToEnd()}
    />
  );

  const isPreviewCurrent = showsPreview && preview.query.isSuccess && !preview.query.isFetching;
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
        {(isWide || view === 'contents') && (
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
              selected={request.measurements}
              onToggle={actions.toggleMeasurement}
              onSelectAll={actions.setAllSelected}
            />
            {hasSelection && <ReadinessList concerns={concerns} units={choices.units} />}
          </ScrollView>
        )}
        {showsPreview && (
          <PreviewPane preview={preview} hasSelection={hasSelection} isInset={isWide} />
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
  sidebar: { flexGrow: 0, flexShrink: 0, width: 390 },
  contents: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
});
