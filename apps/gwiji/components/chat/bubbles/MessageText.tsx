import { StyleSheet } from 'react-native';
import { splitAtLinks } from '../../../lib/chat/textSegments';
import { openExternalUrl } from '../../../lib/links';
import { ThemedText } from '../../common/ThemedText';
import { bubbleStyles } from './bubbleContent';

/** The body or caption of a message, with tappable links. */
export function MessageText({ body, onLongPress }: { body: string; onLongPress(): void }) {
  if (!body) return null;
  return (
    <ThemedText style={bubbleStyles.text}>
      {splitAtLinks(body).map(({ text, url }, index) =>
        url ? (
          <ThemedText
            key={index}
            role="link"
            color="info"
            onPress={() => openExternalUrl(url)}
            onLongPress={onLongPress}
            style={styles.link}
          >
            {text}
          </ThemedText>
        ) : (
          text
        ),
      )}
    </ThemedText>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
