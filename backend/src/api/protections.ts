import { MINUTE, SECOND } from '@delivery-ops/domain';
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

export async function registerProtections(app: FastifyInstance, settings: Settings): Promise<void> {
  const tileOrigins = settings.mapTiles ? [new URL(settings.mapTiles.url).origin] : [];
  // Built once: the Fastify plugin would build it anew for every request.
  const setSecurityHeaders = helmet({
    // The sign-in popup visits the identity provider and must still find its opener afterwards.
    crossOriginOpenerPolicy: false,
    contentSecurityPolicy: {
      directives: { upgradeInsecureRequests: null, imgSrc: ["'self'", 'data:', ...tileOrigins] },
    },
  });
  app.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, () => done()),
  );
  await registerRateLimits(app, settings.rateLimits);
}
