import type { Role, SessionTokens } from '@delivery-ops/domain';
import axios from 'axios';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';

export const ROOT = resolve(__dirname, '../../..');

const emails: Record<Role, string> = {
  superAdmin: 'admin@example.test',
  opsLead: 'ops@example.test',
  partnerManager: 'partners@example.test',
  financeLead: 'finance@example.test',
  analyst: 'analyst@example.test',
};

/** Drives the real backend on an in-memory database from outside, as the platform and staff do. */
export class StandIn {
  url = '';
  private child?: ReturnType<typeof spawn>;

  async start(settings: Record<string, string> = {}): Promise<void> {
    const child = spawn(process.execPath, ['--import', 'tsx', 'sandbox/src/stand-in/main.ts'], {
      cwd: ROOT,
      env: { ...process.env, PORT: '0', ...settings },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    this.child = child;
    for await (const line of createInterface({ input: child.stdout })) {
      this.url = /^ready (\S+)/.exec(line)?.[1] ?? '';
      if (this.url) return void child.stdout.resume();
    }
    throw new Error('The stand-in ended before it was ready');
  }

  async stop(): Promise<void> {
    if (this.child?.kill('SIGKILL')) await once(this.child, 'exit');
  }

  /** `route` is a method and a path, such as `POST /orders/7/notes`. Rejects unless it succeeds. */
  private async send(route: string, prefix: string, body?: object, token?: string) {
    const [method, path] = route.split(' ');
    const { status, data } = await axios.request({
      method,
      url: this.url + prefix + path,
      data: method === 'GET' ? undefined : (body ?? {}),
      headers: token ? { authorization: `Bearer ${token}` } : {},
      proxy: false,
      validateStatus: null,
    });
    if (status >= 300) throw new Error(`${route} gave ${status}: ${JSON.stringify(data)}`);
    return data;
  }

  /** Works a switch: `control('POST /clock', { advanceSeconds: 660 })`. */
  control(route: string, body?: object) {
    return this.send(route, '/stand-in', body);
  }

  /** Calls as the platform: `platform('POST /orders', order)`. */
  platform(route: string, body?: object) {
    return this.send(route, '/api/v1/platform', body, 'stand-in-key');
  }

  /** `who` is a role or an e-mail address. */
  signIn(who: string): Promise<SessionTokens> {
    return this.control('POST /sign-in', { email: emails[who as Role] ?? who });
  }

  /** Calls as a member of staff: `as('opsLead', 'GET /riders/7')`. */
  async as(who: string, route: string, body?: object) {
    return this.send(route, '/api/v1', body, (await this.signIn(who)).accessToken);
  }

  /** What the app keeps in secure storage for a signed-in person. */
  async storedSession(who: string): Promise<string> {
    const tokens = await this.signIn(who);
    const staff = await this.send('GET /me', '/api/v1', undefined, tokens.accessToken);
    return JSON.stringify({ state: { tokens, staff }, version: 0 });
  }
}
