import { MINUTE_MS, summarizeEarnings, type EarningsPeriod } from '@gwiji/domain';
import { useMemo } from 'react';
import { getEarningsTotalsSource } from '../../lib/api/wallet';
import { useSession } from '../app/useSession';
import { useServerTime } from '../common/useCurrentTime';
import { useLiveList } from '../common/useLiveList';

/** Every period comes from the same monthly documents, so changing `period` reads nothing. */
export function useEarnings(period: EarningsPeriod) {
  const { firebase, expertId } = useSession();
  const { items, ...loadState } = useLiveList(getEarningsTotalsSource(firebase, expertId));
  const now = useServerTime(MINUTE_MS);
  const summary = useMemo(() => items && summarizeEarnings(items, period, now), [items, period, now]);
  return { summary, loadState };
}
