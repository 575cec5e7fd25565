import { businessDayOf, sumMoney } from '@delivery-ops/domain';
import { gte } from 'drizzle-orm';
import { alerts } from '../../src/database/tables/alerts';
import { auditEntries } from '../../src/database/tables/audit';
import { billPayments } from '../../src/database/tables/bill-payments';
import { changes } from '../../src/database/tables/change-feed';
import { ledgerEntries, paymentAttempts, paymentCases } from '../../src/database/tables/payments';
import { riders } from '../../src/database/tables/riders';
import { stores } from '../../src/database/tables/stores';
import { withdrawals } from '../../src/database/tables/withdrawals';
import { readTotals } from '../../src/services/bill-payments/summaries';
import { balanceRules, payoutRules } from './payout-invariants';

function lookUp(rows, keyOf = (row) => row.entityId) {
  const groups = new Map();
  for (const row of rows) groups.set(keyOf(row), [...(groups.get(keyOf(row)) ?? []), row]);
  return (key) => groups.get(key) ?? [];
}

/** Checked after each round, since a later answer would hide the mistake. */
export async function findUnfoundedFailures({ node, everFailed }, since) {
  const { db } = node.context.database;
  const attempts = await db
    .select()
    .from(paymentAttempts)
    .where(gte(paymentAttempts.createdAt, since));
  const violations = [];
  for (const { ref, state, entityId } of attempts) {
    if (state !== 'failed' || everFailed.has(ref)) continue;
    if ((await node.provider.find(ref))?.state !== 'failed')
      violations.push(`${entityId}: only the provider fails an attempt`);
  }
  return violations;
}

/** Once all is quiet, holds every bill, payout and balance against the provider's own records. */
export async function findViolations({ node: { context, provider }, earnings }) {
  const all = (table) => context.database.db.select().from(table);
  const [bills, attempts, operations] = [
    await all(billPayments),
    await all(paymentAttempts),
    await provider.list(),
  ];
  const [ledger, cases] = [
    await all(ledgerEntries).orderBy(ledgerEntries.seq),
    await all(paymentCases),
  ];
  const [attemptsOf, entriesOf, casesOf] = [attempts, ledger, cases].map((rows) => lookUp(rows));
  const [auditOf, alertsOf] = [lookUp(await all(auditEntries)), lookUp(await all(alerts))];
  const feedOf = lookUp(await all(changes).orderBy(changes.position, changes.seq));
  const recordsOf = lookUp(operations, ({ ref }) => ref);
  const violations = [];
  const hold = (subject, rules) =>
    violations.push(
      ...Object.keys(rules)
        .filter((rule) => !rules[rule])
        .map((rule) => `${subject}: ${rule}`),
    );

  for (const bill of bills) {
    const [ours, credits, feed] = [attemptsOf(bill.id), entriesOf(bill.id), feedOf(bill.id)];
    const theirs = ours.map(({ ref }) => recordsOf(ref)[0]?.state ?? 'open');
    const deliveries = theirs.filter((state) => state === 'delivered').length;
    const history = feed
      .filter(({ type }) => type === 'billPayment.changed')
      .map(({ data }) => data);
    const steps = history.slice(1).map((after, place) => [history[place], after]);
    const audited = (action) => auditOf(bill.id).filter((entry) => entry.action === action).length;
    const alerted = (category) =>
      alertsOf(bill.id).filter((alert) => alert.category === category).length;
    const unrefunded = deliveries > 0 ? 'success' : theirs.includes('open') ? 'pending' : 'failed';

    hold(bill.id, {
      'at most three attempts and one refund': ours.length <= 3 && credits.length <= 1,
      'refunded is final': steps.every(
        ([was, is]) => was.status !== 'refunded' || is.status === 'refunded',
      ),
      'actions commit only from failed': steps.every(
        ([was, is]) =>
          was.status === 'failed' ||
          (is.attempts === was.attempts && (is.status !== 'refunded' || was.status === 'refunded')),
      ),
      "attempts end as the provider's records": ours.every(
        ({ state }, place) => state === theirs[place],
      ),
      "the status follows the provider's records":
        bill.status === (credits.length > 0 ? 'refunded' : unrefunded),
      'the first attempt reaches the provider':
        recordsOf(ours.find(({ number }) => number === 1).ref).length === 1,
      'a credit is the full amount': credits.every(({ amount }) => amount === bill.amount),
      'credit, feed and audit agree':
        feed.filter(({ type }) => type === 'wallet.credited').length === credits.length &&
        audited('billPayment.refund') === credits.length &&
        audited('billPayment.retry') === ours.length - 1,
      'alerts match the state':
        alerted('billPaymentFailed') === Number(bill.status === 'failed') &&
        alerted('billPaymentCase') === casesOf(bill.id).filter(({ closedAt }) => !closedAt).length,
      'paying twice has a case': deliveries + credits.length <= 1 || casesOf(bill.id).length > 0,
    });
  }

  const requests = await all(withdrawals);
  for (const request of requests) {
    const { id } = request;
    const traces = {
      attempts: attemptsOf(id),
      entries: entriesOf(id),
      cases: casesOf(id),
      audit: auditOf(id),
      alerts: alertsOf(id),
      feed: feedOf(id),
    };
    hold(id, payoutRules(request, traces, recordsOf(traces.attempts[0]?.ref)[0]));
  }
  const ofOwner = [[...earnings.values()], requests, ledger].map((rows) =>
    lookUp(rows, ({ ownerId }) => ownerId),
  );
  for (const owner of [...(await all(stores)), ...(await all(riders))]) {
    hold(owner.id, balanceRules(owner, ...ofOwner.map((of) => of(owner.id)), feedOf(owner.id)));
  }

  const known = new Set(attempts.map(({ ref }) => ref));
  hold('provider', {
    'every operation is one of ours': operations.every(({ ref }) => known.has(ref)),
    'an honest provider is never accused': cases.every(({ cause }) =>
      cause.startsWith('delivered'),
    ),
  });
  const dayOf = ({ createdAt }) => businessDayOf(createdAt, context.settings.timeZone);
  for (const day of new Set(bills.map(dayOf))) {
    const ofDay = bills.filter((bill) => dayOf(bill) === day);
    const { delivered, refunded, pending, owed } = await readTotals(context, day);
    hold(day, {
      'the day adds up':
        sumMoney([delivered, refunded, pending, owed]) ===
        sumMoney(ofDay.map(({ amount }) => amount)),
      'refunds are the ledger':
        refunded === sumMoney(ofDay.flatMap(({ id }) => entriesOf(id)).map(({ amount }) => amount)),
    });
  }
  const ended = lookUp(requests, ({ status }) => status);
  const about = (type, rows) => rows.filter(({ entityType }) => entityType === type).length;
  const counts = {
    bills: bills.length,
    retries: about('billPayment', attempts) - bills.length,
    refunds: bills.filter(({ status }) => status === 'refunded').length,
    billCases: about('billPayment', cases),
    withdrawals: requests.length,
    paid: ended('paid').length,
    failed: ended('failed').length,
    processing: ended('processing').length,
    rejected: ended('rejected').length,
    payoutCases: about('withdrawal', cases),
  };
  return { violations, counts };
}
