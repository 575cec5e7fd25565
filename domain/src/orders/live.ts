import type { LiveList } from '../live/lists';
import { businessDayOf } from '../time';
import { orderSortOf, type OrderFilter } from './routes';
import type { Order } from './schemas';
import { isLate, isStuck, isUpcoming } from './timing';

export const liveOrders: LiveList<Order, OrderFilter> = {
  topic: 'orders',
  filters: {
    vertical: (order, vertical) => order.vertical === vertical,
    status: (order, statuses) => statuses.includes(order.status),
    date: (order, day, { timeZone }) => businessDayOf(order.createdAt, timeZone) === day,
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
