import type { RouteInput } from '@delivery-ops/domain';
import { saveDevice } from '../repositories/devices';
import type { Context } from './context';
import { staffWrite, type Actor } from './write';

export function registerDevice(
  context: Context,
  actor: Actor,
  device: RouteInput<'registerDevice'>['body'],
): Promise<Record<string, never>> {
  return staffWrite(context, actor, async ({ db, now }) => {
    await saveDevice(db, { ...device, sessionId: actor.sessionId, registeredAt: now });
    return {};
  });
}
