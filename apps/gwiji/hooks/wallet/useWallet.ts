import type { Wallet } from '@gwiji/domain';
import { getWalletSource, getWalletTxnsSource } from '../../lib/api/wallet';
import { useSession } from '../app/useSession';
import { useLiveDocument, useLiveList } from '../common/useLiveList';

/** Returns null while the balance is unknown. The document exists from the first payment on. */
export function useWallet(): Wallet | null {
  const { firebase, expertId } = useSession();
  const { document } = useLiveDocument(getWalletSource(firebase, expertId));
  if (document === undefined) return null;
  return document ?? { id: expertId, balanceTzs: 0, pendingTzs: 0 };
}

export function useWalletTxns() {
  const { firebase, expertId } = useSession();
  return useLiveList(getWalletTxnsSource(firebase, expertId));
}
