import { defaultRateLimits } from '@delivery-ops/backend/core/settings';
import { systemClock, type Clock } from '@delivery-ops/backend/core/clock';
import { httpPaymentProvider } from '@delivery-ops/backend/providers/payments';
import { createServer, type Server } from '@delivery-ops/backend/server';
import { APP_REDIRECT_PATH, MINUTE } from '@delivery-ops/domain';
import { localSignIn } from '../identity/local-sign-in';
import { adoptSeededAttempts, openBooks } from '../payments/books';
import { SandboxProvider } from '../payments/provider';
import { choosePort } from '../ports';
import { CITY_CURRENCY, CITY_TIME_ZONE } from './city/districts';
import { openCity, tidy } from './data-folder';
import { lockFolder } from './folder-lock';
import { DEMO_FLOAT, demoOutcomeOf } from './provider-mood';
import { serveSampleStatement } from './sample-statement';
import { startSimulator, type Simulator } from './simulator/simulator';
import { serveDocuments } from './store-documents';

/** The port that `npm run phone` gives Expo. */
const EXPO_PORT = 8081;
const TIDY_EVERY_MS = 5 * MINUTE;

interface DemoOptions {
  folder: string;
  port: number;
  /** Without one, the demo listens on loopback. */
  lanAddress?: string;
  appScheme?: string;
  webDir?: string;
  reset?: boolean;
  clock?: Clock;
  say(progress: string): void;
}

interface Demo extends Server {
  origin: string;
  sampleStatementUrl: string;
  simulator: Simulator;
  close(): Promise<void>;
}

export async function startDemo(options: DemoOptions): Promise<Demo> {
  const { folder, lanAddress, webDir, clock = systemClock } = options;
  const host = lanAddress ?? '127.0.0.1';
  // First, so that a taken port is reported before any slow work.
  const port = await choosePort(host, options.port);
  const unlock = await lockFolder(folder);
  const database = await openCity(folder, { ...options, clock });

  const origin = `http://${host}:${port}`;
  const { identity, signInRedirects, mountOn } = localSignIn(origin, options.appScheme);
  if (lanAddress) signInRedirects.push(`exp://${lanAddress}:${EXPO_PORT}/--/${APP_REDIRECT_PATH}`);

  const provider = new SandboxProvider({
    books: await openBooks(database),
    clock,
    origin,
    timeZone: CITY_TIME_ZONE,
    decide: demoOutcomeOf,
  });
  provider.balance = DEMO_FLOAT;
  const payments = httpPaymentProvider(await provider.start());
  await adoptSeededAttempts(database.db);

  const server = await createServer({
    database,
    clock,
    identity,
    payments,
    settings: {
      currency: CITY_CURRENCY,
      timeZone: CITY_TIME_ZONE,
      signInRedirects,
      webDir,
      allowsHttpDocuments: true,
      rateLimits: defaultRateLimits,
      logLevel: 'warn',
    },
  });
  const { app, context } = server;
  mountOn(app);
  await serveDocuments(server, origin);
  const sampleStatementUrl = serveSampleStatement(server, origin);
  await app.listen({ host, port });

  const simulator = await startSimulator(context, origin);
  const tidying = setInterval(
    () => void context.background.run('Tidying', () => tidy(database)),
    TIDY_EVERY_MS,
  );

  async function close(): Promise<void> {
    simulator.stop();
    clearInterval(tidying);
    await context.background.settled();
    await app.close();
    await provider.close();
    await database.close();
    await unlock();
  }
  return { ...server, origin, sampleStatementUrl, simulator, close };
}
