import { createHmac, randomBytes, randomInt, randomUUID } from 'node:crypto';
import type { Clock } from '@delivery-ops/backend/core/clock';
import type { Db } from '@delivery-ops/backend/database/database';
import type {
  OperationRequest,
  PaymentProviderSettings,
} from '@delivery-ops/backend/providers/payments';
import {
  API_PREFIX,
  routes,
  spanOfDay,
  type AttemptState,
  type BankAccount,
} from '@delivery-ops/domain';
import { and, eq, gt, gte, lt } from 'drizzle-orm';
import fastify, { type FastifyInstance } from 'fastify';
import { Webhook } from 'standardwebhooks';
import { openBooks, operations } from './books';

export const outcomes = ['deliver', 'fail', 'hold', 'deliverSilently', 'loseRequest'] as const;
export type Outcome = (typeof outcomes)[number];

type Entry = typeof operations.$inferSelect;

const STATEMENT_PAGE = 200;
const stateAfter = {
  deliver: 'delivered',
  deliverSilently: 'delivered',
  fail: 'failed',
  hold: 'open',
} as const;

interface ProviderOptions {
  db: Db;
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
  private readonly app: FastifyInstance = fastify({ forceCloseConnections: true });
  private readonly key = randomUUID();
  private readonly callbackSecret = `whsec_${randomBytes(24).toString('base64')}`;

  constructor(private readonly options: ProviderOptions) {}

  async start(): Promise<PaymentProviderSettings> {
    await openBooks(this.options.db);
    this.addRoutes();
    const url = await this.app.listen({ host: '127.0.0.1', port: 0 });
    return { url, key: this.key, callbackSecret: this.callbackSecret };
  }

  close(): Promise<void> {
    return this.app.close();
  }

  list(): Promise<Entry[]> {
    return this.options.db.select().from(operations).orderBy(operations.seq);
  }

  async find(ref: string): Promise<Entry | undefined> {
    return (await this.options.db.select().from(operations).where(eq(operations.ref, ref)))[0];
  }

  /** Changes or creates a record, and tells nobody. */
  async rewrite(ref: string, state: AttemptState, amount?: string): Promise<void> {
    const entry = this.entryFor(ref, state, amount ?? '1.00');
    await this.options.db
      .insert(operations)
      .values(entry)
      .onConflictDoUpdate({ target: operations.ref, set: { state, amount, reason: entry.reason } });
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
    app.addHook('onRequest', async ({ headers }, reply) => {
      if (this.isDown) return reply.code(503).send({});
      if (headers.authorization !== `Bearer ${this.key}`) return reply.code(401).send({});
    });

    app.put<{ Params: { ref: string }; Body: OperationRequest }>(
      '/operations/:ref',
      async ({ params: { ref }, body, socket }) => {
        const isAnswered = (await this.find(ref)) ?? (await this.perform(ref, body));
        if (!isAnswered) socket.destroy();
        return (await this.find(ref)) ?? {};
      },
    );
    app.get<{ Params: { ref: string } }>(
      '/operations/:ref',
      async ({ params }, reply) => (await this.find(params.ref)) ?? reply.code(404).send({}),
    );
    app.get<{ Querystring: { date: string; cursor?: string } }>('/statement', ({ query }) =>
      this.statement(query.date, Number(query.cursor ?? 0)),
    );
    app.post<{ Body: BankAccount }>('/recipients', ({ body }, reply) => {
      // An account of only zeros shows a refusal.
      if (/^0+$/.test(body.accountNumber)) return reply.code(422).send({});
      // One account keeps one ref, which does not give its number away.
      const digest = createHmac('sha256', this.key).update(JSON.stringify(body)).digest('hex');
      return { recipientRef: `recipient-${digest.slice(0, 24)}` };
    });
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
    await this.options.db
      .insert(operations)
      .values({ ...this.entryFor(ref, stateAfter[outcome], amount), token })
      .onConflictDoNothing();
    return outcome !== 'deliverSilently';
  }

  private entryFor(ref: string, state: AttemptState, amount: string): Omit<Entry, 'seq' | 'token'> {
    const reasons: Partial<Record<AttemptState, string>> = {
      failed: 'The receiving side did not accept the payment',
      reversed: 'The receiving side sent the payment back',
    };
    const providerRef = `PRV-${randomBytes(5).toString('hex').toUpperCase()}`;
    const createdAt = this.options.clock.now();
    return { ref, state, amount, providerRef, reason: reasons[state] ?? null, createdAt };
  }

  private async statement(date: string, afterSeq: number): Promise<object> {
    const { from, until } = spanOfDay(date, this.options.timeZone);
    const { createdAt, seq } = operations;
    const items = await this.options.db
      .select()
      .from(operations)
      .where(and(gte(createdAt, from), lt(createdAt, until), gt(seq, afterSeq)))
      .orderBy(seq)
      .limit(STATEMENT_PAGE);
    return { items, nextCursor: items[STATEMENT_PAGE - 1]?.seq.toString() ?? null };
  }
}
