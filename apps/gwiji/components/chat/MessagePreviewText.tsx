import type { MessagePreview } from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSession } from '../../hooks/app/useSession';
import { ThemedText } from '../common/ThemedText';

/** The newest message of a chat on one line of a list row. */
export function MessagePreviewText({ preview }: { preview: MessagePreview | null }) {
  const { t } = useTranslation();
  const { expertId } = useSession();
  const text = preview?.text ?? t('chat.noMessages');
  return (
    <ThemedText variant="detail" color="textSecondary" numberOfLines={1} style={styles.text}>
      {preview?.senderId === expertId ? t('chat.ownPreview', { text }) : text}
    </ThemedText>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, fontSize: 14 } });
