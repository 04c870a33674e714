import { useTranslation } from 'react-i18next';
import { DaySectionList } from '../../components/common/DaySectionList';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { TitleBar } from '../../components/common/TitleBar';
import { BalanceCard } from '../../components/wallet/BalanceCard';
import { WalletTxnRow } from '../../components/wallet/WalletTxnRow';
import { useWalletTxns } from '../../hooks/wallet/useWallet';

export function WalletScreen() {
  const { t } = useTranslation();
  const txns = useWalletTxns();
  return (
    <ScreenFrame>
      <TitleBar title={t('wallet.title')} />
      <DaySectionList
        list={txns}
        getTime={(txn) => txn.createdAt}
        renderRow={(txn) => <WalletTxnRow txn={txn} />}
        header={<BalanceCard />}
        emptyState={{ icon: 'wallet-outline', title: t('wallet.emptyTitle'), body: t('wallet.emptyBody') }}
      />
    </ScreenFrame>
  );
}
