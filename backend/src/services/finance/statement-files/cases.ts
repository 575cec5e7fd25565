import { randomUUID } from 'node:crypto';
import {
  formatMoney,
  recordId,
  sumMoney,
  type CaseCause,
  type DifferenceKind,
  type StatementDifference,
} from '@delivery-ops/domain';
import { mapConcurrently } from '../../../core/concurrency';
import { found } from '../../../core/errors';
import { digestOf } from '../../../core/secrets';
import type { Context } from '../../../kernel/context';
import { transact } from '../../../kernel/write';
import { ProviderUnreachable } from '../../../providers/payments';
import { findCaseAbout } from '../../../repositories/payment-cases';
import { openCase } from '../../payments/cases';
import { askAbout, QUESTIONS_AT_ONCE, unlessUnreachable } from '../../payments/questions';
import { lockPayment, recomputePayment } from '../../payments/recompute';
import { findAttemptForRef } from '../../payments/refs';
import { differenceIn } from './comparison';
import { findOurs, type Mismatch, type Mismatches } from './matching';

/** More differences of one kind than this have one cause, such as a commission, and so get one case. */
const MOST_CASES_OF_A_KIND = 100;

/** `sameAs` is the cause under which the provider's own word may have opened the case already. */
const kinds: Record<DifferenceKind, { cause: CaseCause; sameAs?: CaseCause; ofMany: string }> = {
  state: {
    cause: 'statementDiffers',
    sameAs: 'failedAfterDelivery',
    ofMany: "are in another state in the vendor's file",
  },
  amount: {
    cause: 'statementAmountDiffers',
    sameAs: 'amountDiffers',
    ofMany: "have another amount in the vendor's file",
  },
  notInFile: {
    cause: 'notInStatement',
    sameAs: 'forgottenByProvider',
    ofMany: "were delivered, but are not in the vendor's file",
  },
  notOurs: { cause: 'unknownOperation', ofMany: "in the vendor's file were never sent by us" },
};

/** A file settles nothing by itself. The provider is asked, and what it says is kept as always. */
export function askProvider(context: Context, mismatches: Mismatch[]): Promise<Mismatch[]> {
  let unanswered = 0;
  return mapConcurrently(mismatches, QUESTIONS_AT_ONCE, async (mismatch) => {
    const { reference, legs, difference, noCaseReason } = mismatch;
    if (noCaseReason) return mismatch;
    // A reference that we do not know may be the unused ref of an attempt that a restore lost.
    const ref = mismatch.ours?.ref ?? recordId.safeParse(reference.toLowerCase()).data;
    const attempt = ref && (await findAttemptForRef(context, ref));
    if (!attempt) return mismatch;
    if (!(await unlessUnreachable(context, askAbout(context, attempt)))) {
      // More than a few such refs, or no answer for one that was never sent, is an outage.
      if (++unanswered >= QUESTIONS_AT_ONCE) throw new ProviderUnreachable();
      await context.payments.find(randomUUID(), { acknowledged: true });
      const summary = `${difference.summary} The provider gave no answer about it.`;
      return { ...mismatch, difference: { ...difference, summary } };
    }

    const pair = { reference, legs, ours: (await findOurs(context, [ref])).get(ref) };
    const summary = `${difference.summary} The provider was asked, and our records now agree.`;
    const corrected = { ...difference, summary, needsCase: false };
    return {
      ...pair,
      difference: differenceIn(pair, context.settings.currency) ?? corrected,
    };
  });
}

/** Gives each difference that is left its case. One that is already open or closed for it will do. */
export async function openCases(
  context: Context,
  kind: DifferenceKind,
  { listed, unlisted }: Mismatches,
): Promise<StatementDifference[]> {
  const left = listed.filter(({ difference }) => difference.needsCase);
  const isSystematic = left.length > MOST_CASES_OF_A_KIND || unlisted.amount !== '0.00';
  const sharedId = isSystematic
    ? await caseFor(context, mergeDifferences(context, kind, { listed: left, unlisted }))
    : undefined;

  const differences: StatementDifference[] = [];
  for (const mismatch of listed) {
    const { reference, ours } = mismatch;
    const { needsCase, ...difference } = mismatch.difference;
    const caseId = needsCase ? (sharedId ?? (await caseFor(context, mismatch))) : undefined;
    differences.push({
      ...difference,
      reference,
      entityType: ours?.entityType,
      entityId: ours?.entityId,
      caseId,
    });
  }
  return differences;
}

/** Many differences as one, under a reference that the same ones always give. */
function mergeDifferences(
  { settings }: Context,
  kind: DifferenceKind,
  { listed, unlisted }: Mismatches,
): Mismatch {
  const count = (listed.length + unlisted.count).toLocaleString('en');
  const amount = sumMoney([unlisted.amount, ...listed.map(({ difference }) => difference.amount)]);
  const summary = `${count} operations ${kinds[kind].ofMany}, which comes to ${formatMoney(amount, settings.currency)}.`;
  const digest = digestOf(
    JSON.stringify([summary, listed.map(({ reference }) => reference).sort()]),
  );
  return {
    reference: `statement-${digest.slice(0, 16)}`,
    difference: { kind, summary, amount, needsCase: true },
  };
}

function caseFor(context: Context, { reference, ours, difference }: Mismatch): Promise<string> {
  const { kind, summary, amount } = difference;
  const { cause, sameAs = cause } = kinds[kind];
  const subject = ours ?? { ref: reference };
  const sought = { ref: subject.ref, causes: [cause, sameAs] };

  return transact(context, async (write) => {
    const record = ours && (await lockPayment(context, write, ours));
    const known = await findCaseAbout(write.db, sought);
    if (known) return known.id;
    await openCase(write, subject, { cause, summary, amount });
    if (record) await recomputePayment(write, record);
    return found(await findCaseAbout(write.db, sought), 'case').id;
  });
}
