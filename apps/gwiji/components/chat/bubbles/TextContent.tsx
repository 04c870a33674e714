import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ThemedIcon } from '../../common/ThemedIcon';
import { ThemedText } from '../../common/ThemedText';
import { bubbleStyles, type BubbleContentProps } from './bubbleContent';
import { MessageText } from './MessageText';

export function TextContent({ row: { content }, metadata, onLongPress }: BubbleContentProps) {
  const { t } = useTranslation();
  return (
    <>
      {content.type === 'announcement' && (
        <View style={[bubbleStyles.text, styles.label]}>
          <ThemedIcon name="bullhorn" size={15} color="accentText" />
          <ThemedText variant="captionStrong" color="accentText">
            {t('chat.types.announcement')}
          </ThemedText>
        </View>
      )}
      <MessageText body={content.body} onLongPress={onLongPress} />
      {metadata}
    </>
  );
}

export function DeletedContent({ metadata }: BubbleContentProps) {
  const { t } = useTranslation();
  return (
    <>
      <View style={[bubbleStyles.text, styles.label]}>
        <ThemedIcon name="cancel" size={16} />
        <ThemedText color="textSecondary" style={styles.labelText}>
          {t('chat.deleted')}
        </ThemedText>
      </View>
      {metadata}
    </>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  labelText: { flexShrink: 1 },
});
