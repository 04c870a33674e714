import type { MessagePreview, MessageType } from '@gwiji/domain';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../hooks/app/useSession';
import { getFirstName } from '../../lib/chat/names';
import { formatMediaDuration } from '../../lib/media/formatting';
import { ThemedIcon, type IconName } from '../common/ThemedIcon';
import { ThemedText } from '../common/ThemedText';

const TYPE_ICONS: Record<MessageType, IconName | null> = {
  text: null,
  announcement: 'bullhorn-outline',
  voice: 'microphone',
  photo: 'image-outline',
  clip: 'video-outline',
  file: 'file-document-outline',
};

function describePreview({ type, text, durationSec, isDeleted }: MessagePreview, t: TFunction): string {
  if (isDeleted) return t('chat.deleted');
  if (text) return text;
  const typeName = t(`chat.types.${type}`);
  return durationSec ? `${typeName} · ${formatMediaDuration(durationSec)}` : typeName;
}

/** A message on one line, after the icon of its type. */
export function PreviewLine({ preview, senderLabel }: { preview: MessagePreview; senderLabel?: string }) {
  const { t } = useTranslation();
  const icon = preview.isDeleted ? 'cancel' : TYPE_ICONS[preview.type];
  const description = describePreview(preview, t);
  return (
    <View style={styles.line}>
      {icon && <ThemedIcon name={icon} size={16} />}
      <ThemedText variant="detail" color="textSecondary" numberOfLines={1} style={styles.text}>
        {senderLabel ? `${senderLabel}: ${description}` : description}
      </ThemedText>
    </View>
  );
}

/** The newest message of a chat on one line of a list row. */
export function MessagePreviewText({ preview }: { preview: MessagePreview | null }) {
  const { t } = useTranslation();
  const { expertId } = useSession();
  const memberName = preview?.senderName && getFirstName(preview.senderName);
  return (
    <View style={styles.container}>
      <PreviewLine
        preview={preview ?? { senderId: '', type: 'text', text: t('chat.noMessages') }}
        senderLabel={preview?.senderId === expertId ? t('chat.you') : memberName}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  text: { flexShrink: 1, fontSize: 14 },
});
