import type { PushMessage } from '@gwiji/domain';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { StackRoutes } from '../../navigation/routes';
import { useServices } from '../app/useRuntime';
import { useExpert } from '../app/useSession';

type StackRoute = {
  [Name in keyof StackRoutes]: { name: Name; params?: StackRoutes[Name] };
}[keyof StackRoutes];

function getTargetRoute({ type, refId }: PushMessage): StackRoute {
  switch (type) {
    case 'newQuestion':
    case 'threadMessage':
    case 'questionReminder':
      return { name: 'Thread', params: { threadId: refId } };
    // CallWatcher shows a ringing call above any route.
    case 'incomingCall':
    case 'newBooking':
    case 'callReminder':
      return { name: 'UpcomingCalls' };
    case 'missedCall':
      return { name: 'CallSummary', params: { callId: refId } };
    case 'joinRequest':
    case 'joinRequestReminder':
      return { name: 'Group', params: { groupId: refId, tab: 'requests' } };
    case 'newMember':
      return { name: 'Group', params: { groupId: refId, tab: 'members' } };
    case 'groupMessage':
      return { name: 'Group', params: { groupId: refId, tab: 'chat' } };
    case 'withdrawalResult':
      return { name: 'Receipt', params: { txnId: refId } };
    case 'verificationResult':
      return { name: 'Verification' };
  }
}

/** Opens the screen of each tapped notification above the current one, which keeps its state. */
export function useNotificationRouting(): void {
  const { pushService } = useServices();
  const navigation = useNavigation();
  const { id: expertId, verifiedAt } = useExpert();
  const [targetRoute, setTargetRoute] = useState<StackRoute | null>(null);
  // After a cold start the cached profile may predate the approval that adds the work screens.
  const hasTargetScreen = verifiedAt !== null || targetRoute?.name === 'Verification';

  useEffect(
    () =>
      pushService.onOpen((message) => {
        if (message.expertId === expertId) setTargetRoute(getTargetRoute(message));
      }),
    [pushService, expertId],
  );

  useEffect(() => {
    if (targetRoute && hasTargetScreen)
      navigation.dispatch(CommonActions.navigate(targetRoute.name, targetRoute.params));
  }, [navigation, targetRoute, hasTargetScreen]);
}
