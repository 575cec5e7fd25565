import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A stretch of network in front of a server, to be broken and mended. Its `url` leads through it. */
export async function openLinkTo(url) {
  const { hostname, port } = new URL(url);
  const sockets = new Set();
  let swallowed = [];

  function carry(direction, from, to) {
    const unlessSwallowed = (pass) => (bytes) => swallowed.includes(direction) || pass(bytes);
    sockets.add(from.setNoDelay());
    from.on('error', () => undefined).on('close', () => sockets.delete(from));
    from.on(
      'data',
      unlessSwallowed((bytes) => to.write(bytes)),
    );
    from.on(
      'close',
      unlessSwallowed(() => to.end()),
    );
  }

  const server = createServer((near) => {
    const far = connect(port || 5432, hostname);
    carry('requests', near, far);
    carry('replies', far, near);
  });
  const listen = (at) => once(server.listen(at, '127.0.0.1'), 'listening');
  await listen(0);
  const ownPort = server.address().port;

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
      if (!server.listening) await listen(ownPort);
    },
  };
}
