import { basename } from 'node:path';
import staticFiles from '@fastify/static';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { Refusal } from '../core/errors';

/** The build names scripts, styles and fonts by a digest of what they hold. */
const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}[.@]/;

function setHeaders(reply: FastifyReply, path: string): void {
  if (NAMED_BY_CONTENT.test(basename(path))) {
    reply.header('cache-control', 'public, max-age=31536000, immutable');
  }
}

/** Serves the web build. Any page address gets the app, which then opens that screen. */
export async function registerWebApp(app: FastifyInstance, webDir?: string): Promise<void> {
  if (webDir) await app.register(staticFiles, { root: webDir, preCompressed: true, setHeaders });

  app.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (webDir && wantsPage && !request.url.startsWith('/api/'))
      return reply.sendFile('index.html');
    throw new Refusal('not_found', 'No such route');
  });
}
