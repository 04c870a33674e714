import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/common/ActionButton';
import { ErrorMessage } from '../../components/common/ErrorMessage';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ScrollContent } from '../../components/common/ScrollContent';
import { StateMessage } from '../../components/common/StateMessage';
import { useDeletedAccount } from '../../hooks/accounts/useDeletedAccount';

/** Shown on each device that is still signed in to a deleted account. */
export function AccountDeletedScreen() {
  const { t } = useTranslation();
  const { signOut } = useDeletedAccount();
  return (
    <ScreenFrame>
      <ScrollContent
        footer={
          <>
            <ErrorMessage error={signOut.error} />
            <ActionButton
              label={t('common.done')}
              isLoading={signOut.isRunning}
              onPress={signOut.runAction}
            />
          </>
        }
      >
        <StateMessage
          icon="check"
          color="success"
          title={t('accounts.deletion.doneTitle')}
          body={t('accounts.deletion.doneBody')}
        />
      </ScrollContent>
    </ScreenFrame>
  );
}
