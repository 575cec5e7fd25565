import type { RouteInput } from '@delivery-ops/domain';
import type { Context } from '../../kernel/context';
import { transactAsStaff, type Actor } from '../../kernel/write';
import { saveDevice } from '../../repositories/devices';

export function registerDevice(
  context: Context,
  actor: Actor,
  device: RouteInput<'registerDevice'>['body'],
): Promise<Record<string, never>> {
  return transactAsStaff(context, actor, async ({ db, now }) => {
    await saveDevice(db, { ...device, sessionId: actor.sessionId, registeredAt: now });
    return {};
  });
}
