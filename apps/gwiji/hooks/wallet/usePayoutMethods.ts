import type { PayoutMethod } from '@gwiji/domain';
import { callFunction } from '../../lib/api/callables';
import { getPayoutMethodsSource } from '../../lib/api/wallet';
import { sortPayoutMethods } from '../../lib/wallet/payoutMethodOrder';
import { useSession } from '../app/useSession';
import { useAsyncAction } from '../common/useAsyncAction';
import { useLiveList, type ListResult } from '../common/useLiveList';

/** The last used method is first. */
export function usePayoutMethods(): ListResult<PayoutMethod> {
  const { firebase, expertId } = useSession();
  const list = useLiveList(getPayoutMethodsSource(firebase, expertId));
  return { ...list, items: list.items && sortPayoutMethods(list.items) };
}

/** Each action calls `onDone` when it has succeeded. */
export function usePayoutMethodActions(payoutMethodId: string, onDone: () => void) {
  const { firebase } = useSession();
  const renaming = useAsyncAction(async (label: string) => {
    await callFunction(firebase, 'renamePayoutMethod', { payoutMethodId, label });
    onDone();
  });
  const deleting = useAsyncAction(async () => {
    await callFunction(firebase, 'deletePayoutMethod', { payoutMethodId });
    onDone();
  });
  return { renaming, deleting };
}
