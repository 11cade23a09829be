import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { Button, Column, EqualRow, Notice, ProgressBar, Row, Text } from '@/components/ui';
import type { ExportTask } from '@/hooks/useExportTask';
import { usePremiumGate } from '@/hooks/usePremiumGate';
import { getErrorMessage } from '@/lib/errors';

interface ExportFooterProps {
  task: ExportTask;
  hasSelection: boolean;
  onSharePdf(): void;
  onShareCsv(): void;
}

export function ExportFooter({ task, hasSelection, onSharePdf, onShareCsv }: ExportFooterProps) {
  const { t } = useTranslation();
  const { isAllowed } = usePremiumGate();

  if (task.progress) {
    const label = t(`exporting.progress.${task.progress.stage}`);
    // Cancel takes the left side, so that a double tap on Share PDF does not land on it.
    return (
      <Row gap="lg">
        <Button variant="secondary" label={t('common.cancel')} onPress={task.cancel} />
        <Column isFlexible gap="sm">
          <Text variant="bodyStrong" aria-live="polite">
            {label}
          </Text>
          <ProgressBar fraction={task.progress.fraction} label={label} height={6} />
        </Column>
      </Row>
    );
  }
  return (
    <>
      {task.error && (
        <Notice
          tone="danger"
          title={t('exporting.errors.title')}
          message={getErrorMessage(task.error)}
        />
      )}
      {!hasSelection && (
        <Text variant="caption" color="textMuted" align="center">
          {t('exporting.measurements.noneSelected')}
        </Text>
      )}
      <EqualRow>
        <Button
          variant="secondary"
          label={t('exporting.shareCsv')}
          isLocked={!isAllowed({ type: 'exportCsv' })}
          isDisabled={!hasSelection}
          onPress={onShareCsv}
        />
        <Button
          icon={Share}
          label={t('exporting.sharePdf')}
          isDisabled={!hasSelection}
          onPress={onSharePdf}
        />
      </EqualRow>
    </>
  );
}
