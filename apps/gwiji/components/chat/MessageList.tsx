import { memo, useMemo, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GiftedChat, type IMessage } from 'react-native-gifted-chat';
import { GAP, GUTTER, MIN_TOUCH_SIZE, RADIUS } from '../../constants/theme';
import { useChatRows } from '../../hooks/chat/useChatRows';
import { useMessageScrolling } from '../../hooks/chat/useMessageScrolling';
import { createThemedStyles } from '../../hooks/common/useTheme';
import type { ChatRow } from '../../lib/chat/chatRows';
import { LoadPlaceholder, NextPageIndicator } from '../common/LoadPlaceholder';
import { StateMessage } from '../common/StateMessage';
import { ThemedIcon } from '../common/ThemedIcon';
import type { ChatOptions } from './chatOptions';
import { MessageRow } from './MessageRow';

interface ListMessage extends IMessage {
  row: ChatRow;
}

type ListRef = ComponentProps<typeof GiftedChat<ListMessage>>['messagesContainerRef'];

/** A new message moves the list only while the newest one is in view. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

const renderNothing = () => null;

export const MessageList = memo(function MessageList(
  props: ChatOptions & { onSelectRow(row: ChatRow): void },
) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { messages, rows } = useChatRows(props.chatPath);
  const { listRef, scrollToMessage, scrollNearIndex } = useMessageScrolling(rows);
  const listMessages = useMemo(
    () =>
      rows.map((row) => ({
        _id: row.id,
        text: row.content.body,
        createdAt: row.time,
        user: { _id: row.senderId },
        row,
      })),
    [rows],
  );

  if (rows.length === 0) {
    return (
      <View style={styles.placeholder}>
        {messages.items ? (
          <StateMessage
            icon="message-text-outline"
            title={t('chat.noMessages')}
            body={t(props.isReadOnly ? 'chat.endedWithoutMessages' : 'chat.noMessagesHint')}
          />
        ) : (
          <LoadPlaceholder loadState={messages} layout="messages" />
        )}
      </View>
    );
  }

  return (
    <GiftedChat<ListMessage>
      messages={listMessages}
      messagesContainerRef={listRef as ListRef}
      renderMessage={({ currentMessage }) => (
        <MessageRow {...props} row={currentMessage.row} onPressQuote={scrollToMessage} />
      )}
      // The library splits days in the device's time zone; MessageRow draws the East Africa day instead.
      renderDay={renderNothing}
      isDayAnimationEnabled={false}
      // The composer is outside the library, so a keystroke does not render the list.
      renderInputToolbar={renderNothing}
      renderFooter={renderNothing}
      disableKeyboardProvider
      keyboardAvoidingViewProps={{ enabled: false }}
      isScrollToBottomEnabled
      scrollToBottomContentStyle={styles.scrollButton}
      scrollToBottomComponent={() => (
        <ThemedIcon name="chevron-double-down" label={t('chat.scrollToNewest')} />
      )}
      listProps={{
        tabIndex: 0,
        onEndReached: messages.hasMore ? messages.loadMore : undefined,
        onEndReachedThreshold: 0.5,
        onScrollToIndexFailed: scrollNearIndex,
        maintainVisibleContentPosition: SCROLL_ANCHOR,
        ListFooterComponent: <NextPageIndicator isLoading={messages.isLoadingMore} />,
        contentContainerStyle: styles.listContent,
      }}
    />
  );
});

const useStyles = createThemedStyles((colors) => ({
  placeholder: { flex: 1, padding: GUTTER, overflow: 'hidden' },
  listContent: { paddingHorizontal: GUTTER, paddingVertical: GAP },
  scrollButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
