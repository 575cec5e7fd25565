import { z } from 'zod';
import { instant } from '../fields';
import { SECOND } from '../time';
import { topics } from './notices';
import { riderMove } from './positions';

const readUpdate = z.object({
  reply: z.unknown().optional().describe("The route's reply. A list's has the changed rows alone"),
  moves: z.array(riderMove).optional(),
});

const changeMessage = z.object({
  type: z.literal('changed'),
  at: instant,
  changes: z.array(
    z.object({
      topic: z.enum(topics),
      ids: z.array(z.string()).optional().describe('Absent when any record may have changed'),
    }),
  ),
  updates: z
    .record(z.string(), readUpdate)
    .describe('By watched read. An outdated read that has none must be fetched again'),
});
export type ChangeMessage = z.infer<typeof changeMessage>;

export const liveMessage = z.discriminatedUnion('type', [
  changeMessage,
  z.object({ type: z.literal('resync') }).describe('Changes may have been missed'),
  z.object({ type: z.literal('beat') }).describe('The connection is alive'),
]);
export type LiveMessage = z.infer<typeof liveMessage>;

export const MOST_WATCHED_READS = 10;

/** All that a phone ever says: the reads that it wants updates for, in place of those before. */
export const watchMessage = z.object({ watch: z.array(z.string()).max(MOST_WATCHED_READS) });

export const LIVE_BEAT_MS = 5 * SECOND;
export const LIVE_PROTOCOL = 'delivery-ops';
export const LIVE_TOKEN_PREFIX = 'bearer.';

/** A browser cannot set a WebSocket's headers and URLs get logged, so the token is a subprotocol. */
export function liveProtocols(accessToken: string): string[] {
  return [LIVE_PROTOCOL, LIVE_TOKEN_PREFIX + accessToken];
}
