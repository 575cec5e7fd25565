import { limits, LIVE_PROTOCOL, SERVER_TIME_HEADER } from '@delivery-ops/domain';
import websocket from '@fastify/websocket';
import fastify, { type FastifyInstance } from 'fastify';
import { registerCompression } from './api/compression';
import { registerDocs } from './api/docs';
import { replyWithFailure } from './api/errors';
import { registerHealth } from './api/health';
import { registerProtections, slowCallerTimeouts } from './api/protections';
import { registerRoutes } from './api/routes';
import { useZodSchemas } from './api/schemas';
import { RequestWithWebSocketUpgradeOnly } from './api/upgrades';
import { registerWebApp } from './api/web-app';
import { Background } from './core/background';
import { loggerOptions, RequestLog } from './core/logging';
import type { Context, Dependencies } from './kernel/context';
import { LiveBus } from './kernel/live-bus';
import { prepareRelay } from './services/change-feed/webhooks';
import { fillInIssuer } from './repositories/sessions';
import { workers } from './workers';
import { Scheduler } from './workers/scheduler';

export interface Server {
  /** Not yet listening. Closing it finishes background work, and leaves the database open. */
  app: FastifyInstance;
  context: Context;
  scheduler: Scheduler;
}

/** Wires an API node over a migrated database. Its workers run while it listens. */
export async function createServer(dependencies: Dependencies): Promise<Server> {
  const { database, clock, settings } = dependencies;
  const app = fastify({
    logger: loggerOptions(settings),
    logController: new RequestLog(),
    ...slowCallerTimeouts,
    http: { ...slowCallerTimeouts.http, IncomingMessage: RequestWithWebSocketUpgradeOnly },
    bodyLimit: limits.bodyBytes,
    trustProxy: settings.trustedProxies ?? false,
    // These are raised before routing, where no hook runs.
    frameworkErrors: (error, request, reply) =>
      replyWithFailure(error, request, reply.header(SERVER_TIME_HEADER, clock.now())),
  });
  const background = new Background(app.log);
  const live = new LiveBus(database, background);
  const context: Context = { ...dependencies, log: app.log, background, live };
  const scheduler = new Scheduler(context, workers);

  useZodSchemas(app);
  app.setErrorHandler(replyWithFailure);
  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header(SERVER_TIME_HEADER, clock.now());
    done();
  });
  await app.register(websocket, {
    options: { maxPayload: 1024, handleProtocols: () => LIVE_PROTOCOL },
    // A broken frame is the caller's fault, and no error of ours to log.
    errorHandler: (_error, socket) => socket.terminate(),
  });
  await registerProtections(app, settings);
  await registerCompression(app);
  await registerDocs(app);
  await registerWebApp(app, settings.webDir);
  registerHealth(app, context);
  registerRoutes(app, context);

  await prepareRelay(context);
  await fillInIssuer(database.db, context.identity.issuer);
  const stopLiveBus = await live.start();
  app.addHook('onListen', () => Promise.resolve(scheduler.start()));
  app.addHook('onClose', async () => {
    scheduler.stop();
    await background.settled();
    await stopLiveBus();
  });

  return { app, context, scheduler };
}
