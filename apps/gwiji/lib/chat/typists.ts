import { TYPING_TIMEOUT_MS, type TypingStatus } from '@gwiji/domain';
import type { ListSource } from '../cache/listSource';
import { LivePage } from '../cache/livePage';

/**
 * Reports the statuses, except that of `userId`, that changed in the last `TYPING_TIMEOUT_MS`.
 * A status is timed from its arrival, because the phone's clock may be wrong. The age of the statuses in
 * the first result is unknown, so they are ignored; whoever is still typing writes again within the timeout.
 */
export function watchTypists(
  source: ListSource<TypingStatus>,
  userId: string,
  onChange: (typists: TypingStatus[]) => void,
): () => void {
  const typists = new Map<string, { status: TypingStatus; timer: ReturnType<typeof setTimeout> }>();
  let newestTypedAtMs: number | undefined;

  const publishTypists = () => onChange([...typists.values()].map(({ status }) => status));

  function addTypist(status: TypingStatus): void {
    clearTimeout(typists.get(status.id)?.timer);
    const timer = setTimeout(() => {
      typists.delete(status.id);
      publishTypists();
    }, TYPING_TIMEOUT_MS);
    typists.set(status.id, { status, timer });
    publishTypists();
  }

  const page = new LivePage(source, { after: null, through: null }, () => {
    if (!page.items) return;
    const statuses = page.items.filter(({ id }) => id !== userId);
    statuses.filter(({ typedAt }) => typedAt.getTime() > (newestTypedAtMs ?? Infinity)).forEach(addTypist);
    newestTypedAtMs = Math.max(newestTypedAtMs ?? 0, ...statuses.map(({ typedAt }) => typedAt.getTime()));
  });
  page.attachListener();

  return () => {
    page.detachListener();
    for (const { timer } of typists.values()) clearTimeout(timer);
    onChange([]);
  };
}
