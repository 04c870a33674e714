import type { ChatPath } from '@gwiji/domain';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GiftedChat, type IMessage } from 'react-native-gifted-chat';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { GAP, GUTTER } from '../../constants/theme';
import { useChatRows } from '../../hooks/chat/useChatRows';
import type { ChatRow } from '../../lib/chat/chatRows';
import { LoadPlaceholder, NextPageIndicator } from '../common/LoadPlaceholder';
import { MessageRow } from './MessageRow';

interface ListMessage extends IMessage {
  row: ChatRow;
}

const renderNothing = () => null;
const renderMessage = ({ currentMessage }: { currentMessage: ListMessage }) => (
  <MessageRow {...currentMessage.row} />
);

function MessageList({ chatPath }: { chatPath: ChatPath }) {
  const { messages, rows } = useChatRows(chatPath);
  const listMessages = useMemo(
    () =>
      rows.map((row) => ({
        _id: row.id,
        text: row.body,
        createdAt: row.time,
        user: { _id: row.senderId },
        row,
      })),
    [rows],
  );

  if (!messages.items && rows.length === 0) {
    return (
      <View style={styles.placeholder}>
        <LoadPlaceholder loadState={messages} />
      </View>
    );
  }

  return (
    <GiftedChat<ListMessage>
      messages={listMessages}
      renderMessage={renderMessage}
      // The library splits days in the device's time zone; MessageRow draws the East Africa day instead.
      renderDay={renderNothing}
      isDayAnimationEnabled={false}
      // The composer is outside the library, so a keystroke does not render the list.
      renderInputToolbar={renderNothing}
      renderFooter={renderNothing}
      disableKeyboardProvider
      keyboardAvoidingViewProps={{ enabled: false }}
      listProps={{
        onEndReached: messages.hasMore ? messages.loadMore : undefined,
        onEndReachedThreshold: 0.5,
        ListFooterComponent: <NextPageIndicator isLoading={messages.isLoadingMore} />,
        contentContainerStyle: styles.listContent,
      }}
    />
  );
}

/** The messages of a chat above `footer`. It must be a direct child of ScreenFrame, to measure the keyboard overlap. */
export function ChatView({ chatPath, footer }: { chatPath: ChatPath; footer: ReactNode }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <MessageList chatPath={chatPath} />
      {footer}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  placeholder: { flex: 1, padding: GUTTER, overflow: 'hidden' },
  listContent: { paddingHorizontal: GUTTER, paddingVertical: GAP },
});
