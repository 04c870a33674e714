import { getGroupPath, getMembershipId, type Group, type Message } from '@gwiji/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMessageReportActions } from '../../hooks/accounts/useMessageReportActions';
import { ChatView } from '../chat/ChatView';
import { Composer } from '../chat/Composer';
import type { MessageAction } from '../chat/MessageActionSheet';
import { ThemedText } from '../common/ThemedText';
import { DeleteMessageSheet } from './DeleteMessageSheet';
import { PinnedAnnouncements } from './PinnedAnnouncements';
import { GroupMessageStatus, ReaderCountSheet } from './ReaderCount';
import { RemoveSenderSheet } from './RemoveSenderSheet';

interface MessageSheet {
  kind: 'readers' | 'delete' | 'removeSender';
  message: Message;
}

export function ChatTab({ group }: { group: Group }) {
  const { t } = useTranslation();
  const getReportActions = useMessageReportActions('groups', group.id);
  const [openSheet, setOpenSheet] = useState<MessageSheet | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const chatPath = getGroupPath(group.id);
  const [newestPin] = group.pinnedAnnouncements;

  function getExtraActions(message: Message): MessageAction[] {
    const readersAction: MessageAction = {
      icon: 'eye-outline',
      label: t('groups.readers.action'),
      onPress: () => setOpenSheet({ kind: 'readers', message }),
    };
    const deleteAction: MessageAction = {
      icon: 'trash-can-outline',
      label: t('groups.deleteMessage.action'),
      isDestructive: true,
      onPress: () => setOpenSheet({ kind: 'delete', message }),
    };
    const removeAction: MessageAction = {
      icon: 'account-remove-outline',
      label: t('groups.remove.action', { name: message.senderName }),
      isDestructive: true,
      onPress: () => setOpenSheet({ kind: 'removeSender', message }),
    };
    return message.senderId === group.expertId
      ? [readersAction, deleteAction]
      : [deleteAction, removeAction, ...getReportActions(message)];
  }

  return (
    <>
      {newestPin && <PinnedAnnouncements group={group} newestPin={newestPin} />}
      <ChatView
        chatPath={chatPath}
        showsSenderNames
        getExtraActions={getExtraActions}
        OwnMessageStatus={GroupMessageStatus}
        footer={
          <>
            {group.isAnnouncementsOnly && (
              <ThemedText variant="caption" color="textSecondary" align="center" style={styles.modeLabel}>
                {t('groups.chat.announcementsOnly')}
              </ThemedText>
            )}
            <Composer chatPath={chatPath} placeholder={t('groups.chat.placeholder')} offersGroupTypes />
          </>
        }
      />
      {openSheet?.kind === 'readers' && (
        <ReaderCountSheet chatPath={chatPath} message={openSheet.message} onDismiss={closeSheet} />
      )}
      {openSheet?.kind === 'delete' && (
        <DeleteMessageSheet groupId={group.id} message={openSheet.message} onDismiss={closeSheet} />
      )}
      {openSheet?.kind === 'removeSender' && (
        <RemoveSenderSheet
          membershipId={getMembershipId(group.id, openSheet.message.senderId)}
          onDismiss={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ modeLabel: { paddingBottom: 6 } });
