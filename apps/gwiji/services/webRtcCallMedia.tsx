import { RING_TIMEOUT_MS, SECOND_MS } from '@gwiji/domain';
import { StyleSheet } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { RTCView } from 'react-native-webrtc';
import { acquireAudioSession, releaseAudioSession } from './audioSession';
import type { CallMedia, VideoViewProps } from './callMedia';
import { DeviceMediaConnection } from './webRtc/deviceMediaConnection';

const RING_SECONDS = RING_TIMEOUT_MS / SECOND_MS;
/** One second on and one off for the whole ring, because the library plays a pattern once. */
const VIBRATION_PATTERN_MS = [0, ...Array<number>(RING_SECONDS).fill(SECOND_MS)];

/** Uses the phone's own ringtone and follows its silent mode. */
function startRinging(): () => void {
  acquireAudioSession('ringtone');
  InCallManager.startRingtone('_DEFAULT_', VIBRATION_PATTERN_MS, 'default', RING_SECONDS);
  return () => {
    InCallManager.stopRingtone();
    releaseAudioSession('ringtone');
  };
}

function WebRtcVideoView({ streamUrl, isLocal, isMirrored = false }: VideoViewProps) {
  return (
    <RTCView
      streamURL={streamUrl}
      objectFit="cover"
      mirror={isMirrored}
      zOrder={isLocal ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function createWebRtcCallMedia(): CallMedia {
  return {
    startRinging,
    joinCall: (options) => new DeviceMediaConnection(options),
    VideoView: WebRtcVideoView,
  };
}
