import { stores } from '@delivery-ops/backend/database/tables/stores';
import { MINUTE, type Vertical } from '@delivery-ops/domain';
import { eq, inArray } from 'drizzle-orm';
import { addressIn, allDistricts } from '../city/districts';
import { madeUpPhone } from '../city/people';
import { openAllWeek } from '../city/stores';
import { documentsAt } from '../store-documents';
import type { SimulatedParty } from './party';

const MOST_PENDING = 4;

const namesakes = ['Baobab', 'Kola Nut', 'Lagoon View', 'Tamarind', 'Weaverbird', 'Zobo'];
const trades: [name: string, vertical: Vertical][] = [
  ['Kitchen', 'food'],
  ['Grocers', 'store'],
  ['Home Care', 'cleaning'],
  ['Meal Box', 'mealPrep'],
  ['Skin Studio', 'skincare'],
];
const hopefuls = namesakes.flatMap((namesake, row) =>
  trades.map(([trade, vertical], column) => ({
    id: `hopeful-${row + 1}-${column + 1}`,
    name: `${namesake} ${trade}`,
    verticals: [vertical],
  })),
);

/** A new store applies while the review queue is short. Some forget their bank details. */
export const storesApplying: SimulatedParty = {
  name: 'stores applying',
  everyMs: 5 * MINUTE,
  async takeTurn({ chance, db, origin, platform }) {
    if ((await db.$count(stores, eq(stores.reviewStatus, 'pendingReview'))) >= MOST_PENDING) return;
    const ids = hopefuls.map(({ id }) => id);
    const applied = await db.select({ id: stores.id }).from(stores).where(inArray(stores.id, ids));
    const remaining = hopefuls.filter(({ id }) => !applied.some((store) => store.id === id));
    if (remaining.length === 0) return;

    const { id, ...hopeful } = chance.pick(remaining);
    const bank = { bankCode: '058', accountNumber: `1${chance.digits(9)}` };
    await platform('submitStore', {
      params: { id },
      body: {
        ...hopeful,
        address: addressIn(chance.pick(allDistricts), chance),
        phone: madeUpPhone(chance),
        commissionPct: 15,
        hours: openAllWeek,
        documents: documentsAt(origin),
        bank: chance.happens(0.75) ? bank : undefined,
      },
    });
  },
};
