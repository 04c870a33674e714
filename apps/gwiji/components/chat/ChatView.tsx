import type { Message } from '@gwiji/domain';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSession } from '../../hooks/app/useSession';
import { useIsScreenVisible } from '../../hooks/common/useModalLayers';
import type { ChatRow } from '../../lib/chat/chatRows';
import type { ChatOptions } from './chatOptions';
import { MessageActionSheet, type MessageAction } from './MessageActionSheet';
import { MessageList } from './MessageList';

interface ChatViewProps extends ChatOptions {
  footer: ReactNode;
  /** Set when `footer` is not a Composer, so no reply is offered. */
  isReadOnly?: boolean;
  /** Adds long-press actions to a message that the server has. */
  getExtraActions?(message: Message): MessageAction[];
}

/** The messages of a chat above `footer`. It must be a direct child of ScreenFrame, to measure the keyboard overlap. */
export function ChatView({ footer, isReadOnly = false, getExtraActions, ...options }: ChatViewProps) {
  const { voicePlayer } = useSession();
  const [selectedRow, setSelectedRow] = useState<ChatRow | null>(null);
  const isScreenVisible = useIsScreenVisible();
  useEffect(() => {
    if (isScreenVisible) return () => voicePlayer.stopPlayback();
  }, [isScreenVisible, voicePlayer]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <MessageList {...options} onSelectRow={setSelectedRow} />
      {footer}
      {selectedRow && (
        <MessageActionSheet
          chatPath={options.chatPath}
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
