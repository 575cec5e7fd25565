import { riders } from '@delivery-ops/backend/database/tables/riders';
import { DAY, HOUR, MINUTE, shift } from '@delivery-ops/domain';
import { spotIn } from '../city/districts';
import { cityRiders, WEAK_SIGNAL_LAG_MS, type CityRider } from '../city/riders';
import { HISTORY_DAYS, insertAll, type Seed } from './seed';

const silenceOf: Record<CityRider['shift'], number> = {
  working: 0,
  weakSignal: WEAK_SIGNAL_LAG_MS,
  flatBattery: 9 * MINUTE,
  resting: 7 * HOUR,
  suspended: 2 * DAY,
};

export const seedRiders: Seed = ({ db, now, chance }) =>
  insertAll(
    db,
    riders,
    cityRiders.map(({ home, shift: state, ...profile }) => ({
      ...profile,
      ...spotIn(home, chance),
      status: state === 'suspended' ? ('suspended' as const) : ('active' as const),
      reportedOnline: state !== 'resting' && state !== 'suspended',
      lastSeenAt: shift(now, -silenceOf[state]),
      locatedAt: shift(now, -silenceOf[state]),
      bankCode: chance.pick(['011', '044', '057', '058']),
      accountLast4: chance.digits(4),
      payoutRecipientRef: `recipient-${profile.id}`,
      createdAt: shift(now, -(HISTORY_DAYS + chance.between(1, 25)) * DAY),
    })),
  );
