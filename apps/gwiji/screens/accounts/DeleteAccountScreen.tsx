import { isDeletionBlocked } from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import { DeleteAccountButton } from '../../components/accounts/DeleteAccountButton';
import { DeletionChecklist } from '../../components/accounts/DeletionChecklist';
import { DeletionConsequences } from '../../components/accounts/DeletionConsequences';
import { PendingScreen } from '../../components/common/PendingScreen';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ScrollContent } from '../../components/common/ScrollContent';
import { BackBar } from '../../components/common/TitleBar';
import { useAccountDeletion } from '../../hooks/accounts/useAccountDeletion';
import { AccountDeletedScreen } from './AccountDeletedScreen';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { status, loadState, isDeleted, deletion, deleteAccount } = useAccountDeletion();
  if (isDeleted) return <AccountDeletedScreen />;
  if (!status) return <PendingScreen title={t('accounts.deletion.title')} loadState={loadState} />;

  const { forfeitedTzs } = status;
  return (
    <ScreenFrame>
      <BackBar title={t('accounts.deletion.title')} />
      {isDeletionBlocked(status) ? (
        <ScrollContent>
          <DeletionChecklist status={status} />
        </ScrollContent>
      ) : (
        <ScrollContent
          footer={
            <DeleteAccountButton
              forfeitedTzs={forfeitedTzs}
              deletion={deletion}
              onConfirm={() => deleteAccount(forfeitedTzs)}
            />
          }
        >
          <DeletionConsequences forfeitedTzs={forfeitedTzs} />
        </ScrollContent>
      )}
    </ScreenFrame>
  );
}
