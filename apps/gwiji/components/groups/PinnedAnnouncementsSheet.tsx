import type { Group, PinnedAnnouncement } from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/app/useRuntime';
import { useDateFormatter } from '../../hooks/common/useDateFormatter';
import { useUpdateGroup } from '../../hooks/groups/useGroupActions';
import { BottomSheet, type SheetProps } from '../common/BottomSheet';
import { ErrorMessage } from '../common/ErrorMessage';
import { SurfaceCard } from '../common/SurfaceCard';
import { ThemedButton } from '../common/ThemedButton';
import { ThemedText } from '../common/ThemedText';
import { ConnectionNotice } from './ConnectionNotice';

function PinCard({ groupId, pin }: { groupId: string; pin: PinnedAnnouncement }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormatter();
  const isOnline = useIsOnline();
  const unpinning = useUpdateGroup(groupId);

  return (
    <SurfaceCard style={styles.card}>
      <ThemedText variant="caption" color="textSecondary">
        {formatDayAndTime(pin.sentAt)}
      </ThemedText>
      <ThemedText selectable>{pin.body}</ThemedText>
      <ErrorMessage error={unpinning.error} />
      <ThemedButton
        variant="secondary"
        icon="pin-off-outline"
        label={t('groups.pins.unpin')}
        isDisabled={!isOnline}
        isLoading={unpinning.isRunning}
        onPress={() => unpinning.runAction({ unpinMessageId: pin.id })}
      />
    </SurfaceCard>
  );
}

export function PinnedAnnouncementsSheet({ group, onDismiss }: SheetProps & { group: Group }) {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('groups.pins.sheetTitle')} onDismiss={onDismiss}>
      <ConnectionNotice />
      {group.pinnedAnnouncements.map((pin) => (
        <PinCard key={pin.id} groupId={group.id} pin={pin} />
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ card: { gap: 8 } });
