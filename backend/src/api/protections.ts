import { MINUTE } from '@delivery-ops/domain';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../core/settings';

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
    keyGenerator: (request) => request.actor?.staff.id ?? request.ip,
    max: (request) => (request.actor ? 1200 : 60_000),
    timeWindow: MINUTE,
  });
}
