import { alerts } from '@delivery-ops/backend/database/tables/alerts';
import { auditEntries } from '@delivery-ops/backend/database/tables/audit';
import { stores } from '@delivery-ops/backend/database/tables/stores';
import { reviewAudit } from '@delivery-ops/backend/services/stores/actions';
import { DAY, HOUR, MINUTE, reviewDecisions, reviewSteps, shift } from '@delivery-ops/domain';
import { addressIn, allDistricts } from '../city/districts';
import { madeUpPhone } from '../city/people';
import { cityStores, openAllWeek } from '../city/stores';
import { madeUpDocuments } from '../store-documents';
import { HISTORY_DAYS, insertAll, type Seed } from './seed';
import { staffIdOf } from './staff';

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
      documents: madeUpDocuments,
      commissionPct: chance.pick([10, 12.5, 15, 18]),
      reviewStatus: 'active' as const,
      bankCode: chance.pick(['011', '044', '057', '058']),
      accountLast4: chance.digits(4),
      payoutRecipientRef: `recipient-${id}`,
      createdAt: shift(now, -(HISTORY_DAYS + chance.between(1, 25)) * DAY),
    })),
  );

type NewStore = typeof stores.$inferInsert;

const applicants: (Pick<NewStore, 'name' | 'verticals' | 'reviewStatus'> & Partial<NewStore>)[] = [
  {
    name: 'Midnight Suya Yard',
    verticals: ['food'],
    reviewStatus: 'pendingReview',
    hours: [4, 5, 6].map((day) => ({ day, open: '18:00', close: '02:00' })),
  },
  {
    name: 'Palm & Pantry',
    verticals: ['store'],
    reviewStatus: 'pendingReview',
    bankCode: null,
    accountLast4: null,
    payoutRecipientRef: null,
  },
  {
    name: 'Hibiscus Glow',
    verticals: ['skincare'],
    reviewStatus: 'changesRequested',
    reviewNote: 'The trading permit has expired. Please send the current one.',
  },
  {
    name: 'Quick Mop Crew',
    verticals: ['cleaning'],
    reviewStatus: 'rejected',
    reviewNote: 'The registration belongs to another business.',
  },
  {
    name: 'Danfo Diner',
    verticals: ['food'],
    reviewStatus: 'suspended',
    reviewNote: 'Closed until it passes a new hygiene inspection.',
  },
];

/** A store in each status that takes no orders. */
export const seedStoreReviews: Seed = async ({ db, now, chance }) => {
  const rows = applicants.map((applicant, index) => ({
    id: `applicant-${index + 1}`,
    address: addressIn(chance.pick(allDistricts), chance),
    phone: madeUpPhone(chance),
    hours: openAllWeek,
    documents: madeUpDocuments,
    commissionPct: 15,
    bankCode: '058',
    accountLast4: chance.digits(4),
    payoutRecipientRef: `recipient-applicant-${index + 1}`,
    createdAt: shift(now, -25 * MINUTE - index * DAY),
    ...applicant,
  }));
  await insertAll(db, stores, rows);
  const reviews = rows.flatMap((store) =>
    reviewDecisions
      .filter((decision) => reviewSteps[decision].to === store.reviewStatus)
      .map((decision) => ({
        ...reviewAudit(store, { decision, note: store.reviewNote ?? undefined }),
        staffId: staffIdOf('partnerManager'),
        at: shift(store.createdAt, 5 * HOUR),
      })),
  );
  await insertAll(db, auditEntries, reviews);
  await insertAll(
    db,
    alerts,
    rows
      .filter(({ reviewStatus }) => reviewStatus === 'pendingReview')
      .map(({ id, name, createdAt }) => ({
        category: 'storeSubmitted' as const,
        causeId: id,
        entityId: id,
        message: `${name} is waiting for review.`,
        raisedAt: createdAt,
      })),
  );
};
