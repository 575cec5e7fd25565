import { createHash } from 'node:crypto';

export interface Chance {
  /** From `low` up to, but not including, `high`. */
  between(low: number, high: number): number;
  /** From `low` to `high`, both included. */
  whole(low: number, high: number): number;
  happens(probability: number): boolean;
  pick<Item>(items: readonly Item[]): Item;
  weighted<Key extends string>(weights: Record<Key, number>): Key;
  digits(count: number): string;
}

/** The same seed gives the same draws, so that every new demo has the same city. */
export function chanceFrom(seed: string): Chance {
  let draws = 0;
  const draw = (): number =>
    createHash('sha256').update(`${seed}:${draws++}`).digest().readUInt32BE() / 2 ** 32;
  const between = (low: number, high: number): number => low + draw() * (high - low);
  const whole = (low: number, high: number): number => Math.floor(between(low, high + 1));
  const pick = <Item>(items: readonly Item[]): Item => {
    const item = items[whole(0, items.length - 1)];
    if (item === undefined) throw new Error('There is nothing to pick from');
    return item;
  };
  return {
    between,
    whole,
    pick,
    happens: (probability) => draw() < probability,
    weighted: <Key extends string>(weights: Record<Key, number>) =>
      pick((Object.keys(weights) as Key[]).flatMap((key) => Array<Key>(weights[key]).fill(key))),
    digits: (count) => Array.from({ length: count }, () => whole(0, 9)).join(''),
  };
}
