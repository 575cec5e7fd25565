import type { LiveList } from '../live/lists';
import { businessDayOf } from '../time';
import type { BillFilter } from './routes';
import { needsAttention } from './rules';
import type { BillPayment } from './schemas';

export const liveBills: LiveList<BillPayment, BillFilter> = {
  topic: 'billPayments',
  filters: {
    category: (bill, category) => bill.category === category,
    status: (bill, statuses) => statuses.includes(bill.status),
    billerName: (bill, name) => bill.billerName === name,
    date: (bill, day, { timeZone }) => businessDayOf(bill.createdAt, timeZone) === day,
    attention: (bill, only, { now }) => !only || needsAttention(bill, now),
  },
  sortOf: ({ attention }) => ({
    time: attention ? 'waitingSince' : 'createdAt',
    newestFirst: !attention,
  }),
};
