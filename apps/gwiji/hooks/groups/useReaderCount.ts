import { SECOND_MS, type ChatPath, type DomainError, type Message } from '@gwiji/domain';
import { useEffect, useState } from 'react';
import { countMessageReaders } from '../../lib/api/groups';
import { toDomainError } from '../../lib/errors';
import { useSession } from '../app/useSession';
import { useIsAppActive } from '../common/useIsAppActive';
import { useIsScreenVisible } from '../common/useModalLayers';

/** A count has no listener, and listening to the cursors would cost one read per member. */
const REFRESH_INTERVAL_MS = 10 * SECOND_MS;

/** `readerCount` is null until the server has answered. */
export function useReaderCount(chatPath: ChatPath, message: Message) {
  const { firebase } = useSession();
  const isAppActive = useIsAppActive();
  const isScreenVisible = useIsScreenVisible();
  const [readerCount, setReaderCount] = useState<number | null>(null);
  const [error, setError] = useState<DomainError | null>(null);

  useEffect(() => {
    if (!isAppActive || !isScreenVisible) return;
    const refreshCount = () =>
      countMessageReaders(firebase, chatPath, message).then(setReaderCount, (thrownError: unknown) =>
        setError(toDomainError(thrownError)),
      );
    void refreshCount();
    const timer = setInterval(refreshCount, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [firebase, chatPath, message, isAppActive, isScreenVisible]);

  return { readerCount, error };
}
