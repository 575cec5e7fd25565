import type { BulkResult } from '@delivery-ops/domain';
import { counted } from '../numbers/counted';

export interface BulkOutcome {
  title: string;
  /** The records that need another look, each with the reason. */
  rows: readonly { id: string; name: string; message: string }[];
}

interface Wording<Item> {
  /** Such as "Cancelled". */
  done: string;
  noun: string;
  nameOf: (item: Item) => string;
}

export function bulkOutcome<Item extends { id: string }>(
  items: readonly Item[],
  results: readonly BulkResult[],
  { done, noun, nameOf }: Wording<Item>,
): BulkOutcome {
  const names = new Map(items.map((item) => [item.id, nameOf(item)]));
  const rows = results
    .filter(({ ok }) => !ok)
    .map(({ id, message = '' }) => ({ id, name: names.get(id) ?? id, message }));
  const share = rows.length > 0 ? `${results.length - rows.length} of ` : '';
  return { title: `${done} ${share}${counted(results.length, noun)}`, rows };
}
