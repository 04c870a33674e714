import { MAX_MESSAGE_LENGTH, messageBodySchema, type ChatPath } from '@gwiji/domain';
import { useState } from 'react';
import { playHapticFeedback } from '../../lib/haptics';
import { useSession } from '../app/useSession';
import { useAsyncAction } from '../common/useAsyncAction';

export function useComposer(chatPath: ChatPath) {
  const { outbox } = useSession();
  const [text, setText] = useState('');

  const sending = useAsyncAction(async () => {
    await outbox.addText(chatPath, text);
    // Characters typed during the write belong to the next message.
    setText((currentText) => (currentText.startsWith(text) ? currentText.slice(text.length) : currentText));
    playHapticFeedback('tap');
  });

  return {
    text,
    setText,
    canSend: messageBodySchema.safeParse(text).success,
    error: text.trim().length > MAX_MESSAGE_LENGTH ? ('messageTooLong' as const) : sending.error,
    sendText: sending.runAction,
  };
}
