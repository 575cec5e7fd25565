import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** The wire between the app and the stand-in: a test can cut it, and see what went along it. */
export class Relay {
  /** Each request's method and path, such as `GET /api/v1/orders?stuck=true`. */
  requests: string[] = [];
  private isCut = false;
  private readonly sockets = new Set<Socket>();
  private server?: ReturnType<typeof createServer>;

  async open(target: string): Promise<string> {
    this.server = createServer((app) => {
      if (this.isCut) return void app.destroy();
      const backend = connect(Number(new URL(target).port), '127.0.0.1');
      app.on('data', (bytes) => this.requests.push(...(/^[A-Z]+ \/\S*/.exec(String(bytes)) ?? [])));
      this.join(app, backend);
      this.join(backend, app);
    });
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  private join(from: Socket, to: Socket): void {
    this.sockets.add(from);
    from.pipe(to);
    from.on('error', () => to.destroy()).on('close', () => to.end());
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
    this.isCut = false;
  }

  close(): void {
    this.cut();
    this.server?.close();
  }
}
