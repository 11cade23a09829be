import { useTranslation } from 'react-i18next';

import { Button, FormTextField, Sheet } from '@/components/ui';
import type { ReportTemplate } from '@/core/records';
import { useTemplateForm } from '@/hooks/useTemplateForm';
import { useUpdateTemplate } from '@/hooks/useTemplates';

/** Mount it to open it. */
export function RenameSheet({ template, onClose }: { template: ReportTemplate; onClose(): void }) {
  const { t } = useTranslation();
  const update = useUpdateTemplate(template.id);
  const { control, handleSubmit, formState } = useTemplateForm(template);
  const saveName = handleSubmit((values) => update.mutate(values, { onSuccess: onClose }));

  return (
    <Sheet isOpen title={t('templates.renameTitle')} isDirty={formState.isDirty} onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label={t('templates.name')}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => saveName()}
      />
      <Button label={t('common.save')} isBusy={update.isPending} onPress={saveName} />
    </Sheet>
  );
}
