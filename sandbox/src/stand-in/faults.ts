import { setTimeout as sleep } from 'node:timers/promises';
import { API_PREFIX, statusOfError } from '@delivery-ops/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';

const faultSwitch = z.object({
  path: z.string().transform((path) => (path.startsWith(API_PREFIX) ? path : API_PREFIX + path)),
  status: z.int().min(400).max(599).optional(),
  delayMs: z.int().min(0).max(120_000).optional(),
  dropReply: z.boolean().optional(),
  times: z.int().min(0).default(1),
});
type Fault = z.output<typeof faultSwitch>;

/** Makes the next calls to a path fail, wait, or commit and lose their reply. `times: 0` clears it. */
export function registerFaults(app: FastifyInstance): void {
  const faults = new Map<string, Fault>();
  const toDrop = new WeakSet<FastifyRequest>();

  app.post<{ Body: Fault }>('/stand-in/faults', { schema: { body: faultSwitch } }, ({ body }) => {
    faults.set(body.path, body);
    return {};
  });

  app.addHook('onRequest', async (request, reply) => {
    const fault = faults.get(request.url.split('?')[0] ?? '');
    if (!fault || fault.times === 0) return;
    fault.times -= 1;
    if (fault.dropReply) toDrop.add(request);
    if (fault.delayMs) await sleep(fault.delayMs, undefined, { ref: false });
    if (fault.status) {
      const message = `The stand-in was set to answer ${fault.status}`;
      return reply.code(fault.status).send({ code: codeOf(fault.status), message });
    }
  });

  app.addHook('onSend', async (request) => {
    if (toDrop.has(request)) request.socket.destroy();
  });
}

function codeOf(status: number): string {
  // The first code listed for 403 would sign the person out.
  if (status === 403) return 'forbidden';
  return Object.entries(statusOfError).find((entry) => entry[1] === status)?.[0] ?? 'internal';
}
