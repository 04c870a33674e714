import { useCallback, useEffect, useRef } from 'react';
import type { FlatList } from 'react-native';
import type { ChatRow } from '../../lib/chat/chatRows';

/** Scrolls the inverted list of `rows` to a message that was just queued, or to a loaded one on request. */
export function useMessageScrolling(rows: ChatRow[]) {
  const listRef = useRef<Pick<FlatList, 'scrollToIndex' | 'scrollToOffset'>>(null);
  // `scrollToMessage` reads the rows through a ref, so it stays the same prop for memoised rows.
  const rowsRef = useRef(rows);
  useEffect(() => {
    rowsRef.current = rows;
  }, [rows]);

  const newestQueuedId = rows[0]?.outboxEntry?.id;
  useEffect(() => {
    if (newestQueuedId) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newestQueuedId]);

  const scrollToMessage = useCallback((messageId: string) => {
    const index = rowsRef.current.findIndex(({ id }) => id === messageId);
    if (index !== -1) listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
  }, []);

  /** The list knows no offset for a row that it has not rendered yet. */
  function scrollNearIndex({ index, averageItemLength }: { index: number; averageItemLength: number }): void {
    listRef.current?.scrollToOffset({ offset: index * averageItemLength });
  }

  return { listRef, scrollToMessage, scrollNearIndex };
}
