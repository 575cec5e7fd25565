import { auditEntries } from '@delivery-ops/backend/database/tables/audit';
import { billPayments } from '@delivery-ops/backend/database/tables/bill-payments';
import { ledgerEntries, paymentAttempts } from '@delivery-ops/backend/database/tables/payments';
import { refundAudit, retryAudit } from '@delivery-ops/backend/services/bill-payments/audit';
import { payableBill } from '@delivery-ops/backend/services/bill-payments/standing';
import {
  DAY,
  MINUTE,
  shift,
  type AttemptState,
  type Instant,
  type NewBillPayment,
} from '@delivery-ops/domain';
import type { Chance } from '../chance';
import { healthyBillers, madeUpBill, troubledBiller, type Biller } from '../city/bills';
import { CITY_CURRENCY } from '../city/districts';
import { insertAll, type Seed } from './seed';
import { staffIdOf } from './staff';

const PAST_BILLS = 200;
const PAST_DAYS = 10;
const RECENT_BILLS = 24;
const FINANCE_LEAD = staffIdOf('financeLead');

const failureReasons = [
  'The biller is not answering',
  "The biller's system is down for maintenance",
  'The biller could not look up the account',
];

interface Story {
  biller: Biller;
  minutesAgo: number;
  /** A minute apart, with the refund a minute after the last. */
  attempts: AttemptState[];
  isRefunded?: boolean;
}

const troubles: Omit<Story, 'biller'>[] = [
  { minutesAgo: 190, attempts: ['delivered'], isRefunded: true },
  { minutesAgo: 55, attempts: ['failed', 'failed', 'failed'] },
  { minutesAgo: 50, attempts: ['failed', 'failed'], isRefunded: true },
  { minutesAgo: 47, attempts: ['failed', 'failed'] },
  { minutesAgo: 42, attempts: ['open'] },
  { minutesAgo: 36, attempts: ['failed', 'delivered'] },
  ...[31, 24, 18, 11, 6].map((minutesAgo) => ({ minutesAgo, attempts: ['failed' as const] })),
];

function ordinaryStories(chance: Chance): Story[] {
  const past = Array.from({ length: PAST_BILLS }, (): Story => {
    const ending = chance.weighted({ delivered: 37, retried: 2, refunded: 1 });
    return {
      biller: chance.pick([troubledBiller, ...healthyBillers]),
      minutesAgo: chance.whole(70, (PAST_DAYS * DAY) / MINUTE),
      attempts: [
        ...(ending === 'delivered' ? [] : ['failed' as const]),
        ...(ending === 'refunded' ? [] : ['delivered' as const]),
      ],
      isRefunded: ending === 'refunded',
    };
  });
  const recent = Array.from({ length: RECENT_BILLS }, (): Story => {
    const biller = chance.pick(healthyBillers);
    return { biller, minutesAgo: chance.whole(2, 58), attempts: ['delivered'] };
  });
  return [...past, ...recent];
}

function attemptsAt(bill: NewBillPayment, story: Story, start: Instant, chance: Chance) {
  const { id: entityId, amount, category, billerName, customerRef } = bill;
  const destination = { category, billerName, customerRef };
  return story.attempts.map((state, index): typeof paymentAttempts.$inferInsert => {
    const createdAt = shift(start, index * MINUTE);
    const isPrepaid = category === 'electricity' && state !== 'failed';
    return {
      ref: `${entityId}-attempt-${index + 1}`,
      entityType: 'billPayment',
      entityId,
      number: index + 1,
      request: { kind: 'bill', amount, currency: CITY_CURRENCY, destination },
      state,
      acknowledged: true,
      providerRef: `PRV-${chance.digits(10)}`,
      reason: state === 'failed' ? chance.pick(failureReasons) : null,
      token: isPrepaid ? Array.from({ length: 5 }, () => chance.digits(4)).join(' ') : null,
      staffId: index > 0 ? FINANCE_LEAD : null,
      nextCheckAt: createdAt,
      createdAt,
      settledAt: state === 'open' ? null : createdAt,
    };
  });
}

/** Writes only the facts. Status, cases and alerts follow from them by the backend's own rules. */
export const seedBillPayments: Seed = async ({ db, now, chance }) => {
  const stories = [
    ...ordinaryStories(chance),
    ...troubles.map((trouble): Story => ({ ...trouble, biller: troubledBiller })),
  ].sort((one, other) => other.minutesAgo - one.minutesAgo);

  for (const [index, story] of stories.entries()) {
    const bill = madeUpBill(index + 1, story.biller, chance);
    const { id: entityId, amount } = bill;
    const createdAt = shift(now, -story.minutesAgo * MINUTE);
    await db.insert(billPayments).values({ ...bill, createdAt, statusSince: createdAt });
    const attempts = await db
      .insert(paymentAttempts)
      .values(attemptsAt(bill, story, createdAt, chance))
      .returning();
    const actions = attempts
      .slice(1)
      .map(({ number, createdAt: at }) => ({ ...retryAudit(bill, number), at }));

    const byLead = { entityId, staffId: FINANCE_LEAD };
    if (story.isRefunded) {
      const at = shift(createdAt, attempts.length * MINUTE);
      const owner = { ownerType: 'customer', ownerId: bill.customerId } as const;
      await db.insert(ledgerEntries).values({ ...byLead, ...owner, kind: 'refund', amount, at });
      actions.push({ ...refundAudit(bill, CITY_CURRENCY), at });
    }
    const entries = actions.map((audited) => ({ ...audited, ...byLead }));
    await insertAll(db, auditEntries, entries);

    const skip = (): Promise<void> => Promise.resolve();
    const unheard = { addToFeed: skip, addAllToFeed: skip, notifyStaff() {}, afterCommit() {} };
    const endedAt = actions.at(-1)?.at ?? createdAt;
    await payableBill.follow({ ...unheard, db, now: endedAt }, entityId, attempts.at(-1));
  }
};
