import type { Wallet } from '@gwiji/domain';
import { getWalletSource } from '../../lib/api/wallet';
import { useSession } from '../app/useSession';
import { useLiveDocument, type LoadState } from '../common/useLiveList';

/** `wallet` is null while the balance is unknown. The document exists from the first payment on. */
export function useWallet(): { wallet: Wallet | null; loadState: LoadState } {
  const { firebase, expertId } = useSession();
  const { document, ...loadState } = useLiveDocument(getWalletSource(firebase, expertId));
  if (document === undefined) return { wallet: null, loadState };
  return {
    wallet: document ?? { id: expertId, balanceTzs: 0, pendingTzs: 0 },
    loadState: { ...loadState, errorCode: null },
  };
}
