import { chunksOf, limits, type BulkReply, type BulkResult } from '@delivery-ops/domain';

/**
 * Sends any number of items, in as many calls as the limit needs. Sent again after a failure, it
 * goes on from the call that failed, since the earlier ones would now be refused.
 */
export function batchSender<Item>(
  items: readonly Item[],
): (call: (items: Item[]) => Promise<BulkReply>) => Promise<BulkResult[]> {
  const results: BulkResult[] = [];
  return async (call) => {
    for (const chunk of chunksOf(items.slice(results.length), limits.recordsPerBulkCall)) {
      results.push(...(await call(chunk)).results);
    }
    return results;
  };
}
