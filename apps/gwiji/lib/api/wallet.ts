import type { Wallet, WalletTxn } from '@gwiji/domain';
import { doc } from 'firebase/firestore';
import type { FirebaseConnection } from '../../services/firebaseConnection';
import { queryByExpert } from './experts';
import { createDocumentSource, createPagedSource } from './sources';

export function getWalletSource({ firestore }: FirebaseConnection, expertId: string) {
  return createDocumentSource<Wallet>(doc(firestore, 'wallets', expertId));
}

export function getWalletTxnsSource(firebase: FirebaseConnection, expertId: string) {
  return createPagedSource<WalletTxn>({
    key: 'walletTxns',
    baseQuery: queryByExpert(firebase, 'walletTxns', expertId),
    orderField: 'createdAt',
    direction: 'desc',
  });
}
