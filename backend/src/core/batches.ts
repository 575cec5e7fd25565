import { setImmediate as letOthersRun } from 'node:timers/promises';

/** Takes long work in pieces, between which the node answers other requests. */
export async function* inBatches<Item>(
  items: Iterable<Item> | AsyncIterable<Item>,
  size = 200,
): AsyncGenerator<Item[]> {
  let batch: Item[] = [];
  for await (const item of items) {
    if (batch.push(item) < size) continue;
    yield batch;
    batch = [];
    await letOthersRun();
  }
  if (batch.length > 0) yield batch;
}
