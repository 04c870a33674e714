import { formatTzs, getThreadPath, type Call, type Thread } from '@gwiji/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/theme';
import { useDateFormatter } from '../../hooks/common/useDateFormatter';
import { ChatPreviewText } from '../chat/ChatPreviewText';
import { CountBadge } from '../common/CountBadge';
import { SurfaceCard } from '../common/SurfaceCard';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';
import { UserAvatar } from '../common/UserAvatar';
import { CallPill } from './CallPill';
import { ThreadStatusPill } from './ThreadStatusPill';

/** `call` is the upcoming call that `thread` is the conversation of. */
export const ThreadCard = memo(function ThreadCard({ thread, call }: { thread: Thread; call?: Call }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatListTime } = useDateFormatter();
  const { expertUnreadCount, refundReason } = thread;
  const priceTzs = call?.grossTzs ?? thread.priceTzs;
  const hasPill = thread.kind !== 'question' || thread.state !== 'active';
  const timeLabel = (
    <ThemedText variant="caption" color="textSecondary" style={styles.time}>
      {formatListTime(thread.lastMessageAt)}
    </ThemedText>
  );

  return (
    <Touchable onPress={() => navigation.navigate('Thread', { threadId: thread.id })}>
      <SurfaceCard style={styles.card}>
        <UserAvatar name={thread.studentName} photoUrl={thread.studentPhotoUrl} />
        <View style={styles.lines}>
          <View style={[styles.line, styles.wrappingLine]}>
            <ThemedText variant="bodyStrong" numberOfLines={1} style={styles.name}>
              {thread.studentName}
            </ThemedText>
            {priceTzs > 0 && (
              <ThemedText
                variant="amount"
                color={refundReason ? 'textSecondary' : 'accentText'}
                style={refundReason && styles.refundedAmount}
              >
                {formatTzs(priceTzs)}
              </ThemedText>
            )}
          </View>
          <View style={styles.line}>
            <ChatPreviewText chatPath={getThreadPath(thread.id)} lastMessage={thread.lastMessage} />
            <CountBadge
              count={expertUnreadCount}
              label={t('inbox.unreadCount', { count: expertUnreadCount })}
            />
            {!hasPill && timeLabel}
          </View>
          {hasPill && (
            <View style={[styles.line, styles.wrappingLine]}>
              {thread.kind === 'question' ? <ThreadStatusPill thread={thread} /> : <CallPill call={call} />}
              {timeLabel}
            </View>
          )}
        </View>
      </SurfaceCard>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: GAP },
  lines: { flex: 1, gap: 4 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  wrappingLine: { flexWrap: 'wrap', rowGap: 0 },
  name: { flex: 1, minWidth: '52%', fontSize: 16 },
  refundedAmount: { textDecorationLine: 'line-through' },
  time: { marginLeft: 'auto' },
});
