import { can, LIVE_TOKEN_PREFIX, roleForbids, type Access } from '@delivery-ops/domain';
import type { FastifyRequest } from 'fastify';
import { enforce } from '../core/errors';
import type { Context } from '../services/context';
import { authenticatePlatform } from '../services/platform-keys';
import { authenticateStaff } from '../services/sessions';
import type { Actor } from '../services/write';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on routes that need a staff permission. */
    actor: Actor | null;
  }
}

/** Empty when the request has none. */
export function bearerOf({ headers }: FastifyRequest): string {
  const inHeader = /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
  const protocols = headers['sec-websocket-protocol']?.split(/, */);
  const inProtocol = protocols?.find((protocol) => protocol.startsWith(LIVE_TOKEN_PREFIX));
  return inHeader ?? inProtocol?.slice(LIVE_TOKEN_PREFIX.length) ?? '';
}

/** Runs before the body is read, so a caller without permission learns nothing else. */
export async function checkAccess(
  context: Context,
  access: Access,
  request: FastifyRequest,
): Promise<void> {
  if (access === 'open') return;
  if (access === 'platform') return authenticatePlatform(context, bearerOf(request));
  request.actor = await authenticateStaff(context, bearerOf(request));
  if (!can(request.actor.staff.role, access)) enforce(roleForbids);
}
