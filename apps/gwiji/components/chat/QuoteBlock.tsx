import { createMessagePreview, type QuotedMessage } from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { useSession } from '../../hooks/app/useSession';
import { createThemedStyles } from '../../hooks/common/useTheme';
import { ThemedText } from '../common/ThemedText';
import { PreviewLine } from './MessagePreviewText';

export function QuoteBlock({ quote, counterpartName }: { quote: QuotedMessage; counterpartName?: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { expertId } = useSession();

  return (
    <View style={styles.block}>
      <View style={styles.accentBar} />
      <View style={styles.text}>
        <ThemedText variant="detailStrong" color="accentText" numberOfLines={1}>
          {quote.senderId === expertId ? t('chat.you') : (quote.senderName ?? counterpartName)}
        </ThemedText>
        <PreviewLine preview={createMessagePreview(quote)} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  block: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADIUS.input,
    backgroundColor: colors.surface,
  },
  accentBar: { width: 4, backgroundColor: colors.accentFill },
  text: { flexShrink: 1, paddingHorizontal: 10, paddingVertical: 6 },
}));
