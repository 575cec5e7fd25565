import { businessDayOf, sumMoney } from '@delivery-ops/domain';
import { eq, gte } from 'drizzle-orm';
import { alerts } from '../../src/database/tables/alerts';
import { auditEntries } from '../../src/database/tables/audit';
import { billPayments } from '../../src/database/tables/bill-payments';
import { changes } from '../../src/database/tables/change-feed';
import { ledgerEntries, paymentAttempts, paymentCases } from '../../src/database/tables/payments';
import { riders } from '../../src/database/tables/riders';
import { stores } from '../../src/database/tables/stores';
import { withdrawals } from '../../src/database/tables/withdrawals';
import { readTotals } from '../../src/services/bill-payments/summaries';
import { billRules } from './bill-invariants';
import { balanceRules, payoutRules } from './payout-invariants';
import { attemptRules, newRewrites } from './provider';

const addTo = (sets, key, value) => sets.set(key, (sets.get(key) ?? new Set()).add(value));

function lookUp(rows, keyOf = (row) => row.entityId) {
  const groups = new Map();
  for (const row of rows) addTo(groups, keyOf(row), row);
  return (key) => [...(groups.get(key) ?? [])];
}

/** What the provider and the platform still know after a restore: each record's refs and credits. */
export const newMemory = () => ({ refs: new Map(), credits: new Map(), restoredIds: new Set() });

export async function remember({ refs, credits, restoredIds }, { db }, restoredLives = []) {
  const { entityId, ref } = paymentAttempts;
  for (const one of await db.select({ entityId, ref }).from(paymentAttempts)) {
    addTo(refs, one.entityId, one.ref);
  }
  for (const one of await db.select().from(changes).where(eq(changes.type, 'wallet.credited'))) {
    addTo(credits, one.entityId, one.seq);
  }
  for (const id of restoredLives.flatMap(({ ids }) => ids)) restoredIds.add(id);
}

/** Checked after each round, since a later answer would hide the mistake. */
export async function findUnfoundedFailures({ node, rewrites: { everFailed } }, since) {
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
export async function findViolations({
  node: { context, provider },
  earnings,
  rewrites = newRewrites(),
  beforeRestore: memory = newMemory(),
}) {
  await remember(memory, context.database);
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

  const tracesOf = ({ id }) => ({
    attempts: attemptsOf(id),
    operations: [...(memory.refs.get(id) ?? [])].flatMap(recordsOf),
    credits: memory.credits.get(id)?.size ?? 0,
    wasRestored: memory.restoredIds.has(id),
    entries: entriesOf(id).filter(({ kind }) => kind !== 'earning'),
    cases: casesOf(id),
    feed: feedOf(id),
    audited: (action) => auditOf(id).filter((entry) => entry.action === action).length,
    alerted: (category) => alertsOf(id).filter((alert) => alert.category === category).length,
  });
  const requests = await all(withdrawals);
  for (const bill of bills) hold(bill.id, billRules(bill, tracesOf(bill)));
  for (const request of requests) hold(request.id, payoutRules(request, tracesOf(request)));
  for (const attempt of attempts) {
    const { entityId, number, ref } = attempt;
    const itsCases = casesOf(entityId).filter((one) => one.ref === ref);
    hold(
      `${entityId}, attempt ${number}`,
      attemptRules(attempt, recordsOf(ref)[0], itsCases, rewrites),
    );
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
    'no operation stays unexplained': cases.every(
      ({ cause, closedAt }) => cause !== 'unknownOperation' || closedAt,
    ),
  });
  const dayOf = ({ createdAt }) => businessDayOf(createdAt, context.settings.timeZone);
  for (const day of new Set(bills.map(dayOf))) {
    const ofDay = bills.filter((bill) => dayOf(bill) === day);
    const { collected, delivered, refunded, pending, owed } = await readTotals(context, day);
    const entries = ofDay.flatMap(({ id }) => entriesOf(id));
    const booked = (kind) =>
      sumMoney(entries.filter((entry) => entry.kind === kind).map(({ amount }) => amount));
    hold(day, {
      'the day adds up': sumMoney([delivered, refunded, pending, owed]) === booked('collection'),
      'collections are the ledger': collected === booked('collection'),
      'deliveries are the ledger': sumMoney([delivered, booked('reversal')]) === booked('delivery'),
      'refunds are the ledger': refunded === booked('refund'),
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
    debits: ledger.filter(({ kind }) => kind === 'debit').length,
    closedCases: cases.filter(({ closedBy }) => closedBy).length,
  };
  return { violations, counts };
}
