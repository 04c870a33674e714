import { useTranslation } from 'react-i18next';
import { ErrorMessage } from '../../components/common/ErrorMessage';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ScrollContent } from '../../components/common/ScrollContent';
import { StateMessage } from '../../components/common/StateMessage';
import { ThemedButton } from '../../components/common/ThemedButton';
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
            <ThemedButton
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
