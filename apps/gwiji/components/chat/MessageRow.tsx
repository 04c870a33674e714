import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';
import { useDateFormatter } from '../../hooks/common/useDateFormatter';
import type { ChatRow } from '../../lib/chat/chatRows';
import { playHapticFeedback } from '../../lib/haptics';
import { TintedPill } from '../common/TintedPill';
import { UserAvatar } from '../common/UserAvatar';
import { MessageBubble } from './bubbles/MessageBubble';
import type { ChatOptions } from './chatOptions';
import { FailedMessageActions } from './FailedMessageActions';

const AVATAR_SIZE = 32;

interface MessageRowProps extends ChatOptions {
  row: ChatRow;
  onSelectRow(row: ChatRow): void;
  onPressQuote(messageId: string): void;
}

function arePropsEqual(
  { row, ...options }: MessageRowProps,
  { row: nextRow, ...nextOptions }: MessageRowProps,
): boolean {
  return shallow(row, nextRow) && shallow(options, nextOptions);
}

export const MessageRow = memo(function MessageRow({ row, onSelectRow, ...bubbleProps }: MessageRowProps) {
  const { formatDay } = useDateFormatter();
  const { time, message, outboxEntry, deliveryStatus, isFirstOfDay, isFirstOfSender } = row;
  const senderName = bubbleProps.showsSenderNames ? message?.senderName : undefined;

  function selectRow(): void {
    const hasActions = message ? !message.deletedAt : row.content.body !== '';
    if (!hasActions) return;
    playHapticFeedback('tap');
    onSelectRow(row);
  }

  return (
    <View>
      {isFirstOfDay && (
        <View style={styles.day}>
          <TintedPill color="textSecondary" label={formatDay(time)} />
        </View>
      )}
      <View style={[styles.row, deliveryStatus && styles.outgoingRow, isFirstOfSender && styles.firstRow]}>
        {senderName ? (
          <View style={styles.avatar}>
            {isFirstOfSender && <UserAvatar name={senderName} photoUrl={null} size={AVATAR_SIZE} />}
          </View>
        ) : null}
        <MessageBubble
          {...bubbleProps}
          row={row}
          title={isFirstOfSender ? senderName : undefined}
          onLongPress={selectRow}
        />
      </View>
      {outboxEntry?.errorCode && (
        <FailedMessageActions entry={outboxEntry} hasChatEnded={bubbleProps.isReadOnly} />
      )}
    </View>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  day: { alignItems: 'center', marginTop: 12 },
  row: { flexDirection: 'row', gap: 8, marginTop: 4 },
  outgoingRow: { justifyContent: 'flex-end' },
  firstRow: { marginTop: 8 },
  avatar: { width: AVATAR_SIZE, justifyContent: 'flex-end' },
});
