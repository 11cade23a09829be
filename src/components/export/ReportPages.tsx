import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, EmptyState, ProgressBar, Text } from '@/components/ui';
import type { ReportPreviewState } from '@/hooks/useReportPreview';
import { getErrorMessage } from '@/lib/errors';
import { useDependencies } from '@/providers/DependenciesProvider';

/** The pages of a report, or the progress or failure of building them. */
export function ReportPages({ preview: { query, progress } }: { preview: ReportPreviewState }) {
  const { t } = useTranslation();
  const { ReportPreview } = useDependencies();

  if (query.isFetching || query.isPending) {
    const label = t('exporting.preview.preparing');
    return (
      <Column isFlexible justify="center" gap="md" style={styles.loading}>
        <Text color="textMuted" align="center">
          {label}
        </Text>
        <ProgressBar fraction={progress} label={label} />
      </Column>
    );
  }
  if (query.isError) {
    return (
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title={t('exporting.preview.errorTitle')}
        message={getErrorMessage(query.error, t('common.errors.load'))}
      >
        <Button variant="secondary" label={t('common.retry')} onPress={() => query.refetch()} />
      </EmptyState>
    );
  }
  return <ReportPreview html={query.data.html} />;
}

const styles = StyleSheet.create({ loading: { width: 220, alignSelf: 'center' } });
