import { expect, onTestFinished, test, vi } from 'vitest';
import { findAttempt } from '../../src/repositories/payment-attempts';
import { readBill } from '../../src/services/bill-payments/reading';
import { simulate } from './drive';

const bills = Number(process.env.SIMULATION_BILLS ?? 100);
const seed = process.env.SIMULATION_SEED ?? '1';
const timeout = 300_000 + bills * 500;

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
  const { violations, counts } = await simulate({ bills, seed });
  console.info(`Seed ${seed}:`, JSON.stringify(counts));
  expect(violations).toEqual([]);
  expect(Math.min(counts.retries, counts.refunds)).toBeGreaterThan(0);
});

test('a timeout counted as a failure is caught', { timeout }, async () => {
  const tamper = ({ context: { payments } }) => {
    const { send } = payments;
    payments.send = (ref, request) =>
      send(ref, request).catch(() => ({ ref, state: 'failed', amount: request.amount }));
  };
  const { violations } = await simulate({ bills: 40, seed, tamper });
  expect(violations.join()).toContain('only the provider fails an attempt');
});

test('a missing recheck at commit is caught', { timeout }, async () => {
  noRecheck.seen = new Map();
  onTestFinished(() => void (noRecheck.seen = null));
  const tamper = ({ context: { database, payments } }) => {
    const { find } = payments;
    payments.find = async (ref) => {
      const { entityId } = await findAttempt(database.db, { ref });
      const { status, version } = await readBill(database.db, entityId);
      if (status === 'failed') noRecheck.seen.set(entityId, { status, version });
      return find(ref);
    };
  };
  const { violations } = await simulate({ bills: 100, seed, tamper });
  expect(violations.join()).toContain('actions commit only from failed');
});
