import type { Call } from '@gwiji/domain';
import { useState } from 'react';
import { useUpcomingCalls } from './useCalls';

export interface PresentedCall {
  callId: string;
  /** The ringing or live call; undefined once it is finished. */
  activeCall: Call | undefined;
  dismissCall(): void;
}

/** Returns the call that covers the app, from its ring or rejoin until its summary is dismissed. */
export function usePresentedCall(): PresentedCall | null {
  const { items, isLive } = useUpcomingCalls();
  const [callId, setCallId] = useState<string | null>(null);
  const [dismissedCallId, setDismissedCallId] = useState<string | null>(null);

  // The stored copy may describe a call that finished long ago.
  const activeCall = isLive ? items?.findLast(({ state }) => state !== 'scheduled') : undefined;
  if (activeCall && activeCall.id !== callId) setCallId(activeCall.id);

  if (!callId || callId === dismissedCallId) return null;
  return { callId, activeCall, dismissCall: () => setDismissedCallId(callId) };
}
