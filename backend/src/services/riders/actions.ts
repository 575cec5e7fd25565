import {
  judgeRiderStatus,
  silenceThreshold,
  type Rider,
  type RiderDetail,
} from '@delivery-ops/domain';
import { enforce, found } from '../../core/errors';
import type { Context } from '../../kernel/context';
import { transactAsStaff, type Actor } from '../../kernel/write';
import { lockRiders, saveRiderStatus } from '../../repositories/riders';
import { emitRiderChanged } from './queries';

const statusAudits = {
  suspended: { action: 'rider.suspend', verb: 'Suspended' },
  active: { action: 'rider.reactivate', verb: 'Reactivated' },
} as const;

export function setRiderStatus(
  context: Context,
  actor: Actor,
  id: string,
  status: Rider['status'],
): Promise<RiderDetail> {
  return transactAsStaff(context, actor, async (write) => {
    const { db, now, audit } = write;
    const [locked] = await lockRiders(db, { ids: [id], silentBefore: silenceThreshold(now) });
    enforce(judgeRiderStatus(found(locked, 'rider'), status));
    await saveRiderStatus(db, id, status);

    const rider = await emitRiderChanged(write, id);
    const { action, verb } = statusAudits[status];
    audit({ action, entityType: 'rider', entityId: id, detail: `${verb} ${rider.name}` });
    return rider;
  });
}
