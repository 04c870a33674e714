import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GAP, RADIUS } from '../../../constants/theme';
import { useStoredFileUri } from '../../../hooks/media/useStoredFileUri';
import type { Attachment } from '../../../lib/media/attachments';
import { formatFileSize, formatMediaDuration } from '../../../lib/media/formatting';
import { IconCircle } from '../../common/IconCircle';
import { ListRow } from '../../common/ListRow';
import { Touchable } from '../../common/Touchable';

const THUMBNAIL_SIZE = 52;

/** The draft's photo, clip or file. A photo or clip opens for a check before it is sent. */
export function AttachmentPreview({ attachment: { type, details, filePath } }: { attachment: Attachment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const uri = useStoredFileUri(filePath);
  const title = details.fileName ?? t(`chat.types.${type}`);
  const size = formatFileSize(details.sizeBytes);

  const row = (
    <View style={styles.row}>
      <ListRow
        title={title}
        detail={details.durationSec ? `${formatMediaDuration(details.durationSec)} · ${size}` : size}
        leading={
          type === 'photo' ? (
            <Image source={uri} cachePolicy="memory" accessibilityLabel={title} style={styles.thumbnail} />
          ) : (
            <IconCircle
              icon={type === 'clip' ? 'play' : 'file-document-outline'}
              color="accentText"
              size={THUMBNAIL_SIZE}
            />
          )
        }
      />
    </View>
  );

  if (!uri || (type !== 'photo' && type !== 'clip')) return row;
  return (
    <Touchable onPress={() => navigation.navigate('MediaViewer', { type, uri, caption: '' })}>
      {row}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: GAP },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADIUS.input },
});
