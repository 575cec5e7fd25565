import {
  SECOND,
  type BankAccount,
  type BillCategory,
  type BusinessDay,
  type Money,
} from '@delivery-ops/domain';
import { Webhook } from 'standardwebhooks';
import { Refusal } from '../core/errors';
import { CallQueue, URGENT, type LaneName } from './call-queue';
import {
  parseReply,
  readBalance,
  readOperation,
  readRecipientRef,
  readStatementPage,
  type Operation,
  type StatementPage,
} from './payment-replies';

export type { Operation };

export const defaultCallLimits = { timeoutMs: 60 * SECOND, concurrency: 64 };
/** Within the 15 seconds after which the app gives up on its own request. */
const PERSON_WAITS_MS = 10 * SECOND;

export type Destination =
  | {
      category: BillCategory;
      billerName: string;
      customerRef: string;
      productCode?: string;
      customerPhone?: string;
    }
  | { recipientRef: string };

export interface OperationRequest {
  kind: 'bill' | 'payout';
  amount: Money;
  currency: string;
  destination: Destination;
}

/** A timeout, an error status or an unreadable reply. It says nothing about the money. */
export class ProviderUnreachable extends Refusal {
  constructor(override readonly cause?: unknown) {
    super('provider_unreachable', 'The payment provider could not be reached. Try again shortly');
  }
}

interface Lookup {
  /** The provider has shown the ref before, so a web page that says 404 is a proxy's. */
  acknowledged?: boolean;
  /** Keeps the call in its biller's lane. */
  destination?: Destination;
  /** A person waits: the call goes first, and is given up after 10 seconds. */
  urgent?: boolean;
}

/** Every call waits for its turn, and rejects with `ProviderUnreachable` if it gets no answer. */
export interface PaymentProvider {
  /** How many calls this node makes at once. */
  concurrency: number;
  /** Sending a ref that is already on its way joins that call. */
  send(ref: string, request: OperationRequest): Promise<Operation>;
  /** Null when the provider has no record of the ref. */
  find(ref: string, lookup?: Lookup): Promise<Operation | null>;
  /** Whether a call about the ref is waiting or under way on this node. */
  isBusyWith(ref: string): boolean;
  readStatement(date: BusinessDay, cursor?: string): Promise<StatementPage>;
  /** Null when the provider keeps no float. Once one `wasSeen`, a web page that says 404 is a proxy's. */
  readBalance(float?: { wasSeen: boolean }): Promise<Money | null>;
  /** Null when the provider refuses the account. Its own words are dropped: they may quote it. */
  createRecipient(account: BankAccount & { name: string }): Promise<string | null>;
  hasSigned(body: string, headers: Record<string, string>): boolean;
  /** For shutdown: gives up the calls that no person waits for. Their attempts stay open. */
  close(): void;
  isClosed(): boolean;
}

export interface PaymentProviderSettings extends Partial<typeof defaultCallLimits> {
  url: string;
  key: string;
  callbackSecret: string;
}

interface Reply {
  status: number;
  isWebPage: boolean;
  /** Throws unless the status is a success and the body is JSON. */
  json(): unknown;
}

interface Call<Result> {
  lane: LaneName;
  method?: 'PUT' | 'POST';
  path: string;
  body?: object;
  read(reply: Reply): Result;
}

export function httpPaymentProvider(settings: PaymentProviderSettings): PaymentProvider {
  const { timeoutMs, concurrency } = { ...defaultCallLimits, ...settings };
  const queue = new CallQueue(concurrency);
  const callbacks = new Webhook(settings.callbackSecret);
  const unattended = new Set<AbortController>();
  const sends = new Map<string, Promise<Operation>>();
  const lookups = new Map<string, Promise<unknown>>();
  let isClosed = false;

  async function call<Result>(request: Call<Result>): Promise<Result> {
    const isUrgent = request.lane === URGENT;
    const ending = new AbortController();
    const timeOutAfter = (ms: number) => setTimeout(() => ending.abort(new Error('Timed out')), ms);
    const timers = isUrgent ? [timeOutAfter(PERSON_WAITS_MS)] : [];
    if (!isUrgent) unattended.add(ending);
    try {
      if (isClosed && !isUrgent) throw shuttingDown();
      const leave = (): Promise<Reply> => {
        timers.push(timeOutAfter(timeoutMs));
        return exchange(settings, request, ending.signal);
      };
      return request.read(await queue.run(request.lane, leave, ending.signal));
    } catch (cause) {
      throw new ProviderUnreachable(cause);
    } finally {
      timers.forEach(clearTimeout);
      unattended.delete(ending);
    }
  }

  return {
    concurrency,
    send: (ref, body) =>
      sends.get(ref) ??
      keepWhileRunning(
        sends,
        ref,
        call({
          lane: laneOf(body.destination),
          method: 'PUT',
          path: operationPath(ref),
          body,
          read: (reply) => readOperation(ref, reply.json()),
        }),
      ),
    find: (ref, { acknowledged, destination, urgent } = {}) =>
      keepWhileRunning(
        lookups,
        ref,
        call({
          lane: urgent ? URGENT : laneOf(destination),
          path: operationPath(ref),
          read: (reply) =>
            reply.status === 404 && !(acknowledged && reply.isWebPage)
              ? null
              : readOperation(ref, reply.json()),
        }),
      ),
    isBusyWith: (ref) => sends.has(ref) || lookups.has(ref),
    readStatement: (date, cursor) =>
      call({
        lane: 'account',
        path: `/statement?${new URLSearchParams({ date, ...(cursor && { cursor }) }).toString()}`,
        read: (reply) => readStatementPage(reply.json()),
      }),
    readBalance: (float) =>
      call({
        lane: 'account',
        path: '/balance',
        read: (reply) =>
          reply.status === 404 && !(float?.wasSeen && reply.isWebPage)
            ? null
            : readBalance(reply.json()),
      }),
    createRecipient: ({ bankCode, accountNumber, name }) =>
      call({
        lane: URGENT,
        method: 'POST',
        path: '/recipients',
        body: { bankCode, accountNumber, name },
        read: (reply) =>
          [400, 422].includes(reply.status) ? null : readRecipientRef(reply.json()),
      }),
    hasSigned(body, headers) {
      try {
        callbacks.verify(body, headers);
        return true;
      } catch {
        return false;
      }
    },
    isClosed: () => isClosed,
    close() {
      isClosed = true;
      for (const ending of unattended) ending.abort(shuttingDown());
    },
  };
}

const shuttingDown = (): Error => new Error('The server is shutting down');
const operationPath = (ref: string): string => `/operations/${encodeURIComponent(ref)}`;

function laneOf(destination?: Destination): LaneName {
  if (!destination) return 'lookups';
  return 'billerName' in destination ? `biller ${destination.billerName}` : 'payouts';
}

function keepWhileRunning<Result>(
  calls: Map<string, Promise<unknown>>,
  ref: string,
  call: Promise<Result>,
): Promise<Result> {
  const kept: Promise<Result> = call.finally(() => calls.get(ref) === kept && calls.delete(ref));
  calls.set(ref, kept);
  return kept;
}

async function exchange(
  { url, key }: PaymentProviderSettings,
  { method, path, body }: Call<unknown>,
  signal: AbortSignal,
): Promise<Reply> {
  const response = await fetch(url.replace(/\/+$/, '') + path, {
    method,
    headers: {
      authorization: `Bearer ${key}`,
      ...(body && { 'content-type': 'application/json' }),
    },
    body: JSON.stringify(body),
    redirect: 'error',
    signal,
  });
  const text = await response.text();
  return {
    status: response.status,
    isWebPage: text.trimStart().startsWith('<'),
    json() {
      if (!response.ok) throw new Error(`The provider answered ${response.status}`);
      return parseReply(text);
    },
  };
}
