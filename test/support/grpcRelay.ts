import { once } from 'node:events';
import { connect, constants, createServer } from 'node:http2';
import { LOOPBACK_HOST } from '../../dev/environment';

function relayStream(upstreamSession, clientStream, requestHeaders) {
  const upstreamStream = upstreamSession.request(requestHeaders);
  let trailers = {};

  clientStream.pipe(upstreamStream);
  upstreamStream.on('response', (responseHeaders, flags) => {
    if (clientStream.destroyed || clientStream.closed) return;
    const endStream = Boolean(flags & constants.NGHTTP2_FLAG_END_STREAM);
    clientStream.respond(responseHeaders, { endStream, waitForTrailers: !endStream });
    if (!endStream) upstreamStream.pipe(clientStream);
  });
  upstreamStream.on('trailers', (receivedTrailers) => (trailers = receivedTrailers));
  clientStream.on('wantTrailers', () => clientStream.sendTrailers(trailers));

  // An error also emits `close`.
  clientStream.on('error', () => {});
  clientStream.on('close', () => upstreamStream.unpipe().end().resume());
  upstreamStream.on('error', () => clientStream.destroy());
}

/**
 * Forwards gRPC to `targetPort` and ends each stream normally when its client disappears. While the Firestore
 * emulator holds a cancelled listen stream, it fails the commits of every other client with CANCELLED.
 */
export async function startGrpcRelay(targetPort) {
  const server = createServer().listen(0, LOOPBACK_HOST);
  server.on('session', (clientSession) => {
    const upstreamSession = connect(`http://${LOOPBACK_HOST}:${targetPort}`);
    const connection = once(upstreamSession, 'connect');
    upstreamSession.on('error', () => clientSession.destroy());
    clientSession.on('stream', (stream, headers) => relayStream(upstreamSession, stream, headers));
    clientSession.on('close', () => connection.then(() => upstreamSession.close()));
  });
  await once(server, 'listening');
  return server;
}
