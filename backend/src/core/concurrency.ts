import { setImmediate as letOthersRun } from 'node:timers/promises';
import pLimit from 'p-limit';

/** After a failure it starts no more, and rejects once the work under way is over. */
export async function mapConcurrently<Item, Result>(
  items: readonly Item[],
  atOnce: number,
  work: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const limit = pLimit(atOnce);
  const failure = new AbortController();
  async function run(item: Item): Promise<Result> {
    await letOthersRun();
    failure.signal.throwIfAborted();
    return work(item).catch((error: unknown) => {
      failure.abort(error);
      throw error;
    });
  }
  const results = items.map((item) => limit(run, item));
  await Promise.allSettled(results);
  return Promise.all(results);
}
