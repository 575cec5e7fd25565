import { API_PREFIX, MINUTE } from '@delivery-ops/domain';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Settings } from '../core/settings';

const PEOPLE_PER_MINUTE = 1200;
const SERVERS_PER_MINUTE = 60_000;

function isMadeByPeople({ actor, routeOptions }: FastifyRequest): boolean {
  return Boolean(actor ?? routeOptions.url?.startsWith(`${API_PREFIX}/auth/`));
}

export async function registerProtections(app: FastifyInstance, settings: Settings): Promise<void> {
  await app.register(helmet, {
    // The sign-in popup visits the identity provider and must still find its opener afterwards.
    crossOriginOpenerPolicy: false,
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  });

  if (!settings.rateLimited) return;
  await app.register(rateLimit, {
    // After the access check, so that people behind one address are counted one by one.
    hook: 'preParsing',
    keyGenerator: (request) =>
      request.actor?.staff.id ?? `${request.ip} ${request.routeOptions.url}`,
    max: (request) => (isMadeByPeople(request) ? PEOPLE_PER_MINUTE : SERVERS_PER_MINUTE),
    timeWindow: MINUTE,
  });
}
