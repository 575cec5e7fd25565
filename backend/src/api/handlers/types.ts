import type { ParsedBy, Permission, ReplyOf, RouteSpec, RouteTable } from '@delivery-ops/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { JsonText } from '../../core/json-text';
import type { Context } from '../../kernel/context';
import type { Actor } from '../../kernel/write';
import type { CsvFile } from '../../services/finance/exports';

type Call<Route extends RouteSpec> = ParsedBy<Route> &
  (Route['access'] extends Permission ? { actor: Actor } : unknown) & {
    request: FastifyRequest;
    reply: FastifyReply;
  };

type Reply<Route extends RouteSpec> = Route['repliesWith'] extends 'csv'
  ? CsvFile
  : ReplyOf<Route> | JsonText<ReplyOf<Route>>;

/** A handler for each route of a table. It is called with input parsed and permission checked. */
export type HandlersOf<Table extends RouteTable> = {
  [Name in keyof Table as Table[Name]['repliesWith'] extends 'socket' ? never : Name]: (
    context: Context,
    call: Call<Table[Name]>,
  ) => Reply<Table[Name]> | Promise<Reply<Table[Name]>>;
};
