import type { MessagePreview, MessageType } from '@gwiji/domain';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../constants/theme';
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

interface PreviewLineProps {
  preview: MessagePreview;
  /** The sender or the state, before the text. */
  prefix?: string;
  /** Replaces the icon of the message type. */
  stateIcon?: IconName;
  color?: ColorName;
}

/** A message on one line, after the icon of its type. */
export function PreviewLine({ preview, prefix, stateIcon, color = 'textSecondary' }: PreviewLineProps) {
  const { t } = useTranslation();
  const icon = stateIcon ?? (preview.isDeleted ? 'cancel' : TYPE_ICONS[preview.type]);
  const description = describePreview(preview, t);
  return (
    <View style={styles.line}>
      {icon && <ThemedIcon name={icon} size={16} color={color} />}
      <ThemedText variant="detail" color={color} numberOfLines={1} style={styles.text}>
        {prefix ? `${prefix}: ${description}` : description}
      </ThemedText>
    </View>
  );
}

/** A stored message on one line, after its sender. */
export function MessagePreviewText({ preview }: { preview: MessagePreview | null }) {
  const { t } = useTranslation();
  const { expertId } = useSession();
  const memberName = preview?.senderName && getFirstName(preview.senderName);
  return (
    <View style={styles.container}>
      <PreviewLine
        preview={preview ?? { senderId: '', type: 'text', text: t('chat.noMessages') }}
        prefix={preview?.senderId === expertId ? t('chat.you') : memberName}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  text: { flexShrink: 1, fontSize: 14 },
});
