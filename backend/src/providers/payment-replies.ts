import { attemptState, type AttemptState, type Money } from '@delivery-ops/domain';
import { parse } from 'lossless-json';
import { z } from 'zod';

/** The provider's record of a ref. A field that was absent, blank or unreadable is null. */
export interface Operation {
  ref: string;
  state: AttemptState;
  amount: Money | null;
  providerRef: string | null;
  reason: string | null;
  token: string | null;
}

export interface StatementPage {
  items: Operation[];
  /** A row with only its amount wrong is in both lists, since its state still counts. */
  unread: { problem: string; text: string }[];
  nextCursor: string | null;
}

/** Numbers become the text that was sent, since a float would round a long reference. */
export function parseReply(text: string): unknown {
  return parse(text, null, { parseNumber: String, onDuplicateKey: ({ newValue }) => newValue });
}

/** Cut to length, and without what PostgreSQL cannot store: NUL, and half a surrogate pair. */
function textOf(value: unknown, maxLength: number): string | null {
  if (typeof value !== 'string') return null;
  const cut = value.trim().slice(0, maxLength);
  return cut.replace(/[\0\ud800-\udfff]/gu, '') || null;
}

function amountOf(value: unknown): Money | null {
  const [, whole, cents = ''] =
    /^0*(\d{1,15})(?:\.(\d{1,2})0*)?$/.exec(textOf(value, 60) ?? '') ?? [];
  return whole ? `${whole}.${cents.padEnd(2, '0')}` : null;
}

function fieldsOf(value: unknown): Partial<Record<string, unknown>> {
  return typeof value === 'object' && value !== null ? value : {};
}

/** Only the ref and the state can void a record. */
function operationOf(row: unknown): Operation | null {
  const fields = fieldsOf(row);
  const ref = textOf(fields.ref, 200);
  const state = attemptState.safeParse(textOf(fields.state, 20)?.toLowerCase()).data;
  if (!ref || !state) return null;
  return {
    ref,
    state,
    amount: amountOf(fields.amount),
    providerRef: textOf(fields.providerRef, 200),
    reason: textOf(fields.reason, 2000),
    token: textOf(fields.token, 2000),
  };
}

export function readOperation(ref: string, reply: unknown): Operation {
  const operation = operationOf(reply);
  if (operation?.ref !== ref)
    throw new Error('The reply lacks the ref asked for, or a known state');
  return operation;
}

const statementPage = z.object({ items: z.array(z.unknown()), nextCursor: z.string().nullish() });

export function readStatementPage(reply: unknown): StatementPage {
  const { items: rows, nextCursor } = statementPage.parse(reply);
  const page: StatementPage = { items: [], unread: [], nextCursor: nextCursor || null };
  for (const row of rows) {
    const operation = operationOf(row);
    if (operation) page.items.push(operation);
    if (!operation?.amount) page.unread.push(describeUnread(row, operation));
  }
  return page;
}

/** Names only the fields that identify a row: the others may hold a token. */
function describeUnread(row: unknown, operation: Operation | null): StatementPage['unread'][0] {
  const fields = fieldsOf(row);
  const shown = ['ref', 'providerRef', 'state', 'amount'].flatMap((name) => {
    const value = textOf(fields[name], 80);
    return value ? `${name} ${value}` : [];
  });
  const text = shown.join(', ') || 'An empty row';
  if (operation) return { problem: 'Unreadable amount', text };
  return { problem: textOf(fields.ref, 200) ? 'Unknown state' : 'No ref', text };
}

export function readRecipientRef(reply: unknown): string {
  const recipientRef = textOf(fieldsOf(reply).recipientRef, 2000);
  if (!recipientRef) throw new Error('The reply has no recipientRef');
  return recipientRef;
}

/** An overdrawn float is below zero. */
export function readBalance(reply: unknown): Money {
  const text = textOf(fieldsOf(reply).amount, 60) ?? '';
  const sign = text.startsWith('-') ? '-' : '';
  const size = amountOf(text.slice(sign.length));
  if (!size) throw new Error('The reply has no readable amount');
  return sign + size;
}
