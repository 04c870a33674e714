import type { WalletTxn, WalletTxnType } from '@gwiji/domain';
import { useEffect, useState } from 'react';
import { getWalletTxnSource, getWalletTxnsSource } from '../../lib/api/wallet';
import { useSession } from '../app/useSession';
import { useLiveDocument, useLiveList, type ListResult, type LoadState } from '../common/useLiveList';

/** Returns every row of the unfiltered history that the device holds, and keeps that copy current. */
function useStoredTxns(): WalletTxn[] {
  const { firebase, expertId, queryCache } = useSession();
  const { items: visibleTxns } = useLiveList(getWalletTxnsSource(firebase, expertId));
  const [storedTxns, setStoredTxns] = useState<WalletTxn[] | null>(null);
  useEffect(() => {
    void queryCache.getStoredItems(getWalletTxnsSource(firebase, expertId)).then(setStoredTxns);
  }, [firebase, expertId, queryCache, visibleTxns]);
  return storedTxns ?? [];
}

/** Until the server answers, a filter also shows the matching rows of the stored history, so it works offline. */
export function useWalletTxns(type?: WalletTxnType): ListResult<WalletTxn> {
  const { firebase, expertId } = useSession();
  const list = useLiveList(getWalletTxnsSource(firebase, expertId, type));
  const matchingTxns = useStoredTxns().filter((txn) => txn.type === type);
  if (list.isLive || matchingTxns.length === 0) return list;

  const olderTxns = (list.items ?? []).filter(({ id }) => !matchingTxns.some((txn) => txn.id === id));
  return { ...list, items: [...matchingTxns, ...olderTxns] };
}

/** Follows one row. Until the server answers, it comes from the history list with the filter `listedType`. */
export function useWalletTxn(
  txnId: string,
  listedType?: WalletTxnType,
): { txn: WalletTxn | null; loadState: LoadState } {
  const { document, isLive, ...loadState } = useLiveDocument(
    getWalletTxnSource(useSession().firebase, txnId),
  );
  const listedTxn = useWalletTxns(listedType).items?.find(({ id }) => id === txnId);
  return { txn: (isLive ? document : (listedTxn ?? document)) ?? null, loadState };
}
