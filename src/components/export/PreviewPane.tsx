import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Column, EmptyState, ProgressBar, Text } from '@/components/ui';
import type { ReportPreviewState } from '@/hooks/useReportPreview';
import { getErrorMessage } from '@/lib/errors';
import { useDependencies } from '@/providers/DependenciesProvider';
import { createThemedStyles } from '@/providers/ThemeProvider';
import { radii, spacing } from '@/theme';

interface PreviewPaneProps {
  preview: ReportPreviewState;
  hasSelection: boolean;
  /** Draws the pane as a card beside other content. */
  isInset?: boolean;
}

function PreviewContent({ preview: { query, progress }, hasSelection }: PreviewPaneProps) {
  const { t } = useTranslation();
  const { ReportPreview } = useDependencies();
  const styles = useStyles();

  if (!hasSelection) {
    return (
      <EmptyState
        icon={FileText}
        title={t('exporting.preview.emptyTitle')}
        message={t('exporting.preview.emptyMessage')}
      />
    );
  }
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

/** Fills the free space with the report's pages, or with why there are none yet. */
export function PreviewPane(props: PreviewPaneProps) {
  const styles = useStyles();
  return (
    <View style={[styles.pane, props.isInset && styles.inset]}>
      <PreviewContent {...props} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pane: { flex: 1, overflow: 'hidden', backgroundColor: colors.fill },
  inset: { marginRight: spacing.lg, marginBottom: spacing.lg, borderRadius: radii.card },
  loading: { width: 220, alignSelf: 'center' },
}));
