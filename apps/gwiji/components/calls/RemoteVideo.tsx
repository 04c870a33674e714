import type { LiveCall } from '@gwiji/domain';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';
import { GAP, GUTTER } from '../../constants/theme';
import { useServices } from '../../hooks/app/useRuntime';
import type { CallMediaState } from '../../hooks/calls/useCallMedia';
import { useColors } from '../../hooks/common/useTheme';
import { ThemedText } from '../common/ThemedText';
import { UserAvatar } from '../common/UserAvatar';

const SCRIM_HEIGHT = 230;

/** Darkens the top of the video, so the name and the timer stay readable. */
function HeaderScrim() {
  const { background } = useColors();
  const gradientId = useId();
  return (
    <View>
      <Svg width="100%" height={SCRIM_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.5} stopColor={background} stopOpacity={0.72} />
            <Stop offset={1} stopColor={background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

function getPlaceholderReason({ status, controls }: CallMediaState) {
  if (status.connectionState === 'connecting' || status.connectionState === 'captureFailed')
    return 'connecting';
  if (controls.isAudioOnly) return 'audioOnly';
  return status.isRemoteCameraOn ? null : 'cameraOff';
}

/** Fills the screen with the student's video, or with the avatar and the reason why there is none. */
export function RemoteVideo({ call, media }: { call: LiveCall; media: CallMediaState }) {
  const { t } = useTranslation();
  const { VideoView } = useServices().callMedia;
  const { remoteStreamUrl } = media.status;
  const placeholderReason = getPlaceholderReason(media);

  if (placeholderReason || !remoteStreamUrl) {
    return (
      <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
        <UserAvatar name={call.studentName} photoUrl={call.studentPhotoUrl} size={112} />
        <ThemedText color="textSecondary" align="center">
          {t(`calls.live.placeholders.${placeholderReason ?? 'cameraOff'}`)}
        </ThemedText>
      </View>
    );
  }
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <VideoView streamUrl={remoteStreamUrl} isLocal={false} />
      <HeaderScrim />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP,
    padding: GUTTER,
    paddingBottom: 72,
  },
});
