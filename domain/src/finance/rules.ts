import { subtractMoney, sumMoney, type Money } from '../money';
import type { BusinessDay } from '../time';
import type { Holdings, PeriodReport } from './schemas';

export const RECONCILED_DAYS = 7;

/** Business days, both included. */
export interface Period {
  from: BusinessDay;
  to: BusinessDay;
}

/** Zero, unless the ledger and the bills disagree. */
export function unexplainedIn({
  opening,
  collected,
  delivered,
  refunded,
  closing,
}: Holdings): Money {
  return subtractMoney(sumMoney([closing, delivered, refunded]), sumMoney([opening, collected]));
}

/** `ledger-2027-01-01-to-2027-01-31.csv`. With no period, it is named by the day it was made. */
export function exportNameOf(
  what: string,
  today: BusinessDay,
  { from, to = today }: Partial<Period>,
): string {
  const when = from === to ? [to] : [from, 'to', to];
  return `${[what, ...when].filter(Boolean).join('-')}.csv`;
}

export const caseLineLabels: Record<keyof PeriodReport['cases'], string> = {
  opened: 'Opened',
  recovered: 'Recovered',
  writtenOff: 'Written off',
  corrected: 'Corrected',
  open: 'Open at the end',
};

export const payoutLineLabels: Record<keyof PeriodReport['payouts'], string> = {
  taken: 'Taken from balances',
  returned: 'Returned to balances',
};
