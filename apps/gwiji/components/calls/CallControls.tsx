import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, RADIUS } from '../../constants/theme';
import type { CallMediaState } from '../../hooks/calls/useCallMedia';
import { createThemedStyles } from '../../hooks/common/useTheme';
import { isSendingVideo } from '../../services/callMedia';
import { RoundCallButton } from './RoundCallButton';

export function CallControls({
  media: { controls, changeControls },
  onEnd,
}: {
  media: CallMediaState;
  onEnd(): void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { isMuted, isFrontCamera, isSpeakerOn } = controls;
  const isCameraOn = isSendingVideo(controls);

  return (
    <View style={[styles.bar, { paddingBottom: bottom + GUTTER }]}>
      <RoundCallButton
        icon={isMuted ? 'microphone-off' : 'microphone'}
        variant={isMuted ? 'selected' : 'neutral'}
        label={t(isMuted ? 'calls.live.unmute' : 'calls.live.mute')}
        onPress={() => changeControls({ isMuted: !isMuted })}
      />
      <RoundCallButton
        icon={isCameraOn ? 'video' : 'video-off'}
        variant={isCameraOn ? 'neutral' : 'selected'}
        label={t(isCameraOn ? 'calls.live.cameraOff' : 'calls.live.cameraOn')}
        onPress={() => changeControls({ isCameraOn: !isCameraOn, isAudioOnly: false })}
      />
      <RoundCallButton
        icon="camera-flip-outline"
        label={t('calls.live.flip')}
        isDisabled={!isCameraOn}
        onPress={() => changeControls({ isFrontCamera: !isFrontCamera })}
      />
      <RoundCallButton
        icon={isSpeakerOn ? 'volume-high' : 'phone-in-talk'}
        variant={isSpeakerOn ? 'neutral' : 'selected'}
        label={t(isSpeakerOn ? 'calls.live.speakerOff' : 'calls.live.speakerOn')}
        onPress={() => changeControls({ isSpeakerOn: !isSpeakerOn })}
      />
      <RoundCallButton icon="phone-hangup" variant="end" label={t('calls.live.end')} onPress={onEnd} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: GUTTER,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
}));
