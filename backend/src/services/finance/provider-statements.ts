import {
  businessDayOf,
  formatMoney,
  isUndone,
  RECONCILED_DAYS,
  shiftDay,
  spanOfDay,
  type Instant,
  type Reconciliation,
} from '@delivery-ops/domain';
import { inBatches } from '../../core/batches';
import { mapConcurrently } from '../../core/concurrency';
import type { Context } from '../../kernel/context';
import { transact } from '../../kernel/write';
import { ProviderUnreachable, type Operation } from '../../providers/payments';
import { findAttemptsByRef } from '../../repositories/payment-attempts';
import { findOpenCaseAbout } from '../../repositories/payment-cases';
import { walkAcknowledgedOperations } from '../../repositories/statements';
import { openCase } from '../payments/cases';
import { agreesWith } from '../payments/observations';
import {
  askAbout,
  observeStatementRow,
  QUESTIONS_AT_ONCE,
  unlessUnreachable,
} from '../payments/questions';
import { findAttemptForRef } from '../payments/refs';
import { noteUnread } from './unread-rows';

export type ReconciliationCounts = Omit<Reconciliation, 'done' | 'ranAt'>;

export const nothingFound = (): ReconciliationCounts => ({
  operations: 0,
  corrected: 0,
  mismatches: 0,
  unread: 0,
  unreadRows: [],
});

/** One ref that the provider cannot answer for must not stop a run. So many in a row mean that it is down. */
const MOST_UNANSWERED_IN_A_ROW = 50;

/** One pass over the provider's statements of the last days, a page at a time. */
export class StatementComparison {
  private readonly counts = nothingFound();
  private readonly listed = new Set<string>();
  private unansweredInARow = 0;

  constructor(
    private readonly context: Context,
    /** Called after each answer from the provider. */
    private readonly onProgress: (soFar: ReconciliationCounts) => Promise<void>,
  ) {}

  async run(startedAt: Instant): Promise<ReconciliationCounts> {
    const { database, payments, settings } = this.context;
    const today = businessDayOf(startedAt, settings.timeZone);
    const firstDay = shiftDay(today, -RECONCILED_DAYS);

    for (let day = today; day >= firstDay; day = shiftDay(day, -1)) {
      // A set, so that a provider which gives a cursor twice cannot keep the run going for ever.
      const cursors = new Set<string | undefined>([undefined]);
      for (const cursor of cursors) {
        const { items, unread, nextCursor } = await payments.readStatement(day, cursor);
        for (const { problem, text } of unread) noteUnread(this.counts, problem, text);
        for await (const rows of inBatches(items)) await this.compare(rows);
        await this.onProgress(this.counts);
        if (nextCursor) cursors.add(nextCursor);
      }
    }

    const span = { from: spanOfDay(firstDay, settings.timeZone).from, until: startedAt };
    for await (const ours of walkAcknowledgedOperations(database.db, span)) {
      const unlisted = ours.filter(({ ref }) => !this.listed.has(ref));
      await mapConcurrently(unlisted, QUESTIONS_AT_ONCE, ({ ref }) => this.lookInto(ref));
    }
    return this.counts;
  }

  private async compare(rows: Operation[]): Promise<void> {
    const refs = rows.map(({ ref }) => ref);
    for (const ref of refs) this.listed.add(ref);
    this.counts.operations = this.listed.size;

    const attempts = await findAttemptsByRef(this.context.database.db, { refs });
    const byRef = new Map(attempts.map((attempt) => [attempt.ref, attempt]));
    const differing = rows.filter((row) => {
      const attempt = byRef.get(row.ref);
      return !attempt || !agreesWith(attempt, row);
    });
    await mapConcurrently(differing, QUESTIONS_AT_ONCE, (row) => this.lookInto(row.ref, row));
  }

  private async lookInto(ref: string, row?: Operation): Promise<void> {
    const { context, counts } = this;
    const attempt = await findAttemptForRef(context, ref);
    if (attempt) {
      const question = row
        ? observeStatementRow(context, attempt, row)
        : askAbout(context, attempt);
      const answer = await unlessUnreachable(context, question);
      if (answer?.moved) counts.corrected += 1;
      if (!answer) noteUnread(counts, 'The provider gave no usable answer about it', ref);
      this.unansweredInARow = answer ? 0 : this.unansweredInARow + 1;
      if (this.unansweredInARow > MOST_UNANSWERED_IN_A_ROW) throw new ProviderUnreachable();
    } else if (row) {
      await reportUnknown(context, row);
    }
    if (await findOpenCaseAbout(context.database.db, { ref })) counts.mismatches += 1;
    await this.onProgress(counts);
  }
}

async function reportUnknown(context: Context, { ref, state, amount }: Operation): Promise<void> {
  // A row with no amount is among the unread ones.
  if (amount === null || amount === '0.00' || isUndone(state)) return;
  const shown = formatMoney(amount, context.settings.currency);
  const summary = `The provider's statement has operation ${ref} of ${shown}, which we never sent.`;
  await transact(context, (write) =>
    openCase(write, { ref }, { cause: 'unknownOperation', summary, amount }),
  );
}
