import {
  API_PREFIX,
  fillPath,
  routes,
  type RouteName,
  type RouteReply,
} from '@delivery-ops/domain';
import type { Caller } from './party';

type Parts = { params?: Record<string, string>; query?: Record<string, string>; body?: unknown };

/** 403 is for a dispatcher whom a super admin has disabled. */
const TURNED_DOWN = [403, 409];

export function callerOf(origin: string, bearer: () => Promise<string>): Caller {
  return async <Name extends RouteName>(name: Name, input: unknown) => {
    const { method, path } = routes[name];
    const { params, query, body } = input as Parts;
    const url = new URL(API_PREFIX + fillPath(path, params), origin);
    url.search = new URLSearchParams(query).toString();
    const response = await fetch(url, {
      method,
      headers: { authorization: `Bearer ${await bearer()}`, 'content-type': 'application/json' },
      body: method === 'GET' ? undefined : JSON.stringify(body ?? {}),
    });
    const reply = await response.text();
    if (TURNED_DOWN.includes(response.status)) return null;
    if (!response.ok) throw new Error(`${name} was answered with ${response.status}: ${reply}`);
    return JSON.parse(reply) as RouteReply<Name>;
  };
}
