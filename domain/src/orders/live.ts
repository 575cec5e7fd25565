import type { LiveList } from '../live/lists';
import { searchForm, searchTermsOf } from '../search';
import { businessDayOf } from '../time';
import { orderSortOf, type OrderFilter } from './routes';
import type { Order } from './schemas';
import { isLate, isStuck, isUpcoming } from './timing';

/** A row has no phone number, so a search can be ruled out here but never confirmed. */
function escapesSearch({ code, customerName }: Order, typed: string): boolean {
  const words = [code.replaceAll(' ', ''), customerName].map(searchForm).join(' ');
  return searchTermsOf(typed).some(
    ({ text, inNumbers }) => !words.includes(text) && !(inNumbers && /^\d+$/.test(text)),
  );
}

export const liveOrders: LiveList<Order, OrderFilter> = {
  topic: 'orders',
  filters: {
    vertical: (order, vertical) => order.vertical === vertical,
    status: (order, statuses) => statuses.includes(order.status),
    date: (order, day, { timeZone }) => businessDayOf(order.createdAt, timeZone) === day,
    q: (order, typed) => (escapesSearch(order, typed) ? false : undefined),
    stuck: (order, only, { now }) => !only || isStuck(order, now),
    late: (order, only, { now }) => !only || isLate(order, now),
    upcoming: (order, only, { now }) => !only || isUpcoming(order, now),
    scheduledOn: ({ scheduledFor }, day, { timeZone }) =>
      scheduledFor !== null && businessDayOf(scheduledFor, timeZone) === day,
    followUp: (order, only) => !only || order.followUpNote !== null,
    storeId: (order, id) => order.storeId === id,
    riderId: (order, id) => order.riderId === id,
    paymentState: (order, state) => order.paymentState === state,
  },
  sortOf(filter) {
    const time = orderSortOf(filter);
    return { time, newestFirst: time === 'createdAt' };
  },
};
