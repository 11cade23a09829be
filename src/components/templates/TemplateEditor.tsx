import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  EqualRow,
  goBack,
  NavBar,
  NavBarButton,
  Screen,
  useUnsavedChangesGuard,
} from '@/components/ui';
import { FieldScrollView } from '@/components/ui/FieldScrollView';
import type { ReportTemplate } from '@/core/records';
import { useIsWide } from '@/hooks/useIsWide';
import { useLogoCleanup, useTemplateForm } from '@/hooks/useTemplateForm';
import { useDuplicateTemplate, useTemplateGate, useUpdateTemplate } from '@/hooks/useTemplates';
import { showToast } from '@/lib/toast';
import { sizes, spacing } from '@/theme';

import { TemplateFields } from './TemplateFields';
import { TemplatePreview } from './TemplatePreview';

/** A phone shows the preview in place of the fields; a tablet shows both. */
export function TemplateEditor({ template }: { template: ReportTemplate }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { isLocked, runGated } = useTemplateGate();
  const duplicateTemplate = useDuplicateTemplate('replace');
  const update = useUpdateTemplate(template.id);
  const { control, handleSubmit, formState } = useTemplateForm(template);
  const { discardDialog, allowLeave } = useUnsavedChangesGuard(formState.isDirty);
  const [isPreviewRequested, setIsPreviewRequested] = useState(false);
  const isPreviewOnly = isPreviewRequested && !isWide;
  const closePreview = () => setIsPreviewRequested(false);
  useLogoCleanup(template.id);

  function leaveAfterSave() {
    showToast({ message: t('templates.saved') });
    allowLeave();
    goBack();
  }

  const saveTemplate = handleSubmit(
    (values) => runGated(() => update.mutate(values, { onSuccess: leaveAfterSave })),
    closePreview,
  );

  // A lapse during editing must leave a way to keep the changes.
  const hasSaveButton = !template.builtIn && (!isLocked || formState.isDirty);
  const header = (
    <NavBar
      title={template.name}
      onLeadingPress={isPreviewOnly ? closePreview : goBack}
      trailing={
        hasSaveButton && (
          <NavBarButton label={t('common.save')} isBusy={update.isPending} onPress={saveTemplate} />
        )
      }
    />
  );

  const previewButton = !isWide && (
    <Button
      variant="secondary"
      icon={isPreviewOnly ? undefined : Eye}
      label={t(isPreviewOnly ? 'common.close' : 'templates.preview.open')}
      onPress={() => setIsPreviewRequested(!isPreviewOnly)}
    />
  );
  const duplicateButton = template.builtIn && (
    <Button
      icon={isLocked ? undefined : Copy}
      label={t('templates.duplicate')}
      isLocked={isLocked}
      onPress={() => duplicateTemplate(template)}
    />
  );
  const footer = (previewButton || duplicateButton) && (
    <EqualRow>
      {previewButton}
      {duplicateButton}
    </EqualRow>
  );

  return (
    <Screen header={header} footer={footer} width="wide" isScrollable={false}>
      <View style={styles.panes}>
        <FieldScrollView
          style={[isWide && styles.sidebar, isPreviewOnly && styles.hidden]}
          contentContainerStyle={styles.fields}
        >
          <TemplateFields template={template} control={control} />
        </FieldScrollView>
        {(isWide || isPreviewOnly) && (
          <TemplatePreview
            template={template}
            control={control}
            onClose={isPreviewOnly ? closePreview : undefined}
          />
        )}
      </View>
      {discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  sidebar: { flexGrow: 0, flexShrink: 0, width: sizes.sidebar },
  hidden: { display: 'none' },
  fields: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
});
