import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, FormTextField } from '@/components/ui';
import type { Measurement } from '@/core/records';
import { useFillCondition } from '@/hooks/useMeasurementEdits';
import { TEXT_CONDITION_SCHEMAS, type TextConditionName } from '@/lib/measurements/edit-form';

interface ConditionFormProps {
  name: TextConditionName;
  measurements: readonly Measurement[];
  onDirtyChange(isDirty: boolean): void;
  onDone(): void;
}

/** Enters the operator or the weather once for all the measurements that lack it. */
export function ConditionForm({ name, measurements, onDirtyChange, onDone }: ConditionFormProps) {
  const { t } = useTranslation();
  const filling = useFillCondition(measurements, name);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ text: TEXT_CONDITION_SCHEMAS[name] })),
    defaultValues: { text: '' },
  });
  const { isDirty } = formState;
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);
  const submitForm = handleSubmit(({ text }) =>
    text ? filling.mutate(text, { onSuccess: onDone }) : onDone(),
  );

  return (
    <>
      <FormTextField
        control={control}
        name="text"
        label={t(`edit.fields.${name}`)}
        hint={t('exporting.readiness.fillHint', { count: measurements.length })}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <Button label={t('common.save')} isBusy={filling.isPending} onPress={submitForm} />
    </>
  );
}
