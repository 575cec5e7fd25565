import type { Background, Log } from '../core/background';
import type { Clock } from '../core/clock';
import type { Settings } from '../core/settings';
import type { Database } from '../database/database';
import type { IdentityProvider } from '../providers/identity';
import type { Mailer } from '../providers/mail';
import type { PaymentProvider } from '../providers/payments';
import type { WebhookReceiver } from '../providers/webhook';
import type { LiveBus } from './live-bus';

/** What a server is given: everything that differs between production, the demo and a test. */
export interface Dependencies {
  database: Database;
  clock: Clock;
  settings: Settings;
  identity: IdentityProvider;
  mailer?: Mailer;
  payments: PaymentProvider;
  webhook?: WebhookReceiver;
}

/** The first argument of every service. */
export interface Context extends Dependencies {
  log: Log;
  background: Background;
  live: LiveBus;
}

/** What someone with the database's address has, with no server running. */
export type OperatorTools = Pick<Dependencies, 'database' | 'clock'>;
