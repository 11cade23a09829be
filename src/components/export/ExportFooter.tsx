import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { Button, EqualRow, Notice, TaskProgress, Text } from '@/components/ui';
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
    return <TaskProgress label={label} fraction={task.progress.fraction} onCancel={task.cancel} />;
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
