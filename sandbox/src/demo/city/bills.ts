import type { BillCategory, NewBillPayment } from '@delivery-ops/domain';
import type { Chance } from '../chance';
import { TROUBLED_BILLER } from '../provider-mood';
import { customerNumber } from './people';

export interface Biller {
  billerName: string;
  category: BillCategory;
}

export const troubledBiller: Biller = { billerName: TROUBLED_BILLER, category: 'electricity' };

export const healthyBillers: Biller[] = [
  { billerName: 'Harmattan Electric', category: 'electricity' },
  { billerName: 'Kolanut Mobile', category: 'airtime' },
  { billerName: 'Sunbird Telecom', category: 'airtime' },
  { billerName: 'Weaver Broadband', category: 'data' },
  { billerName: 'Baobab TV', category: 'tv' },
  { billerName: 'Creekside Water', category: 'water' },
];

const usualAmounts: Record<BillCategory, number[]> = {
  airtime: [200, 500, 1000, 2000],
  data: [1500, 3500, 6000, 11_000],
  electricity: [3000, 5000, 7500, 10_000, 15_000, 25_000],
  tv: [4400, 9300, 19_000],
  water: [2500, 4200, 6800],
};

export function madeUpBill(number: number, biller: Biller, chance: Chance): NewBillPayment {
  const { customerId, customerName, customerPhone } = customerNumber(chance.whole(1, 500));
  const isForPhone = biller.category === 'airtime' || biller.category === 'data';
  return {
    id: `BP-${number}`,
    customerId,
    customerName,
    ...biller,
    customerRef: isForPhone ? customerPhone : chance.digits(11),
    amount: `${chance.pick(usualAmounts[biller.category])}.00`,
  };
}
