import type { Expert } from '@gwiji/domain';
import { createContext, useEffect, useLayoutEffect, useState } from 'react';
import { Session } from '../../lib/session';
import { preloadInboxLists, preloadOtherTabLists } from '../../lib/storedLists';
import { useRequiredContext } from '../common/useRequiredContext';
import { useRuntime } from './useRuntime';

export const SessionContext = createContext<Session | null>(null);
export const ExpertContext = createContext<Expert | null>(null);

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}

/** Returns the live profile of the signed-in expert. */
export function useExpert(): Expert {
  return useRequiredContext(ExpertContext, 'ExpertContext');
}

/** Creates the session of `expertId` and runs its background work while the caller is mounted. */
export function useStartedSession(expertId: string): Session {
  const runtime = useRuntime();
  const [session] = useState(() => new Session(runtime, expertId));
  // SQLite answers in order. A layout effect asks before the child that loads the profile, and an effect after it.
  useLayoutEffect(() => preloadInboxLists(session), [session]);
  useEffect(() => session.startSync(), [session]);
  useEffect(() => preloadOtherTabLists(session), [session]);
  return session;
}
