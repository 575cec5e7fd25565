import { stores } from '@delivery-ops/backend/database/tables/stores';
import { DAY, shift } from '@delivery-ops/domain';
import { cityStores } from '../city/stores';
import { HISTORY_DAYS, insertAll, type Seed } from './seed';

const openAllWeek = [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open: '07:00', close: '23:00' }));

export const seedActiveStores: Seed = ({ db, now, chance }) =>
  insertAll(
    db,
    stores,
    cityStores.map(({ id, name, verticals, address, phone }) => ({
      id,
      name,
      verticals,
      address,
      phone,
      hours: openAllWeek,
      commissionPct: chance.pick([10, 12.5, 15, 18]),
      reviewStatus: 'active' as const,
      bankCode: chance.pick(['011', '044', '057', '058']),
      accountLast4: chance.digits(4),
      payoutRecipientRef: `recipient-${id}`,
      createdAt: shift(now, -(HISTORY_DAYS + chance.between(1, 25)) * DAY),
    })),
  );
