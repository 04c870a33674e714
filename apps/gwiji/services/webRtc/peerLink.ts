import type { IceServer, SignalMessage } from '@gwiji/domain';
import type { MediaStream, RTCPeerConnection } from 'react-native-webrtc';

/** Enough for 720p, and it bounds the data that a call uses. Congestion control lowers it on a weak link. */
const MAX_VIDEO_BITS_PER_SECOND = 1_200_000;

interface PeerLinkOptions {
  connection: RTCPeerConnection;
  localStream: MediaStream;
  /** Only one peer makes offers, so offers never collide. */
  isOfferer: boolean;
  sendMessage(message: SignalMessage): void;
}

/** Offer and answer exchange on one peer connection. The caller runs one method at a time. */
export class PeerLink {
  readonly connection: RTCPeerConnection;
  private offerNumber = 0;
  private isRemoteAudioOnly = false;

  constructor(private readonly options: PeerLinkOptions) {
    const { connection, localStream } = options;
    this.connection = connection;
    for (const track of localStream.getTracks()) connection.addTrack(track, localStream);
  }

  async startNegotiation(): Promise<void> {
    if (this.options.isOfferer) await this.sendOffer();
    else this.options.sendMessage({ type: 'join' });
  }

  async restartIce(iceServers: IceServer[]): Promise<void> {
    this.connection.setConfiguration({ iceServers });
    if (this.options.isOfferer) await this.sendOffer();
    else this.options.sendMessage({ type: 'restart' });
  }

  async handleMessage(message: SignalMessage): Promise<void> {
    const { connection, isOfferer, sendMessage } = this.options;
    switch (message.type) {
      case 'join':
        return;
      case 'offer': {
        await connection.setRemoteDescription({ type: 'offer', sdp: message.sdp });
        const answer = await connection.createAnswer();
        await connection.setLocalDescription(answer);
        sendMessage({ type: 'answer', offerNumber: message.offerNumber, sdp: answer.sdp });
        return this.configureVideoSender();
      }
      case 'answer':
        if (message.offerNumber !== this.offerNumber) return;
        await connection.setRemoteDescription({ type: 'answer', sdp: message.sdp });
        return this.configureVideoSender();
      case 'candidate':
        return connection.addIceCandidate(message);
      case 'restart':
        if (isOfferer) await this.sendOffer();
        return;
      case 'media':
        this.isRemoteAudioOnly = message.isAudioOnly;
        return this.configureVideoSender();
    }
  }

  private async sendOffer(): Promise<void> {
    const offer = await this.connection.createOffer({ iceRestart: this.offerNumber > 0 });
    await this.connection.setLocalDescription(offer);
    this.offerNumber += 1;
    this.options.sendMessage({ type: 'offer', offerNumber: this.offerNumber, sdp: offer.sdp });
  }

  private async configureVideoSender(): Promise<void> {
    const sender = this.connection.getSenders().find(({ track }) => track?.kind === 'video');
    if (!sender || !this.connection.remoteDescription) return;

    const parameters = sender.getParameters();
    parameters.degradationPreference = 'balanced';
    for (const encoding of parameters.encodings) {
      encoding.active = !this.isRemoteAudioOnly;
      encoding.maxBitrate = MAX_VIDEO_BITS_PER_SECOND;
    }
    await sender.setParameters(parameters);
  }
}
