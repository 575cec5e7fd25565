import { liveAlertGroups } from '../alerts/live';
import { liveBills } from '../bill-payments/live';
import { liveOrders } from '../orders/live';
import { liveRiders } from '../riders/live';
import type { RouteName } from '../routes';
import type { AnyLiveList } from './lists';

// What these routes answer may depend on the reader's role and withdrawal limit, and on nothing else
// about them: readers who are alike in those two share one update.

/** The lists that are sent their changed rows. */
const lists: Partial<Record<RouteName, unknown>> = {
  listAlertGroups: liveAlertGroups,
  listBillPayments: liveBills,
  listOrders: liveOrders,
  listRiders: liveRiders,
};

/** The small reads that are sent whole whenever they are outdated. */
const wholeReads: RouteName[] = [
  'getDashboard',
  'getOrder',
  'getRider',
  'getBillPayment',
  'getBillAttention',
];

export function liveListOf(route: RouteName): AnyLiveList | undefined {
  return lists[route] as AnyLiveList | undefined;
}

const watchable = [...Object.keys(lists), ...wholeReads] as RouteName[];

export interface WatchedRead {
  route: RouteName;
  /** The record, for a route that reads one. */
  id?: string;
}

/** A read's name on the live channel, such as `listOrders` or `getOrder/7`, if it has one. */
export function watchNameOf({ route, id }: WatchedRead): string | undefined {
  if (!watchable.includes(route)) return undefined;
  return id ? `${route}/${id}` : route;
}

export function readNamed(watchName: string): WatchedRead | undefined {
  const [name, id] = watchName.split('/');
  const route = watchable.find((each) => each === name);
  return route && { route, id };
}
