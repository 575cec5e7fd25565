import { z } from 'zod';
import { areas, areasOf, can, seesTileOf, type Area, type Role } from './permissions';
import { SECOND } from './time';

/** What a live message can say has changed. A route's `refreshOn` names those that outdate it. */
export const topics = [...areas, 'positions', 'alerts', 'dashboard'] as const;
export type Topic = (typeof topics)[number];

/** Messages carry no records: the app fetches again, so that permissions are applied in one place. */
export const liveMessage = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('changed'),
    changes: z.array(
      z.object({
        topic: z.enum(topics),
        ids: z.array(z.string()).optional().describe('Absent when any record may have changed'),
      }),
    ),
  }),
  z.object({ type: z.literal('resync') }).describe('Changes may have been missed'),
  z.object({ type: z.literal('beat') }).describe('The connection is alive'),
]);
export type LiveMessage = z.infer<typeof liveMessage>;

/** A committed change. Without `ids`, any record of the topic may have changed. */
export interface Notice {
  area: Area;
  topic: Topic;
  ids?: string[];
}

/** What a role is told of some changes: only what it may read, and that its tiles are outdated. */
export function changesHeardBy(role: Role, notices: Notice[]): Omit<Notice, 'area'>[] {
  const mayRead = ({ area, topic }: Notice): boolean =>
    areasOf[role].includes(area) || (topic === 'orders' && can(role, 'orders.read'));
  const movesTile = ({ area, topic }: Notice): boolean =>
    topic === area && (area === 'orders' || seesTileOf(role, area));

  const changes = notices.filter(mayRead).map(({ topic, ids }) => ({ topic, ids }));
  return notices.some(movesTile) ? [...changes, { topic: 'dashboard' }] : changes;
}

export const LIVE_BEAT_MS = 10 * SECOND;
export const LIVE_PROTOCOL = 'delivery-ops';
export const LIVE_TOKEN_PREFIX = 'bearer.';

/** A browser cannot set a WebSocket's headers and URLs get logged, so the token is a subprotocol. */
export function liveProtocols(accessToken: string): string[] {
  return [LIVE_PROTOCOL, LIVE_TOKEN_PREFIX + accessToken];
}
