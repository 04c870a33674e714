import type { CallSignal, IceServer } from '@gwiji/domain';
import type { ComponentType } from 'react';

export interface MediaControls {
  isMuted: boolean;
  isCameraOn: boolean;
  isFrontCamera: boolean;
  isSpeakerOn: boolean;
  /** Stops video in both directions. */
  isAudioOnly: boolean;
}

export const DEFAULT_MEDIA_CONTROLS: MediaControls = {
  isMuted: false,
  isCameraOn: true,
  isFrontCamera: true,
  isSpeakerOn: true,
  isAudioOnly: false,
};

export function isSendingVideo({ isCameraOn, isAudioOnly }: MediaControls): boolean {
  return isCameraOn && !isAudioOnly;
}

export type ConnectionQuality = 'hd' | 'good' | 'weak';

export interface MediaStatus {
  connectionState: 'connecting' | 'connected' | 'reconnecting' | 'captureFailed';
  quality: ConnectionQuality;
  localStreamUrl: string | null;
  remoteStreamUrl: string | null;
  isRemoteCameraOn: boolean;
}

/** What the media transport needs from the server for one call. */
export interface CallSignalling {
  getIceServers(): Promise<IceServer[]>;
  /** Signals arrive in the order in which they were sent. One that is sent offline waits for a connection. */
  sendSignal(signal: CallSignal): void;
  /** Reports the other party's recent signals and then each new one. Returns a function that unsubscribes. */
  subscribe(listener: (signal: CallSignal) => void): () => void;
}

export interface JoinOptions {
  signalling: CallSignalling;
  /** Android shows this while the call runs. */
  notification: { title: string; body: string };
  onStatusChange(change: Partial<MediaStatus>): void;
}

export interface MediaConnection {
  setControls(controls: MediaControls): void;
  /** Releases the camera, the microphone and the audio route. */
  leaveCall(): void;
}

export interface VideoViewProps {
  streamUrl: string;
  /** The local video is drawn above the remote one. */
  isLocal: boolean;
  isMirrored?: boolean;
}

/** The sound and video of calls. It knows nothing of time or money. */
export interface CallMedia {
  /** Plays the ringtone and vibrates. Returns a function that stops both. */
  startRinging(): () => void;
  joinCall(options: JoinOptions): MediaConnection;
  /** Fills its parent. */
  VideoView: ComponentType<VideoViewProps>;
}
