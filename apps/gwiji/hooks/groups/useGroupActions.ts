import type { UpdateGroupRequest } from '@gwiji/domain';
import { callFunction } from '../../lib/api/callables';
import { playHapticFeedback } from '../../lib/haptics';
import { useSession } from '../app/useSession';
import { useAsyncAction } from '../common/useAsyncAction';

export function useUpdateGroup(groupId: string) {
  const { firebase } = useSession();
  return useAsyncAction((changes: Omit<UpdateGroupRequest, 'groupId'>) =>
    callFunction(firebase, 'updateGroup', { groupId, ...changes }),
  );
}

export function useArchiveGroup(groupId: string) {
  const { firebase } = useSession();
  return useAsyncAction(async () => {
    await callFunction(firebase, 'archiveGroup', { groupId });
    playHapticFeedback('success');
  });
}

export function useRemoveMember(membershipId: string) {
  const { firebase } = useSession();
  return useAsyncAction(async () => {
    await callFunction(firebase, 'removeMember', { membershipId });
    playHapticFeedback('success');
  });
}

export function useDeleteMessage(groupId: string, messageId: string) {
  const { firebase } = useSession();
  return useAsyncAction(() => callFunction(firebase, 'deleteMessage', { groupId, messageId }));
}
