import type { IconComponent } from './Icon';
import { ListRow } from './ListRow';

export interface MenuAction {
  label: string;
  icon: IconComponent;
  onPress(): void;
  isDestructive?: boolean;
  isLocked?: boolean;
  /** Disables the action and is shown under its label. */
  disabledReason?: string;
}

/** An action in a sheet or a ListGroup. */
export function ActionRow({ label, isDestructive, disabledReason, ...props }: MenuAction) {
  const isDisabled = disabledReason !== undefined;
  const enabledColor = isDestructive ? 'danger' : 'text';
  return (
    <ListRow
      title={label}
      titleColor={isDisabled ? 'textMuted' : enabledColor}
      subtitle={disabledReason}
      tone={isDestructive && !isDisabled ? 'danger' : 'neutral'}
      hasChevron={false}
      isDisabled={isDisabled}
      isDimmed={false}
      {...props}
    />
  );
}
