import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow, type MenuAction } from './ActionRow';
import { IconButton } from './IconButton';
import { Column } from './Layout';
import { Sheet } from './Sheet';

interface ActionMenuProps {
  title: string;
  actions: readonly MenuAction[];
}

/** A sheet of actions, which closes when one is chosen. */
export function ActionSheet({
  isOpen,
  title,
  actions,
  onClose,
}: ActionMenuProps & { isOpen: boolean; onClose(): void }) {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <Column>
        {actions.map((action) => (
          <ActionRow
            key={action.label}
            {...action}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}

/** The "More actions" button with its ActionSheet. */
export function ActionMenu({ label, ...props }: ActionMenuProps & { label?: string }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={label ?? t('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet isOpen={isOpen} onClose={() => setIsOpen(false)} {...props} />
    </>
  );
}
