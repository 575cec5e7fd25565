import Decimal from 'decimal.js';
import type { Money } from '../money';
import type { ProviderFloat } from './schemas';

const LOW_FLOAT_HOURS = 6;

/** To a tenth, rounded down. Null when nothing is being spent. */
export function hoursOfFloat(amount: Money, committed: Money, spentAnHour: Money): number | null {
  const free = new Decimal(amount).minus(committed);
  if (free.lessThanOrEqualTo(0)) return 0;
  const hours = free.dividedBy(spentAnHour);
  return hours.isFinite() ? hours.toDecimalPlaces(1, Decimal.ROUND_DOWN).toNumber() : null;
}

export function isFloatLow({ hoursLeft }: ProviderFloat): boolean {
  return hoursLeft !== null && hoursLeft < LOW_FLOAT_HOURS;
}
