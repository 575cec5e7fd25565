import { randomUUID } from 'node:crypto';
import { alerts } from '@delivery-ops/backend/database/tables/alerts';
import { auditEntries } from '@delivery-ops/backend/database/tables/audit';
import { ledgerEntries, paymentAttempts } from '@delivery-ops/backend/database/tables/payments';
import { withdrawals } from '@delivery-ops/backend/database/tables/withdrawals';
import { balancesOf } from '@delivery-ops/backend/repositories/balances';
import { decisionAudit } from '@delivery-ops/backend/services/withdrawals/decisions';
import { requestAlertOf } from '@delivery-ops/backend/services/withdrawals/intake';
import {
  DAY,
  HOUR,
  MINUTE,
  shift,
  type Money,
  type OwnerType,
  type WithdrawalStatus,
} from '@delivery-ops/domain';
import { CITY_CURRENCY } from '../city/districts';
import { insertAll, type Seed } from './seed';
import { staffIdOf } from './staff';

type City = Parameters<Seed>[0];
type Story = [OwnerType, ownerNumber: number, earned: Money, asked: Money, WithdrawalStatus];

const stories: Story[] = [
  ['store', 1, '86400.00', '42000.00', 'pending'],
  ['rider', 2, '19350.00', '12500.00', 'pending'],
  ['store', 3, '214800.00', '180000.00', 'pending'],
  ['rider', 5, '7200.00', '9000.00', 'pending'],
  ['store', 4, '97250.00', '48000.00', 'paid'],
  ['rider', 1, '26100.00', '20000.00', 'paid'],
  ['rider', 3, '15800.00', '15000.00', 'paid'],
  ['store', 6, '61500.00', '35000.00', 'failed'],
  ['rider', 7, '11400.00', '11000.00', 'rejected'],
];

const reasons: Partial<Record<WithdrawalStatus, string>> = {
  failed: 'The account is closed',
  rejected: 'The account name does not match the rider',
};

export const seedWithdrawals: Seed = async (city) => {
  for (const [index, story] of stories.entries()) await seedWithdrawal(city, story, index + 1);
};

async function seedWithdrawal(
  { db, now, chance }: City,
  [ownerType, ownerNumber, earned, amount, status]: Story,
  number: number,
): Promise<void> {
  const id = `withdrawal-${number}`;
  const ownerId = `${ownerType}-${ownerNumber}`;
  const owner = await balancesOf[ownerType].find(db, { id: ownerId });
  if (!owner?.recipientRef || !owner.accountLast4) throw new Error(`${ownerId} cannot be paid`);

  const { recipientRef, accountLast4 } = owner;
  const currency = CITY_CURRENCY;
  const isPending = status === 'pending';
  const age = isPending ? number * 23 * MINUTE : (number - 3) * DAY;
  const createdAt = shift(now, -age);
  const decidedAt = shift(createdAt, HOUR);
  const staffId = staffIdOf('financeLead');
  const reason = reasons[status];
  const request = { id, ownerType, ownerId, amount, currency };

  const move = async (kind: 'earning' | 'reserve' | 'release', by: Money, at = decidedAt) => {
    await insertAll(db, ledgerEntries, [
      { kind, entityId: id, ownerType, ownerId, amount: by, at },
    ]);
    await balancesOf[ownerType].add(db, { id: ownerId, amount: by });
  };

  await move('earning', earned, shift(createdAt, -DAY));
  const decision = isPending ? {} : { decidedBy: staffId, decidedAt, reason };
  await insertAll(db, withdrawals, [
    { ...request, ...decision, recipientRef, accountLast4, status, createdAt },
  ]);
  if (isPending) {
    const alert = requestAlertOf(request, owner.name);
    return insertAll(db, alerts, [{ ...alert, causeId: id, raisedAt: createdAt }]);
  }
  const audited = decisionAudit(
    { ...request, ownerName: owner.name },
    (status === 'rejected' && reason) || null,
  );
  await insertAll(db, auditEntries, [{ ...audited, staffId, at: decidedAt }]);
  if (status === 'rejected') return;

  await move('reserve', `-${amount}`);
  if (status === 'failed') await move('release', amount);
  await insertAll(db, paymentAttempts, [
    {
      ref: randomUUID(),
      entityType: 'withdrawal',
      entityId: id,
      number: 1,
      request: { kind: 'payout', amount, currency, destination: { recipientRef } },
      state: status === 'paid' ? 'delivered' : 'failed',
      acknowledged: true,
      providerRef: `PV-${chance.digits(8)}`,
      reason,
      staffId,
      nextCheckAt: decidedAt,
      createdAt: decidedAt,
      settledAt: shift(decidedAt, MINUTE),
    },
  ]);
}
