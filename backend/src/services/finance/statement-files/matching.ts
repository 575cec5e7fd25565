import {
  businessDayOf,
  differenceKinds,
  isUndone,
  spanOfDay,
  sumMoney,
  type DifferenceKind,
  type Instant,
  type Tally,
} from '@delivery-ops/domain';
import { inBatches } from '../../../core/batches';
import type { Context } from '../../../kernel/context';
import {
  findOperationsByReference,
  walkAcknowledgedOperations,
  type OurOperation,
} from '../../../repositories/statements';
import { noteUnread } from '../unread-rows';
import { differenceIn, type Difference, type OperationPair } from './comparison';
import { noneOfOurs, type FileContents } from './operations';

const LISTED_OF_A_KIND = 1000;

export interface Mismatch extends OperationPair {
  difference: Difference;
}

/** The differences of one kind. Those past the first thousand are only counted. */
export interface Mismatches {
  listed: Mismatch[];
  unlisted: Tally;
}

export interface FileComparison {
  matched: number;
  firstOperationAt: Instant;
  lastOperationAt: Instant;
  mismatches: Record<DifferenceKind, Mismatches>;
}

/** Our operations, under those of the references that are our refs or the provider's. */
export async function findOurs(
  { database }: Context,
  references: string[],
): Promise<Map<string, OurOperation>> {
  const refs = [...new Set([...references, ...references.map((one) => one.toLowerCase())])];
  const found = await findOperationsByReference(database.db, { refs, providerRefs: references });
  const byRef = new Map(found.map((operation) => [operation.ref, operation]));
  // Where a provider gave several attempts one reference, the file is about the one that was delivered.
  const deliveredLast = [...found, ...found.filter(({ state }) => state === 'delivered')];
  const byProviderRef = new Map(
    deliveredLast.map((operation) => [operation.providerRef, operation]),
  );

  const ours = new Map<string, OurOperation>();
  for (const reference of references) {
    const operation =
      byRef.get(reference) ?? byRef.get(reference.toLowerCase()) ?? byProviderRef.get(reference);
    if (operation) ours.set(reference, operation);
  }
  return ours;
}

/** Compares a file with our records of the business days that it touches, and stores nothing. */
export async function matchOperations(
  context: Context,
  contents: FileContents,
): Promise<FileComparison> {
  const { currency, timeZone } = context.settings;
  const mismatches = Object.fromEntries(
    differenceKinds.map((kind): [string, Mismatches] => [
      kind,
      { listed: [], unlisted: { count: 0, amount: '0.00' } },
    ]),
  ) as FileComparison['mismatches'];

  function compare(pair: OperationPair): void {
    const difference = differenceIn(pair, currency);
    if (!difference) return;
    const { listed, unlisted } = mismatches[difference.kind];
    if (listed.length < LISTED_OF_A_KIND) return void listed.push({ ...pair, difference });
    unlisted.count += 1;
    if (difference.needsCase) unlisted.amount = sumMoney([unlisted.amount, difference.amount]);
  }

  const inFile = new Set<string>();
  const categories = new Set<OurOperation['category']>();
  let [first, last] = ['', ''];
  for await (const batch of inBatches(contents.operations)) {
    const found = await findOurs(
      context,
      batch.map(([reference]) => reference),
    );
    for (const [reference, legs] of batch) {
      // Let go of as it is compared, so that a large file is never in memory twice.
      contents.operations.delete(reference);
      const ours = found.get(reference);
      compare({ reference, legs, ours });
      if (!ours) continue;
      inFile.add(ours.ref);
      categories.add(ours.category);
      if (!first || ours.createdAt < first) first = ours.createdAt;
      if (ours.createdAt > last) last = ours.createdAt;
      if (!isUndone(ours.state) && legs.every(({ amount }) => amount === '')) {
        noteUnread(contents, 'An operation has no amount', reference);
      }
    }
  }
  if (inFile.size === 0) throw noneOfOurs();

  const dayOf = (at: Instant) => spanOfDay(businessDayOf(at, timeZone), timeZone);
  const days = { from: dayOf(first).from, until: dayOf(last).until };
  const withoutCase: OperationPair[] = [];
  for await (const page of walkAcknowledgedOperations(context.database.db, days)) {
    for (const ours of page) {
      if (ours.state !== 'delivered' || inFile.has(ours.ref)) continue;
      if (ours.entityType === 'withdrawal' && !categories.has(null)) continue;
      const noCaseReason = noCaseReasonFor(ours, { first, last, categories });
      const pair = { reference: ours.ref, ours, noCaseReason };
      if (!noCaseReason) compare(pair);
      else if (withoutCase.length < LISTED_OF_A_KIND) withoutCase.push(pair);
      else mismatches.notInFile.unlisted.count += 1;
    }
  }
  // Last, so that they crowd out none that needs a case.
  withoutCase.forEach(compare);
  return { matched: inFile.size, firstOperationAt: first, lastOperationAt: last, mismatches };
}

/** A file may have been exported at noon, or by a vendor that has only some of the categories. */
function noCaseReasonFor(
  { category, createdAt }: OurOperation,
  file: { first: Instant; last: Instant; categories: Set<OurOperation['category']> },
): string | undefined {
  if (!file.categories.has(category)) return 'the file has no bill of its category';
  if (createdAt < file.first) return "it came before the file's first operation";
  if (createdAt > file.last) return "it came after the file's last operation";
  return undefined;
}
