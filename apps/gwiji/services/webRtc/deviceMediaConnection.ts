import { SECOND_MS } from '@gwiji/domain';
import { addEventListener as addNetworkListener } from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import InCallManager from 'react-native-incall-manager';
import { mediaDevices, RTCPeerConnection, type MediaStream } from 'react-native-webrtc';
import {
  DEFAULT_MEDIA_CONTROLS,
  isSendingVideo,
  type JoinOptions,
  type MediaConnection,
  type MediaControls,
} from '../callMedia';
import { startCallForegroundService, stopCallForegroundService } from './callForegroundService';
import { CallNegotiator, VIDEO_CONSTRAINTS } from './callNegotiator';
import { getConnectionQuality } from './connectionQuality';

const QUALITY_INTERVAL_MS = 3 * SECOND_MS;

function logMediaFailure(error: unknown): void {
  console.warn('A call media operation failed.', error);
}

/** Calls `listener` when the phone reconnects or moves between Wi-Fi and mobile data. */
function subscribeToNetworkChanges(listener: () => void): () => void {
  let previousType: string | undefined;
  return addNetworkListener(({ type, isConnected }) => {
    if (previousType && type !== previousType && isConnected) listener();
    previousType = isConnected ? type : 'none';
  });
}

/** The camera, the microphone, the audio route and the peer connection of one call. */
export class DeviceMediaConnection implements MediaConnection {
  private readonly cleanups: (() => void)[] = [];
  private controls = DEFAULT_MEDIA_CONTROLS;
  private media: { localStream: MediaStream; negotiator: CallNegotiator } | null = null;
  private hasLeft = false;

  constructor(private readonly options: JoinOptions) {
    this.startMedia().catch((error: unknown) => {
      logMediaFailure(error);
      if (!this.hasLeft) options.onStatusChange({ connectionState: 'captureFailed' });
      this.leaveCall();
    });
  }

  setControls(controls: MediaControls): void {
    const previousControls = this.controls;
    this.controls = controls;
    this.applyControls(previousControls);
  }

  leaveCall(): void {
    this.hasLeft = true;
    this.media = null;
    for (const cleanup of this.cleanups.splice(0).reverse()) cleanup();
  }

  private async startMedia(): Promise<void> {
    const { signalling, notification, onStatusChange } = this.options;
    const localStream = await mediaDevices.getUserMedia({
      audio: true,
      video: { ...VIDEO_CONSTRAINTS, facingMode: 'user' },
    });
    // `track.stop()` only disables a track here; `release` frees the device.
    this.cleanups.push(() => localStream.release());
    if (this.hasLeft) return this.leaveCall();
    // getUserMedia resolves without the track whose permission is missing.
    if (localStream.getAudioTracks().length === 0) throw new Error('getUserMedia returned no audio track.');

    // The video route is a headset if one is connected, and the loudspeaker otherwise.
    InCallManager.start({ media: 'video' });
    startCallForegroundService(notification, localStream.getVideoTracks().length > 0).catch(logMediaFailure);
    const negotiator = new CallNegotiator({
      peerId: randomUUID(),
      signalling,
      localStream,
      createPeerConnection: (configuration) => new RTCPeerConnection(configuration),
      onRemoteStream: (stream) => onStatusChange({ remoteStreamUrl: stream.toURL() }),
      onStatusChange,
    });
    const qualityTimer = setInterval(() => this.reportQuality().catch(logMediaFailure), QUALITY_INTERVAL_MS);
    this.cleanups.push(
      () => InCallManager.stop(),
      () => void stopCallForegroundService().catch(logMediaFailure),
      () => negotiator.closeConnection(),
      () => clearInterval(qualityTimer),
      subscribeToNetworkChanges(() => negotiator.restartIce()),
    );

    this.media = { localStream, negotiator };
    this.applyControls(DEFAULT_MEDIA_CONTROLS);
    onStatusChange({ localStreamUrl: localStream.toURL() });
  }

  private applyControls(previousControls: MediaControls): void {
    if (!this.media) return;
    const { localStream, negotiator } = this.media;
    const { isMuted, isFrontCamera, isSpeakerOn, isAudioOnly } = this.controls;
    const isCameraOn = isSendingVideo(this.controls);

    for (const track of localStream.getAudioTracks()) track.enabled = !isMuted;
    for (const track of localStream.getVideoTracks()) {
      // Disabling a local video track also stops the camera.
      track.enabled = isCameraOn;
      if (isFrontCamera === previousControls.isFrontCamera) continue;
      const facingMode = isFrontCamera ? 'user' : 'environment';
      track.applyConstraints({ ...VIDEO_CONSTRAINTS, facingMode }).catch(logMediaFailure);
    }
    if (isSpeakerOn !== previousControls.isSpeakerOn) InCallManager.setForceSpeakerphoneOn(isSpeakerOn);
    negotiator.setVideoState({ isCameraOn, isAudioOnly });
  }

  private async reportQuality(): Promise<void> {
    const connection = this.media?.negotiator.connection;
    if (connection)
      this.options.onStatusChange({ quality: getConnectionQuality(await connection.getStats()) });
  }
}
