import { decodeDocument } from '@gwiji/domain';
import {
  onDocumentUpdated,
  onDocumentWritten,
  type Change,
  type DocumentSnapshot,
  type FirestoreEvent,
} from 'firebase-functions/firestore';
import type { ServerServices } from '../services/serverServices';
import { findVerificationEvent, findWithdrawalEvent } from './accountEvents';
import { findCallEvent } from './callEvents';
import { findGroupEvent, findThreadEvent } from './chatEvents';
import { handleChange, type FindEvent } from './handleChange';
import { findMembershipEvent } from './membershipEvents';
import { releasePushToken } from './releasePushToken';

function decodeSnapshot<T>(snapshot: DocumentSnapshot | undefined): T | undefined {
  const fields = snapshot?.data();
  return snapshot && fields && decodeDocument<T>(snapshot.id, fields);
}

/** Triggers run after the commit, so a failed notification cannot fail the payment that caused it. */
export function createNotificationFunctions(services: ServerServices) {
  function getOptions(collectionName: string) {
    return {
      ...services.getFunctionOptions(['PUSH_SECRET']),
      document: `${collectionName}/{id}`,
      retry: true,
    };
  }

  function createHandler<T>(findEvent: FindEvent<T>) {
    return async ({ data, time }: FirestoreEvent<Change<DocumentSnapshot> | undefined>) => {
      const before = decodeSnapshot<T>(data?.before);
      const after = decodeSnapshot<T>(data?.after);
      if (after) await handleChange(services, findEvent, { before, after, committedAt: new Date(time) });
    };
  }

  return {
    notifyOnThreadWrite: onDocumentWritten(getOptions('threads'), createHandler(findThreadEvent)),
    notifyOnCallWrite: onDocumentWritten(getOptions('calls'), createHandler(findCallEvent)),
    notifyOnMembershipWrite: onDocumentWritten(getOptions('memberships'), createHandler(findMembershipEvent)),
    notifyOnGroupUpdate: onDocumentUpdated(getOptions('groups'), createHandler(findGroupEvent)),
    notifyOnExpertUpdate: onDocumentUpdated(getOptions('experts'), createHandler(findVerificationEvent)),
    notifyOnWalletTxnUpdate: onDocumentUpdated(getOptions('walletTxns'), createHandler(findWithdrawalEvent)),
    releaseTokenOnExpertUpdate: onDocumentUpdated(
      { ...services.getFunctionOptions(), document: 'experts/{expertId}', retry: true },
      async ({ data, params }) => {
        const pushToken: string | null | undefined = data?.after.get('pushToken');
        if (pushToken && pushToken !== data?.before.get('pushToken'))
          await releasePushToken(services, params.expertId, pushToken);
      },
    ),
  };
}
