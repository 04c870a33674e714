import { useTranslation } from 'react-i18next';
import { LoadPlaceholder } from '../../components/common/LoadPlaceholder';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ScrollContent } from '../../components/common/ScrollContent';
import { BackBar } from '../../components/common/TitleBar';
import { TxnReceipt } from '../../components/wallet/TxnReceipt';
import { useWalletTxn } from '../../hooks/wallet/useWalletTxns';
import type { ScreenProps } from '../../navigation/routes';

export function ReceiptScreen({ route: { params } }: ScreenProps<'Receipt'>) {
  const { t } = useTranslation();
  const { txn, loadState } = useWalletTxn(params.txnId, params.listedType);
  return (
    <ScreenFrame>
      <BackBar title={t('wallet.receipt.title')} />
      <ScrollContent>
        {txn ? <TxnReceipt txn={txn} /> : <LoadPlaceholder layout="summary" loadState={loadState} />}
      </ScrollContent>
    </ScreenFrame>
  );
}
