import { formatMoney, type Money } from '@delivery-ops/domain';
import { useStaff } from '../../store/session';

/** Writes amounts in the business's currency. */
export function useMoneyFormat(): (amount: Money) => string {
  const { currency } = useStaff();
  return (amount) => formatMoney(amount, currency);
}
