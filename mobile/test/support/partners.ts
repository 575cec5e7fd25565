import type { StandIn } from './stand-in';

/** A store that waits for review, with no bank details. */
export function submitStore(standIn: StandIn, id: string, name = 'Palm & Pantry') {
  return standIn.platform(`PUT /stores/${id}`, {
    name,
    verticals: ['store'],
    address: { lat: 6.5, lng: 3.35, text: '4 Market Road' },
    phone: '+2348000000003',
    commissionPct: 15,
    hours: [{ day: 1, open: '08:00', close: '20:00' }],
  });
}

/** The withdrawal and its rider, who is offline, share the `id`. */
export async function requestWithdrawal(
  standIn: StandIn,
  id: string,
  amount: string,
  balance: string,
) {
  const bank = { bankCode: '058', accountNumber: '0123456789' };
  const profile = { name: 'Musa Danjuma', phone: '+2348000000002', vehicle: 'bike', bank };
  const claim = { id, ownerType: 'rider', ownerId: id };
  await standIn.platform(`PUT /riders/${id}`, profile);
  await standIn.platform('POST /earnings', { ...claim, amount: balance });
  await standIn.platform('POST /withdrawals', { ...claim, amount, currency: 'NGN' });
}
