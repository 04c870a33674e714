// Runs in Chromium: one party of a call, on the production negotiation and signalling code.
import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';
import { createCallSignalling } from '../../../apps/gwiji/lib/api/callSignalling';
import { CallNegotiator, VIDEO_CONSTRAINTS } from '../../../apps/gwiji/services/webRtc/callNegotiator';
import { getConnectionQuality } from '../../../apps/gwiji/services/webRtc/connectionQuality';
import { createEmulatorFirebase } from '../../../dev/app/emulatorFirebase';
import { LOOPBACK_HOST } from '../../../dev/environment';

function restrictToLoopback(signalling) {
  return {
    ...signalling,
    sendSignal(signal) {
      const { type, candidate, sdp } = signal.message;
      if (type === 'candidate' && !candidate.includes(` ${LOOPBACK_HOST} `)) return;
      signalling.sendSignal({
        ...signal,
        message: { ...signal.message, sdp: sdp?.replace(/a=candidate:.*\r\n/g, '') },
      });
    },
  };
}

// The encoder would lower the resolution on a loaded test machine, as it does on a slow phone.
const { setParameters } = RTCRtpSender.prototype;
RTCRtpSender.prototype.setParameters = function (parameters) {
  return setParameters.call(this, { ...parameters, degradationPreference: 'maintain-resolution' });
};

const status = {};

window.joinCall = async ({ ports, token, call, peerId }) => {
  const firebase = createEmulatorFirebase(LOOPBACK_HOST, ports, inMemoryPersistence);
  const { user } = await signInWithCustomToken(firebase.auth, token);
  const liveCall = { ...call, serverStartAt: new Date(call.serverStartAt) };
  window.negotiator = new CallNegotiator({
    peerId,
    signalling: restrictToLoopback(createCallSignalling(firebase, user.uid, liveCall)),
    localStream: await navigator.mediaDevices.getUserMedia({ audio: true, video: VIDEO_CONSTRAINTS }),
    createPeerConnection: (configuration) => new RTCPeerConnection(configuration),
    onRemoteStream: (stream) => (document.querySelector('video').srcObject = stream),
    onStatusChange: (change) => Object.assign(status, change),
  });
};

window.getPeerState = async () => {
  const { connection } = window.negotiator;
  const statsReport = (await connection?.getStats()) ?? new Map();
  const findVideoStats = (type) =>
    [...statsReport.values()].find((entry) => entry.type === type && entry.kind === 'video') ?? {};
  const { frameWidth, frameHeight, framesDecoded } = findVideoStats('inbound-rtp');
  return {
    ...status,
    frameSize: `${frameWidth}x${frameHeight}`,
    framesDecoded,
    quality: getConnectionQuality(statsReport),
    isSendingVideo: findVideoStats('outbound-rtp').active,
    remoteIceUsername: connection?.remoteDescription?.sdp.match(/a=ice-ufrag:(\S+)/)[1],
  };
};
