import type { RiderDetail, RiderProfile } from '@delivery-ops/domain';
import type { Context } from '../../kernel/context';
import { transact } from '../../kernel/write';
import { lockRiders, upsertRider } from '../../repositories/riders';
import { registerBankAccount } from '../bank-accounts/registration';
import { emitRiderChanged } from './queries';

export async function saveRider(
  context: Context,
  id: string,
  { bank, ...profile }: RiderProfile,
): Promise<RiderDetail> {
  const account = bank && (await registerBankAccount(context, bank, profile.name));
  return transact(context, async (write) => {
    const [before] = await lockRiders(write.db, { ids: [id], silentBefore: write.now });
    // Their orders show the name.
    if (before && before.name !== profile.name) write.notifyStaff('orders', { topic: 'orders' });
    await upsertRider(write.db, id, { ...profile, ...account }, write.now);
    return emitRiderChanged(write, id);
  });
}
