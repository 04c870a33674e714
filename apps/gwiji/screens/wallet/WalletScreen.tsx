import type { WalletTxnType } from '@gwiji/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DaySectionList } from '../../components/common/DaySectionList';
import { IconAction } from '../../components/common/IconAction';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import type { StateMessageProps } from '../../components/common/StateMessage';
import { TitleBar } from '../../components/common/TitleBar';
import { BalanceCard } from '../../components/wallet/BalanceCard';
import { StatementAction } from '../../components/wallet/StatementAction';
import { TxnFilterBar } from '../../components/wallet/TxnFilterBar';
import { UnconfirmedWithdrawalBanner } from '../../components/wallet/UnconfirmedWithdrawalBanner';
import { WalletTxnRow } from '../../components/wallet/WalletTxnRow';
import { GAP } from '../../constants/theme';
import { useWalletTxns } from '../../hooks/wallet/useWalletTxns';

export function WalletScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [listedType, setListedType] = useState<WalletTxnType>();
  const txns = useWalletTxns(listedType);
  const emptyState: StateMessageProps = listedType
    ? {
        icon: 'filter-outline',
        title: t('wallet.emptyFilterTitle'),
        body: t('wallet.emptyFilterBody'),
        action: { label: t('wallet.showAll'), onPress: () => setListedType(undefined) },
      }
    : { icon: 'wallet-outline', title: t('wallet.emptyTitle'), body: t('wallet.emptyBody') };

  return (
    <ScreenFrame>
      <TitleBar title={t('wallet.title')}>
        <IconAction
          icon="bank-outline"
          label={t('wallet.methods.title')}
          onPress={() => navigation.navigate('PayoutMethods')}
        />
        <StatementAction />
      </TitleBar>
      <DaySectionList
        list={txns}
        getTime={(txn) => txn.createdAt}
        renderRow={(txn) => <WalletTxnRow txn={txn} listedType={listedType} />}
        header={
          <View style={styles.header}>
            <BalanceCard />
            <UnconfirmedWithdrawalBanner />
            <TxnFilterBar selectedType={listedType} onSelect={setListedType} />
          </View>
        }
        emptyState={emptyState}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ header: { gap: GAP } });
