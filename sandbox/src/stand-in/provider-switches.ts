import { amount, attemptState } from '@delivery-ops/domain';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { outcomes, type SandboxProvider } from '../payments/provider';

const scriptSwitch = z.object({ outcomes: z.array(z.enum(outcomes)) });
const outageSwitch = z.object({ down: z.boolean() });
const recordSwitch = z.object({
  state: attemptState,
  amount: amount.optional(),
  notify: z.boolean().default(false),
});

export function registerProviderSwitches(app: FastifyInstance, provider: SandboxProvider): void {
  app.post<{ Body: z.output<typeof scriptSwitch> }>(
    '/stand-in/provider/script',
    { schema: { body: scriptSwitch } },
    ({ body }) => {
      provider.script = body.outcomes;
      return {};
    },
  );

  app.post<{ Body: z.output<typeof outageSwitch> }>(
    '/stand-in/provider/outage',
    { schema: { body: outageSwitch } },
    ({ body }) => {
      provider.isDown = body.down;
      return {};
    },
  );

  app.post<{ Params: { ref: string }; Body: z.output<typeof recordSwitch> }>(
    '/stand-in/provider/operations/:ref',
    { schema: { body: recordSwitch } },
    async ({ params: { ref }, body }) => {
      await provider.rewrite(ref, body.state, body.amount);
      if (body.notify) await provider.notify(ref);
      return provider.find(ref);
    },
  );

  app.get('/stand-in/provider/operations', async () => ({ items: await provider.list() }));
}
