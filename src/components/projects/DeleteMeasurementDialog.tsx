import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui';
import type { Measurement } from '@/core/records';
import { useDeleteMeasurement } from '@/hooks/useDeleteMeasurement';

interface DeleteMeasurementDialogProps {
  isOpen: boolean;
  measurement: Measurement;
  onClose(): void;
  /** Called as the deletion starts, so that a screen showing the measurement can leave. */
  onConfirm?(): void;
}

export function DeleteMeasurementDialog({
  isOpen,
  measurement,
  onClose,
  onConfirm,
}: DeleteMeasurementDialogProps) {
  const { t } = useTranslation();
  const deleteMeasurement = useDeleteMeasurement();

  function handleConfirm() {
    deleteMeasurement.mutate(measurement.id);
    onClose();
    onConfirm?.();
  }

  return (
    <ConfirmDialog
      isOpen={isOpen}
      icon={Trash}
      title={t('projects.deleteMeasurement.title', { name: measurement.name })}
      message={t('projects.deleteMeasurement.message')}
      confirmLabel={t('common.delete')}
      isDestructive
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
