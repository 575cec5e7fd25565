import { expect, onTestFinished, test, vi } from 'vitest';
import { findAttempt } from '../../src/repositories/payment-attempts';
import { updateWithdrawal } from '../../src/repositories/withdrawals';
import { readBill } from '../../src/services/bill-payments/queries';
import { payableWithdrawal } from '../../src/services/withdrawals/payout';
import { simulate } from './drive';

const rounds = Number(process.env.SIMULATION_ROUNDS ?? 5);
const seed = process.env.SIMULATION_SEED ?? '1';
const timeout = 300_000 + rounds * 10_000;

// While `seen` is set, the locked row gives way to the bill as it was when last seen failed.
const noRecheck = vi.hoisted(() => ({ seen: null }));
vi.mock('../../src/repositories/bill-payments', async (original) => {
  const real = await original();
  const lockBill = async (db, { id }) => ({
    ...(await real.lockBill(db, { id })),
    ...noRecheck.seen?.get(id),
  });
  return { ...real, lockBill };
});

test('every invariant holds', { timeout }, async () => {
  const { violations, counts } = await simulate({ rounds, seed });
  console.info(`Seed ${seed}:`, JSON.stringify(counts));
  expect(violations).toEqual([]);
  expect(Math.min(counts.retries, counts.refunds, counts.paid, counts.failed)).toBeGreaterThan(0);
});

test('a timeout counted as a failure is caught', { timeout }, async () => {
  const tamper = ({ context: { payments } }) => {
    const { send } = payments;
    payments.send = (ref, request) =>
      send(ref, request).catch(() => ({ ref, state: 'failed', amount: request.amount }));
  };
  const { violations } = await simulate({ rounds: 2, owners: 0, seed, tamper });
  expect(violations.join()).toContain('only the provider fails an attempt');
});

test('a missing recheck at commit is caught', { timeout }, async () => {
  noRecheck.seen = new Map();
  onTestFinished(() => void (noRecheck.seen = null));
  const tamper = ({ context: { database, payments } }) => {
    const { find } = payments;
    payments.find = async (ref) => {
      const { entityId, entityType } = await findAttempt(database.db, { ref });
      if (entityType !== 'billPayment') return find(ref);
      const { status, version } = await readBill(database.db, entityId);
      if (status === 'failed') noRecheck.seen.set(entityId, { status, version });
      return find(ref);
    };
  };
  const { violations } = await simulate({ rounds: 5, owners: 0, seed, tamper });
  expect(violations.join()).toContain('actions commit only from failed');
});

test('a returned payout that is then counted as paid is caught', { timeout }, async () => {
  const { follow } = payableWithdrawal;
  onTestFinished(() => void (payableWithdrawal.follow = follow));
  payableWithdrawal.follow = async (write, id, moved) => {
    if (moved?.state === 'delivered') await updateWithdrawal(write.db, { id, status: 'paid' });
    return follow(write, id, moved);
  };
  const { violations } = await simulate({ rounds: 1, bills: 0, owners: 24, seed });
  expect(violations.join()).toContain('the status only moves on');
  expect(violations.join()).toContain('the amount is returned once, and only on failure');
});
