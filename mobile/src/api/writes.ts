import {
  IDEMPOTENCY_HEADER,
  routes,
  type RouteInput,
  type RouteName,
  type RouteReply,
  type RouteSpec,
} from '@delivery-ops/domain';
import { randomUUID } from 'expo-crypto';
import { queryClient } from './cache';
import { call } from './client';
import { failureOf } from './failure';
import { refreshReads } from './refresh';

export type Write = <Name extends RouteName>(
  name: Name,
  input: RouteInput<Name>,
) => Promise<RouteReply<Name>>;

/** An action replies with its record, which the record's own screen can show without a fetch. */
function showReply(name: RouteName, reply: unknown): void {
  const { id } = reply as { id?: string };
  for (const [readName, route] of Object.entries<RouteSpec>(routes)) {
    if (id && route.method === 'GET' && route.output === routes[name].output) {
      queryClient.setQueryData([readName, { params: { id } }], reply);
    }
  }
}

/**
 * One writer serves one dialog or form. A request keeps its idempotency key until it succeeds, so
 * sending it again after a lost reply cannot do the thing twice.
 */
export function createWriter(): Write {
  const keys = new Map<string, string>();
  return async (name, input) => {
    const request = JSON.stringify([name, input]);
    const key = keys.get(request) ?? randomUUID();
    keys.set(request, key);
    const send = () => call(name, input, { [IDEMPOTENCY_HEADER]: key });
    try {
      const reply = await send().catch((error: unknown) => {
        if (failureOf(error).code !== 'unreachable') throw error;
        return send();
      });
      keys.delete(request);
      showReply(name, reply);
      return reply;
    } finally {
      refreshReads();
    }
  };
}
