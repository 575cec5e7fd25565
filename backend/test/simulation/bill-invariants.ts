import { cents } from './provider';

const SIGNS = { collection: 1n, delivery: -1n, reversal: 1n, refund: -1n };

/** `operations` and `credits` count also what a restore has made us forget. */
export function billRules(bill, traces) {
  const { attempts, operations, credits, entries, cases, feed, wasRestored } = traces;
  const { audited, alerted } = traces;
  const states = attempts.map(({ state }) => state);
  const unrefunded = states.includes('delivered')
    ? 'success'
    : states.includes('open')
      ? 'pending'
      : 'failed';
  const deliveries = operations.filter(({ state }) => state === 'delivered').length;
  const overpayments = cases.filter(({ cause }) =>
    /deliveredTwice|deliveredAfterRefund/.test(cause),
  );
  const refunds = entries.filter(({ kind }) => kind === 'refund');
  const byStaff = (rows) => rows.filter(({ staffId }) => staffId).length;
  const held = entries.reduce((sum, { kind, amount }) => sum + SIGNS[kind] * cents(amount), 0n);
  const history = feed.filter(({ type }) => type === 'billPayment.changed').map(({ data }) => data);
  const steps = history.slice(1).map((after, place) => [history[place], after]);
  const openCases = cases.filter(({ closedAt }) => !closedAt).length;

  return {
    'at most three attempts and one refund':
      attempts.length <= 3 && operations.length <= 3 && credits <= 1,
    'refunded is final': steps.every(
      ([was, is]) => was.status !== 'refunded' || is.status === 'refunded',
    ),
    // After a restore, lost attempts and refunds come back whatever the status.
    'actions commit only from failed':
      wasRestored ||
      steps.every(
        ([was, is]) =>
          was.status === 'failed' ||
          (is.attempts === was.attempts && (is.status !== 'refunded' || was.status === 'refunded')),
      ),
    "the status follows the attempts and the customer's wallet":
      bill.status === (credits > 0 ? 'refunded' : unrefunded),
    'the feed ends on the status': history.at(-1).status === bill.status,
    'the bill reaches the provider': operations.length > 0,
    'the ledger holds what is pending or owed':
      refunds.length === credits &&
      entries.every(({ amount }) => amount === bill.amount) &&
      held === (['pending', 'failed'].includes(bill.status) ? cents(bill.amount) : 0n),
    'credit, feed and audit agree':
      feed.filter(({ type }) => type === 'wallet.credited').length === byStaff(refunds) &&
      audited('billPayment.refund') === byStaff(refunds) &&
      audited('billPayment.retry') === (wasRestored ? byStaff(attempts) : attempts.length - 1),
    'alerts match the state':
      alerted('billPaymentFailed') === Number(bill.status === 'failed') &&
      alerted('billPaymentPending') <= Number(states.includes('open')) &&
      alerted('billPaymentCase') === openCases &&
      bill.hasOpenCase === openCases > 0,
    'paying twice has a case': deliveries + credits <= 1 + overpayments.length,
  };
}
