import { Pressable } from 'react-native';
import { createTint, RADIUS } from '../../../constants/theme';
import { createThemedStyles } from '../../../hooks/common/useTheme';
import { getNameColor } from '../../../lib/avatars';
import type { ChatRow } from '../../../lib/chat/chatRows';
import { ThemedText } from '../../common/ThemedText';
import { Touchable } from '../../common/Touchable';
import type { ChatOptions } from '../chatOptions';
import { QuoteBlock } from '../QuoteBlock';
import { bubbleStyles } from './bubbleContent';
import { ClipContent } from './ClipContent';
import { FileContent } from './FileContent';
import { MessageMetadata } from './MessageMetadata';
import { PhotoContent } from './PhotoContent';
import { DeletedContent, TextContent } from './TextContent';
import { VoiceContent } from './VoiceContent';

const CONTENT_COMPONENTS = {
  text: TextContent,
  announcement: TextContent,
  voice: VoiceContent,
  photo: PhotoContent,
  clip: ClipContent,
  file: FileContent,
};

interface MessageBubbleProps extends ChatOptions {
  row: ChatRow;
  /** The sender's name, when the bubble shows it. */
  title?: string;
  onLongPress(): void;
  onPressQuote(messageId: string): void;
}

export function MessageBubble({ row, title, onLongPress, onPressQuote, ...options }: MessageBubbleProps) {
  const styles = useStyles();
  const isDeleted = Boolean(row.message?.deletedAt);
  const { type, sizeBytes, replyTo } = row.content;
  const Content = isDeleted ? DeletedContent : CONTENT_COMPONENTS[type];

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onLongPress={onLongPress}
      style={[
        styles.bubble,
        row.deliveryStatus ? styles.outgoingBubble : styles.incomingBubble,
        !isDeleted && sizeBytes !== undefined && styles.mediaBubble,
        !isDeleted && type === 'announcement' && styles.announcementBubble,
      ]}
    >
      {title ? (
        <ThemedText
          variant="detailStrong"
          color={getNameColor(title)}
          numberOfLines={1}
          style={bubbleStyles.text}
        >
          {title}
        </ThemedText>
      ) : null}
      {replyTo && !isDeleted && (
        <Touchable onPress={() => onPressQuote(replyTo.id)} onLongPress={onLongPress}>
          <QuoteBlock quote={replyTo} counterpartName={options.counterpartName} />
        </Touchable>
      )}
      <Content
        row={row}
        onLongPress={onLongPress}
        metadata={<MessageMetadata {...options} row={row} onLongPress={onLongPress} />}
      />
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bubble: { maxWidth: '82%', padding: 4, borderRadius: RADIUS.card },
  incomingBubble: { borderBottomLeftRadius: 4, backgroundColor: colors.surfaceRaised },
  outgoingBubble: { borderBottomRightRadius: 4, backgroundColor: colors.outgoingBubble },
  mediaBubble: { width: 252 },
  announcementBubble: { borderWidth: 1, borderColor: createTint(colors.accentText).borderColor },
}));
