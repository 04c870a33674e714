import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { DiscardSheet } from './DiscardSheet';

/** Asks before a screen with edits is left, and leaves the screen once they are saved. */
export function UnsavedChangesGuard({ isDirty, isSaved = false }: { isDirty: boolean; isSaved?: boolean }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty && !isSaved, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isSaved && isFocused) navigation.goBack();
  }, [isSaved, isFocused, navigation]);

  if (!blockedAction) return null;
  return (
    <DiscardSheet
      onDiscard={() => navigation.dispatch(blockedAction)}
      onDismiss={() => setBlockedAction(null)}
    />
  );
}
