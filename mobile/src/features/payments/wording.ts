import { formatMoney, type Money } from '@delivery-ops/domain';
import { useStaff } from '../../store/session';

/** "1 bill" or "1,200 bills". */
export function counted(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}

/** Writes amounts in the business's currency. */
export function useMoneyFormat(): (amount: Money) => string {
  const { currency } = useStaff();
  return (amount) => formatMoney(amount, currency);
}
