import {
  amount,
  attemptState,
  freeText,
  SECOND,
  type BillCategory,
  type BusinessDay,
  type Money,
} from '@delivery-ops/domain';
import pLimit from 'p-limit';
import { Webhook } from 'standardwebhooks';
import { z } from 'zod';
import { Refusal } from '../core/errors';

const CALLS_AT_ONCE = 16;
const CALL_TIMEOUT_MS = 5 * SECOND;

export type Destination =
  { category: BillCategory; billerName: string; customerRef: string } | { recipientRef: string };

export interface OperationRequest {
  kind: 'bill' | 'payout';
  amount: Money;
  currency: string;
  destination: Destination;
}

const providerText = freeText(2000);

const operation = z.object({
  ref: freeText(200),
  state: attemptState,
  amount,
  providerRef: providerText.nullish(),
  reason: providerText.nullish(),
  token: providerText.nullish(),
});
export type Operation = z.infer<typeof operation>;

const statementPage = z.object({ items: z.array(operation), nextCursor: z.string().nullish() });
const recipient = z.object({ recipientRef: providerText.min(1) });

/** A timeout, an error status or an unreadable reply. It says nothing about the money. */
export class ProviderSilence extends Refusal {
  constructor(override readonly cause: unknown) {
    super('provider_unreachable', 'The payment provider could not be reached. Try again shortly');
  }
}

/** Every call answers within 5 seconds, or rejects with `ProviderSilence`. */
export interface PaymentProvider {
  send(ref: string, request: OperationRequest): Promise<Operation>;
  /** Null when the provider has no record of the ref. */
  find(ref: string): Promise<Operation | null>;
  readStatement(date: BusinessDay, cursor?: string): Promise<z.infer<typeof statementPage>>;
  /** Null when the provider refuses the account. Its own words are dropped: they may quote it. */
  createRecipient(bank: { bankCode: string; accountNumber: string }): Promise<string | null>;
  hasSigned(body: string, headers: Record<string, string>): boolean;
}

export interface PaymentProviderSettings {
  url: string;
  key: string;
  callbackSecret: string;
}

export function httpPaymentProvider(settings: PaymentProviderSettings): PaymentProvider {
  const inTurn = pLimit(CALLS_AT_ONCE);
  const callbacks = new Webhook(settings.callbackSecret);
  const base = settings.url.replace(/\/+$/, '');

  function call<Result>(
    method: string,
    path: string,
    read: (reply: Response) => Promise<Result>,
    body?: object,
  ): Promise<Result> {
    // Started before queueing, so that waiting for a turn counts towards the timeout.
    const signal = AbortSignal.timeout(CALL_TIMEOUT_MS);
    const headers = {
      authorization: `Bearer ${settings.key}`,
      ...(body && { 'content-type': 'application/json' }),
    };
    const request = { method, headers, signal, body: JSON.stringify(body) };
    return inTurn(() => fetch(base + path, { ...request, redirect: 'error' }).then(read)).catch(
      (cause: unknown) => Promise.reject(new ProviderSilence(cause)),
    );
  }

  const operationPath = (ref: string): string => `/operations/${encodeURIComponent(ref)}`;
  const recordOf = (ref: string) => readAs(operation.refine((record) => record.ref === ref));

  return {
    send: (ref, request) => call('PUT', operationPath(ref), recordOf(ref), request),
    find: (ref) =>
      call('GET', operationPath(ref), (reply) =>
        reply.status === 404 ? reply.text().then(() => null) : recordOf(ref)(reply),
      ),
    readStatement(date, cursor) {
      const query = new URLSearchParams({ date, ...(cursor && { cursor }) });
      return call('GET', `/statement?${query.toString()}`, readAs(statementPage));
    },
    createRecipient: ({ bankCode, accountNumber }) =>
      call('POST', '/recipients', readRecipientRef, { bankCode, accountNumber }),
    hasSigned(body, headers) {
      try {
        callbacks.verify(body, headers);
        return true;
      } catch {
        return false;
      }
    },
  };
}

async function readRecipientRef(reply: Response): Promise<string | null> {
  if (reply.status === 400 || reply.status === 422) return reply.text().then(() => null);
  return (await readAs(recipient)(reply)).recipientRef;
}

function readAs<Result>(schema: z.ZodType<Result>): (reply: Response) => Promise<Result> {
  return async (reply) => {
    const text = await reply.text();
    if (!reply.ok) throw new Error(`The provider answered ${reply.status}`);
    return schema.parse(JSON.parse(text));
  };
}
