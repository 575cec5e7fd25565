import {
  API_PREFIX,
  failure,
  fileBody,
  IDEMPOTENCY_HEADER,
  routes,
  type RouteSpec,
} from '@delivery-ops/domain';
import type {
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  FastifySchema,
  RouteOptions,
} from 'fastify';
import { z } from 'zod';
import { digestOf } from '../core/secrets';
import { sharedReads } from '../core/shared-reads';
import type { Context } from '../kernel/context';
import { requestKeyOf, withReplay } from '../kernel/idempotency';
import type { CsvFile } from '../services/finance/exports';
import { guardOf } from './access';
import { addFileRoute } from './file-body';
import { handlers } from './handlers';
import { liveChannel } from './live';
import { keepRawBodies } from './raw-body';

/** `HandlersOf` has matched each handler to its route. Here they are all treated alike. */
type AnyHandler = (context: Context, call: object) => Promise<unknown>;

type Responder = (request: FastifyRequest, reply: FastifyReply) => Promise<unknown>;

/** Every phone asks for these after the same restart or gap, and they differ by role alone. */
const sharedReadRoutes: RouteSpec[] = [
  routes.listOrders,
  routes.listRiders,
  routes.getDashboard,
  routes.getDispatchPlan,
];

const actionHeaders = z.looseObject({
  [IDEMPOTENCY_HEADER]: z.string().min(1).max(255).optional(),
});

export function registerRoutes(app: FastifyInstance, context: Context): void {
  app.decorateRequest('actor', null);
  keepRawBodies(app);
  for (const [name, route] of Object.entries<RouteSpec>(routes)) {
    const handler = handlers[name as keyof typeof handlers] as AnyHandler;
    const respond: Responder = (request, reply) => answer(context, route, handler, request, reply);
    const options: RouteOptions = {
      method: route.method,
      url: API_PREFIX + route.path,
      schema: schemaOf(name, route),
      ...guardOf(context, route),
      ...(route.repliesWith === 'socket'
        ? liveChannel(context)
        : { handler: sharedReadRoutes.includes(route) ? sharedByRole(respond) : respond }),
    };
    if (route.body === fileBody) addFileRoute(app, options);
    else app.route(options);
  }
}

function sharedByRole(respond: Responder): Responder {
  const share = sharedReads<Buffer>();
  return async (request, reply) => {
    const json = await share(`${request.actor?.staff.role} ${request.url}`, async () =>
      Buffer.from(reply.serialize(await respond(request, reply)) as string),
    );
    reply.type('application/json; charset=utf-8');
    return json;
  };
}

async function answer(
  context: Context,
  route: RouteSpec,
  handler: AnyHandler,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<unknown> {
  const { params, query, body } = request;
  const key = isStaffAction(route) ? request.headers[IDEMPOTENCY_HEADER] : undefined;
  const sent = Buffer.isBuffer(body) ? [query, digestOf(body)] : body;
  const requestKey =
    request.actor && typeof key === 'string'
      ? requestKeyOf(request.actor.staff.id, key, [route.method, route.path, params, sent])
      : undefined;
  const actor = request.actor && { ...request.actor, requestKey };

  const result = await withReplay(context, requestKey, async () =>
    handler(context, { params, query, body, actor, request, reply }),
  );

  if (route.repliesWith === 'redirect') return reply.redirect(result as string);
  if (route.repliesWith !== 'csv') return result;
  const { fileName, content } = result as CsvFile;
  return reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(content);
}

function isStaffAction({ method, access }: RouteSpec): boolean {
  return method !== 'GET' && access !== 'open' && access !== 'platform';
}

function schemaOf(name: string, route: RouteSpec): FastifySchema {
  const { access, params, query, body } = route;
  return {
    operationId: name,
    summary: route.summary,
    tags: [route.path.split('/')[1] ?? ''],
    ...(access !== 'open' && {
      description: access === 'platform' ? 'Needs a platform key.' : `Needs \`${access}\`.`,
      security: [access === 'platform' ? { platformKey: [] } : { accessToken: [] }],
    }),
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(body === fileBody && { consumes: ['application/octet-stream'] }),
    ...(isStaffAction(route) && { headers: actionHeaders }),
    response: { [route.repliesWith === 'redirect' ? 302 : 200]: route.output, default: failure },
  };
}
