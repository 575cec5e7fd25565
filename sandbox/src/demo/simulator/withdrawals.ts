import { randomUUID } from 'node:crypto';
import { tallyPendingWithdrawals } from '@delivery-ops/backend/repositories/withdrawals';
import { MINUTE } from '@delivery-ops/domain';
import { CITY_CURRENCY } from '../city/districts';
import { cityRiders } from '../city/riders';
import type { SimulatedParty } from './party';

const MOST_PENDING = 5;

export const ridersCashingOut: SimulatedParty = {
  name: 'Riders cashing out',
  everyMs: 2 * MINUTE,
  async takeTurn({ chance, db, platform }) {
    const pending = await tallyPendingWithdrawals(db, {});
    if (pending && pending.count >= MOST_PENDING) return;
    const claim = {
      id: randomUUID(),
      ownerType: 'rider',
      ownerId: chance.pick(cityRiders).id,
      amount: `${chance.whole(8, 50) * 500}.00`,
    } as const;
    await platform('receiveEarning', { body: claim });
    await platform('receiveWithdrawal', { body: { ...claim, currency: CITY_CURRENCY } });
  },
};
