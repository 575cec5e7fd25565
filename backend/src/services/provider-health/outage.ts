import { HANGING_AFTER_MS, shift, type Instant, type ProviderOutage } from '@delivery-ops/domain';
import type { Db } from '../../database/database';
import type { Context } from '../../kernel/context';
import { transact } from '../../kernel/write';
import {
  findFirstUnansweredAttempt,
  findLastAcknowledgedAttempt,
  findProviderHealth,
  saveProviderHealth,
  tallyOpenAttempts,
} from '../../repositories/provider-health';
import { raiseAlert, resolveAlert } from '../alerts/episodes';
import { unlessUnreachable } from '../payments/questions';

export async function readOutage({
  database: { db },
  clock,
}: Context): Promise<ProviderOutage | null> {
  const since = await unansweredSince(db);
  if (!since || since > shift(clock.now(), -HANGING_AFTER_MS)) return null;
  const { bills, payouts, amount } = await tallyOpenAttempts(db, {});
  return { since, bills, payouts, amount };
}

/**
 * There are two signs. A provider that is gone fails the probe. One whose vendor is gone may still
 * answer from its own records, but takes no new bill.
 */
async function unansweredSince(db: Db): Promise<Instant | undefined> {
  const health = await findProviderHealth(db, {});
  const lastTaken = await findLastAcknowledgedAttempt(db, {});
  const firstIgnored = await findFirstUnansweredAttempt(db, { after: lastTaken?.createdAt });
  const [firstSign] = inOrder(
    firstIgnored?.createdAt,
    health?.isAnswering ? null : health?.answeredAt,
  );
  return firstSign && inOrder(firstSign, lastTaken?.createdAt, lastTaken?.settledAt).at(-1);
}

function inOrder(...times: (Instant | null | undefined)[]): Instant[] {
  return times.filter((time) => typeof time === 'string').sort();
}

/** Asks about an operation that the provider has shown, which a proxy's 404 cannot pass for. */
export async function probeProvider(context: Context): Promise<void> {
  const { database, payments, clock } = context;
  const known = await findLastAcknowledgedAttempt(database.db, {});
  const call = known ? payments.find(known.ref, { acknowledged: true }) : Promise.resolve(null);
  const isAnswering = (await unlessUnreachable(context, call)) !== undefined;
  if (payments.isClosed()) return;
  await saveProviderHealth(database.db, {
    isAnswering,
    ...(isAnswering && { answeredAt: clock.now() }),
  });
}

export async function alertOnOutage(context: Context): Promise<void> {
  const outage = await readOutage(context);
  const message = 'The payment provider is not answering. Bills and payouts wait until it does.';
  await transact(context, (write) =>
    outage
      ? raiseAlert(write, { category: 'providerDown', causeId: 'provider', message })
      : resolveAlert(write, 'providerDown', 'provider'),
  );
}
