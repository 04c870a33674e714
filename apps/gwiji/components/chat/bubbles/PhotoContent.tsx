import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../../constants/theme';
import { useColors } from '../../../hooks/common/useTheme';
import { useMessageMedia } from '../../../hooks/media/useMessageMedia';
import { bubbleStyles, type BubbleContentProps } from './bubbleContent';
import { MediaBadge } from './MediaBadge';
import { MediaControl, useSizeLabel } from './MediaControl';
import { MediaFooter } from './MediaFooter';

const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 2;

export function PhotoContent(props: BubbleContentProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const media = useMessageMedia(props.row);
  const sizeLabel = useSizeLabel(media);
  const { body, widthPx = 1, heightPx = 1 } = props.row.content;
  const aspectRatio = Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, widthPx / heightPx));
  const isPending = !media.uri || media.transfer !== null;

  return (
    <>
      <MediaControl
        media={media}
        openLabel={t('chat.transfer.open.photo')}
        onOpen={(uri) => navigation.navigate('MediaViewer', { type: 'photo', uri, caption: body })}
        onLongPress={props.onLongPress}
        style={[bubbleStyles.tile, { aspectRatio, backgroundColor: colors.outline }]}
      >
        {media.uri && (
          <Image
            source={media.uri}
            cachePolicy="memory"
            accessibilityLabel={t('chat.types.photo')}
            style={StyleSheet.absoluteFill}
          />
        )}
        {isPending && <MediaBadge media={media} readyIcon="image" size={MIN_TOUCH_SIZE} />}
      </MediaControl>
      <MediaFooter {...props} detail={isPending ? sizeLabel : undefined} error={media.downloadError} />
    </>
  );
}
