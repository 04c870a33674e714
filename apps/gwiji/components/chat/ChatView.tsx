import type { Message } from '@gwiji/domain';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSession } from '../../hooks/app/useSession';
import { useEndedChatDraft } from '../../hooks/chat/useChatDraft';
import { useIsScreenVisible } from '../../hooks/common/useModalLayers';
import type { ChatRow } from '../../lib/chat/chatRows';
import type { ChatOptions } from './chatOptions';
import { MessageActionSheet, type MessageAction } from './MessageActionSheet';
import { MessageList } from './MessageList';

interface ChatViewProps extends ChatOptions {
  footer: ReactNode;
  /** Adds long-press actions to a message that the server has. */
  getExtraActions?(message: Message): MessageAction[];
}

/** The messages of a chat above `footer`. It must be a direct child of ScreenFrame, to measure the keyboard overlap. */
export function ChatView({ footer, getExtraActions, ...options }: ChatViewProps) {
  const { chatPath, isReadOnly = false } = options;
  const { voicePlayer } = useSession();
  const [selectedRow, setSelectedRow] = useState<ChatRow | null>(null);
  const isScreenVisible = useIsScreenVisible();
  useEndedChatDraft(chatPath, isReadOnly);
  useEffect(() => {
    if (isScreenVisible) return () => voicePlayer.stopPlayback();
  }, [isScreenVisible, voicePlayer]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <MessageList {...options} onSelectRow={setSelectedRow} />
      {footer}
      {selectedRow && (
        <MessageActionSheet
          chatPath={chatPath}
          row={selectedRow}
          isReadOnly={isReadOnly}
          extraActions={(selectedRow.message && getExtraActions?.(selectedRow.message)) ?? []}
          onDismiss={() => setSelectedRow(null)}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
