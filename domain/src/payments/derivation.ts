import Decimal from 'decimal.js';
import { billStatusOf } from '../bill-payments/rules';
import type { BillPayment } from '../bill-payments/schemas';
import { formatMoney, type Money } from '../money';
import { DAY, shift, type Instant } from '../time';
import type { Withdrawal, WithdrawalStatus } from '../withdrawals/schemas';
import { isDeliveredAgain, outcomeOf, type AttemptOutcome, type Observation } from './observations';
import { LONG_PENDING_MS } from './rules';
import type { CaseCause, LedgerKind, PaymentCase } from './schemas';

export type BillToPay = BillPayment & { entityType: 'billPayment'; currency: string };
export type WithdrawalToPay = Withdrawal & {
  entityType: 'withdrawal';
  rejectionReason: string | null;
};

export interface Attempt {
  ref: string;
  number: number;
  /** Null if the platform started it, or if we found it at the provider after a restore. */
  staffId: string | null;
  createdAt: Instant;
}

/** All that has happened to a bill or a withdrawal. Attempts are in turn, the rest in any order. */
export interface History {
  attempts: Attempt[];
  observations: Observation[];
  cases: Pick<PaymentCase, 'ref' | 'cause' | 'openedAt' | 'closedAt'>[];
  ledger: { kind: LedgerKind }[];
}

/** The alerts that follow from a history. Each open case has one besides. */
export const derivedAlerts = {
  billPayment: ['billPaymentFailed', 'billPaymentPending'],
  withdrawal: ['withdrawalRequested', 'payoutFailed', 'payoutPending'],
} as const;

interface Alert {
  category: (typeof derivedAlerts)[keyof typeof derivedAlerts][number];
  message: string;
  group?: string;
  amountToApprove?: Money;
  from?: Instant;
  until?: Instant;
}

type DerivedAttempt = Attempt & AttemptOutcome;
type NewCase = Pick<PaymentCase, 'ref' | 'cause' | 'summary' | 'amount'>;

interface Consequences<Record> {
  record: Record;
  /** What the ledger still lacks. Every entry is for the record's full amount. */
  entries: LedgerKind[];
  /** The cases still to be opened. */
  cases: NewCase[];
  /** All that should be open. */
  alerts: Alert[];
}

export interface Derivation<Record> extends Consequences<Record> {
  attempts: DerivedAttempt[];
  /** When time alone changes this answer. */
  validUntil: Instant | null;
}

/** Nothing that staff do ends a failed payout, so its alert lasts through a weekend and goes. */
const FAILED_PAYOUT_ALERT_MS = 3 * DAY;

/** The one place that decides what has become of a bill or a withdrawal. */
export function derivePayment<Record extends BillToPay | WithdrawalToPay>(
  record: Record,
  history: History,
  now: Instant,
): Derivation<Record> {
  const observationsOf = ({ ref }: Attempt) =>
    history.observations.filter((observation) => observation.ref === ref);
  const attempts = history.attempts.map((one) => ({ ...one, ...outcomeOf(observationsOf(one)) }));
  const own =
    record.entityType === 'billPayment'
      ? deriveBill(record, attempts, history)
      : derivePayout(record, attempts[0], history);
  const disputes = attempts.flatMap((attempt) =>
    disputesOver(attempt, observationsOf(attempt), record),
  );
  const isNew = ({ ref, cause }: NewCase): boolean =>
    !history.cases.some((opened) => opened.ref === ref && opened.cause === cause);
  const cases = [...own.cases, ...disputes].filter(isNew);
  if (cases.length > 0) {
    // An open case has consequences of its own.
    const opened = cases.map((one) => ({ ...one, openedAt: now, closedAt: null }));
    const withCases = { ...history, cases: [...history.cases, ...opened] };
    return { ...derivePayment(record, withCases, now), cases };
  }

  const isAhead = (time?: Instant): boolean => time !== undefined && time > now;
  return {
    record: { ...record, ...own.record },
    attempts,
    entries: own.entries,
    cases,
    alerts: own.alerts.filter(({ from, until }) => !isAhead(from) && (!until || isAhead(until))),
    validUntil: earliest(own.alerts.flatMap(({ from, until }) => [from, until]).filter(isAhead)),
  };
}

function deriveBill(
  bill: BillToPay,
  attempts: DerivedAttempt[],
  history: History,
): Consequences<Partial<BillToPay>> {
  const { id, amount, customerName, billerName: group } = bill;
  const booked = entryCounter(history);
  const isRefunded = booked('refund') > 0;
  const status = billStatusOf(
    attempts.map(({ state }) => state),
    isRefunded,
  );
  const deliveries = attempts.filter(({ state }) => state === 'delivered');
  const deciding = deliveries[0] ?? attempts.at(-1);
  const used = attempts.at(-1)?.number ?? 0;

  const entries: LedgerKind[] = booked('collection') > 0 ? [] : ['collection'];
  const isBookedAsDelivered = booked('delivery') > booked('reversal');
  if (status === 'success' && !isBookedAsDelivered) entries.push('delivery');
  if (status !== 'success' && isBookedAsDelivered) entries.push('reversal');

  const named = `${customerName}'s bill ${id} of ${formatMoney(amount, bill.currency)}`;
  const overpayment = isRefunded
    ? ({ cause: 'deliveredAfterRefund', how: 'after it was refunded' } as const)
    : ({ cause: 'deliveredTwice', how: 'more than once' } as const);
  const summary = `${named} was delivered ${overpayment.how}.`;
  const cases = deliveries
    .toSorted(bySettling)
    .slice(isRefunded ? 0 : 1)
    .map(({ ref }) => ({ ref, cause: overpayment.cause, summary, amount }));

  const alerts: Alert[] = [];
  const payment = `${customerName}'s payment to ${group}`;
  const openSince = attempts.find(({ state }) => state === 'open')?.createdAt;
  const overdueAt = openSince && shift(openSince, LONG_PENDING_MS);
  const failedAt = status === 'failed' && attempts.toSorted(bySettling).at(-1)?.settledAt;
  const caseSince = earliest(history.cases.map(({ openedAt, closedAt }) => !closedAt && openedAt));
  if (failedAt)
    alerts.push({ category: 'billPaymentFailed', group, message: `${payment} failed.` });
  if (overdueAt) {
    const message = `${payment} has been pending for over 15 minutes.`;
    alerts.push({ category: 'billPaymentPending', group, message, from: overdueAt });
  }

  const isOwed = status === 'failed' || status === 'pending';
  const record = {
    status,
    attempts: used,
    version: bill.version + Number(status !== bill.status || used !== bill.attempts),
    providerRef: deciding?.providerRef ?? null,
    reason: status === 'failed' || isRefunded ? (deciding?.reason ?? null) : null,
    hasOpenCase: caseSince !== null,
    // A retry does not send the customer to the back of the queue.
    waitingSince: earliest([isOwed && bill.createdAt, caseSince, openSince]),
    attentionSince: earliest([failedAt, caseSince, overdueAt]),
  };
  return { record, entries, cases, alerts };
}

function derivePayout(
  withdrawal: WithdrawalToPay,
  payout: DerivedAttempt | undefined,
  history: History,
): Consequences<Partial<WithdrawalToPay>> {
  const { amount, ownerName, rejectionReason } = withdrawal;
  const status = withdrawalStatusOf(payout, rejectionReason !== null);
  const reasons = { rejected: rejectionReason, failed: payout?.reason ?? null };
  const reason = status === 'rejected' || status === 'failed' ? reasons[status] : null;
  const record = { status, reason, providerRef: payout?.providerRef ?? null };
  const sum = formatMoney(amount, withdrawal.currency);
  const entries: LedgerKind[] = [];
  const cases: NewCase[] = [];
  const alerts: Alert[] = [];

  if (status === 'pending') {
    const message = `${ownerName} asks to withdraw ${sum}.`;
    alerts.push({ category: 'withdrawalRequested', message, amountToApprove: amount });
  }
  if (!payout) return { record, entries, cases, alerts };

  const { ref, staffId, createdAt, settledAt } = payout;
  const booked = entryCounter(history);
  const isOffBalance = booked('reserve') + booked('debit') > booked('release');
  const isSpent = status === 'processing' || status === 'paid';
  if (isSpent && !isOffBalance) entries.push(staffId && !booked('reserve') ? 'reserve' : 'debit');
  if (!isSpent && isOffBalance) entries.push('release');

  const paid = `The provider paid ${sum} to ${ownerName}`;
  if (status === 'paid' && booked('release') > 0) {
    const summary = `${paid} after it was returned to their balance. It is debited again.`;
    cases.push({ ref, cause: 'deliveredAfterRelease', summary, amount });
  } else if (status === 'paid' && !staffId) {
    const summary = `${paid}, and we have no record of its approval. It is now debited.`;
    cases.push({ ref, cause: 'deliveredWithoutApproval', summary, amount });
  }

  const named = `The payout of ${sum} to ${ownerName}`;
  if (!settledAt) {
    const message = `${named} has been pending for over 15 minutes.`;
    alerts.push({ category: 'payoutPending', message, from: shift(createdAt, LONG_PENDING_MS) });
  } else if (status === 'failed') {
    const message = `${named} ${payout.state === 'reversed' ? 'was reversed' : 'failed'}.`;
    const until = shift(settledAt, FAILED_PAYOUT_ALERT_MS);
    alerts.push({ category: 'payoutFailed', message, until });
  }
  return { record, entries, cases, alerts };
}

function withdrawalStatusOf(
  payout: DerivedAttempt | undefined,
  isRejected: boolean,
): WithdrawalStatus {
  if (payout?.state === 'delivered') return 'paid';
  if (payout?.state === 'open') return 'processing';
  if (isRejected) return 'rejected';
  return payout ? 'failed' : 'pending';
}

/** Where the provider's words about one attempt do not fit together, or do not fit the record. */
function disputesOver(
  { ref, state }: DerivedAttempt,
  observations: Observation[],
  { entityType, id, amount: ours, currency }: BillToPay | WithdrawalToPay,
): NewCase[] {
  const kind = entityType === 'billPayment' ? 'bill' : 'payout';
  const payment = `${kind} ${id} of ${formatMoney(ours, currency)}`;
  const cases: NewCase[] = [];
  const dispute = (cause: CaseCause, claim: string, amount = ours): unknown =>
    cases.push({ ref, cause, summary: `The provider ${claim}.`, amount });

  const gapTo = (amount: Money): Decimal => new Decimal(amount).minus(ours).abs();
  const [theirs = ours] = observations
    // Many providers write 0.00 on an operation that moved nothing.
    .filter((observation) => observation.amount !== '0.00' || observation.state === 'delivered')
    .flatMap((observation) => observation.amount ?? [])
    .sort((one, other) => gapTo(other).comparedTo(gapTo(one)) || one.localeCompare(other));
  if (theirs !== ours) {
    const claim = `shows ${formatMoney(theirs, currency)} for ${payment}`;
    dispute('amountDiffers', claim, gapTo(theirs).toFixed(2));
  }
  if (observations.some((observation) => observation.state === null)) {
    dispute('forgottenByProvider', `accepted ${payment}, and now has no record of it`);
  }
  const isDenial = (observation: Observation) =>
    observation.state === 'failed' && observation.contradicts === 'delivered';
  if (state === 'delivered' && observations.some(isDenial)) {
    dispute('failedAfterDelivery', `calls ${payment} failed after it was delivered`);
  }
  const reversedAt = earliest(
    observations.map(
      (observation) =>
        observation.source === 'provider' && observation.state === 'reversed' && observation.at,
    ),
  );
  if (
    reversedAt &&
    observations.some(
      (observation) => isDeliveredAgain(observation) && observation.at >= reversedAt,
    )
  ) {
    dispute('deliveredAfterReversal', `calls ${payment} delivered after it was reversed`);
  }
  return cases;
}

function entryCounter({ ledger }: History): (kind: LedgerKind) => number {
  return (kind) => ledger.filter((entry) => entry.kind === kind).length;
}

function bySettling(one: DerivedAttempt, other: DerivedAttempt): number {
  return (one.settledAt ?? '').localeCompare(other.settledAt ?? '');
}

function earliest(times: (Instant | false | null | undefined)[]): Instant | null {
  return times.filter((time) => typeof time === 'string').sort()[0] ?? null;
}
