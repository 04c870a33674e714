import type {
  CallMedia,
  JoinOptions,
  MediaConnection,
  MediaControls,
  MediaStatus,
  VideoViewProps,
} from '@gwiji/app/services/callMedia';
import { StyleSheet, View } from 'react-native';

const CONNECTED_STATUS: Partial<MediaStatus> = {
  connectionState: 'connected',
  quality: 'hd',
  remoteStreamUrl: 'remote',
};

function SilhouetteView({ isLocal }: VideoViewProps) {
  return (
    <View style={[StyleSheet.absoluteFill, styles.video, isLocal && styles.localVideo]}>
      <View style={styles.head} />
      <View style={styles.torso} />
    </View>
  );
}

/** Draws silhouettes in place of video and records what the app asks of it. */
class FakeCallMedia implements CallMedia {
  readonly VideoView = SilhouetteView;
  /** Set to false to keep the next call connecting. */
  connectsOnJoin = true;
  isRinging = false;
  /** Null while the camera and the microphone are released. */
  controls: MediaControls | null = null;
  private onStatusChange?: JoinOptions['onStatusChange'];

  startRinging(): () => void {
    this.isRinging = true;
    return () => void (this.isRinging = false);
  }

  joinCall({ onStatusChange }: JoinOptions): MediaConnection {
    this.onStatusChange = onStatusChange;
    onStatusChange({ localStreamUrl: 'local', ...(this.connectsOnJoin && CONNECTED_STATUS) });
    return {
      setControls: (controls) => void (this.controls = controls),
      leaveCall: () => void (this.controls = null),
    };
  }

  reportStatus(change: Partial<MediaStatus>): void {
    this.onStatusChange?.(change);
  }
}

/** The fake is also the global `fakeCallMedia`, for the JavaScript console and the screenshots. */
export function createFakeCallMedia(): CallMedia {
  const fakeCallMedia = new FakeCallMedia();
  Object.assign(globalThis, { fakeCallMedia });
  return fakeCallMedia;
}

const styles = StyleSheet.create({
  video: { alignItems: 'center', justifyContent: 'flex-end', gap: 6, backgroundColor: '#243447' },
  localVideo: { backgroundColor: '#2E3648' },
  head: { width: '42%', aspectRatio: 1, borderRadius: 999, backgroundColor: '#FFFFFF1A' },
  torso: {
    width: '94%',
    height: '44%',
    borderTopLeftRadius: 140,
    borderTopRightRadius: 140,
    backgroundColor: '#FFFFFF1A',
  },
});
