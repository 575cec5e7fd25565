import { openIdProvider, type IdentityProvider } from '@delivery-ops/backend/providers/identity';
import { appRedirects, callbackUrlOf } from '@delivery-ops/backend/services/sign-in/authorization';
import type { FastifyInstance } from 'fastify';
import { STAND_IN_ISSUER } from './accounts';
import { standInIdentity } from './provider';

const MOUNT_PATH = '/identity';

interface LocalSignIn {
  identity: IdentityProvider;
  signInRedirects: string[];
  mountOn(app: FastifyInstance): void;
}

/** The stand-in identity provider on the backend's own address, so that one port is enough. */
export function localSignIn(origin: string, appScheme = 'deliveryops'): LocalSignIn {
  const callbackUrl = callbackUrlOf(origin);
  const { settings, listener } = standInIdentity(origin + MOUNT_PATH, callbackUrl);
  const aliases = [origin, origin.replace('//127.0.0.1', '//localhost')];
  return {
    identity: { ...openIdProvider(settings, callbackUrl), issuer: STAND_IN_ISSUER },
    signInRedirects: aliases.flatMap((alias) => appRedirects(alias, appScheme)),
    mountOn(app) {
      app.route({
        method: ['GET', 'POST'],
        url: `${MOUNT_PATH}/*`,
        schema: { hide: true },
        // Taken over before Fastify reads the body, which the provider parses itself.
        onRequest: (request, reply) => listener(request.raw, reply.hijack().raw),
        handler: () => undefined,
      });
    },
  };
}
