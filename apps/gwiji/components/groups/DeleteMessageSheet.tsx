import { createMessagePreview, type Message } from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDeleteMessage } from '../../hooks/groups/useGroupActions';
import { MessagePreviewText } from '../chat/MessagePreviewText';
import type { SheetProps } from '../common/BottomSheet';
import { DestructiveActionSheet } from '../common/DestructiveActionSheet';
import { SurfaceCard } from '../common/SurfaceCard';

export function DeleteMessageSheet({
  groupId,
  message,
  onDismiss,
}: SheetProps & { groupId: string; message: Message }) {
  const { t } = useTranslation();
  const deletion = useDeleteMessage(groupId, message.id);
  return (
    <DestructiveActionSheet
      title={t('groups.deleteMessage.title')}
      body={t('groups.deleteMessage.body')}
      confirmLabel={t('groups.deleteMessage.confirm')}
      action={deletion}
      onDismiss={onDismiss}
    >
      <SurfaceCard style={styles.preview}>
        <MessagePreviewText preview={createMessagePreview(message)} />
      </SurfaceCard>
    </DestructiveActionSheet>
  );
}

const styles = StyleSheet.create({ preview: { flexDirection: 'row' } });
