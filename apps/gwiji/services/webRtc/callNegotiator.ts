// This module and PeerLink import only types from react-native-webrtc, so they also run in a browser.
import { SECOND_MS, type CallSignal, type IceServer, type SignalMessage } from '@gwiji/domain';
import { Mutex } from 'async-mutex';
import type { MediaStream, RTCPeerConnection } from 'react-native-webrtc';
import type { CallSignalling, MediaStatus } from '../callMedia';
import { PeerLink } from './peerLink';

const RECONNECT_INTERVAL_MS = 12 * SECOND_MS;

export const VIDEO_CONSTRAINTS = { width: 1_280, height: 720, frameRate: 24 };

type VideoState = Omit<Extract<SignalMessage, { type: 'media' }>, 'type'>;

interface NegotiatorOptions {
  /** Random, and new for each negotiator. */
  peerId: string;
  signalling: CallSignalling;
  localStream: MediaStream;
  createPeerConnection(configuration: { iceServers: IceServer[] }): RTCPeerConnection;
  onRemoteStream(stream: MediaStream): void;
  onStatusChange(change: Partial<MediaStatus>): void;
}

/** Keeps a peer connection to the other party's newest peer, through app restarts and network changes. */
export class CallNegotiator {
  private readonly mutex = new Mutex();
  private readonly replacedPeerIds = new Set<string | null>();
  private readonly unsubscribe: () => void;
  private remotePeerId: string | null = null;
  private link: PeerLink | null = null;
  private iceServers: IceServer[] = [];
  private videoState: VideoState = { isCameraOn: true, isAudioOnly: false };
  private reconnectTimer?: ReturnType<typeof setTimeout>;
  private isClosed = false;

  constructor(private readonly options: NegotiatorOptions) {
    this.sendMessage({ type: 'join' });
    this.enqueueTask(() => this.loadIceServers());
    this.unsubscribe = options.signalling.subscribe((signal) =>
      this.enqueueTask(() => this.handleSignal(signal)),
    );
    this.scheduleReconnect();
  }

  get connection(): RTCPeerConnection | undefined {
    return this.link?.connection;
  }

  setVideoState(videoState: VideoState): void {
    this.videoState = videoState;
    if (this.link) this.sendMessage({ type: 'media', ...videoState });
  }

  restartIce(): void {
    this.scheduleReconnect();
    // The request may hang on a dead network, so its credentials serve the next restart.
    void this.loadIceServers();
    this.enqueueTask(() =>
      this.link ? this.link.restartIce(this.iceServers) : this.sendMessage({ type: 'join' }),
    );
  }

  closeConnection(): void {
    this.isClosed = true;
    clearTimeout(this.reconnectTimer);
    this.unsubscribe();
    this.connection?.close();
  }

  /** A failed step is only logged, because the reconnect timer negotiates again. */
  private enqueueTask(task: () => Promise<void> | void): void {
    this.mutex
      .runExclusive(() => (this.isClosed ? undefined : task()))
      .catch((error: unknown) => console.warn('A call negotiation step failed.', error));
  }

  private sendMessage(message: SignalMessage): void {
    if (this.isClosed) return;
    this.options.signalling.sendSignal({
      fromPeerId: this.options.peerId,
      toPeerId: this.remotePeerId,
      message,
    });
  }

  private async loadIceServers(): Promise<void> {
    this.iceServers = await this.options.signalling.getIceServers().catch(() => this.iceServers);
  }

  private scheduleReconnect(): void {
    clearTimeout(this.reconnectTimer);
    this.reconnectTimer = setTimeout(() => {
      if (this.connection?.connectionState !== 'connected') this.restartIce();
    }, RECONNECT_INTERVAL_MS);
  }

  private async handleSignal({ fromPeerId, toPeerId, message }: CallSignal): Promise<void> {
    const isForAnotherPeer = toPeerId !== null && toPeerId !== this.options.peerId;
    if (isForAnotherPeer || this.replacedPeerIds.has(fromPeerId)) return;

    if (fromPeerId !== this.remotePeerId) await this.connectToPeer(fromPeerId);
    if (message.type === 'media') this.options.onStatusChange({ isRemoteCameraOn: message.isCameraOn });
    await this.link?.handleMessage(message);
  }

  private async connectToPeer(remotePeerId: string): Promise<void> {
    const { peerId, localStream } = this.options;
    this.connection?.close();
    this.replacedPeerIds.add(this.remotePeerId);
    this.remotePeerId = remotePeerId;
    this.link = new PeerLink({
      connection: this.createConnection(),
      localStream,
      isOfferer: peerId > remotePeerId,
      sendMessage: (message) => this.sendMessage(message),
    });
    this.scheduleReconnect();
    await this.link.startNegotiation();
    this.sendMessage({ type: 'media', ...this.videoState });
  }

  private createConnection(): RTCPeerConnection {
    const { createPeerConnection, onRemoteStream, onStatusChange } = this.options;
    const connection = createPeerConnection({ iceServers: this.iceServers });

    connection.addEventListener('track', ({ streams: [stream], track }) => {
      if (stream && track?.kind === 'video') onRemoteStream(stream);
    });
    connection.addEventListener('icecandidate', (event) => {
      if (!event.candidate) return;
      const { candidate, sdpMid, sdpMLineIndex } = event.candidate;
      // The queue keeps a candidate behind the description that it belongs to.
      this.enqueueTask(() => {
        if (connection === this.connection)
          this.sendMessage({ type: 'candidate', candidate, sdpMid, sdpMLineIndex });
      });
    });
    connection.addEventListener('connectionstatechange', () => {
      if (this.isClosed || connection !== this.connection) return;
      const { connectionState } = connection;
      if (connectionState === 'connected') onStatusChange({ connectionState });
      if (connectionState === 'disconnected' || connectionState === 'failed') {
        onStatusChange({ connectionState: 'reconnecting' });
        this.restartIce();
      }
    });
    return connection;
  }
}
