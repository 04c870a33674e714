import {
  addMilliseconds,
  callSignalSchema,
  SECOND_MS,
  SIGNAL_LIFETIME_MS,
  type CallSignal,
  type LiveCall,
} from '@gwiji/domain';
import { addDoc, collection, query, serverTimestamp, where, type Query } from 'firebase/firestore';
import type { CallSignalling } from '../../services/callMedia';
import type { FirebaseConnection } from '../../services/firebaseConnection';
import { LivePage } from '../cache/livePage';
import { logFailure } from '../errors';
import { callFunction } from './callables';
import { createPagedSource } from './sources';

const RECENT_SIGNAL_COUNT = 40;
const ICE_SERVERS_TIMEOUT_MS = 10 * SECOND_MS;

interface StoredSignal {
  id: string;
  payload: string;
  sentAt: Date;
}

/** The other party's app wrote `payload`, so it may be malformed or of a newer version. */
function parseSignal(payload: string): CallSignal | null {
  try {
    return callSignalSchema.parse(JSON.parse(payload));
  } catch {
    return null;
  }
}

function subscribeToSignals(baseQuery: Query, listener: (signal: CallSignal) => void): () => void {
  const source = createPagedSource<StoredSignal>({
    key: 'signals',
    baseQuery,
    orderField: 'sentAt',
    direction: 'desc',
    pageSize: RECENT_SIGNAL_COUNT,
  });
  const reportedIds = new Set<string>();
  const page: LivePage<StoredSignal> = new LivePage(source, { after: null, through: null }, () => {
    const newSignals = (page.items ?? []).filter(({ id }) => !reportedIds.has(id));
    for (const { id, payload } of newSignals.reverse()) {
      reportedIds.add(id);
      const signal = parseSignal(payload);
      if (signal) listener(signal);
    }
  });
  page.attachListener();
  return () => page.detachListener();
}

/** Exchanges signals between `userId` and the other party of `call`. */
export function createCallSignalling(
  firebase: FirebaseConnection,
  userId: string,
  call: LiveCall,
): CallSignalling {
  const signals = collection(firebase.firestore, 'calls', call.id, 'signals');
  const otherUserId = userId === call.expertId ? call.studentId : call.expertId;

  return {
    async getIceServers() {
      const response = await callFunction(
        firebase,
        'getIceServers',
        { callId: call.id },
        ICE_SERVERS_TIMEOUT_MS,
      );
      return response.iceServers;
    },
    sendSignal(signal) {
      addDoc(signals, {
        senderId: userId,
        payload: JSON.stringify(signal),
        sentAt: serverTimestamp(),
        expiresAt: addMilliseconds(call.serverStartAt, SIGNAL_LIFETIME_MS),
      }).catch(logFailure(`Sending signal ${signal.message.type}`));
    },
    subscribe: (listener) =>
      subscribeToSignals(query(signals, where('senderId', '==', otherUserId)), listener),
  };
}
