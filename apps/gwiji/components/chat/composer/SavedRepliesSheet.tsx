import type { SavedReply } from '@gwiji/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../../../constants/theme';
import { useSavedReplies } from '../../../hooks/chat/useSavedReplies';
import { BottomSheet, type SheetProps } from '../../common/BottomSheet';
import { ErrorMessage } from '../../common/ErrorMessage';
import { IconAction } from '../../common/IconAction';
import { LoadPlaceholder } from '../../common/LoadPlaceholder';
import { StateMessage } from '../../common/StateMessage';
import { RowGroup } from '../../common/SurfaceCard';
import { ThemedButton } from '../../common/ThemedButton';
import { ThemedText } from '../../common/ThemedText';
import { Touchable } from '../../common/Touchable';

export function SavedRepliesSheet({ onSelect, onDismiss }: SheetProps & { onSelect(body: string): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { items: replies, isFull, ...loadState } = useSavedReplies();

  function selectReply({ body }: SavedReply): void {
    onDismiss();
    onSelect(body);
  }

  function openEditor(reply?: SavedReply): void {
    onDismiss();
    navigation.navigate('SavedReplyEditor', { replyId: reply?.id, initialBody: reply?.body ?? '' });
  }

  function renderReplies() {
    if (!replies) return <LoadPlaceholder layout="rows" loadState={loadState} />;
    if (replies.length === 0) {
      return (
        <StateMessage
          icon="text-box-outline"
          title={t('chat.savedReplies.emptyTitle')}
          body={t('chat.savedReplies.emptyBody')}
        />
      );
    }
    return (
      <RowGroup>
        {replies.map((reply) => (
          <View key={reply.id} style={styles.row}>
            <Touchable onPress={() => selectReply(reply)} style={styles.body}>
              <ThemedText numberOfLines={3}>{reply.body}</ThemedText>
            </Touchable>
            <IconAction
              icon="pencil-outline"
              label={t('chat.savedReplies.edit')}
              onPress={() => openEditor(reply)}
            />
          </View>
        ))}
      </RowGroup>
    );
  }

  return (
    <BottomSheet title={t('chat.savedReplies.title')} onDismiss={onDismiss}>
      {renderReplies()}
      {isFull && <ErrorMessage error="savedReplyLimitReached" />}
      <ThemedButton
        icon="plus"
        label={t('chat.savedReplies.create')}
        isDisabled={isFull}
        onPress={() => openEditor()}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -GAP },
  body: { flex: 1, paddingVertical: 14 },
});
