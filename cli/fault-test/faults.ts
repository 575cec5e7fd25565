import { setTimeout as sleep } from 'node:timers/promises';
import { clientFor } from '../../backend/test/support/world';

/** Gives the milliseconds that the slowest refusal took. */
async function demandRefusals({ session }, nodes) {
  const began = Date.now();
  const calls = nodes.flatMap(({ origin }) =>
    ['/ready', '/api/v1/me'].map((path) => clientFor(origin, session.accessToken).get(path)),
  );
  for (const { status, body } of await Promise.all(calls)) {
    if (body.code !== 'unavailable') throw new Error(`With no database, a node answered ${status}`);
  }
  return Date.now() - began;
}

/** Each does its harm and takes it away again. Those that hide the database time its refusals. */
export const faults = {
  async 'kill a node'({ nodes }, chance) {
    const node = chance.pick(nodes);
    await node.process.stop('SIGKILL');
    await node.start();
  },

  async 'restart PostgreSQL'(deployment, chance) {
    await deployment.cluster.stop(chance.pick(['fast', 'immediate']));
    const refusalMs = await demandRefusals(deployment, deployment.nodes);
    await deployment.cluster.start();
    return refusalMs;
  },

  async 'cut a node off from PostgreSQL'(deployment, chance) {
    const node = chance.pick(deployment.nodes);
    node.link.swallow();
    const refusalMs = await demandRefusals(deployment, [node]);
    await node.link.mend();
    return refusalMs;
  },

  async 'cut the LISTEN connections'({ query }) {
    const cut = await query(`select pg_terminate_backend(pid) from pg_stat_activity
      where application_name = 'delivery-ops listener'`);
    if (cut.length < 2) throw new Error('A node was not listening');
  },

  // It goes on paying, and its replies are lost for longer than a node waits for one.
  async 'hang the provider'({ providerLink }) {
    providerLink.swallow(['replies']);
    await sleep(5500);
    await providerLink.mend();
  },
};
