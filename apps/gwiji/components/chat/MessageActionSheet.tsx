import { createMessagePreview, createQuote, type ChatPath } from '@gwiji/domain';
import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSession } from '../../hooks/app/useSession';
import type { ChatRow } from '../../lib/chat/chatRows';
import { BottomSheet, type SheetProps } from '../common/BottomSheet';
import { ListRow } from '../common/ListRow';
import { ThemedIcon, type IconName } from '../common/ThemedIcon';
import { Touchable } from '../common/Touchable';
import { PreviewLine } from './MessagePreviewText';

export interface MessageAction {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
  /** Runs after the sheet has closed. */
  onPress(): unknown;
}

interface MessageActionSheetProps extends SheetProps {
  chatPath: ChatPath;
  row: ChatRow;
  isReadOnly: boolean;
  extraActions: MessageAction[];
}

export function MessageActionSheet({
  chatPath,
  row,
  isReadOnly,
  extraActions,
  onDismiss,
}: MessageActionSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { chatDrafts, expertId } = useSession();
  const {
    message,
    senderId,
    content: { body },
  } = row;

  const actions: MessageAction[] = [];
  if (message && !isReadOnly) {
    const onPress = () => chatDrafts.updateDraft(chatPath, { replyTo: createQuote(message) });
    actions.push({ icon: 'reply-outline', label: t('chat.actions.quote'), onPress });
  }
  if (body) {
    actions.push({
      icon: 'content-copy',
      label: t('chat.actions.copy'),
      onPress: () => setStringAsync(body),
    });
  }
  if (body && senderId === expertId) {
    const onPress = () => navigation.navigate('SavedReplyEditor', { initialBody: body });
    actions.push({ icon: 'text-box-plus-outline', label: t('chat.actions.saveReply'), onPress });
  }

  return (
    <BottomSheet title={t('chat.actions.title')} onDismiss={onDismiss}>
      <PreviewLine preview={createMessagePreview({ ...row.content, id: row.id, senderId })} />
      <View>
        {[...actions, ...extraActions].map(({ icon, label, isDestructive, onPress }) => {
          const color = isDestructive ? 'danger' : undefined;
          return (
            <Touchable
              key={label}
              onPress={() => {
                onDismiss();
                onPress();
              }}
            >
              <ListRow
                title={label}
                titleVariant="body"
                titleColor={color}
                leading={<ThemedIcon name={icon} color={color} />}
              />
            </Touchable>
          );
        })}
      </View>
    </BottomSheet>
  );
}
