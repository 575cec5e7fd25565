import { digestOf, newSecret } from '@delivery-ops/backend/core/secrets';
import { platformKeys } from '@delivery-ops/backend/database/tables/platform-keys';
import type { Context } from '@delivery-ops/backend/kernel/context';
import { transact } from '@delivery-ops/backend/kernel/write';
import { startSession } from '@delivery-ops/backend/services/sign-in/sessions';
import { Scheduler } from '@delivery-ops/backend/workers/scheduler';
import { MINUTE, shift } from '@delivery-ops/domain';
import { STAND_IN_ISSUER, subjectOf } from '../../identity/accounts';
import { chanceFrom } from '../chance';
import { actors } from '../parts';
import { dispatcher } from '../seeds/staff';
import { callerOf } from './caller';
import type { SimulatedParty } from './party';
import { finishRidesLeftOpen } from './reopening';

const SIGN_IN_EVERY_MS = 10 * MINUTE;

export interface Simulator {
  play(actor: SimulatedParty): Promise<void>;
  stop(): void;
}

/** Plays the platform and the people around it against the server at `origin`. */
export async function startSimulator(context: Context, origin: string): Promise<Simulator> {
  const { database, clock } = context;
  await finishRidesLeftOpen(context);
  const key = await replaceKey(context);
  const cast = {
    origin,
    db: database.db,
    chance: chanceFrom(clock.now()),
    platform: callerOf(origin, () => Promise.resolve(key)),
    dispatcher: callerOf(origin, tokenOf(context, dispatcher.email)),
    partnerManager: callerOf(origin, tokenOf(context, 'partners@example.test')),
  };
  const play = (actor: SimulatedParty): Promise<void> =>
    actor.takeTurn({ ...cast, now: clock.now() });
  const scheduler = new Scheduler(
    context,
    actors.map((actor) => ({ ...actor, run: () => play(actor) })),
  );
  scheduler.start();
  return { play, stop: () => scheduler.stop() };
}

async function replaceKey({ database, clock }: Context): Promise<string> {
  const key = newSecret();
  const digest = digestOf(key);
  await database.db
    .insert(platformKeys)
    .values({ id: 'simulator', name: 'Simulator', digest, createdAt: clock.now() })
    .onConflictDoUpdate({ target: platformKeys.id, set: { digest } });
  return key;
}

function tokenOf(context: Context, email: string): () => Promise<string> {
  let held = { token: '', renewAt: '' };
  return async () => {
    const now = context.clock.now();
    if (held.renewAt <= now) {
      const { accessToken } = await transact(context, (write) =>
        startSession(write, { issuer: STAND_IN_ISSUER, subject: subjectOf(email) }),
      );
      held = { token: accessToken, renewAt: shift(now, SIGN_IN_EVERY_MS) };
    }
    return held.token;
  };
}
