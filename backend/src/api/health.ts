import type { FastifyInstance } from 'fastify';
import type { Context } from '../kernel/context';
import { pingDatabase } from '../repositories/upkeep';

const probe = { schema: { hide: true }, logLevel: 'warn', config: { rateLimit: false } } as const;

/** `/health` says that the process is alive, and `/ready` that it can also reach its database. */
export function registerHealth(app: FastifyInstance, { database }: Context): void {
  // A kept-alive connection whose request outlives the start of a drain would hold the drain up.
  app.addHook('onResponse', (_request, _reply, done) => {
    if (!app.server.listening) app.server.closeIdleConnections();
    done();
  });

  app.get('/health', probe, () => ({ status: 'ok' }));
  app.get('/ready', probe, async () => {
    await pingDatabase(database.db);
    return { status: 'ok' };
  });
}
