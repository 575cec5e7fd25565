import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { Refusal } from '../core/errors';

/** Serves the web build. Any page address gets the app, which then opens that screen. */
export async function registerWebApp(app: FastifyInstance, webDir?: string): Promise<void> {
  if (webDir) await app.register(staticFiles, { root: webDir });

  app.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (webDir && wantsPage && !request.url.startsWith('/api/'))
      return reply.sendFile('index.html');
    throw new Refusal('not_found', 'No such route');
  });
}
