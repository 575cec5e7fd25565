import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

/** The wire between the app and the stand-in: a test can cut it, and see what went along it. */
export class Relay {
  /** Each request's method and path, such as `GET /api/v1/orders?stuck=true`. */
  requests: string[] = [];
  /** A network that drops silently: connections stay open, and nothing gets through. */
  isSilent = false;
  blocksWebSockets = false;
  /** Holds back each reply but the live channel's, so that its messages overtake them. */
  replyDelayMs = 0;
  /** In both directions. */
  bytes = 0;
  private isCut = false;
  private readonly sockets = new Set<Socket>();
  private server?: ReturnType<typeof createServer>;

  async open(target: string): Promise<string> {
    this.server = createServer((app) => {
      if (this.isCut) return void app.destroy();
      const backend = connect(Number(new URL(target).port), '127.0.0.1');
      app.on('data', (bytes) => this.requests.push(...(/^[A-Z]+ \/\S*/.exec(String(bytes)) ?? [])));
      let isLive = false;
      app.on('data', (bytes) => {
        isLive ||= /^upgrade: websocket/im.test(String(bytes));
        if (isLive && this.blocksWebSockets) app.destroy();
      });
      this.join(app, backend, () => 0);
      this.join(backend, app, () => (isLive ? 0 : this.replyDelayMs));
    });
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  private join(from: Socket, to: Socket, delayMs: () => number): void {
    this.sockets.add(from);
    let passed: Promise<unknown> = Promise.resolve();
    from.on('data', (bytes) => {
      if (this.isSilent) return;
      this.bytes += bytes.length;
      const delay = delayMs() && sleep(delayMs());
      passed = Promise.all([passed, delay]).then(() => to.write(bytes));
    });
    from.on('error', () => to.destroy()).on('close', () => void passed.then(() => to.end()));
  }

  count(request: string): number {
    return this.requests.filter((sent) => sent.startsWith(request)).length;
  }

  cut(): void {
    this.isCut = true;
    this.sockets.forEach((socket) => socket.destroy());
    this.sockets.clear();
  }

  mend(): void {
    Object.assign(this, {
      isCut: false,
      isSilent: false,
      blocksWebSockets: false,
      replyDelayMs: 0,
    });
  }

  close(): void {
    this.cut();
    this.server?.close();
  }
}
