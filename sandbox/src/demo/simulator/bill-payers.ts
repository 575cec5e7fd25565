import { billPayments } from '@delivery-ops/backend/database/tables/bill-payments';
import { SECOND } from '@delivery-ops/domain';
import { eq } from 'drizzle-orm';
import { healthyBillers, madeUpBill, troubledBiller } from '../city/bills';
import type { SimulatedParty } from './party';

const MOST_FAILED = 12;

/** They keep away from the troubled biller while enough of its failures wait for a person. */
export const billPayers: SimulatedParty = {
  name: 'bill payers',
  everyMs: 45 * SECOND,
  async takeTurn({ db, chance, platform }) {
    const failed = await db.$count(billPayments, eq(billPayments.status, 'failed'));
    const biller =
      failed < MOST_FAILED && chance.happens(0.25) ? troubledBiller : chance.pick(healthyBillers);
    const body = madeUpBill((await db.$count(billPayments)) + 1, biller, chance);
    await platform('receiveBillPayment', { body });
  },
};
