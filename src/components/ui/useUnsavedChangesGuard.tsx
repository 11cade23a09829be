import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

import { DiscardDialog } from './ConfirmDialog';

/**
 * Asks before any back navigation while isDirty. Render discardDialog in the screen, and call
 * allowLeave before navigating away after a save.
 */
export function useUnsavedChangesGuard(isDirty: boolean) {
  const navigation = useNavigation();
  const isLeaveAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isLeaveAllowedRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  function allowLeave() {
    isLeaveAllowedRef.current = true;
  }

  function discardChanges() {
    setBlockedAction(undefined);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  const discardDialog = (
    <DiscardDialog
      isOpen={blockedAction !== undefined}
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(undefined)}
    />
  );
  return { discardDialog, allowLeave };
}
