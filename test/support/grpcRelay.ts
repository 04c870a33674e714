import { once } from 'node:events';
import { connect, constants, createServer } from 'node:http2';
import { LOOPBACK_HOST } from '../../dev/environment';
import { createFrameValidator } from './grpcFrames';

function relayStream(clientStream, upstreamStream, isListenStream) {
  let trailers = {};

  clientStream.pipe(upstreamStream, { end: !isListenStream });
  upstreamStream.on('response', (responseHeaders, flags) => {
    if (clientStream.destroyed || clientStream.closed) return;
    const endStream = Boolean(flags & constants.NGHTTP2_FLAG_END_STREAM);
    clientStream.respond(responseHeaders, { endStream, waitForTrailers: !endStream });
    if (endStream) return;
    if (!isListenStream) return void upstreamStream.pipe(clientStream);

    // When a subscription races a commit, the emulator interleaves two messages and the stream never
    // recovers. A reset makes the SDK subscribe again.
    const validator = createFrameValidator().on('error', (error) => clientStream.destroy(error));
    upstreamStream.pipe(validator).pipe(clientStream);
  });
  upstreamStream.on('trailers', (receivedTrailers) => (trailers = receivedTrailers));
  clientStream.on('wantTrailers', () => clientStream.sendTrailers(trailers));

  // An error also emits `close`.
  clientStream.on('error', () => {});
  clientStream.on('close', () => upstreamStream.unpipe().resume());
  upstreamStream.on('error', () => clientStream.destroy());
}

/**
 * Forwards gRPC to `targetPort` and keeps each listen stream open there until `endStreams`, also after its
 * client has disconnected. The Firestore emulator fails a commit that coincides with the end of such a stream.
 */
export async function startGrpcRelay(targetPort) {
  const upstreamSession = connect(`http://${LOOPBACK_HOST}:${targetPort}`);
  const streamPairs = [];
  const server = createServer().listen(0, LOOPBACK_HOST);
  server.on('stream', (clientStream, headers) => {
    const upstreamStream = upstreamSession.request(headers);
    streamPairs.push({ clientStream, upstreamStream });
    relayStream(clientStream, upstreamStream, headers[':path'].endsWith('/Listen'));
  });
  await Promise.all([once(server, 'listening'), once(upstreamSession, 'connect')]);

  return {
    port: server.address().port,
    /** Discards the further requests and responses of each open stream, as a connection does that has died without an error. */
    stallStreams() {
      for (const { clientStream, upstreamStream } of streamPairs) {
        clientStream.unpipe().resume();
        upstreamStream.unpipe().resume();
      }
    },
    async endStreams() {
      for (const { upstreamStream } of streamPairs.splice(0)) upstreamStream.end();
      // The answer to a ping follows the frames that were sent before it.
      await new Promise((resolve) => upstreamSession.ping(resolve));
    },
    stopListening() {
      server.close();
      upstreamSession.destroy();
    },
  };
}
