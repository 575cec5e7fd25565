// All that differs between a bill and a withdrawal, for the code that pays both.
import {
  billPayment,
  withdrawal as withdrawalSchema,
  type LedgerKind,
  type Withdrawal,
} from '@delivery-ops/domain';
import type {
  Derivation,
  BillToPay,
  WithdrawalToPay,
} from '@delivery-ops/domain/payments/derivation';
import { found } from '../../core/errors';
import type { Db } from '../../database/database';
import type { Write } from '../../kernel/write';
import type { OperationRequest } from '../../providers/payments';
import { findBill, lockBill, updateBill, type BillRow } from '../../repositories/bill-payments';
import { insertLedgerEntry } from '../../repositories/ledger';
import type { PaymentKey } from '../../repositories/payment-attempts';
import {
  findWithdrawal,
  lockWithdrawal,
  updateWithdrawal,
  type WithdrawalRow,
} from '../../repositories/withdrawals';
import { moveBalance } from '../balances/movements';

export interface Payments {
  billPayment: BillToPay & BillRow;
  withdrawal: WithdrawalToPay & WithdrawalRow;
}
export type Payment = Payments[keyof Payments];

export async function readPayment(
  db: Db,
  { entityType, entityId: id }: PaymentKey,
  { currency, lock = false }: { currency: string; lock?: boolean },
): Promise<Payment> {
  if (entityType === 'billPayment') {
    const bill = await (lock ? lockBill : findBill)(db, { id });
    return { ...found(bill, 'bill payment'), entityType, currency };
  }
  const withdrawal = await (lock ? lockWithdrawal : findWithdrawal)(db, { id });
  return { ...found(withdrawal, 'withdrawal'), entityType };
}

export function requestFor(record: Payment): OperationRequest {
  const { amount, currency } = record;
  if (record.entityType === 'withdrawal') {
    return { kind: 'payout', amount, currency, destination: { recipientRef: record.recipientRef } };
  }
  const { category, billerName, customerRef, productCode, customerPhone } = record;
  const destination = {
    ...{ category, billerName, customerRef },
    ...(productCode && { productCode }),
    ...(customerPhone && { customerPhone }),
  };
  return { kind: 'bill', amount, currency, destination };
}

export async function addLedgerEntry(
  write: Write,
  record: Payment,
  kind: LedgerKind,
  staffId: string | null = null,
): Promise<void> {
  if (record.entityType === 'withdrawal') {
    await moveBalance(write, kind, record, kind === 'reserve' ? record.decidedBy : staffId);
  } else {
    const { id: entityId, customerId: ownerId, amount } = record;
    const entry = { kind, entityId, ownerId, amount, staffId, at: write.now };
    await insertLedgerEntry(write.db, { ...entry, ownerType: 'customer' });
  }
}

/** Stores the fields that are derived. */
export async function savePayment(
  db: Db,
  { record, attempts: attemptLog, validUntil }: Derivation<Payment>,
): Promise<void> {
  const shared = { id: record.id, reason: record.reason, recomputeAt: validUntil };
  if (record.entityType === 'withdrawal') {
    await updateWithdrawal(db, { ...shared, status: record.status });
  } else {
    const { status, attempts, version, providerRef, hasOpenCase } = record;
    const attention = { waitingSince: record.waitingSince, attentionSince: record.attentionSince };
    await updateBill(db, {
      ...shared,
      ...attention,
      status,
      attempts,
      version,
      providerRef,
      hasOpenCase,
      attemptRefs: attemptLog.flatMap((attempt) => [attempt.ref, attempt.providerRef]).join(' '),
    });
  }
}

export async function emitPaymentChanged(write: Write, record: Payment): Promise<void> {
  const { id } = record;
  if (record.entityType === 'withdrawal') {
    await emitWithdrawalChanged(write, id);
  } else {
    write.addToFeed('billPayment.changed', id, billPayment.parse(record));
    write.notifyStaff('billPayments', { id });
  }
}

export async function emitWithdrawalChanged(write: Write, id: string): Promise<Withdrawal> {
  const withdrawal = withdrawalSchema.parse(await findWithdrawal(write.db, { id }));
  write.addToFeed('withdrawal.changed', id, withdrawal);
  // Names no record: the owner's other withdrawals show the same balance and open cases.
  write.notifyStaff('withdrawals', { topic: 'withdrawals' });
  return withdrawal;
}
