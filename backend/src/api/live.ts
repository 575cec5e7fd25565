import { changesHeardBy, type LiveMessage, type StaffMember } from '@delivery-ops/domain';
import type { WebSocket } from '@fastify/websocket';
import type { RouteOptions } from 'fastify';
import { invalidInput, Refusal } from '../core/errors';
import type { Context } from '../kernel/context';
import { actorOf, findSession } from '../services/sign-in/sessions';
import { bearerOf } from './access';

const MAX_UNSENT_BYTES = 256 * 1024;
const MAX_PINGS_PER_BEAT = 20;
const ACCESS_CHANGED = 4001;

interface Listener {
  socket: WebSocket;
  staff: StaffMember;
  accessToken: string;
  pingsSinceBeat: number;
}

/** Passes the bus's notices on to this node's phones, each as far as its role may hear them. */
export function liveChannel(context: Context): Pick<RouteOptions, 'handler' | 'wsHandler'> {
  const listeners = new Set<Listener>();

  context.live.on('notices', (notices) => {
    const changedStaff = notices.find(({ topic }) => topic === 'staff');
    for (const listener of listeners) {
      const { id, role } = listener.staff;
      if (changedStaff && (changedStaff.ids?.includes(id) ?? true)) dismiss(listener);
      const changes = changesHeardBy(role, notices);
      if (changes.length > 0) send(listener, { type: 'changed', changes });
    }
  });

  context.live.on('gap', () => listeners.forEach((listener) => send(listener, { type: 'resync' })));

  context.live.on('beat', () => {
    void context.background.run('Checking live connections', async () => {
      for (const listener of listeners) {
        listener.pingsSinceBeat = 0;
        if (await hasSameAccess(context, listener)) send(listener, { type: 'beat' });
        else dismiss(listener);
      }
    });
  });

  return {
    handler() {
      throw invalidInput({ field: 'upgrade', message: 'Open this route as a WebSocket' });
    },
    wsHandler(socket, request) {
      if (!request.actor) return socket.terminate();
      const listener = {
        socket,
        staff: request.actor.staff,
        accessToken: bearerOf(request),
        pingsSinceBeat: 0,
      };
      listeners.add(listener);
      socket.on('close', () => listeners.delete(listener));
      // Phones only listen, so one that talks is not one of ours.
      socket.on('message', () => socket.terminate());
      // A proxy may ping now and then. Each ping is answered, so a flood of them would pile up.
      const countPing = (): void => {
        if (++listener.pingsSinceBeat > MAX_PINGS_PER_BEAT) socket.terminate();
      };
      socket.on('ping', countPing).on('pong', countPing);
    },
  };
}

function send({ socket }: Listener, message: LiveMessage): void {
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
  else if (socket.readyState === socket.OPEN) socket.send(JSON.stringify(message));
}

/** The app connects again, with whatever access the person has now. */
function dismiss({ socket }: Listener): void {
  socket.close(ACCESS_CHANGED, 'Access changed');
}

async function hasSameAccess(context: Context, { staff, accessToken }: Listener): Promise<boolean> {
  try {
    return actorOf(context, await findSession(context, accessToken)).staff.role === staff.role;
  } catch (error) {
    if (error instanceof Refusal) return false;
    throw error;
  }
}
