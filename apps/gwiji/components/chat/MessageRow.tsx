import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, type ColorName } from '../../constants/theme';
import { useDateFormatter } from '../../hooks/common/useDateFormatter';
import { createThemedStyles } from '../../hooks/common/useTheme';
import type { ChatRow, DeliveryStatus } from '../../lib/chat/chatRows';
import { formatClockTime } from '../../lib/dates';
import { ThemedIcon, type IconName } from '../common/ThemedIcon';
import { ThemedText } from '../common/ThemedText';
import { TintedPill } from '../common/TintedPill';
import { FailedMessageActions } from './FailedMessageActions';

const DELIVERY_ICONS: Record<DeliveryStatus, { name: IconName; color: ColorName }> = {
  queued: { name: 'clock-outline', color: 'textSecondary' },
  failed: { name: 'alert-circle', color: 'danger' },
  sent: { name: 'check', color: 'textSecondary' },
  delivered: { name: 'check-all', color: 'textSecondary' },
  read: { name: 'check-all', color: 'info' },
};

export const MessageRow = memo(function MessageRow({
  body,
  time,
  deliveryStatus,
  outboxEntry,
  isFirstOfDay,
}: ChatRow) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDay } = useDateFormatter();

  return (
    <View>
      {isFirstOfDay && (
        <View style={styles.day}>
          <TintedPill color="textSecondary" label={formatDay(time)} />
        </View>
      )}
      <View style={[styles.bubble, deliveryStatus ? styles.outgoingBubble : styles.incomingBubble]}>
        <ThemedText selectable>{body}</ThemedText>
        <View style={styles.metadata}>
          <ThemedText variant="caption" color="textSecondary">
            {formatClockTime(time)}
          </ThemedText>
          {deliveryStatus && (
            <ThemedIcon
              {...DELIVERY_ICONS[deliveryStatus]}
              size={16}
              label={t(`chat.delivery.${deliveryStatus}`)}
            />
          )}
        </View>
      </View>
      {outboxEntry?.errorCode && <FailedMessageActions entry={outboxEntry} />}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  day: { alignItems: 'center', marginTop: 12 },
  bubble: {
    maxWidth: '82%',
    marginTop: 8,
    paddingHorizontal: 12,
    paddingTop: 8,
    paddingBottom: 6,
    borderRadius: RADIUS.card,
  },
  incomingBubble: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: 4,
    backgroundColor: colors.surfaceRaised,
  },
  outgoingBubble: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: 4,
    backgroundColor: colors.outgoingBubble,
  },
  metadata: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: 4 },
}));
