import { seedBillPayments } from './seeds/bill-payments';
import { seedOrders } from './seeds/orders';
import { seedRiders } from './seeds/riders';
import type { Seed } from './seeds/seed';
import { seedStaff } from './seeds/staff';
import { seedActiveStores, seedStoreReviews } from './seeds/stores';
import { seedWithdrawals } from './seeds/withdrawals';
import { storesApplying } from './simulator/applicants';
import { billPayers } from './simulator/bill-payers';
import { colleague } from './simulator/colleague';
import { customers } from './simulator/customers';
import { mishaps } from './simulator/mishaps';
import type { SimulatedParty } from './simulator/party';
import { ridersOnTheRoad } from './simulator/riders';
import { ridersCashingOut } from './simulator/withdrawals';

/** Run in this order, once, when a demo is made. */
export const seeds: Seed[] = [
  seedStaff,
  seedActiveStores,
  seedStoreReviews,
  seedRiders,
  seedOrders,
  seedBillPayments,
  seedWithdrawals,
];

/** Keep the city busy while the demo runs. */
export const actors: SimulatedParty[] = [
  ridersOnTheRoad,
  customers,
  colleague,
  mishaps,
  billPayers,
  ridersCashingOut,
  storesApplying,
];
