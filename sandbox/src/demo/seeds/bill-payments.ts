import { auditEntries } from '@delivery-ops/backend/database/tables/audit';
import { billPayments } from '@delivery-ops/backend/database/tables/bill-payments';
import { refundAudit, retryAudit } from '@delivery-ops/backend/services/bill-payments/audit';
import { addLedgerEntry } from '@delivery-ops/backend/services/payments/records';
import { DAY, MINUTE, shift, type AttemptState, type NewBillPayment } from '@delivery-ops/domain';
import type { Chance } from '../chance';
import { healthyBillers, madeUpBill, troubledBiller, type Biller } from '../city/bills';
import { CITY_CURRENCY } from '../city/districts';
import { PastPayment } from './payments';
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
  /** What the provider says of the first attempt half an hour later. */
  later?: AttemptState;
}

const troubles: Omit<Story, 'biller'>[] = [
  { minutesAgo: 190, attempts: ['failed'], isRefunded: true, later: 'delivered' },
  { minutesAgo: 95, attempts: ['failed'], later: 'delivered' },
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

function replyTo({ category }: NewBillPayment, state: AttemptState, chance: Chance) {
  const isPrepaid = category === 'electricity' && state === 'delivered';
  return {
    state,
    providerRef: `PRV-${chance.digits(10)}`,
    reason: state === 'failed' ? chance.pick(failureReasons) : null,
    token: isPrepaid ? Array.from({ length: 5 }, () => chance.digits(4)).join(' ') : null,
  };
}

export const seedBillPayments: Seed = async ({ db, now, chance }) => {
  const stories = [
    ...ordinaryStories(chance),
    ...troubles.map((trouble): Story => ({ ...trouble, biller: troubledBiller })),
  ].sort((one, other) => other.minutesAgo - one.minutesAgo);

  for (const [index, story] of stories.entries()) {
    const bill = madeUpBill(index + 1, story.biller, chance);
    const after = (minutes: number) => shift(now, (minutes - story.minutesAgo) * MINUTE);
    const past = new PastPayment(db, { entityType: 'billPayment', entityId: bill.id });
    const audited = [];
    await db.insert(billPayments).values({ ...bill, createdAt: after(0) });

    for (const [place, state] of story.attempts.entries()) {
      const [at, number] = [after(place), place + 1];
      await past.attempt(at, number, number > 1 ? FINANCE_LEAD : null);
      await past.hear(at, number, replyTo(bill, state, chance));
      if (number > 1) audited.push({ ...retryAudit(bill, number), staffId: FINANCE_LEAD, at });
    }
    if (story.isRefunded) {
      const at = after(story.attempts.length);
      await past.change(at, (write, record) =>
        addLedgerEntry(write, record, 'refund', FINANCE_LEAD),
      );
      audited.push({ ...refundAudit(bill, CITY_CURRENCY), staffId: FINANCE_LEAD, at });
    }
    if (story.later) await past.hear(after(30), 1, replyTo(bill, story.later, chance));
    await insertAll(db, auditEntries, audited);
  }
};
