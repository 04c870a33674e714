import { createMessagePreview, type ChatPath, type MessageContent, type MessagePreview } from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../hooks/app/useSession';
import { useChatDraft } from '../../hooks/chat/useChatDraft';
import { useOutboxEntries } from '../../hooks/chat/useOutboxEntries';
import { getDraftContent, hasDraftContent } from '../../lib/chat/chatDrafts';
import { MessagePreviewText, PreviewLine } from './MessagePreviewText';

const UNSENT_STATES = {
  failed: { prefixKey: 'chat.delivery.failed', stateIcon: 'alert-circle', color: 'danger' },
  draft: { prefixKey: 'chat.draft', stateIcon: 'pencil-outline', color: 'accentText' },
  queued: { prefixKey: 'chat.delivery.queued', stateIcon: 'clock-outline', color: 'textSecondary' },
} as const;

/** The line of a list row that shows a chat's unsent content or, without any, its `lastMessage`. */
export function ChatPreviewText({
  chatPath,
  lastMessage,
}: {
  chatPath: ChatPath;
  lastMessage: MessagePreview | null;
}) {
  const { t } = useTranslation();
  const { expertId } = useSession();
  const entries = useOutboxEntries(chatPath);
  const draft = useChatDraft(chatPath);
  const failedEntry = entries.find(({ errorCode }) => errorCode);
  const queuedEntry = entries.at(-1);

  function renderUnsentContent(state: keyof typeof UNSENT_STATES, content: MessageContent) {
    const { prefixKey, ...appearance } = UNSENT_STATES[state];
    const preview = createMessagePreview({ ...content, id: '', senderId: expertId });
    return (
      <View style={styles.container}>
        <PreviewLine preview={preview} prefix={t(prefixKey)} {...appearance} />
      </View>
    );
  }

  if (failedEntry) return renderUnsentContent('failed', failedEntry.content);
  if (hasDraftContent(draft)) return renderUnsentContent('draft', getDraftContent(draft));
  if (queuedEntry) return renderUnsentContent('queued', queuedEntry.content);
  return <MessagePreviewText preview={lastMessage} />;
}

const styles = StyleSheet.create({ container: { flex: 1 } });
