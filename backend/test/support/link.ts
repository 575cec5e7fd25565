import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { choosePort } from '@delivery-ops/sandbox/ports';

/** How long one end goes on believing in a connection whose closing was swallowed. */
const UNNOTICED_MS = 120_000;

/** A stretch of network in front of a server, to be broken and mended. Its `url` leads through it. */
export async function openLinkTo(url) {
  const { hostname, port } = new URL(url);
  const sockets = new Set();
  let swallowed = [];

  function carry(direction, from, to) {
    const isSwallowed = () => swallowed.includes(direction);
    sockets.add(from.setNoDelay());
    from.on('error', () => undefined);
    from.on('data', (bytes) => isSwallowed() || to.write(bytes));
    from.on('close', () => {
      sockets.delete(from);
      setTimeout(() => to.end(), isSwallowed() ? UNNOTICED_MS : 0).unref();
    });
  }

  const server = createServer((near) => {
    const far = connect(port || 5432, hostname);
    carry('requests', near, far);
    carry('replies', far, near);
  });
  const ownPort = await choosePort('127.0.0.1');
  const listen = () => once(server.listen(ownPort, '127.0.0.1'), 'listening');
  await listen();

  return {
    url: Object.assign(new URL(url), { host: `127.0.0.1:${ownPort}` }).href,
    /** Ends its connections and takes no new ones. */
    refuse() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
    /** Connections stay open, and nothing arrives. */
    swallow(directions = ['requests', 'replies']) {
      swallowed = directions;
    },
    async mend() {
      swallowed = [];
      if (!server.listening) await listen();
    },
  };
}
