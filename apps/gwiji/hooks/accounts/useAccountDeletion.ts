import type { DeletionStatus } from '@gwiji/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { callFunction } from '../../lib/api/callables';
import { useIsOnline } from '../app/useRuntime';
import { useSession } from '../app/useSession';
import { useAsyncAction } from '../common/useAsyncAction';
import type { LoadState } from '../common/useLiveList';

/** `status` is read again on focus, on reconnection and after a refused deletion. It is never cached. */
export function useAccountDeletion() {
  const { firebase } = useSession();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [status, setStatus] = useState<DeletionStatus | null>(null);
  const [isDeleted, setIsDeleted] = useState(false);

  const loading = useAsyncAction(async () =>
    setStatus(await callFunction(firebase, 'getDeletionStatus', {})),
  );
  const loadStatus = useEffectEvent(loading.runAction);
  useEffect(() => {
    if (isFocused && isOnline) void loadStatus();
  }, [isFocused, isOnline]);

  const deletion = useAsyncAction((expectedForfeitedTzs: number) =>
    callFunction(firebase, 'deleteAccount', { expectedForfeitedTzs }),
  );

  async function deleteAccount(expectedForfeitedTzs: number): Promise<void> {
    if (await deletion.runAction(expectedForfeitedTzs)) setIsDeleted(true);
    else await loading.runAction();
  }

  const loadState: LoadState = {
    errorCode: isOnline ? (loading.error?.errorCode ?? null) : 'unreachable',
    retryNow: () => void loading.runAction(),
  };
  return { status, loadState, isDeleted, deletion, deleteAccount };
}
