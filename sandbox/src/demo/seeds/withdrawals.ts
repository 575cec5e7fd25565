import { auditEntries } from '@delivery-ops/backend/database/tables/audit';
import { ledgerEntries } from '@delivery-ops/backend/database/tables/payments';
import { riders } from '@delivery-ops/backend/database/tables/riders';
import { withdrawals } from '@delivery-ops/backend/database/tables/withdrawals';
import { balancesOf } from '@delivery-ops/backend/repositories/balances';
import { decisionAudit } from '@delivery-ops/backend/services/withdrawals/actions';
import { DAY, HOUR, MINUTE, shift, type Money, type OwnerType } from '@delivery-ops/domain';
import { eq } from 'drizzle-orm';
import { CITY_CURRENCY } from '../city/districts';
import { PastPayment } from './payments';
import { insertAll, type Seed } from './seed';
import { staffIdOf } from './staff';

type City = Parameters<Seed>[0];
type Ending = 'pending' | 'rejected' | 'delivered' | 'failed' | 'reversed';
type Story = [OwnerType, ownerNumber: number, earned: Money, asked: Money, Ending];

const stories: Story[] = [
  ['store', 1, '86400.00', '42000.00', 'pending'],
  ['rider', 2, '19350.00', '12500.00', 'pending'],
  ['store', 3, '214800.00', '180000.00', 'pending'],
  ['rider', 5, '7200.00', '9000.00', 'pending'],
  ['store', 4, '97250.00', '48000.00', 'delivered'],
  ['rider', 1, '26100.00', '20000.00', 'delivered'],
  ['rider', 3, '15800.00', '15000.00', 'reversed'],
  ['store', 6, '61500.00', '35000.00', 'failed'],
  ['rider', 7, '11400.00', '11000.00', 'rejected'],
  ['rider', 4, '22750.00', '18000.00', 'pending'],
  ['rider', 6, '31200.00', '31000.00', 'pending'],
  ['store', 2, '58900.00', '27500.00', 'pending'],
];

const RIDER_WITH_NEW_ACCOUNT = 'rider-6';

const reasons: Partial<Record<Ending, string>> = {
  failed: 'The account is closed',
  reversed: 'The receiving bank sent the payment back',
  rejected: 'The account name does not match the rider',
};

export const seedWithdrawals: Seed = async (city) => {
  for (const [index, story] of stories.entries()) await seedWithdrawal(city, story, index + 1);
  const bankChangedAt = shift(city.now, -6 * HOUR);
  await city.db.update(riders).set({ bankChangedAt }).where(eq(riders.id, RIDER_WITH_NEW_ACCOUNT));
};

async function seedWithdrawal(
  { db, now, chance }: City,
  [ownerType, ownerNumber, earned, amount, ending]: Story,
  number: number,
): Promise<void> {
  const id = `withdrawal-${number}`;
  const ownerId = `${ownerType}-${ownerNumber}`;
  const owner = await balancesOf[ownerType].find(db, { id: ownerId });
  if (!owner?.recipientRef || !owner.accountLast4) throw new Error(`${ownerId} cannot be paid`);

  const { recipientRef, accountLast4 } = owner;
  const isPending = ending === 'pending';
  const createdAt = shift(now, isPending ? -number * 23 * MINUTE : (3 - number) * DAY);
  const earning = { entityId: id, ownerType, ownerId, amount: earned, at: shift(createdAt, -DAY) };
  await insertAll(db, ledgerEntries, [{ ...earning, kind: 'earning' }]);
  await balancesOf[ownerType].add(db, { id: ownerId, amount: earned });

  const request = { id, ownerType, ownerId, amount, currency: CITY_CURRENCY };
  const [decidedAt, staffId] = [shift(createdAt, HOUR), staffIdOf('financeLead')];
  const reason = reasons[ending] ?? null;
  const rejectionReason = ending === 'rejected' ? reason : null;
  const decision = !isPending && { decidedBy: staffId, decidedAt, rejectionReason };
  await insertAll(db, withdrawals, [
    { ...request, ...decision, recipientRef, accountLast4, createdAt },
  ]);
  const past = new PastPayment(db, { entityType: 'withdrawal', entityId: id });
  if (isPending) return past.change(createdAt);

  const audited = decisionAudit({ ...request, ownerName: owner.name }, rejectionReason);
  await insertAll(db, auditEntries, [{ ...audited, staffId, at: decidedAt }]);
  if (ending === 'rejected') return past.change(decidedAt);

  const providerRef = `PV-${chance.digits(8)}`;
  await past.attempt(decidedAt, 1, staffId);
  await past.change(decidedAt);
  if (ending === 'reversed') await past.hear(shift(decidedAt, MINUTE), 1, { state: 'delivered' });
  const endedAt = shift(decidedAt, ending === 'reversed' ? 5 * HOUR : MINUTE);
  await past.hear(endedAt, 1, { state: ending, providerRef, reason });
}
