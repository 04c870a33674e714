import { getNotificationTag } from '@gwiji/domain';
import { NavigationContainerRefContext, type Route } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { logFailure } from '../../lib/errors';
import type { StackRoutes } from '../../navigation/routes';
import { useServices } from '../app/useRuntime';
import { useSession } from '../app/useSession';
import { useIsAppActive } from '../common/useIsAppActive';

/** Returns the tag of the notifications about the chat that `route` shows. */
function getChatTag(route: Route<string> | undefined): string | null {
  if (route?.name === 'Thread') {
    const { threadId } = route.params as StackRoutes['Thread'];
    return getNotificationTag({ type: 'threadMessage', refId: threadId });
  }
  if (route?.name === 'Group') {
    const { groupId, tab = 'chat' } = route.params as StackRoutes['Group'];
    if (tab === 'chat') return getNotificationTag({ type: 'groupMessage', refId: groupId });
  }
  return null;
}

/** Suppresses new notifications about the chat on screen and dismisses the displayed ones. */
export function useOpenChatFilter(): void {
  const { pushService } = useServices();
  const { expertId } = useSession();
  const isAppActive = useIsAppActive();
  const navigation = useContext(NavigationContainerRefContext);

  useEffect(
    () =>
      pushService.onMessage(
        (message) =>
          message.expertId === expertId &&
          getNotificationTag(message) !== getChatTag(navigation?.getCurrentRoute()),
      ),
    [pushService, navigation, expertId],
  );

  useEffect(() => {
    if (!isAppActive) return;
    function dismissOpenChat(): void {
      const chatTag = getChatTag(navigation?.getCurrentRoute());
      if (!chatTag) return;
      pushService
        .dismissMessages((message) => getNotificationTag(message) === chatTag)
        .catch(logFailure('Dismissing notifications'));
    }
    dismissOpenChat();
    return navigation?.addListener('state', dismissOpenChat);
  }, [pushService, navigation, isAppActive]);
}
