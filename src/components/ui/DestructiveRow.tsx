import Trash from 'lucide-react-native/icons/trash';

import { ListRow } from './ListRow';

interface DestructiveRowProps {
  title: string;
  /** Disables the row and is shown below title. */
  disabledReason?: string;
  onPress(): void;
}

/** The row of a ListGroup that deletes something. */
export function DestructiveRow({ title, disabledReason, onPress }: DestructiveRowProps) {
  const isDisabled = disabledReason !== undefined;
  return (
    <ListRow
      icon={Trash}
      tone={isDisabled ? 'neutral' : 'danger'}
      title={title}
      titleColor={isDisabled ? 'textMuted' : 'danger'}
      subtitle={disabledReason}
      hasChevron={false}
      isDisabled={isDisabled}
      isDimmed={false}
      onPress={onPress}
    />
  );
}
