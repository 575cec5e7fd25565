/** Up to `count` items with the lowest finite scores, lowest first. It sorts no others. */
export function lowest<Item>(
  items: readonly Item[],
  count: number,
  scoreOf: (item: Item) => number,
): Item[] {
  const kept: { item: Item; score: number }[] = [];
  let bar = Infinity;
  for (const item of items) {
    const score = scoreOf(item);
    if (score >= bar) continue;
    kept.splice(kept.findLastIndex((other) => other.score <= score) + 1, 0, { item, score });
    if (kept.length > count) kept.pop();
    bar = kept[count - 1]?.score ?? Infinity;
  }
  return kept.map(({ item }) => item);
}
