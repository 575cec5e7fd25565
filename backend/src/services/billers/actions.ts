import {
  billCategoryLabels,
  billerIdOf,
  type Biller,
  type BillerState,
} from '@delivery-ops/domain';
import { Refusal } from '../../core/errors';
import type { Context } from '../../kernel/context';
import { transactAsStaff, type Actor, type StaffWrite } from '../../kernel/write';
import { deletePause, insertPauseIfNew } from '../../repositories/billers';

export function pauseBiller(context: Context, actor: Actor, biller: Biller): Promise<BillerState> {
  return transactAsStaff(context, actor, async (write) => {
    const paused = await insertPauseIfNew(write.db, { ...biller, pausedAt: write.now });
    if (!paused) throw new Refusal('wrong_state', `${biller.billerName} is already paused`);
    return emitBillerChanged(write, paused);
  });
}

export function resumeBiller(context: Context, actor: Actor, biller: Biller): Promise<BillerState> {
  return transactAsStaff(context, actor, async (write) => {
    const pause = await deletePause(write.db, biller);
    if (!pause) throw new Refusal('wrong_state', `${biller.billerName} is not paused`);
    return emitBillerChanged(write, { ...biller, pausedAt: null });
  });
}

async function emitBillerChanged(write: StaffWrite, biller: BillerState): Promise<BillerState> {
  const entityId = billerIdOf(biller);
  const paused = biller.pausedAt !== null;
  write.addToFeed('biller.changed', entityId, { ...biller, paused });
  write.audit({
    action: paused ? 'biller.pause' : 'biller.resume',
    entityType: 'biller',
    entityId,
    detail: `${paused ? 'Paused' : 'Resumed'} ${biller.billerName} (${billCategoryLabels[biller.category]})`,
  });
  return biller;
}
