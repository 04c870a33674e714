import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFileOpening } from '../../../hooks/media/useFileOpening';
import { useMessageMedia } from '../../../hooks/media/useMessageMedia';
import { ThemedText } from '../../common/ThemedText';
import type { BubbleContentProps } from './bubbleContent';
import { MediaBadge } from './MediaBadge';
import { MediaControl, useSizeLabel } from './MediaControl';
import { MediaFooter } from './MediaFooter';

const BADGE_SIZE = 40;

export function FileContent(props: BubbleContentProps) {
  const { t } = useTranslation();
  const { fileName = '', contentType = '' } = props.row.content;
  const media = useMessageMedia(props.row);
  const sizeLabel = useSizeLabel(media);
  const opening = useFileOpening(contentType);
  const extension = /\.(\w{1,5})$/.exec(fileName)?.[1]?.toUpperCase();

  return (
    <>
      <View>
        <View style={styles.text}>
          <ThemedText variant="bodyStrong" numberOfLines={2}>
            {fileName}
          </ThemedText>
          <ThemedText variant="detail" color="textSecondary">
            {extension ? `${extension} · ${sizeLabel}` : sizeLabel}
          </ThemedText>
        </View>
        <MediaControl
          media={media}
          openLabel={t('chat.transfer.open.file')}
          accessibilityHint={fileName}
          onOpen={opening.runAction}
          onLongPress={props.onLongPress}
          style={[StyleSheet.absoluteFill, styles.control]}
        >
          <MediaBadge
            media={media}
            readyIcon={extension === 'PDF' ? 'file-pdf-box' : 'file-document'}
            size={BADGE_SIZE}
          />
        </MediaControl>
      </View>
      <MediaFooter {...props} error={media.downloadError ?? opening.error} />
    </>
  );
}

const styles = StyleSheet.create({
  text: { paddingLeft: BADGE_SIZE + 18, paddingRight: 8, paddingVertical: 5 },
  control: { justifyContent: 'center', paddingLeft: 8 },
});
