import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, CardList, Section } from '@/components/ui';
import { isInProgress, type Measurement } from '@/core/records';

import { DeleteMeasurementDialog } from './DeleteMeasurementDialog';
import { MeasurementCard } from './MeasurementCard';

interface MeasurementListProps {
  /** Oldest first. */
  measurements: Measurement[];
  header: ReactNode;
}

export function MeasurementList({ measurements, header }: MeasurementListProps) {
  const { t } = useTranslation();
  const [selected, setSelected] = useState<Measurement>();
  const [overlay, setOverlay] = useState<'actions' | 'deletion'>();
  const closeOverlay = () => setOverlay(undefined);
  const disabledReason =
    selected && isInProgress(selected) ? t('common.stopMeasurementFirst') : undefined;

  function openOverlay(nextOverlay: typeof overlay, measurement: Measurement) {
    setSelected(measurement);
    setOverlay(nextOverlay);
  }

  return (
    <>
      <CardList
        items={[...measurements].reverse()}
        getKey={({ id }) => id}
        header={
          <>
            {header}
            <Section title={t('projects.measurementCount', { count: measurements.length })} />
          </>
        }
        renderCard={(measurement) => (
          <MeasurementCard
            measurement={measurement}
            onOpenActions={() => openOverlay('actions', measurement)}
            onDelete={() => openOverlay('deletion', measurement)}
          />
        )}
      />
      {selected && (
        <>
          <ActionSheet
            isOpen={overlay === 'actions'}
            title={selected.name}
            onClose={closeOverlay}
            actions={[
              {
                label: t('projects.detail.exportMeasurement'),
                icon: Share,
                disabledReason,
                onPress: () =>
                  router.navigate(
                    `/projects/${selected.projectId}/export?measurementId=${selected.id}`,
                  ),
              },
              {
                label: t('projects.deleteMeasurement.action'),
                icon: Trash,
                isDestructive: true,
                disabledReason,
                onPress: () => setOverlay('deletion'),
              },
            ]}
          />
          <DeleteMeasurementDialog
            isOpen={overlay === 'deletion'}
            measurement={selected}
            onClose={closeOverlay}
          />
        </>
      )}
    </>
  );
}
