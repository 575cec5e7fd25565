import { inBatches } from '../../core/batches';

/** Few enough to leave the database's connections and the provider's slots to those who wait. */
const QUESTIONS_AT_ONCE = 8;

/** Runs a question for each item, and stops at the first that fails, once those beside it are over. */
export async function askInTurn<Item, Answer>(
  items: Item[],
  ask: (item: Item) => Promise<Answer>,
): Promise<Answer[]> {
  const answers: Answer[] = [];
  for await (const batch of inBatches(items, QUESTIONS_AT_ONCE)) {
    const questions = batch.map(ask);
    await Promise.allSettled(questions);
    answers.push(...(await Promise.all(questions)));
  }
  return answers;
}
