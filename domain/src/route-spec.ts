import type { z } from 'zod';
import type { Topic } from './live/notices';
import type { Permission } from './permissions';

/** A staff permission, a platform key, or `open` for a route that checks its own credentials. */
export type Access = Permission | 'platform' | 'open';

export interface RouteSpec {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH';
  /** Under `API_PREFIX`, with `:name` for each of `params`. */
  path: string;
  access: Access;
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  output: z.ZodType;
  /** Set where the reply is something other than `output` as JSON. */
  repliesWith?: 'redirect' | 'csv' | 'socket';
  /** The live topics that outdate a read. With an `id` param, only that record's changes do. */
  refreshOn?: readonly Topic[];
  /** For a costly read: the least time between the fetches that changes cause. */
  minRefetchMs?: number;
  /** For an action that is refused when it is done already, and has no record to read back. */
  refusesRepeats?: true;
}

export type RouteTable = Record<string, RouteSpec>;

export const API_PREFIX = '/api/v1';
export const SERVER_TIME_HEADER = 'x-server-time';
export const IDEMPOTENCY_HEADER = 'idempotency-key';

type InputPart = 'params' | 'query' | 'body';

/** What a caller sends. */
export type SentTo<Route extends RouteSpec> = {
  [Part in keyof Route & InputPart]: z.input<Route[Part]>;
};

/** What a handler gets, after parsing. */
export type ParsedBy<Route extends RouteSpec> = {
  [Part in keyof Route & InputPart]: z.output<Route[Part]>;
};

export type ReplyOf<Route extends RouteSpec> = z.output<Route['output']>;

export function fillPath(path: string, params: Record<string, string> = {}): string {
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
}
