import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { useServices } from '../../hooks/app/useRuntime';
import type { CallMediaState } from '../../hooks/calls/useCallMedia';
import { createThemedStyles } from '../../hooks/common/useTheme';
import { isSendingVideo } from '../../services/callMedia';
import { ThemedIcon } from '../common/ThemedIcon';

export function LocalVideo({ media: { status, controls } }: { media: CallMediaState }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { VideoView } = useServices().callMedia;
  return (
    <View accessible role="img" aria-label={t('calls.live.ownVideo')} style={styles.frame}>
      {status.localStreamUrl && isSendingVideo(controls) ? (
        <VideoView streamUrl={status.localStreamUrl} isLocal isMirrored={controls.isFrontCamera} />
      ) : (
        <ThemedIcon name="video-off-outline" size={28} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    width: 92,
    height: 128,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceRaised,
  },
}));
