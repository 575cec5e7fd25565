import { expect, onTestFinished, test, vi } from 'vitest';
import { findAttempt } from '../../src/repositories/payment-attempts';
import { readBill } from '../../src/services/bill-payments/queries';
import { simulate } from './drive';

const rounds = Number(process.env.SIMULATION_ROUNDS ?? 3);
const seed = process.env.SIMULATION_SEED ?? '1';
const timeout = 300_000 + rounds * 10_000;

const broken = vi.hoisted(() => ({}));
function breakRule(name, value = true) {
  broken[name] = value;
  onTestFinished(() => void (broken[name] = undefined));
}

// While `seen` is set, the locked row gives way to the bill as it was when last seen failed.
vi.mock('../../src/repositories/bill-payments', async (original) => {
  const real = await original();
  const lockBill = async (db, { id }) => ({
    ...(await real.lockBill(db, { id })),
    ...broken.seen?.get(id),
  });
  return { ...real, lockBill };
});

vi.mock('../../src/services/balances/movements', async (original) => {
  const real = await original();
  const moveBalance = (write, kind, ...rest) =>
    (broken.debits && kind === 'debit') || real.moveBalance(write, kind, ...rest);
  return { ...real, moveBalance };
});
vi.mock('../../src/services/payments/refs', async (original) => {
  const real = await original();
  const attemptOf = (...given) => ({
    ...real.attemptOf(...given),
    ...(broken.refs && { ref: crypto.randomUUID() }),
  });
  return { ...real, attemptOf };
});

test('every invariant holds', { timeout }, async () => {
  const { violations, counts } = await simulate({ rounds, seed });
  console.info(`Seed ${seed}:`, JSON.stringify(counts));
  expect(violations).toEqual([]);
  const { retries, refunds, billCases, paid, failed, restores } = counts;
  expect(Math.min(retries, refunds, billCases, paid, failed, restores)).toBeGreaterThan(0);
});

test('a timeout counted as a failure is caught', { timeout }, async () => {
  const tamper = ({ context: { payments } }) => {
    const { send } = payments;
    payments.send = (ref, request) =>
      send(ref, request).catch(() => ({ ref, state: 'failed', amount: request.amount }));
  };
  const { violations } = await simulate({ rounds: 1, bills: 40, owners: 0, seed, tamper });
  expect(violations.join()).toContain('only the provider fails an attempt');
});

test('a missing recheck at commit is caught', { timeout }, async () => {
  breakRule('seen', new Map());
  const tamper = ({ context: { database, payments } }) => {
    const { find } = payments;
    payments.find = async (ref, lookup) => {
      const attempt = await findAttempt(database.db, { ref });
      const { id, status, version } = attempt ? await readBill(database.db, attempt.entityId) : {};
      if (status === 'failed') broken.seen.set(id, { status, version });
      return find(ref, lookup);
    };
  };
  const { violations } = await simulate({ rounds: 1, bills: 100, owners: 0, seed, tamper });
  expect(violations.join()).toContain('actions commit only from failed');
});

test('a late payout that is not debited is caught', { timeout }, async () => {
  breakRule('debits');
  const { violations } = await simulate({ rounds: 1, bills: 0, owners: 16, seed });
  expect(violations.join()).toContain(
    'the balance is what was earned less what is open or delivered',
  );
});

test('random refs are caught', { timeout }, async () => {
  breakRule('refs');
  const { violations } = await simulate({ rounds: 2, seed });
  expect(violations.join()).toContain('paying twice has a case');
  expect(violations.join()).toContain('a payout is sent at most once');
});
