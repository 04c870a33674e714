import { SECOND_MS, type ChatPath } from '@gwiji/domain';
import { useRef } from 'react';
import { saveTypingStatus } from '../../lib/api/typing';
import { logFailure } from '../../lib/errors';
import { useIsOnline } from '../app/useRuntime';
import { useSession } from '../app/useSession';

const TYPING_WRITE_INTERVAL_MS = 3 * SECOND_MS;

/** Returns a function to call at each keystroke. It writes at most one typing status per interval. */
export function useTypingReport(chatPath: ChatPath): () => void {
  const { firebase, expertId } = useSession();
  const isOnline = useIsOnline();
  const lastWriteMsRef = useRef(-Infinity);

  return () => {
    if (!isOnline || performance.now() - lastWriteMsRef.current < TYPING_WRITE_INTERVAL_MS) return;
    lastWriteMsRef.current = performance.now();
    saveTypingStatus(firebase, chatPath, expertId).catch(logFailure('Saving the typing status'));
  };
}
