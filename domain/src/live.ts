import { z } from 'zod';
import { areas } from './permissions';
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

export const LIVE_BEAT_MS = 10 * SECOND;
export const LIVE_PROTOCOL = 'delivery-ops';
export const LIVE_TOKEN_PREFIX = 'bearer.';

/** A browser cannot set a WebSocket's headers and URLs get logged, so the token is a subprotocol. */
export function liveProtocols(accessToken: string): string[] {
  return [LIVE_PROTOCOL, LIVE_TOKEN_PREFIX + accessToken];
}
