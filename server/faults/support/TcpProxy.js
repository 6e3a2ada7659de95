import { once } from 'node:events';
import net from 'node:net';
import { LOOPBACK_ADDRESS } from './ports.js';

/**
 * A round-robin proxy on loopback that skips an upstream which refuses the connection, as nginx does. It is the
 * load balancer, and with one upstream it is the network path to a mock.
 */
export class TcpProxy {
  #server = net.createServer({ noDelay: true }, (socket) => this.#handleConnection(socket));
  #sockets = new Set();
  #connectionCount = 0;
  #isStalled = false;
  #port;
  #upstreamPorts;

  constructor(port, upstreamPorts) {
    this.#port = port;
    this.#upstreamPorts = upstreamPorts;
  }

  /** Forwards new connections, also after `stop` or `stall`. */
  async start() {
    this.#isStalled = false;
    if (!this.#server.listening) await once(this.#server.listen(this.#port, LOOPBACK_ADDRESS), 'listening');
  }

  /** Closes every connection and refuses new ones. */
  stop() {
    this.#server.close();
    this.closeConnections();
  }

  /** Until `start`, accepts connections without forwarding them. No affected connection ever answers or closes. */
  stall() {
    this.#isStalled = true;
    for (const socket of this.#sockets) socket.unpipe();
  }

  closeConnections() {
    for (const socket of this.#sockets) socket.destroy();
  }

  #trackSocket(socket) {
    this.#sockets.add(socket);
    // 'close' follows every error.
    return socket.on('error', () => {}).on('close', () => this.#sockets.delete(socket));
  }

  #handleConnection(socket) {
    this.#trackSocket(socket);
    if (this.#isStalled) return;
    const firstIndex = this.#connectionCount++ % this.#upstreamPorts.length;
    this.#forward(socket, [
      ...this.#upstreamPorts.slice(firstIndex),
      ...this.#upstreamPorts.slice(0, firstIndex),
    ]);
  }

  async #forward(socket, ports) {
    for (const port of ports) {
      const upstream = this.#trackSocket(net.connect({ port, host: LOOPBACK_ADDRESS, noDelay: true }));
      const isConnected = await once(upstream, 'connect').then(
        () => true,
        () => false,
      );
      if (!isConnected) continue;
      if (socket.destroyed) return upstream.destroy();
      socket.on('close', () => upstream.destroy());
      upstream.on('error', () => socket.destroy());
      return socket.pipe(upstream).pipe(socket);
    }
    socket.destroy();
  }
}
