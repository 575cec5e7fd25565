import { API_PREFIX, MINUTE, SECOND } from '@delivery-ops/domain';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Settings } from '../core/settings';
import { registerRateLimits } from './rate-limits';

/** How long a caller may take to send its headers, to send its whole request, and to stay silent. */
export const slowCallerTimeouts = {
  http: { headersTimeout: 10 * SECOND, connectionsCheckingInterval: SECOND },
  requestTimeout: 30 * SECOND,
  connectionTimeout: 5 * MINUTE,
};

/** The API sends no pages, so it leaves out the dozen headers that protect only those. */
const dataHeaders = {
  'cache-control': 'no-store',
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
};

export async function registerProtections(app: FastifyInstance, settings: Settings): Promise<void> {
  const tileOrigins = settings.mapTiles ? [new URL(settings.mapTiles.url).origin] : [];
  // Built once: the Fastify plugin would build it anew for every request.
  const setPageHeaders = helmet({
    contentSecurityPolicy: {
      directives: { upgradeInsecureRequests: null, imgSrc: ["'self'", 'data:', ...tileOrigins] },
    },
  });
  app.addHook('onRequest', (request, reply, done) => {
    if (!request.routeOptions.url?.startsWith(API_PREFIX))
      return setPageHeaders(request.raw, reply.raw, () => done());
    reply.headers(dataHeaders);
    done();
  });
  await registerRateLimits(app, settings.rateLimits);
}
