import {
  businessDay,
  openOrderStatuses,
  orderStatuses,
  orderStatusLabel,
  searchableCode,
  SECOND,
  vertical,
  verticalLabels,
  verticals,
  type BusinessDay,
  type RouteInput,
  type Vertical,
} from '@delivery-ops/domain';
import type { ScreenParams } from '../../types/screens';

/** An order becomes stuck by time alone, with no change to announce. */
export const stuckPolling = { refetchInterval: 15 * SECOND };

export const statusChoices = [
  { value: undefined, label: 'All' },
  { value: 'open', label: 'Open' },
  { value: 'stuck', label: 'Stuck' },
  ...orderStatuses.map((value) => ({ value, label: orderStatusLabel(value) })),
];

export const verticalChoices = [
  { value: undefined, label: 'All verticals' },
  ...verticals.map((value) => ({ value, label: verticalLabels[value] })),
];

type Params = NonNullable<ScreenParams['Orders']>;
type Filters = Params & { vertical?: Vertical };

/** Drops what a mistyped address holds. A date may also be `today`. */
export function knownFilters(params: Params, today: BusinessDay): Filters {
  return {
    status: statusChoices.find(({ value }) => value === params.status)?.value,
    vertical: vertical.safeParse(params.vertical).data,
    date: params.date === 'today' ? today : businessDay.safeParse(params.date).data,
    q: params.q,
  };
}

export function orderQuery({
  status,
  q = '',
  ...others
}: Filters): RouteInput<'listOrders'>['query'] {
  const query = { ...others, q: searchableCode(q) || undefined };
  if (status === 'stuck') return { ...query, stuck: true };
  return { ...query, status: status === 'open' ? openOrderStatuses.join() : status };
}
