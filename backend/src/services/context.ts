import type { Background, Log } from '../core/background';
import type { Clock } from '../core/clock';
import type { Settings } from '../core/settings';
import type { Database } from '../database/database';
import type { IdentityProvider } from '../providers/identity';
import type { Mailer } from '../providers/mail';
import type { PaymentProvider } from '../providers/payments';
import type { LiveBus } from './live-bus';

/** What a server is given: everything that differs between production, the demo and a test. */
export interface Surroundings {
  database: Database;
  clock: Clock;
  settings: Settings;
  identity: IdentityProvider;
  mailer?: Mailer;
  payments: PaymentProvider;
}

/** The first argument of every service. */
export interface Context extends Surroundings {
  log: Log;
  background: Background;
  live: LiveBus;
}
