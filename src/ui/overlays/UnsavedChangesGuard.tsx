import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useState} from 'react';

import {DiscardDialog} from './DiscardDialog';

/** Asks for confirmation before the learner leaves a screen that has unsaved input. */
export function UnsavedChangesGuard({hasChanges}: {hasChanges: boolean}) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasChanges, ({data}) => setBlockedAction(data.action));

  if (!blockedAction) {
    return null;
  }
  return (
    <DiscardDialog
      onDiscard={() => navigation.dispatch(blockedAction)}
      onKeepEditing={() => setBlockedAction(null)}
    />
  );
}
