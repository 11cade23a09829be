import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu, ConfirmDialog, type MenuAction } from '@/components/ui';
import type { ReportTemplate } from '@/core/records';
import { useDeleteTemplate, useDuplicateTemplate, useTemplateGate } from '@/hooks/useTemplates';

import { RenameSheet } from './RenameSheet';

export function TemplateMenu({ template }: { template: ReportTemplate }) {
  const { t } = useTranslation();
  const { isLocked, runGated } = useTemplateGate();
  const duplicateTemplate = useDuplicateTemplate();
  const deletion = useDeleteTemplate();
  const [openDialog, setOpenDialog] = useState<'rename' | 'delete'>();
  const closeDialog = () => setOpenDialog(undefined);

  const duplicateAction: MenuAction = {
    label: t('templates.duplicate'),
    icon: Copy,
    isLocked,
    onPress: () => duplicateTemplate(template),
  };
  const customActions: MenuAction[] = [
    {
      label: t('templates.rename'),
      icon: Pencil,
      isLocked,
      onPress: () => runGated(() => setOpenDialog('rename')),
    },
    {
      label: t('common.delete'),
      icon: Trash,
      isDestructive: true,
      onPress: () => setOpenDialog('delete'),
    },
  ];

  return (
    <>
      <ActionMenu
        label={t('templates.actionsFor', { name: template.name })}
        title={template.name}
        actions={template.builtIn ? [duplicateAction] : [duplicateAction, ...customActions]}
      />
      {openDialog === 'rename' && <RenameSheet template={template} onClose={closeDialog} />}
      <ConfirmDialog
        isOpen={openDialog === 'delete'}
        icon={Trash}
        title={t('templates.deleteTitle', { name: template.name })}
        message={t('templates.deleteMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={() => {
          closeDialog();
          deletion.mutate(template.id);
        }}
        onCancel={closeDialog}
      />
    </>
  );
}
