import type { RouteOptions } from 'fastify';
import { invalidInput, Refusal } from '../../core/errors';
import type { Context } from '../../kernel/context';
import { actorOf, findSession } from '../../services/sign-in/sessions';
import { bearerOf } from '../access';
import { startAnnouncing } from './announcer';
import { Listener } from './listener';

/** A browser's duplicated tabs share a sign-in. */
const MAX_SOCKETS_PER_SIGN_IN = 8;

/** Keeps this node's phones informed, each for as long as it has the access that it came with. */
export function liveChannel(context: Context): Pick<RouteOptions, 'handler' | 'wsHandler'> {
  const listeners = new Set<Listener>();

  function dismiss(listener: Listener): void {
    listeners.delete(listener);
    listener.dismiss();
  }

  context.live.on('notices', (notices) => {
    const changedStaff = notices.find(({ topic }) => topic === 'staff');
    if (!changedStaff) return;
    for (const listener of listeners) {
      if (changedStaff.ids?.includes(listener.actor.staff.id) ?? true) dismiss(listener);
    }
  });

  startAnnouncing(context, listeners);

  let checking: Promise<unknown> | undefined;
  context.live.on('beat', () => {
    for (const listener of listeners) listener.beat();
    checking ??= context.background
      .run('Checking live connections', async () => {
        for (const listener of listeners) {
          if (!(await hasSameAccess(context, listener))) dismiss(listener);
        }
      })
      .finally(() => (checking = undefined));
  });

  return {
    handler() {
      throw invalidInput({ field: 'upgrade', message: 'Open this route as a WebSocket' });
    },
    wsHandler(socket, request) {
      const { actor } = request;
      if (!actor) return socket.terminate();
      const listener = new Listener(socket, actor, bearerOf(request));
      listeners.add(listener);
      socket.on('close', () => listeners.delete(listener));
      // The oldest gives way, since it may be one that a phone lost without a word.
      const ofSignIn = [...listeners].filter((each) => each.actor.sessionId === actor.sessionId);
      ofSignIn.slice(0, -MAX_SOCKETS_PER_SIGN_IN).forEach(dismiss);
    },
  };
}

async function hasSameAccess(context: Context, { actor, accessToken }: Listener): Promise<boolean> {
  try {
    const { staff } = actorOf(context, await findSession(context, accessToken));
    return staff.role === actor.staff.role && staff.withdrawalLimit === actor.staff.withdrawalLimit;
  } catch (error) {
    if (error instanceof Refusal) return false;
    throw error;
  }
}
