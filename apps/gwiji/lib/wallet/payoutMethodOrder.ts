import type { PayoutMethod } from '@gwiji/domain';

/** Sorts the last used method first. Methods that were never used follow, newest first. */
export function sortPayoutMethods(methods: PayoutMethod[]): PayoutMethod[] {
  const getLastUseMs = ({ lastUsedAt }: PayoutMethod) => lastUsedAt?.getTime() ?? 0;
  return [...methods].sort(
    (first, second) =>
      getLastUseMs(second) - getLastUseMs(first) || second.createdAt.getTime() - first.createdAt.getTime(),
  );
}
