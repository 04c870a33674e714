import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { BackBar } from '../../components/common/TitleBar';
import { WithdrawalRequestStep } from '../../components/wallet/WithdrawalRequestStep';
import { WithdrawalResult } from '../../components/wallet/WithdrawalResult';
import type { ScreenProps } from '../../navigation/routes';

export function WithdrawScreen({ route, navigation }: ScreenProps<'Withdraw'>) {
  const { t } = useTranslation();
  const [withdrawalId, setWithdrawalId] = useState<string | null>(null);
  return (
    <ScreenFrame>
      <BackBar title={t('wallet.withdraw.title')} />
      {withdrawalId ? (
        <WithdrawalResult withdrawalId={withdrawalId} onRestart={() => setWithdrawalId(null)} />
      ) : (
        <WithdrawalRequestStep
          selectedMethodId={route.params?.payoutMethodId}
          onSelectMethod={(payoutMethodId) => navigation.setParams({ payoutMethodId })}
          onAccepted={setWithdrawalId}
        />
      )}
    </ScreenFrame>
  );
}
