import {
  formatMoney,
  HOUR,
  hoursOfFloat,
  isFloatLow,
  MINUTE,
  shift,
  type ProviderFloat,
} from '@delivery-ops/domain';
import type { Context } from '../../kernel/context';
import { transact } from '../../kernel/write';
import {
  findProviderHealth,
  saveProviderHealth,
  tallyBillsBetween,
  tallyOpenAttempts,
} from '../../repositories/provider-health';
import { raiseAlert, resolveAlert } from '../alerts/episodes';
import { unlessUnreachable } from '../payments/questions';

/** Above `LOW_FLOAT_HOURS`, so that a wavering rate does not raise the alert again and again. */
const SAFE_FLOAT_HOURS = 8;

export async function readFloat({ database: { db }, clock }: Context): Promise<ProviderFloat> {
  const now = clock.now();
  const { amount: committed } = await tallyOpenAttempts(db, {});
  const { balance, balanceAt } = (await findProviderHealth(db, {})) ?? {};
  if (!balance || !balanceAt || balanceAt < shift(now, -MINUTE)) {
    return { amount: null, committed, hoursLeft: null };
  }
  // Bills handed in, not those delivered: with the float gone, none would be.
  const lastHour = await tallyBillsBetween(db, { from: shift(now, -HOUR), until: now });
  const hoursLeft = hoursOfFloat(balance, committed, lastHour?.amount ?? '0.00');
  return { amount: balance, committed, hoursLeft };
}

export async function watchFloat(context: Context): Promise<void> {
  const { database, payments, clock, settings } = context;
  const wasSeen = Boolean((await findProviderHealth(database.db, {}))?.balance);
  const balance = await unlessUnreachable(context, payments.readBalance({ wasSeen }));
  if (balance === undefined) return;
  await saveProviderHealth(database.db, { balance, balanceAt: clock.now() });

  const float = await readFloat(context);
  await transact(context, async (write) => {
    if (balance && isFloatLow(float)) {
      const left = formatMoney(balance, settings.currency);
      const message = `The float is down to ${left}, which lasts under six hours. Top it up.`;
      await raiseAlert(write, { category: 'floatLow', causeId: 'float', message });
    } else if ((float.hoursLeft ?? Infinity) >= SAFE_FLOAT_HOURS) {
      await resolveAlert(write, 'floatLow', 'float');
    }
  });
}
