import type { WalletTxnType } from '@gwiji/domain';
import { AddPayoutMethodScreen } from '../screens/wallet/AddPayoutMethodScreen';
import { PayoutMethodsScreen } from '../screens/wallet/PayoutMethodsScreen';
import { ReceiptScreen } from '../screens/wallet/ReceiptScreen';
import { WithdrawScreen } from '../screens/wallet/WithdrawScreen';
import { Stack } from './routes';

export type WalletRoutes = {
  /** `listedType` is the history filter under which the row was opened. */
  Receipt: { txnId: string; listedType?: WalletTxnType };
  Withdraw: { payoutMethodId: string } | undefined;
  PayoutMethods: undefined;
  AddPayoutMethod: { isForWithdrawal: boolean };
};

export const walletScreens = (
  <>
    <Stack.Screen name="Receipt" component={ReceiptScreen} getId={({ params }) => params.txnId} />
    <Stack.Screen name="Withdraw" component={WithdrawScreen} />
    <Stack.Screen name="PayoutMethods" component={PayoutMethodsScreen} />
    <Stack.Screen name="AddPayoutMethod" component={AddPayoutMethodScreen} />
  </>
);
