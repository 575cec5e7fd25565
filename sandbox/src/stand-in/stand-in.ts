import { digestOf } from '@delivery-ops/backend/core/secrets';
import type { Settings } from '@delivery-ops/backend/core/settings';
import type { Database } from '@delivery-ops/backend/database/database';
import { platformKeys } from '@delivery-ops/backend/database/tables/platform-keys';
import { staff } from '@delivery-ops/backend/database/tables/staff';
import { httpPaymentProvider } from '@delivery-ops/backend/providers/payments';
import { createServer, type Server } from '@delivery-ops/backend/server';
import type { Instant } from '@delivery-ops/domain';
import { staffAccounts } from '../identity/accounts';
import { localSignIn } from '../identity/local-sign-in';
import { openBooks, type Books } from '../payments/books';
import { SandboxProvider } from '../payments/provider';
import { choosePort } from '../ports';
import { registerFaults } from './faults';
import { MovableClock } from './movable-clock';
import { registerProviderSwitches } from './provider-switches';
import { registerSwitches } from './switches';

export const STAND_IN_KEY = 'stand-in-key';
const HOST = '127.0.0.1';
const TIME_ZONE = 'Africa/Lagos';

export interface StandInOptions {
  /** Migrated here, and left open on close. */
  database: Database;
  /** The provider's records. Without them, it keeps its own in `database`. */
  books?: Books;
  port?: number;
  startAt?: Instant;
  settings?: Partial<Settings>;
}

export interface StandIn extends Server {
  url: string;
  provider: SandboxProvider;
  close(): Promise<void>;
}

/** The real backend with switches around it, so that no rule is written twice for tests. */
export async function startStandIn(options: StandInOptions): Promise<StandIn> {
  const { database } = options;
  const clock = new MovableClock(options.startAt);
  await database.migrate();
  await addAccounts(database, clock.now());

  const port = await choosePort(HOST, options.port);
  const origin = `http://${HOST}:${port}`;
  const { identity, signInRedirects, mountOn } = localSignIn(origin);
  const books = options.books ?? (await openBooks(database));
  const provider = new SandboxProvider({ books, clock, timeZone: TIME_ZONE, origin });
  const payments = httpPaymentProvider(await provider.start());
  const server = await createServer({
    database,
    clock,
    identity,
    payments,
    settings: {
      currency: 'NGN',
      timeZone: TIME_ZONE,
      signInRedirects,
      logLevel: 'error',
      ...options.settings,
    },
  });
  mountOn(server.app);
  registerFaults(server.app);
  registerSwitches(server, clock);
  registerProviderSwitches(server.app, provider);

  const url = await server.app.listen({ host: HOST, port });
  async function close(): Promise<void> {
    payments.close();
    await server.app.close();
    await provider.close();
  }
  return { ...server, url, provider, close };
}

async function addAccounts({ db }: Database, createdAt: Instant): Promise<void> {
  await db
    .insert(staff)
    .values(
      staffAccounts.map(({ email, name, role }) => ({
        id: role,
        email,
        role,
        displayName: name,
        withdrawalLimit: role === 'financeLead' ? '500.00' : '0.00',
        createdAt,
      })),
    )
    .onConflictDoNothing();
  await db
    .insert(platformKeys)
    .values({ id: 'stand-in', name: 'Stand-in', digest: digestOf(STAND_IN_KEY), createdAt })
    .onConflictDoNothing();
}
