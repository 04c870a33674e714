import { useEvent } from 'expo';
import { Image } from 'expo-image';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Zoom from 'react-native-zoom-reanimated';
import { useIsScreenVisible } from '../../hooks/common/useModalLayers';
import { StateMessage } from '../common/StateMessage';

const MAX_ZOOM_SCALE = 6;

/** Zooms with a pinch or a double tap. */
export function ZoomablePhoto({ uri }: { uri: string }) {
  const { t } = useTranslation();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState(1);
  // Zoom limits panning to the size of its child, so the image view is exactly as large as the photo.
  const width = Math.min(frame.width, frame.height * aspectRatio);

  return (
    <View onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)} style={styles.frame}>
      <Zoom maxScale={MAX_ZOOM_SCALE} style={styles.zoom}>
        <Image
          source={uri}
          accessibilityLabel={t('chat.types.photo')}
          contentFit="contain"
          cachePolicy="none"
          allowDownscaling={false}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          style={{ width, height: width / aspectRatio }}
        />
      </Zoom>
    </View>
  );
}

export function ClipPlayer({ uri }: { uri: string }) {
  const { t } = useTranslation();
  const player = useVideoPlayer(uri);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const isScreenVisible = useIsScreenVisible();

  // An incoming call covers the screen without unmounting it.
  useEffect(() => {
    if (isScreenVisible) player.play();
    else player.pause();
  }, [isScreenVisible, player]);

  if (status === 'error') {
    return (
      <StateMessage
        icon="video-off-outline"
        color="textSecondary"
        title={t('common.loadFailed')}
        body={t('errors.playbackFailed')}
      />
    );
  }
  return (
    <View style={styles.frame}>
      <VideoView player={player} nativeControls contentFit="contain" style={styles.video} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  zoom: { alignItems: 'stretch' },
  video: { width: '100%', height: '100%' },
});
