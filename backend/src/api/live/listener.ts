import {
  can,
  readNamed,
  routes,
  watchMessage,
  type LiveMessage,
  type Permission,
  type RouteSpec,
} from '@delivery-ops/domain';
import type { WebSocket } from '@fastify/websocket';
import type { Actor } from '../../kernel/write';

const MAX_UNSENT_BYTES = 1024 * 1024;
const MAX_FRAMES_PER_BEAT = 100;
const ACCESS_CHANGED = 4001;

/** One phone's connection. */
export class Listener {
  /** The reads that it wants updates for and may make, by their names on the channel. */
  watched: string[] = [];
  private framesSinceBeat = 0;

  constructor(
    private readonly socket: WebSocket,
    readonly actor: Actor,
    readonly accessToken: string,
  ) {
    // A proxy may ping now and then. Each ping is answered, so a flood of them would pile up.
    const countFrame = (): void => {
      if (++this.framesSinceBeat > MAX_FRAMES_PER_BEAT) socket.terminate();
    };
    socket.on('ping', countFrame).on('pong', countFrame).on('message', countFrame);
    socket.on('message', (frame: Buffer) => this.watch(frame));
  }

  /** Takes a message, or its JSON where many phones get the same. */
  send(message: LiveMessage | Buffer): void {
    const { socket } = this;
    if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
    if (socket.readyState !== socket.OPEN) return;
    socket.send(Buffer.isBuffer(message) ? message : JSON.stringify(message), { binary: false });
  }

  beat(): void {
    this.framesSinceBeat = 0;
    this.send({ type: 'beat' });
  }

  /** The app connects again, with whatever access the person has now. */
  dismiss(): void {
    this.socket.close(ACCESS_CHANGED, 'Access changed');
  }

  private watch(frame: Buffer): void {
    try {
      const { watch } = watchMessage.parse(JSON.parse(frame.toString()));
      this.watched = watch.filter((name) => this.mayWatch(name)).sort();
    } catch {
      // Whatever says anything else is not one of our phones.
      this.socket.terminate();
    }
  }

  private mayWatch(name: string): boolean {
    const read = readNamed(name);
    if (!read) return false;
    const { access, params }: RouteSpec = routes[read.route];
    const isWellFormed = params ? params.safeParse({ id: read.id }).success : name === read.route;
    return isWellFormed && can(this.actor.staff.role, access as Permission);
  }
}
