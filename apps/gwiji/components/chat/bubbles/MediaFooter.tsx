import type { DomainError, ErrorCode } from '@gwiji/domain';
import { StyleSheet, View } from 'react-native';
import { ErrorMessage } from '../../common/ErrorMessage';
import { ThemedText } from '../../common/ThemedText';
import { bubbleStyles, type BubbleContentProps } from './bubbleContent';
import { MessageText } from './MessageText';

interface MediaFooterProps extends BubbleContentProps {
  /** The duration or the size, shown opposite the time. */
  detail?: string;
  error: DomainError | ErrorCode | null;
}

/** What follows the media in a bubble: its error, the caption and the metadata. */
export function MediaFooter({ row, metadata, onLongPress, detail, error }: MediaFooterProps) {
  return (
    <>
      {error && (
        <View style={bubbleStyles.text}>
          <ErrorMessage error={error} />
        </View>
      )}
      <MessageText body={row.content.body} onLongPress={onLongPress} />
      <View style={styles.lastLine}>
        {detail ? (
          <ThemedText variant="caption" color="textSecondary" style={styles.detail}>
            {detail}
          </ThemedText>
        ) : null}
        {metadata}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  lastLine: { flexDirection: 'row', flexWrap: 'wrap' },
  detail: { paddingLeft: 8, fontVariant: ['tabular-nums'] },
});
