import { useEffect, useState } from 'react';
import { fetchRefundableTzs } from '../../lib/api/wallet';
import { useIsOnline } from '../app/useRuntime';
import { useSession } from '../app/useSession';

/** Returns the part of `availableTzs` that a refund can still take back. */
export function useRefundableAmount(availableTzs: number): number | 'loading' | 'unknown' {
  const { firebase, expertId } = useSession();
  const isOnline = useIsOnline();
  const [refundableTzs, setRefundableTzs] = useState<number | 'loading' | 'unknown'>('loading');

  // A server sum has no listener, so it is fetched again after each balance change and reconnection.
  useEffect(() => {
    let isCurrent = true;
    void fetchRefundableTzs(firebase, expertId)
      .then(
        (amountTzs) => Math.min(amountTzs, availableTzs),
        () => 'unknown' as const,
      )
      .then((result) => isCurrent && setRefundableTzs(result));
    return () => {
      isCurrent = false;
    };
  }, [firebase, expertId, availableTzs, isOnline]);

  return refundableTzs;
}
