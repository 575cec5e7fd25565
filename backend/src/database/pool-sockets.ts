import { Socket } from 'node:net';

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
