import { DAY, HOUR, shift } from '@delivery-ops/domain';
import { deleteExpiredSignIns, deleteRepliesBefore } from '../repositories/upkeep';
import type { Worker } from './scheduler';

const IDEMPOTENCY_KEY_LIFE_MS = 7 * DAY;

export const pruning: Worker = {
  name: 'Pruning',
  everyMs: HOUR,
  async run({ database: { db }, clock }) {
    const now = clock.now();
    await deleteExpiredSignIns(db, now);
    await deleteRepliesBefore(db, shift(now, -IDEMPOTENCY_KEY_LIFE_MS));
  },
};
