import { linkPartnerRequestSchema, parseOrThrow } from '@gwiji/domain';
import { callFunction } from '../../lib/api/callables';
import { useSession } from '../app/useSession';
import { useAsyncAction } from '../common/useAsyncAction';

export function useLinkPartner() {
  const { firebase } = useSession();
  return useAsyncAction((partnerId: string) =>
    callFunction(firebase, 'linkPartner', parseOrThrow(linkPartnerRequestSchema, { partnerId })),
  );
}

export function useUnlinkPartner() {
  const { firebase } = useSession();
  return useAsyncAction(() => callFunction(firebase, 'unlinkPartner', {}));
}
