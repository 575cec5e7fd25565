import type { Db } from '@delivery-ops/backend/database/database';
import type { Write } from '@delivery-ops/backend/kernel/write';
import {
  insertAttemptIfNew,
  type PaymentKey,
} from '@delivery-ops/backend/repositories/payment-attempts';
import { addObservation } from '@delivery-ops/backend/services/payments/observations';
import { lockPayment, recomputePayment } from '@delivery-ops/backend/services/payments/recompute';
import type { Payment } from '@delivery-ops/backend/services/payments/records';
import { attemptOf } from '@delivery-ops/backend/services/payments/refs';
import type { AttemptState, Instant } from '@delivery-ops/domain';
import type { Observation } from '@delivery-ops/domain/payments/observations';
import { CITY_CURRENCY } from '../city/districts';

const unheard = { addToFeed() {}, notifyStaff() {}, afterCommit() {} };

/** Gives a bill or a withdrawal a past. Status, ledger, cases and alerts follow by the backend's rules. */
export class PastPayment {
  constructor(
    private readonly db: Db,
    private readonly key: PaymentKey,
  ) {}

  async change(
    at: Instant,
    addFact?: (write: Write, record: Payment) => Promise<unknown>,
  ): Promise<void> {
    const { write, record } = await this.open(at);
    await addFact?.(write, record);
    await recomputePayment(write, record);
  }

  async attempt(at: Instant, number: number, staffId: string | null): Promise<void> {
    const { record } = await this.open(at);
    const started = { staffId, createdAt: at, nextCheckAt: at };
    await insertAttemptIfNew(this.db, { ...attemptOf(record, number), ...started });
  }

  async hear(
    at: Instant,
    number: number,
    reply: Partial<Observation> & { state: AttemptState },
  ): Promise<void> {
    const { write, record } = await this.open(at);
    const { ref } = attemptOf(record, number);
    await addObservation(write, record, { ref, source: 'provider', ...reply });
  }

  private async open(now: Instant): Promise<{ write: Write; record: Payment }> {
    const write = { ...unheard, db: this.db, now };
    const city = { settings: { currency: CITY_CURRENCY } };
    return { write, record: await lockPayment(city, write, this.key) };
  }
}
