import { DomainError, MAX_SAVED_REPLY_COUNT, messageBodySchema, parseOrThrow } from '@gwiji/domain';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { deleteSavedReply, getSavedRepliesSource, storeSavedReply } from '../../lib/api/savedReplies';
import { useSession } from '../app/useSession';
import { useAsyncAction } from '../common/useAsyncAction';
import { useLiveList } from '../common/useLiveList';

/** Returns the saved replies in alphabetical order. */
export function useSavedReplies() {
  const { firebase, expertId } = useSession();
  const { items, ...loadState } = useLiveList(getSavedRepliesSource(firebase, expertId));
  return {
    ...loadState,
    items: items && [...items].sort((first, second) => first.body.localeCompare(second.body)),
    isFull: (items?.length ?? 0) >= MAX_SAVED_REPLY_COUNT,
  };
}

/** Edits the saved reply `replyId`, or creates one when it is omitted. */
export function useSavedReplyEditor({ replyId, initialBody }: { replyId?: string; initialBody: string }) {
  const { firebase, expertId } = useSession();
  const { isFull } = useSavedReplies();
  // A retry after a lost acknowledgement writes the same document.
  const [id] = useState(() => replyId ?? randomUUID());
  const [body, setBody] = useState(initialBody);
  const [isFinished, setIsFinished] = useState(false);

  const saving = useAsyncAction(async () => {
    if (!replyId && isFull) {
      throw new DomainError('savedReplyLimitReached', `Expert has ${MAX_SAVED_REPLY_COUNT} saved replies.`);
    }
    await storeSavedReply(firebase, { id, expertId, body: parseOrThrow(messageBodySchema, body) });
    setIsFinished(true);
  });

  const deletion = useAsyncAction(async () => {
    await deleteSavedReply(firebase, id);
    setIsFinished(true);
  });

  return { body, setBody, isDirty: body !== initialBody, isFinished, saving, deletion };
}
