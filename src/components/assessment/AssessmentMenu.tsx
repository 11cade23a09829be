import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu, ConfirmDialog, goBack } from '@/components/ui';
import type { Measurement } from '@/core/records';
import { useRemoveSourceAssessment } from '@/hooks/useSourceAssessment';
import { showToast } from '@/lib/toast';

interface AssessmentMenuProps {
  measurement: Measurement;
  /** The component stays mounted when hidden, so that a removal can finish by going back. */
  isVisible: boolean;
}

/** Removing is allowed on every tier. */
export function AssessmentMenu({ measurement, isVisible }: AssessmentMenuProps) {
  const { t } = useTranslation();
  const removal = useRemoveSourceAssessment(measurement.id);
  const [isConfirming, setIsConfirming] = useState(false);
  if (!isVisible) return null;

  function removeAssessment() {
    setIsConfirming(false);
    removal.mutate(undefined, {
      onSuccess() {
        showToast({ message: t('assessment.remove.done') });
        goBack();
      },
    });
  }

  return (
    <>
      <ActionMenu
        title={t('assessment.source.title')}
        actions={[
          {
            label: t('assessment.remove.action'),
            icon: Trash,
            isDestructive: true,
            onPress: () => setIsConfirming(true),
          },
        ]}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        icon={Trash}
        title={t('assessment.remove.title')}
        message={t('assessment.remove.message')}
        confirmLabel={t('assessment.remove.confirm')}
        onConfirm={removeAssessment}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
