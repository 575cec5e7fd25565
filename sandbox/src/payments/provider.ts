import { createHmac, randomBytes, randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Clock } from '@delivery-ops/backend/core/clock';
import type {
  Destination,
  OperationRequest,
  PaymentProviderSettings,
} from '@delivery-ops/backend/providers/payments';
import {
  API_PREFIX,
  routes,
  spanOfDay,
  sumMoney,
  type AttemptState,
  type BankAccount,
  type Money,
} from '@delivery-ops/domain';
import fastify, { type FastifyInstance } from 'fastify';
import { stringify } from 'lossless-json';
import { Webhook } from 'standardwebhooks';
import type { Books, Entry, NewEntry } from './books';

export const outcomes = ['deliver', 'fail', 'hold', 'deliverSilently', 'loseRequest'] as const;
export type Outcome = (typeof outcomes)[number];

const STATEMENT_PAGE = 200;
const PROXY_PAGE = '<html><body><h1>404 Not Found</h1></body></html>';
const stateAfter = {
  deliver: 'delivered',
  deliverSilently: 'delivered',
  fail: 'failed',
  hold: 'open',
} as const;

interface ProviderOptions {
  books: Books;
  clock: Clock;
  timeZone: string;
  /** The backend that hears its callbacks. */
  origin: string;
  /** What becomes of a new ref once the script has run out. */
  decide?(request: OperationRequest): Outcome;
}

/** The provider contract as a real HTTP service on loopback. It moves no money. */
export class SandboxProvider {
  script: Outcome[] = [];
  isDown = false;
  /** Answers every call as a proxy does that has lost its route to the service. */
  showsProxyPage = false;
  /** The prepaid float, which deliveries draw on. Null is a provider that keeps none. */
  balance: Money | null = null;
  /** Rewrites each record on its way out. A bigint is written as a JSON number. */
  mangle: (record: Entry, where: 'reply' | 'statement') => unknown = (record) => record;
  /** Anything at all, listed in today's statement after the real operations. */
  strayRows: unknown[] = [];
  /** The name that came with each recipient. */
  readonly recipientNames = new Map<string, string>();
  private readonly delays = new Map<string | undefined, number>();
  private readonly app: FastifyInstance = fastify({ forceCloseConnections: true });
  private readonly key = randomUUID();
  private readonly callbackSecret = `whsec_${randomBytes(24).toString('base64')}`;

  constructor(private readonly options: ProviderOptions) {}

  async start(): Promise<PaymentProviderSettings> {
    this.addRoutes();
    const url = await this.app.listen({ host: '127.0.0.1', port: 0 });
    return { url, key: this.key, callbackSecret: this.callbackSecret };
  }

  close(): Promise<void> {
    return this.app.close();
  }

  list(): Promise<Entry[]> {
    return this.options.books.list();
  }

  find(ref: string): Promise<Entry | undefined> {
    return this.options.books.find(ref);
  }

  /** Makes one biller's calls wait. Without a biller it sets the wait of every call anew. */
  delay(ms: number, billerName?: string): void {
    if (billerName === undefined) this.delays.clear();
    this.delays.set(billerName, ms);
  }

  /** Changes or creates a record, and tells nobody. */
  async rewrite(ref: string, state: AttemptState, amount?: string): Promise<void> {
    const { books } = this.options;
    const entry = this.entryFor(ref, state, amount ?? '1.00');
    await books.add([entry]);
    await books.change(ref, { state, reason: entry.reason, ...(amount && { amount }) });
  }

  /** Resolves to the status that the backend answered. */
  async notify(ref: string, signedAt = new Date()): Promise<number> {
    const id = `msg_${randomUUID()}`;
    const body = JSON.stringify({ ref });
    const url = this.options.origin + API_PREFIX + routes.receiveProviderCallback.path;
    const headers = {
      'content-type': 'application/json',
      'webhook-id': id,
      'webhook-timestamp': String(Math.floor(signedAt.getTime() / 1000)),
      'webhook-signature': new Webhook(this.callbackSecret).sign(id, signedAt, body),
    };
    const reply = await fetch(url, { method: 'POST', headers, body });
    await reply.text();
    return reply.status;
  }

  private addRoutes(): void {
    const { app } = this;
    app.setReplySerializer((payload) => stringify(payload) ?? '');
    app.addHook('onRequest', async ({ headers }, reply) => {
      if (this.isDown) return reply.code(503).send({});
      if (this.showsProxyPage) return reply.code(404).type('text/html').send(PROXY_PAGE);
      if (headers.authorization !== `Bearer ${this.key}`) return reply.code(401).send({});
    });
    app.addHook('preHandler', () => this.wait());

    app.put<{ Params: { ref: string }; Body: OperationRequest }>(
      '/operations/:ref',
      async ({ params: { ref }, body, socket }) => {
        await this.waitForBiller(body.destination);
        const isAnswered = (await this.find(ref)) ?? (await this.perform(ref, body));
        if (!isAnswered) socket.destroy();
        const record = await this.find(ref);
        return record ? this.mangle(record, 'reply') : {};
      },
    );
    app.get<{ Params: { ref: string } }>('/operations/:ref', async ({ params }, reply) => {
      const record = await this.find(params.ref);
      if (!record) return reply.code(404).send({});
      await this.waitForBiller(record.destination);
      return this.mangle(record, 'reply');
    });
    app.get('/balance', async (_request, reply) =>
      this.balance === null ? reply.code(404).send({}) : { amount: this.balance },
    );
    app.get<{ Querystring: { date: string; cursor?: string } }>('/statement', ({ query }) =>
      this.statement(query.date, Number(query.cursor ?? 0)),
    );
    app.post<{ Body: BankAccount & { name: string } }>('/recipients', ({ body }, reply) => {
      const { name, ...account } = body;
      // An account of only zeros shows a refusal.
      if (/^0+$/.test(account.accountNumber)) return reply.code(422).send({});
      // One account keeps one ref, which does not give its number away.
      const digest = createHmac('sha256', this.key).update(JSON.stringify(account)).digest('hex');
      const recipientRef = `recipient-${digest.slice(0, 24)}`;
      this.recipientNames.set(recipientRef, name);
      return { recipientRef };
    });
  }

  private async wait(billerName?: string): Promise<void> {
    const ms = this.delays.get(billerName);
    if (ms) await sleep(ms, undefined, { ref: false });
  }

  private async waitForBiller(destination: Destination | null): Promise<void> {
    if (destination && 'billerName' in destination) await this.wait(destination.billerName);
  }

  /** Resolves to whether the caller gets a reply. */
  private async perform(ref: string, request: OperationRequest): Promise<boolean> {
    const outcome = this.script.shift() ?? this.options.decide?.(request) ?? 'deliver';
    if (outcome === 'loseRequest') return false;
    const { amount, destination } = request;
    const isPrepaid = 'category' in destination && destination.category === 'electricity';
    const token = isPrepaid
      ? Array.from({ length: 5 }, () => randomInt(1000, 10_000)).join(' ')
      : null;
    const state = stateAfter[outcome];
    await this.options.books.add([{ ...this.entryFor(ref, state, amount), destination, token }]);
    if (this.balance && state === 'delivered')
      this.balance = sumMoney([this.balance, `-${amount}`]);
    return outcome !== 'deliverSilently';
  }

  private entryFor(ref: string, state: AttemptState, amount: string): NewEntry {
    const reasons: Partial<Record<AttemptState, string>> = {
      failed: 'The receiving side did not accept the payment',
      reversed: 'The receiving side sent the payment back',
    };
    const providerRef = `PRV-${randomBytes(5).toString('hex').toUpperCase()}`;
    const createdAt = this.options.clock.now();
    return { ref, state, amount, providerRef, reason: reasons[state] ?? null, createdAt };
  }

  private async statement(date: string, afterSeq: number): Promise<object> {
    const { books, clock, timeZone } = this.options;
    const day = spanOfDay(date, timeZone);
    const entries = await books.listDay(day, afterSeq, STATEMENT_PAGE);
    const nextCursor = entries[STATEMENT_PAGE - 1]?.seq.toString() ?? null;
    const endsToday = !nextCursor && clock.now() >= day.from && clock.now() < day.until;
    const rows = entries.map((entry) => this.mangle(entry, 'statement'));
    return { items: endsToday ? [...rows, ...this.strayRows] : rows, nextCursor };
  }
}
