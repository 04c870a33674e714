import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../../constants/theme';
import type { ChatRow, MessageDeliveryStatus } from '../../../lib/chat/chatRows';
import { formatClockTime } from '../../../lib/dates';
import { ThemedIcon, type IconName } from '../../common/ThemedIcon';
import { ThemedText } from '../../common/ThemedText';
import type { ChatOptions } from '../chatOptions';

const DELIVERY_ICONS: Record<MessageDeliveryStatus, { name: IconName; color: ColorName }> = {
  queued: { name: 'clock-outline', color: 'textSecondary' },
  failed: { name: 'alert-circle', color: 'danger' },
  sent: { name: 'check', color: 'textSecondary' },
  delivered: { name: 'check-all', color: 'textSecondary' },
  read: { name: 'check-all', color: 'info' },
};

export function MessageMetadata({
  row,
  chatPath,
  OwnMessageStatus,
  onLongPress,
}: ChatOptions & { row: ChatRow; onLongPress(): void }) {
  const { t } = useTranslation();
  const { time, message, deliveryStatus, isNewestOwn } = row;
  const customStatus = deliveryStatus && message && OwnMessageStatus && (
    <OwnMessageStatus chatPath={chatPath} message={message} isNewestOwn={isNewestOwn} />
  );

  return (
    <View style={styles.metadata}>
      {!message?.deletedAt && customStatus}
      {/* A bubble holds several controls, so a screen reader finds its options on the time. */}
      <ThemedText
        variant="caption"
        color="textSecondary"
        accessibilityActions={[{ name: 'longpress', label: t('chat.actions.title') }]}
        onAccessibilityAction={onLongPress}
      >
        {formatClockTime(time)}
      </ThemedText>
      {deliveryStatus && !customStatus && (
        <ThemedIcon
          {...DELIVERY_ICONS[deliveryStatus]}
          size={16}
          label={t(`chat.delivery.${deliveryStatus}`)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  metadata: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    marginLeft: 'auto',
    paddingHorizontal: 8,
    paddingBottom: 2,
  },
});
