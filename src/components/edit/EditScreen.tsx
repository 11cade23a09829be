import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, type FieldErrors, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Timeline } from '@/components/timeline/Timeline';
import {
  goBack,
  NavBar,
  NavBarButton,
  Screen,
  SplitView,
  useUnsavedChangesGuard,
} from '@/components/ui';
import type { Measurement, UnitSystem } from '@/core/records';
import { useSaveMeasurementEdits } from '@/hooks/useMeasurementEdits';
import {
  createEditSchema,
  type EditFormValues,
  getEditFormValues,
} from '@/lib/measurements/edit-form';
import type { MeasurementEdits } from '@/lib/measurements/save-edits';
import { showToast } from '@/lib/toast';

import { ConditionFields, DetailFields } from './EditFields';
import { ExclusionsSection } from './ExclusionsSection';

interface EditScreenProps {
  measurement: Measurement;
  units: UnitSystem;
}

export function EditScreen({ measurement, units }: EditScreenProps) {
  const { t } = useTranslation();
  const saveEdits = useSaveMeasurementEdits(measurement.id);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createEditSchema(measurement, units)),
    defaultValues: getEditFormValues(measurement, units),
    mode: 'onTouched',
  });
  const { discardDialog, allowLeave } = useUnsavedChangesGuard(formState.isDirty);

  function save(edits: MeasurementEdits) {
    saveEdits.mutate(edits, {
      onSuccess() {
        allowLeave();
        goBack();
      },
    });
  }

  // A text field with an error takes the focus and scrolls into view; the chart cannot.
  function showRangeError({ excludedRanges: error }: FieldErrors<EditFormValues>) {
    if (error) showToast({ message: t('edit.ranges.coversAll'), tone: 'danger' });
  }

  const saveButton = (
    <NavBarButton
      label={t('common.save')}
      isBusy={saveEdits.isPending}
      onPress={handleSubmit(save, showRangeError)}
    />
  );

  return (
    <Screen
      width="wide"
      header={<NavBar title={t('edit.title')} leading="cancel" trailing={saveButton} />}
    >
      <Controller
        control={control}
        name="excludedRanges"
        render={({ field }) => (
          <ExclusionsSection
            measurement={measurement}
            ranges={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <SplitView
        start={
          <>
            <DetailFields control={control} />
            <ConditionFields control={control} units={units} />
          </>
        }
        end={<Timeline measurement={measurement} footnote={t('capture.timeline.savedAtOnce')} />}
      />
      {discardDialog}
    </Screen>
  );
}
