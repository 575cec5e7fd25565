import {
  businessDayOf,
  formatMoney,
  RECONCILED_DAYS,
  shiftDay,
  spanOfDay,
  type BusinessDay,
  type Reconciliation,
} from '@delivery-ops/domain';
import type { Context } from '../../kernel/context';
import { transactAsStaff, transact, type Actor, type Write } from '../../kernel/write';
import type { Operation } from '../../providers/payments';
import {
  findAcknowledgedRefs,
  findAttempt,
  findAttemptsByRef,
} from '../../repositories/payment-attempts';
import { findLatestReconciliation, insertReconciliation } from '../../repositories/reconciliations';
import { openCase } from './cases';
import { agreesWith } from './observations';
import { askAbout, observeStatementRow, unlessUnreachable } from './questions';
import type { Changes } from './recompute';
import { findAttemptUnder } from './refs';

type Findings = Omit<Reconciliation, 'ranAt'>;

export async function reconcileOnDemand(context: Context, actor: Actor): Promise<Reconciliation> {
  const findings = await compareWithStatements(context);
  const { operations, corrected, mismatches } = findings;
  return transactAsStaff(context, actor, async (write) => {
    await write.audit({
      action: 'reconciliation.run',
      entityType: 'reconciliation',
      entityId: businessDayOf(write.now, context.settings.timeZone),
      detail: `Reconciled with the provider: ${operations} compared, ${corrected} corrected, ${mismatches} mismatched`,
    });
    return keep(write, findings);
  });
}

/** Due from the business's midnight until a run has finished. */
export async function reconcileNightly(context: Context): Promise<void> {
  const { timeZone } = context.settings;
  const today = spanOfDay(businessDayOf(context.clock.now(), timeZone), timeZone);
  if (await findLatestReconciliation(context.database.db, today)) return;
  const findings = await unlessUnreachable(context, compareWithStatements(context));
  if (findings) await transact(context, (write) => keep(write, findings));
}

async function keep(write: Write, findings: Findings): Promise<Reconciliation> {
  const run = { ...findings, ranAt: write.now };
  await insertReconciliation(write.db, run);
  write.notifyStaff('billPayments', { topic: 'billPayments' });
  return run;
}

async function compareWithStatements(context: Context): Promise<Findings> {
  const { database, clock, settings } = context;
  const today = businessDayOf(clock.now(), settings.timeZone);
  const days = Array.from({ length: RECONCILED_DAYS + 1 }, (_, back) => shiftDay(today, -back));
  const listed = new Set<string>();
  const changes: Changes[] = [];

  for await (const operations of statementPages(context, days)) {
    const refs = operations.map(({ ref }) => ref);
    const attempts = await findAttemptsByRef(database.db, { refs });
    for (const operation of operations) {
      listed.add(operation.ref);
      const attempt =
        attempts.find(({ ref }) => ref === operation.ref) ??
        (await findAttemptUnder(context, operation.ref));
      if (!attempt) changes.push(await reportUnknown(context, operation));
      else if (!agreesWith(attempt, operation)) {
        changes.push(await observeStatementRow(context, attempt, operation));
      }
    }
  }
  for (const day of days) {
    const ours = await findAcknowledgedRefs(database.db, spanOfDay(day, settings.timeZone));
    for (const unlisted of ours.filter(({ ref }) => !listed.has(ref))) {
      const attempt = await findAttempt(database.db, unlisted);
      if (attempt) changes.push(await askAbout(context, attempt));
    }
  }
  return {
    operations: listed.size,
    corrected: changes.filter(({ moved }) => moved).length,
    mismatches: changes.filter(({ casesOpened }) => casesOpened > 0).length,
  };
}

async function* statementPages(context: Context, days: BusinessDay[]): AsyncGenerator<Operation[]> {
  for (const day of days) {
    let cursor: string | undefined;
    do {
      const page = await context.payments.readStatement(day, cursor);
      yield page.items;
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
  }
}

async function reportUnknown(context: Context, { ref, amount }: Operation): Promise<Changes> {
  if (amount === null) return { moved: false, casesOpened: 0 };
  const shown = formatMoney(amount, context.settings.currency);
  const summary = `The provider's statement has operation ${ref} of ${shown}, which we never sent.`;
  await transact(context, (write) =>
    openCase(write, { ref }, { cause: 'unknownOperation', summary, amount }),
  );
  return { moved: false, casesOpened: 1 };
}
