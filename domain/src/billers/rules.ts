import { MINUTE } from '../time';
import type { Biller, BillerHealth } from './schemas';

/** Twice what a call to the provider may take by default. */
export const HANGING_AFTER_MS = 2 * MINUTE;

/** Counted as delivered in a ranking, so that a handful of attempts proves little. */
const ASSUMED_DELIVERIES = 10;

type Attempts = Pick<BillerHealth, 'delivered' | 'failed' | 'hanging'>;

export function billerIdOf({ category, billerName }: Biller): string {
  return `${category}/${billerName}`;
}

/** Rounded down, so that 100 means that nothing went wrong. */
export function successPercent({ delivered, failed, hanging }: Attempts): number | null {
  const counted = delivered + failed + hanging;
  return counted > 0 ? Math.floor((100 * delivered) / counted) : null;
}

/** How many customers were let down, weighted by their share of the biller's attempts. */
function troubleOf({ delivered, failed, hanging }: Attempts): number {
  const letDown = failed + hanging;
  return letDown ** 2 / (letDown + delivered + ASSUMED_DELIVERIES);
}

export function worstBillerFirst(one: BillerHealth, other: BillerHealth): number {
  return (
    troubleOf(other) - troubleOf(one) ||
    other.owedCount - one.owedCount ||
    Number(other.pausedAt !== null) - Number(one.pausedAt !== null) ||
    billerIdOf(one).localeCompare(billerIdOf(other))
  );
}
