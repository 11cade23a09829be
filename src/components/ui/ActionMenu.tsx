import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconComponent } from './Icon';
import { IconButton } from './IconButton';
import { Column } from './Layout';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuAction {
  label: string;
  icon: IconComponent;
  onPress(): void;
  isDestructive?: boolean;
  isLocked?: boolean;
  /** Disables the action and is shown under its label. */
  disabledReason?: string;
}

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
        {actions.map(({ label, icon, onPress, isDestructive, isLocked, disabledReason }) => (
          <ListRow
            key={label}
            title={label}
            titleColor={disabledReason ? 'textMuted' : isDestructive ? 'danger' : 'text'}
            subtitle={disabledReason}
            icon={icon}
            tone={isDestructive && !disabledReason ? 'danger' : 'neutral'}
            hasChevron={false}
            isLocked={isLocked}
            isDisabled={disabledReason !== undefined}
            isDimmed={false}
            onPress={() => {
              onClose();
              onPress();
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
