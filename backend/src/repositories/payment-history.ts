import type { AlertCategory, Instant, PaymentType } from '@delivery-ops/domain';
import {
  derivedAlerts,
  type Attempt,
  type History,
} from '@delivery-ops/domain/payments/derivation';
import type { AttemptOutcome, Observation } from '@delivery-ops/domain/payments/observations';
import { and, eq, lte, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Db } from '../database/database';
import { isOneOf } from '../database/expressions';
import { jsonList } from '../database/json';
import { preparedQuery, preparedRowQuery, type Slots } from '../database/prepared-query';
import { alerts } from '../database/tables/alerts';
import { billPayments } from '../database/tables/bill-payments';
import {
  ledgerEntries as ledger,
  paymentAttempts as attempts,
  paymentObservations as observations,
} from '../database/tables/payments';
import { withdrawals } from '../database/tables/withdrawals';
import { isAttemptOf } from './payment-attempts';
import { casesOf } from './payment-cases';

export interface StoredHistory extends History {
  attempts: (Attempt & AttemptOutcome)[];
  openAlerts: { category: AlertCategory }[];
}

const tables = { billPayment: billPayments, withdrawal: withdrawals };

export const insertObservation = preparedQuery((db, slots: Slots<Observation>) =>
  db.insert(observations).values(slots),
);

/** What we were told of all of a record's attempts, as one column of a query. */
export function observationsOf(type: PaymentType, id: SQLWrapper): SQL<Observation[]> {
  const { ref, source, state, contradicts, amount, providerRef, reason, token, at } = observations;
  return jsonList<Observation>(
    { ref, source, state, contradicts, amount, providerRef, reason, token, at },
    {
      from: sql`${observations} join ${attempts} on ${eq(attempts.ref, ref)}`,
      where: isAttemptOf(type, id),
      orderBy: observations.seq,
    },
  );
}

function historyQuery(type: PaymentType) {
  const { id } = tables[type];
  const { ref, number, staffId, state, acknowledged, providerRef, reason, token } = attempts;
  const history = {
    attempts: jsonList<StoredHistory['attempts'][number]>(
      {
        ...{ ref, number, staffId, state, acknowledged, providerRef, reason, token },
        createdAt: attempts.createdAt,
        settledAt: attempts.settledAt,
      },
      { from: attempts, where: isAttemptOf(type, id), orderBy: number },
    ),
    observations: observationsOf(type, id),
    cases: casesOf(type, id),
    // Bills and payouts make entries of different kinds, so an id that both have does no harm.
    ledger: jsonList<History['ledger'][number]>(
      { kind: ledger.kind },
      { from: ledger, where: eq(ledger.entityId, id), orderBy: ledger.seq },
    ),
    openAlerts: jsonList<StoredHistory['openAlerts'][number]>(
      { category: alerts.category },
      {
        from: alerts,
        where: and(isOneOf(alerts.category, derivedAlerts[type]), eq(alerts.causeId, id)),
        orderBy: alerts.seq,
      },
    ),
  };
  return preparedRowQuery((db, slots: Slots<{ id: string }>) =>
    db.select(history).from(tables[type]).where(eq(id, slots.id)),
  );
}

export const findHistoryOf = {
  billPayment: historyQuery('billPayment'),
  withdrawal: historyQuery('withdrawal'),
};

function billsAndWithdrawals(db: Db, where: (table: (typeof tables)[PaymentType]) => SQL) {
  const keysOf = (type: PaymentType) =>
    db
      .select({ entityType: sql<PaymentType>`${sql.raw(`'${type}'`)}`, entityId: tables[type].id })
      .from(tables[type])
      .where(where(tables[type]));
  return keysOf('billPayment').unionAll(keysOf('withdrawal'));
}

export const findPaymentByRefStem = preparedRowQuery((db, slots: Slots<{ refStem: string }>) =>
  billsAndWithdrawals(db, ({ refStem }) => eq(refStem, slots.refStem)),
);

export const findOutdatedPayments = preparedQuery((db, slots: Slots<{ now: Instant }>) =>
  billsAndWithdrawals(db, ({ recomputeAt }) => lte(recomputeAt, slots.now)),
);
