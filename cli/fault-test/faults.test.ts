import { setTimeout as sleep } from 'node:timers/promises';
import { chanceFrom } from '@delivery-ops/sandbox/demo/chance';
import { expect, onTestFinished, test } from 'vitest';
import { newMemory } from '../../backend/test/simulation/invariants';
import { changesSince, feedIds, inspect } from './checks';
import { callersOf, eventually, feedReader, phoneOn } from './clients';
import { startDeployment } from './deployment';
import { faults } from './faults';
import { keepDoing, prepareTraffic } from './traffic';

const kinds = Object.keys(faults);
const count = Number(process.env.FAULTS ?? kinds.length);
const seed = process.env.FAULTS_SEED ?? '1';

/** Every kind once in a random order, and then again. */
function* schedule(chance) {
  for (let place = 0, left = []; place < count; place++) {
    if (left.length === 0) left = [...kinds];
    yield left.splice(chance.whole(0, left.length - 1), 1)[0];
  }
}

/** Harm that the checks must find, by the rule that it breaks. */
const sabotage = {
  'acknowledged notes are there once': 'delete from order_notes',
  'the balance is the sum of its entries': 'update riders set balance = balance + 1',
  "a rider's count is their active orders": 'update riders set active_order_count = 1',
  'no alert is doubled': "update changes set entity_id = 'one' where type = 'alert.raised'",
  'the feed gives each change once':
    "update changes set id = default where type = 'wallet.credited'",
  'webhooks bring each change in order':
    "update changes set position = 1 where type = 'order.changed'",
};

test(`${count} faults lose nothing`, { timeout: 240_000 + count * 30_000 }, async () => {
  const mood = chanceFrom(`${seed} provider`);
  const deployment = await startDeployment(() => mood.weighted({ deliver: 1, fail: 1 }));
  const { nodes, session, query, receiver } = deployment;
  const callers = callersOf(deployment);
  const reader = feedReader(callers);
  const phones = nodes.map((node) => phoneOn(node, session));
  onTestFinished(() => phones.forEach((phone) => phone.hangUp()));
  const traffic = await prepareTraffic(deployment, callers);
  const stories = traffic.stories.map((story, place) =>
    story.bind(null, chanceFrom(`${seed} ${place}`)),
  );
  const running = keepDoing([...stories, reader.catchUp]);
  onTestFinished(running.stop);
  const run = { ...deployment, traffic, running, reader, beforeRestore: newMemory() };

  async function recover(since) {
    for (const { origin } of nodes) {
      await eventually('a node is ready', async () => (await fetch(`${origin}/ready`)).ok);
    }
    await sleep(1000);
    const changes = await changesSince(deployment, since);
    await eventually('the phones are current', () =>
      phones.every(({ knowsOf }) => changes.every(knowsOf)),
    );
    const { refreshToken } = session;
    Object.assign(session, await callers.staff('POST', '/auth/refresh', { refreshToken }));
  }

  const chance = chanceFrom(seed);
  const slowest = {};
  await recover(Date.now());
  for (const kind of schedule(chance)) {
    await sleep(chance.between(0, 500));
    const began = Date.now();
    const refusalMs = await faults[kind](run, chance);
    if (refusalMs) slowest[kind] = Math.max(slowest[kind] ?? 0, refusalMs);
    await recover(began - 1000);
    console.info(`${kind}: all current ${Date.now() - began} ms after it began`);
    expect(running.failures).toEqual([]);
  }
  await running.stop();

  const isNone = (from) => async () => (await query(`select from ${from} limit 1`)).length === 0;
  await eventually(
    'the nodes settle every payment',
    isNone("payment_attempts where state = 'open'"),
  );
  await eventually(
    'every stuck order has its alert',
    isNone(`orders where waiting_since < now() - interval '50 minutes'
      and id not in (select cause_id from alerts)`),
  );
  await eventually('the feed is read and relayed to its end', async () => {
    await reader.catchUp();
    const last = (await feedIds(run)).at(-1);
    return reader.ids.at(-1) === last && receiver.taken.at(-1)?.id === last;
  });
  // Their workers would go on raising alerts under the inspection.
  await Promise.all(nodes.map((node) => node.process.stop('SIGKILL')));

  const { violations, counts } = await inspect(run);
  const writes = Object.entries(traffic.acknowledged).map(([kind, ids]) => [kind, ids.length]);
  console.info(`Seed ${seed}:`, {
    requests: callers.tally,
    acknowledged: Object.fromEntries(writes),
    counts,
    slowest503Ms: slowest,
  });
  expect([...running.failures, ...violations]).toEqual([]);
  expect(Math.min(counts.retries, counts.refunds, ...writes.map(([, n]) => n))).toBeGreaterThan(0);

  for (const harm of Object.values(sabotage)) await query(harm);
  const caught = (await inspect(run)).violations.join();
  for (const rule of Object.keys(sabotage)) expect(caught).toContain(rule);
});
