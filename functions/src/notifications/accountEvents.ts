import { isDeepStrictEqual } from 'node:util';
import type { Expert, WalletTxn } from '@gwiji/domain';
import type { DocumentChange, NotificationEvent } from './notifications';

export function findVerificationEvent({
  before,
  after,
  committedAt,
}: DocumentChange<Expert>): NotificationEvent | null {
  const { id, status, inPersonCheck } = after;
  if (status !== 'inPerson' && status !== 'verified' && status !== 'rejected') return null;
  if (status === before?.status && isDeepStrictEqual(inPersonCheck, before.inPersonCheck)) return null;
  return {
    type: 'verificationResult',
    key: `${id}_${status}_${committedAt.getTime()}`,
    expertId: id,
    refId: id,
    occurredAt: committedAt,
    formatText: (texts) => texts.verificationResult[status],
  };
}

export function findWithdrawalEvent({
  before,
  after: row,
}: DocumentChange<WalletTxn>): NotificationEvent | null {
  const { id, expertId, state, settledAt } = row;
  if (row.type !== 'withdrawal' || state === 'pending' || state === before?.state || !settledAt) return null;
  return {
    type: 'withdrawalResult',
    key: `${id}_${state}`,
    expertId,
    refId: id,
    occurredAt: settledAt,
    formatText: (texts) => texts.withdrawalResult[state](row),
  };
}
