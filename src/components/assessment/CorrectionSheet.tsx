import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormDecimalField, Sheet } from '@/components/ui';
import { correctionFormSchema } from '@/lib/assessment/edit-assessment';

interface CorrectionFormProps {
  correctionDb: number | undefined;
  onSubmit(correctionDb: number | undefined): void;
}

export function CorrectionSheet({
  onClose,
  ...formProps
}: CorrectionFormProps & { onClose(): void }) {
  const { t } = useTranslation();
  const [isDirty, setIsDirty] = useState(false);
  return (
    <Sheet
      isOpen
      title={t('assessment.source.steps.character')}
      isDirty={isDirty}
      onClose={onClose}
    >
      <CorrectionForm {...formProps} onDirtyChange={setIsDirty} />
    </Sheet>
  );
}

function CorrectionForm({
  correctionDb,
  onSubmit,
  onDirtyChange,
}: CorrectionFormProps & { onDirtyChange(isDirty: boolean): void }) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(correctionFormSchema),
    defaultValues: { characterCorrectionDb: String(correctionDb ?? '') },
  });
  const { isDirty } = formState;
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);
  const submitForm = handleSubmit(({ characterCorrectionDb }) => onSubmit(characterCorrectionDb));

  return (
    <>
      <FormDecimalField
        control={control}
        name="characterCorrectionDb"
        label={t('assessment.correction.field')}
        hint={t('assessment.correction.hint')}
        unit={t('levels.decibelSymbol')}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => submitForm()}
      />
      <Button label={t('common.save')} onPress={submitForm} />
    </>
  );
}
