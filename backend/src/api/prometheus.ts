import { SECOND } from '@delivery-ops/domain';
import fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Context } from '../kernel/context';
import { vitals } from '../services/monitoring/vitals';

const PREFIX = 'delivery_ops_';

/** A server of its own for `GET /metrics`, not yet listening, so that the proxy never exposes it. */
export function metricsServerFor(app: FastifyInstance, context: Context): FastifyInstance {
  const ofThisNode = new Registry();
  collectDefaultMetrics({ register: ofThisNode });
  timeRequests(app, ofThisNode);

  const server = fastify().get('/metrics', async (_request, reply) => {
    const all = Registry.merge([ofThisNode, await readVitals(context)]);
    reply.type(all.contentType);
    return all.metrics();
  });
  app.addHook('onClose', () => server.close());
  return server;
}

function timeRequests(app: FastifyInstance, registry: Registry): void {
  const durations = new Histogram({
    name: `${PREFIX}request_duration_seconds`,
    help: 'Requests answered, and how long they took',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  app.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    const labels = { method, route: routeOptions.url ?? 'unknown', status: statusCode };
    durations.observe(labels, elapsedTime / SECOND);
    done();
  });
}

/** A figure that cannot be read is left out, since a stale one would pass for good news. */
async function readVitals(context: Context): Promise<Registry> {
  const registry = new Registry();
  const report = (name: string, help: string, value: number): void =>
    new Gauge({ name: PREFIX + name, help, registers: [registry] }).set(value);

  let isUp = true;
  try {
    for (const vital of vitals) report(vital.name, vital.help, await vital.read(context));
  } catch (err) {
    context.log.error({ err }, 'Reading metrics failed');
    isUp = false;
  }
  report('database_up', 'Whether this node can read the database', Number(isUp));
  return registry;
}
