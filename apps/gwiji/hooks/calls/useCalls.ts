import { getCallSource, getFinishedCallsSource, getUpcomingCallsSource } from '../../lib/api/calls';
import { useSession } from '../app/useSession';
import { useLiveDocument, useLiveList } from '../common/useLiveList';

/** Returns the scheduled, ringing and live calls, earliest first. All callers share one listener. */
export function useUpcomingCalls() {
  const { firebase, expertId } = useSession();
  return useLiveList(getUpcomingCallsSource(firebase, expertId));
}

export function useFinishedCalls(extent: 'recent' | 'all') {
  const { firebase, expertId } = useSession();
  return useLiveList(getFinishedCallsSource(firebase, expertId, extent));
}

export function useCall(callId: string) {
  return useLiveDocument(getCallSource(useSession().firebase, callId));
}
