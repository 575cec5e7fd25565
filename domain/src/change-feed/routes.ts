import { z } from 'zod';
import { instant } from '../fields';
import { pageQuery } from '../paging';
import type { RouteTable } from '../route-spec';

export const changeTypes = [
  'order.changed',
  'rider.changed',
  'store.changed',
  'withdrawal.changed',
  'billPayment.changed',
  'billPayment.tokenRequested',
  'biller.changed',
  'wallet.credited',
  'alert.raised',
] as const;
export type ChangeType = (typeof changeTypes)[number];

const feedChange = z.object({
  id: z.string().describe('Unique to the change'),
  type: z.enum(changeTypes),
  entityId: z.string(),
  data: z.record(z.string(), z.unknown()).describe('The record as the change left it'),
  at: instant,
});
export type FeedChange = z.infer<typeof feedChange>;

const changeFeedPage = z.object({
  items: z.array(feedChange),
  nextCursor: z.string().describe('Where to resume, also after an empty page'),
});
export type ChangeFeedPage = z.infer<typeof changeFeedPage>;

export const changeFeedRoutes = {
  listChanges: {
    method: 'GET',
    path: '/platform/changes',
    access: 'platform',
    summary: 'Every committed change, oldest first',
    query: pageQuery.extend({ limit: pageQuery.shape.limit.unwrap().default(200) }),
    output: changeFeedPage,
  },
} as const satisfies RouteTable;
