import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { LOOPBACK_HOST } from '../../dev/environment';

/** A NetworkMonitor whose offline state also cuts the TCP connections that pass through its proxies. */
export class FakeNetwork {
  isOnline = true;
  listeners = new Set();
  sockets = new Set();
  servers = [];

  subscribe(listener) {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => this.listeners.delete(listener);
  }

  setOnline(isOnline) {
    this.isOnline = isOnline;
    if (!isOnline) this.dropConnections();
    for (const listener of this.listeners) listener(isOnline);
  }

  /** Returns a loopback port that forwards to `targetPort` while the network is online. */
  async createProxy(targetPort) {
    const server = createServer({ noDelay: true }, (socket) => {
      if (!this.isOnline) return socket.resetAndDestroy();
      this.sockets.add(socket);
      pipeline(socket, connect({ host: LOOPBACK_HOST, port: targetPort, noDelay: true }), socket, () =>
        this.sockets.delete(socket),
      );
    }).listen(0, LOOPBACK_HOST);
    this.servers.push(server);
    await once(server, 'listening');
    return server.address().port;
  }

  dropConnections() {
    for (const socket of this.sockets) socket.destroy();
  }

  closeProxies() {
    this.dropConnections();
    for (const server of this.servers) server.close();
  }
}
