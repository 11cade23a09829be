import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FormTextField,
  goBack,
  NavBar,
  Screen,
  useUnsavedChangesGuard,
} from '@/components/ui';
import type { Project } from '@/core/records';
import { useSaveProject } from '@/hooks/useProjects';
import { projectFormSchema } from '@/lib/projects/save-project';

/** Edits project, or creates a project when it is undefined. */
export function ProjectForm({ project }: { project?: Project }) {
  const { t } = useTranslation();
  const saveProject = useSaveProject(project?.id);
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(projectFormSchema),
    defaultValues: {
      name: project?.name ?? '',
      client: project?.client ?? '',
      siteText: project?.siteText ?? '',
      notes: project?.notes ?? '',
    },
  });
  const { discardDialog, allowLeave } = useUnsavedChangesGuard(formState.isDirty);

  const submitForm = handleSubmit((details) =>
    saveProject.mutate(details, {
      onSuccess() {
        allowLeave();
        goBack();
      },
    }),
  );

  const getNextFieldProps = (nextName: 'client' | 'siteText' | 'notes') =>
    ({
      autoCapitalize: 'words',
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => setFocus(nextName),
    }) as const;

  return (
    <Screen
      header={
        <NavBar
          leading="cancel"
          title={t(project ? 'projects.editProject' : 'projects.newProject')}
        />
      }
      footer={
        <Button
          label={t(project ? 'common.save' : 'projects.form.create')}
          isBusy={saveProject.isPending || saveProject.isSuccess}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('projects.form.name')}
        autoFocus={!project}
        {...getNextFieldProps('client')}
      />
      <FormTextField
        control={control}
        name="client"
        label={t('projects.form.client')}
        placeholder={t('projects.form.optional')}
        {...getNextFieldProps('siteText')}
      />
      <FormTextField
        control={control}
        name="siteText"
        label={t('projects.form.siteText')}
        placeholder={t('projects.form.optional')}
        {...getNextFieldProps('notes')}
      />
      <FormTextField
        control={control}
        name="notes"
        label={t('projects.form.notes')}
        placeholder={t('projects.form.optional')}
        multiline
      />
      {discardDialog}
    </Screen>
  );
}
