import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormDecimalField, Sheet } from '@/components/ui';
import { correctionFormSchema } from '@/lib/assessment/edit-assessment';

interface CorrectionSheetProps {
  correctionDb: number | undefined;
  onSubmit(correctionDb: number | undefined): void;
  onClose(): void;
}

export function CorrectionSheet({ correctionDb, onSubmit, onClose }: CorrectionSheetProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(correctionFormSchema),
    defaultValues: { characterCorrectionDb: String(correctionDb ?? '') },
  });
  const submitForm = handleSubmit(({ characterCorrectionDb }) => onSubmit(characterCorrectionDb));

  return (
    <Sheet
      isOpen
      title={t('assessment.source.steps.character')}
      isDirty={formState.isDirty}
      onClose={onClose}
    >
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
    </Sheet>
  );
}
