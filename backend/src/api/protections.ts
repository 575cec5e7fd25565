import { MINUTE, SECOND } from '@delivery-ops/domain';
import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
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
  await app.register(helmet, {
    // The sign-in popup visits the identity provider and must still find its opener afterwards.
    crossOriginOpenerPolicy: false,
    contentSecurityPolicy: {
      directives: { upgradeInsecureRequests: null, imgSrc: ["'self'", 'data:', ...tileOrigins] },
    },
  });
  await registerRateLimits(app, settings.rateLimits);
}
