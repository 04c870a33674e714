import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS } from '../../../constants/theme';
import { createThemedStyles } from '../../../hooks/common/useTheme';
import { useMessageMedia } from '../../../hooks/media/useMessageMedia';
import { formatMediaDuration } from '../../../lib/media/formatting';
import { ThemedIcon } from '../../common/ThemedIcon';
import { ThemedText } from '../../common/ThemedText';
import { bubbleStyles, type BubbleContentProps } from './bubbleContent';
import { MediaBadge } from './MediaBadge';
import { MediaControl, useSizeLabel } from './MediaControl';
import { MediaFooter } from './MediaFooter';

export function ClipContent(props: BubbleContentProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const media = useMessageMedia(props.row);
  const sizeLabel = useSizeLabel(media);
  const { body, durationSec = 0 } = props.row.content;

  return (
    <>
      <View>
        <MediaControl
          media={media}
          openLabel={t('chat.transfer.open.clip')}
          onOpen={(uri) => navigation.navigate('MediaViewer', { type: 'clip', uri, caption: body })}
          onLongPress={props.onLongPress}
          style={[bubbleStyles.tile, styles.tile]}
        >
          <MediaBadge media={media} readyIcon="play" size={MIN_TOUCH_SIZE} />
        </MediaControl>
        <View style={styles.duration}>
          <ThemedIcon name="video" size={15} color="textPrimary" />
          <ThemedText variant="captionStrong">{formatMediaDuration(durationSec)}</ThemedText>
        </View>
      </View>
      <MediaFooter {...props} detail={sizeLabel} error={media.downloadError} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { aspectRatio: 2, backgroundColor: colors.outline },
  duration: {
    position: 'absolute',
    left: 8,
    bottom: 11,
    pointerEvents: 'none',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));
