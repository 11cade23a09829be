import { useIsFocused } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet } from 'react-native';

import { PreviewPane } from '@/components/export/PreviewPane';
import { ReportPages } from '@/components/export/ReportPages';
import { EmptyState, ErrorState, Text } from '@/components/ui';
import type { ReportTemplate } from '@/core/records';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useReportPreview } from '@/hooks/useReportPreview';
import type { TemplateFormControl } from '@/hooks/useTemplateForm';
import { usePreviewSelection } from '@/hooks/useTemplates';
import type { ReportRequest } from '@/lib/report/build-report';
import { applyTemplateForm } from '@/lib/templates/template-form';
import { spacing } from '@/theme';

const TYPING_DEBOUNCE_MS = 500;

function DraftReport({ request }: { request: ReportRequest }) {
  const { t } = useTranslation();
  const preview = useReportPreview(request, useIsFocused());
  return (
    <>
      <Text
        variant="caption"
        color="textMuted"
        align="center"
        numberOfLines={2}
        style={styles.source}
      >
        {t('templates.preview.source', { name: request.measurements[0].name })}
      </Text>
      <ReportPages preview={preview} />
    </>
  );
}

interface TemplatePreviewProps {
  template: ReportTemplate;
  control: TemplateFormControl;
  /** Given while the preview covers the fields. Android's back button calls it. */
  onClose?(): void;
}

/** The report that the form's unsaved values give for the latest measurement. */
export function TemplatePreview({ template, control, onClose }: TemplatePreviewProps) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const selection = usePreviewSelection();
  const [typedHeaderText, logoFileName, sections] = useWatch({
    control,
    name: ['headerText', 'logoFileName', 'sections'],
  });
  const headerText = useDebouncedValue(typedHeaderText.trim(), TYPING_DEBOUNCE_MS);
  const values = { name: template.name, headerText, logoFileName, sections };

  useEffect(() => {
    if (!onClose || !isFocused) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose, isFocused]);

  return (
    <PreviewPane>
      {selection.isError && <ErrorState error={selection.error} onRetry={selection.refetch} />}
      {selection.isSuccess &&
        (selection.data ? (
          <DraftReport
            request={{ ...selection.data, template: applyTemplateForm(template, values) }}
          />
        ) : (
          <EmptyState
            icon={FileText}
            title={t('templates.preview.emptyTitle')}
            message={t('templates.preview.emptyMessage')}
          />
        ))}
    </PreviewPane>
  );
}

const styles = StyleSheet.create({
  source: { flexShrink: 0, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
