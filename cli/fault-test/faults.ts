import { setTimeout as sleep } from 'node:timers/promises';
import { clientFor, ok } from '../../backend/test/support/world';
import { eventually } from './clients';
import { restores } from './restores';
import { RIDERS } from './traffic';

async function demandUnavailable(calls) {
  for (const { status, body } of await Promise.all(calls)) {
    if (body.code !== 'unavailable') throw new Error(`A node answered ${status}, not 503`);
  }
}

/** Gives the milliseconds that the slowest refusal took. */
async function demandRefusals({ session }, nodes) {
  const began = Date.now();
  const calls = nodes.flatMap(({ origin }) =>
    ['/ready', '/api/v1/me'].map((path) => clientFor(origin, session.accessToken).get(path)),
  );
  await demandUnavailable(calls);
  return Date.now() - began;
}

/** Each does its harm and takes it away again. Those that bring refusals time them. */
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

  // As someone does who leaves a transaction open in psql, while more want the row than a pool holds.
  'hold a lock': ({ context, nodes, platformKey, reader }, chance) =>
    context.database.transaction(async (db) => {
      const ownerId = chance.pick(RIDERS);
      await db.execute('set local idle_in_transaction_session_timeout = 0');
      await db.execute(`select from riders where id = '${ownerId}' for update`);
      const began = Date.now();
      const platform = clientFor(`${chance.pick(nodes).origin}/api/v1/platform`, platformKey);
      const crowd = Array.from({ length: 30 }, (_, place) =>
        platform.post('/earnings', {
          id: `held-${place}`,
          ownerType: 'rider',
          ownerId,
          amount: '1.00',
        }),
      );

      const other = { name: 'Another rider', phone: '+2348000000003', vehicle: 'bike' };
      const { id } = await ok(platform.put(`/riders/rider-${began}`, other));
      const { rows } = await db.execute(`select id from changes where entity_id = '${id}'`);
      await eventually('the feed goes on', () => reader.ids.includes(rows[0].id));
      await demandUnavailable(crowd);
      return Date.now() - began;
    }),

  async 'kill the webhook receiver'({ nodes, receiverLink }) {
    const failures = () =>
      nodes.flatMap(({ process }) => process.output().split('A webhook was not delivered')).length;
    const before = failures();
    receiverLink.refuse();
    await eventually('a webhook has failed twice', () => failures() >= before + 2);
    await receiverLink.mend();
  },

  ...restores,
};
