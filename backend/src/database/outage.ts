import { Socket } from 'node:net';
import { DrizzleQueryError } from 'drizzle-orm';

/** PostgreSQL's codes for a connection that it ends or turns away, and Node's for a failed one. */
const OUTAGE_CODE =
  /^(08|57P0|53300|25P03|ECONN|EPIPE|ETIMEDOUT|EHOST|ENET|ENOTFOUND|EAI_AGAIN|EADDRNOTAVAIL)/;
/** The driver's own errors have no code. */
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* is not queryable)/;

/** The request was sound and may be repeated. If this cut a commit short, it may have committed. */
export function isDatabaseOutage(error: Error): boolean {
  const { code = '', message }: NodeJS.ErrnoException =
    (error instanceof DrizzleQueryError && error.cause) || error;
  // A protocol violation is in the connection class, but is a mistake in the query.
  return code !== '08P01' && (OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(message));
}

/** A pool's sockets. While the server is silent they fail at once, so that no request waits. */
export class PoolSockets {
  private readonly sockets = new Set<Socket>();
  private isSilent = false;

  readonly open = (): Socket => {
    const socket = new Socket();
    this.sockets.add(socket.on('close', () => this.sockets.delete(socket)));
    if (this.isSilent) process.nextTick(() => socket.destroy());
    return socket;
  };

  readonly setSilent = (isSilent: boolean): void => {
    this.isSilent = isSilent;
    if (isSilent) for (const socket of this.sockets) socket.destroy();
  };
}
