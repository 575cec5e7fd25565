import {
  businessDay,
  openOrderStatuses,
  orderStatuses,
  orderStatusLabel,
  recordId,
  SECOND,
  vertical,
  type BusinessDay,
  type RouteInput,
  type Vertical,
} from '@delivery-ops/domain';
import type { ScreenParams } from '../../types/screens';

/** An order becomes stuck or late by time alone, with no change to announce. */
export const orderPolling = { refetchInterval: 15 * SECOND };

export type OrderQuery = RouteInput<'listOrders'>['query'];

interface StatusChoice {
  value: string;
  label: string;
  query: OrderQuery;
}

/** What a dispatcher asks for most. */
export const firstChoices: StatusChoice[] = [
  { value: 'open', label: 'Open', query: { status: openOrderStatuses.join() } },
  { value: 'stuck', label: 'Stuck', query: { stuck: true } },
  { value: 'late', label: 'Late', query: { late: true } },
  { value: 'upcoming', label: 'Upcoming', query: { upcoming: true } },
  { value: 'followUp', label: 'Follow up', query: { followUp: true } },
];

export const statusChoices: StatusChoice[] = [
  ...orderStatuses.map((status) => ({
    value: status,
    label: orderStatusLabel(status),
    query: { status },
  })),
  { value: 'refundDue', label: 'Refund due', query: { paymentState: 'refundDue' } },
];

export type OrderParams = NonNullable<ScreenParams['Orders']>;
type Filters = OrderParams & { vertical?: Vertical };

const choiceOf = (status?: string) =>
  [...firstChoices, ...statusChoices].find(({ value }) => value === status);

/** Drops what a mistyped address holds. A date may also be `today`. */
export function knownFilters(params: OrderParams, today: BusinessDay): Filters {
  return {
    status: choiceOf(params.status)?.value,
    vertical: vertical.safeParse(params.vertical).data,
    date: params.date === 'today' ? today : businessDay.safeParse(params.date).data,
    storeId: recordId.safeParse(params.storeId).data,
    riderId: recordId.safeParse(params.riderId).data,
    q: params.q,
  };
}

/** Among upcoming orders, the date is that of the booking. */
export function orderQuery({ status, date, q, ...others }: Filters): OrderQuery {
  const query = { ...others, ...choiceOf(status)?.query, q: q?.trim() || undefined };
  return query.upcoming ? { ...query, scheduledOn: date } : { ...query, date };
}
