import { useEffect, useState } from 'react';
import { useSession } from '../app/useSession';

/** Returns when the server last supplied data, as of the caller's mount. */
export function useLastUpdateTime(): Date | null {
  const { queryCache } = useSession();
  const [lastUpdateTime, setLastUpdateTime] = useState<Date | null>(null);
  useEffect(() => void queryCache.getLastUpdateTime().then(setLastUpdateTime), [queryCache]);
  return lastUpdateTime;
}
