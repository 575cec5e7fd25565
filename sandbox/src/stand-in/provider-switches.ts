import { amount, amountOrZero, attemptState } from '@delivery-ops/domain';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { outcomes, type SandboxProvider } from '../payments/provider';

const recordSwitch = z.object({
  state: attemptState,
  amount: amount.optional(),
  notify: z.boolean().default(false),
});

export function registerProviderSwitches(app: FastifyInstance, provider: SandboxProvider): void {
  function addSwitch<Shape extends z.ZodRawShape>(
    name: string,
    shape: Shape,
    set: (body: z.output<z.ZodObject<Shape>>) => unknown,
  ): void {
    const body = z.object(shape);
    app.post(`/stand-in/provider/${name}`, { schema: { body } }, (request) => {
      set(request.body as z.output<typeof body>);
      return {};
    });
  }

  addSwitch(
    'script',
    { outcomes: z.array(z.enum(outcomes)) },
    (to) => (provider.script = to.outcomes),
  );
  addSwitch('outage', { down: z.boolean() }, (to) => (provider.isDown = to.down));
  addSwitch('balance', { amount: amountOrZero.nullable() }, (to) => (provider.balance = to.amount));
  addSwitch('delay', { ms: z.int32().min(0), billerName: z.string().optional() }, (to) =>
    provider.delay(to.ms, to.billerName),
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
