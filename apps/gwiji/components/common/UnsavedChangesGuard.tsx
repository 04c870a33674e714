import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from './ConfirmationSheet';

/** Asks before a screen with edits is left, and leaves the screen once they are saved. */
export function UnsavedChangesGuard({ isDirty, isSaved }: { isDirty: boolean; isSaved: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty && !isSaved, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  if (!blockedAction) return null;
  return (
    <ConfirmationSheet
      title={t('common.discard.title')}
      body={t('common.discard.body')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onDismiss={() => setBlockedAction(null)}
    />
  );
}
