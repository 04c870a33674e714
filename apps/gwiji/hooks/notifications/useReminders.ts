import type { PushMessage } from '@gwiji/domain';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { getUrgentJoinRequestsSource } from '../../lib/api/memberships';
import { logFailure } from '../../lib/errors';
import { planReminders } from '../../lib/notifications/reminders';
import { usePreference, useServices } from '../app/useRuntime';
import { useExpert } from '../app/useSession';
import { useUpcomingCalls } from '../calls/useCalls';
import { useLiveList } from '../common/useLiveList';
import { useWaitingThreads } from '../inbox/useThreadLists';

/** Keeps the scheduled reminders equal to the open work, and dismisses those of a call that has started or ended. */
export function useReminders(): void {
  const { t } = useTranslation();
  const { firebase, pushService } = useServices();
  const expert = useExpert();
  const [clockOffsetMs] = usePreference('clockOffsetMs');
  const { items: calls, isLive: areCallsLive } = useUpcomingCalls();
  const { items: questions } = useWaitingThreads();
  const { items: joinRequests } = useLiveList(getUrgentJoinRequestsSource(firebase, expert.id));

  useEffect(() => {
    // Planning from an unknown list would cancel its reminders.
    if (!calls || !questions || !joinRequests) return;
    const clock = { deviceNow: new Date(), clockOffsetMs };
    pushService
      .setReminders(planReminders(expert, { calls, questions, joinRequests }, clock, t))
      .catch(logFailure('Scheduling reminders'));
  }, [pushService, expert, calls, questions, joinRequests, clockOffsetMs, t]);

  useEffect(() => {
    if (!calls || !areCallsLive) return;
    const isObsolete = ({ type, refId }: PushMessage) =>
      (type === 'callReminder' || type === 'incomingCall') &&
      !calls.some(({ id, state }) => id === refId && state !== 'live');
    pushService.dismissMessages(isObsolete).catch(logFailure('Dismissing call notifications'));
  }, [pushService, calls, areCallsLive]);
}
