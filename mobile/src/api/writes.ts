import {
  IDEMPOTENCY_HEADER,
  routes,
  type Order,
  type RouteInput,
  type RouteName,
  type RouteReply,
  type RouteSpec,
  type StaffMember,
} from '@delivery-ops/domain';
import { queryClient } from './cache';
import { call } from './client';
import { failureOf } from './failure';
import { intentOf } from './intents';
import { refreshAfterAction, refreshReads } from './refresh';

export type SendAction = <Name extends RouteName>(
  name: Name,
  input: RouteInput<Name>,
) => Promise<RouteReply<Name>>;

/** What actions change. The rest of a record, such as a rider's position, moves by itself. */
const STATE_FIELDS: (keyof Order | keyof StaffMember)[] = [
  'status',
  'version',
  'reservedRiderId',
  'followUpNote',
  'role',
  'active',
  'withdrawalLimit',
];
const stateOf = (record: unknown): string => JSON.stringify(record, STATE_FIELDS);

/** An action replies with its record. This is the route that reads the same record. */
function detailReadOf(action: RouteName): RouteName | undefined {
  const readsIt = ([, { method, output }]: [string, RouteSpec]): boolean =>
    method === 'GET' && output === routes[action].output;
  return Object.entries<RouteSpec>(routes).find(readsIt)?.[0] as RouteName | undefined;
}

/**
 * Sends actions so that a lost reply cannot do one twice. The answer to a second sending may be
 * the first one's, so the record is read afresh, and `onMovedOn` hears if it has changed since.
 */
export function createWriter(onMovedOn?: () => void): SendAction {
  return async <Name extends RouteName>(name: Name, input: RouteInput<Name>) => {
    const intent = intentOf(name, input);
    function send(): Promise<RouteReply<Name>> {
      intent.sendings += 1;
      return call(name, input, { [IDEMPOTENCY_HEADER]: intent.key });
    }

    try {
      const reply = await send().catch((error: unknown) => {
        if (failureOf(error).code !== 'unreachable') throw error;
        return send();
      });
      const { id } = reply as { id?: string };
      const read = detailReadOf(name);
      let record: unknown = reply;
      if (id && read) {
        if (intent.sendings > 1) record = await call(read, { params: { id } });
        if (stateOf(record) !== stateOf(reply)) onMovedOn?.();
        queryClient.setQueryData([read, { params: { id } }], record);
      }
      intent.fulfil();
      refreshAfterAction();
      return record as RouteReply<Name>;
    } catch (error) {
      refreshReads();
      throw error;
    }
  };
}
