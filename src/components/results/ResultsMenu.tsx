import { router } from 'expo-router';
import Folder from 'lucide-react-native/icons/folder';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteMeasurementDialog } from '@/components/projects/DeleteMeasurementDialog';
import { ActionMenu } from '@/components/ui';
import type { Measurement } from '@/core/records';

export function ResultsMenu({ measurement }: { measurement: Measurement }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const openProject = () => router.dismissTo(`/projects/${measurement.projectId}`);

  return (
    <>
      <ActionMenu
        title={measurement.name}
        actions={[
          { label: t('results.openProject'), icon: Folder, onPress: openProject },
          {
            label: t('projects.deleteMeasurement.action'),
            icon: Trash,
            isDestructive: true,
            onPress: () => setIsConfirming(true),
          },
        ]}
      />
      <DeleteMeasurementDialog
        isOpen={isConfirming}
        measurement={measurement}
        onClose={() => setIsConfirming(false)}
        onConfirm={openProject}
      />
    </>
  );
}
