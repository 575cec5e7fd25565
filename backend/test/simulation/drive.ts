import { chanceFrom } from '@delivery-ops/sandbox/demo/chance';
import { startStandIn } from '@delivery-ops/sandbox/stand-in/stand-in';
import { Refusal } from '../../src/core/errors';
import { actOnBill, checkBill } from '../../src/services/bill-payments/actions';
import { receiveBill } from '../../src/services/bill-payments/intake';
import { readBill } from '../../src/services/bill-payments/reading';
import { closeCase } from '../../src/services/payments/cases';
import { reconcileOnDemand } from '../../src/services/payments/reconciliation';
import { openTestDatabase } from '../support/database';
import { newBill } from '../support/payments';
import { findViolations, findUnfoundedFailures } from './invariants';

const BILLS_A_ROUND = 20;
const actor = { staff: { id: 'financeLead', role: 'financeLead' } };
const OUTCOMES = [
  'deliver',
  'deliver',
  'fail',
  'fail',
  'fail',
  'hold',
  'deliverSilently',
  'loseRequest',
];
const LATER_STATES = {
  open: ['failed', 'delivered'],
  failed: ['delivered'],
  delivered: ['reversed'],
};

/**
 * Takes bills through the real services and the sandbox provider, twenty at a time. The seed fixes
 * the choices; how they interleave is left to the machine. `tamper` gets each server as it starts.
 */
export async function simulate({ bills, seed, tamper }) {
  const database = await openTestDatabase();
  const { pick } = chanceFrom(seed);
  const run = { everFailed: new Set(), lateCallbacks: [], violations: [], restarts: 0 };
  const start = async (startAt) => {
    run.node = await startStandIn({ database, startAt });
    tamper?.(run.node);
  };
  await start('2030-03-15T22:00:00.000Z');

  try {
    for (let first = 0; first < bills; first += BILLS_A_ROUND) {
      const ids = Array.from({ length: BILLS_A_ROUND }, (_, place) => `bill-${first + place}`);
      const { context, provider } = run.node;
      provider.script = ids.flatMap(() => [pick(OUTCOMES), pick(OUTCOMES), pick(OUTCOMES)]);
      await Promise.all(ids.map((id) => live(run, id, chanceFrom(`${seed}/${id}`))));
      await context.background.settled();
      run.violations.push(...(await findUnfoundedFailures(run, ids)));

      if (first % (BILLS_A_ROUND * 25) === 0) {
        await dieBeforeSending(run, `cut-short-${first}`);
        await start(context.clock.now());
        run.restarts += 1;
      }
      run.node.provider.isDown = pick([true, false, false, false]);
      await passTime(run, pick([11, 60, 1000]));
      run.node.provider.isDown = false;
      for (const ref of run.lateCallbacks.splice(0).reverse()) await run.node.provider.notify(ref);
    }
    await passTime(run, 301);
    await reconcileOnDemand(run.node.context, actor);
    await run.node.context.background.settled();
    const { violations, counts } = await findViolations(run.node);
    return {
      violations: [...run.violations, ...violations],
      counts: { ...counts, restarts: run.restarts },
    };
  } finally {
    await run.node.close();
    await database.close();
  }
}

async function passTime({ node }, seconds) {
  node.context.clock.advance(seconds * 1000);
  await node.scheduler.catchUp();
}

async function dieBeforeSending({ node }, id) {
  await receiveBill({ ...node.context, background: { run() {} } }, newBill({ id }));
  await node.close();
}

/** One bill: handed in, then up to four moments at which one or two things happen at once. */
async function live(run, id, { pick, happens }) {
  const { context, provider } = run.node;
  const bill = newBill({ id, amount: pick(['0.10', '120.00', '999999999999.99']) });
  const staff = (action) => (seen) =>
    actOnBill(context, actor, action, { id, version: happens(0.5) ? seen.version : undefined });

  async function providerMoves({ attemptLog }) {
    const record = await provider.find(pick(attemptLog).ref);
    if (!LATER_STATES[record?.state]) return;
    const state = pick(LATER_STATES[record.state]);
    if (record.state === 'failed' || state === 'failed') run.everFailed.add(record.ref);
    await provider.rewrite(record.ref, state);
    const callback = pick(['lost', 'late', 'once', 'twice']);
    if (callback === 'late') run.lateCallbacks.push(record.ref);
    const times = { once: 1, twice: 2 }[callback] ?? 0;
    await Promise.all(Array.from({ length: times }, () => provider.notify(record.ref)));
  }
  const closeFirstCase = ({ cases: [first] }) =>
    first && closeCase(context, actor, first.id, { outcome: 'recovered', note: 'Simulated' });
  const staffEvents = [staff('retry'), staff('retry'), staff('refund'), closeFirstCase];
  const anyEvent = [
    ...staffEvents,
    providerMoves,
    providerMoves,
    providerMoves,
    () => checkBill(context, actor, { id }),
    () => receiveBill(context, bill),
  ];

  await receiveBill(context, bill);
  for (let moments = pick([1, 2, 3, 4]); moments > 0; moments -= 1) {
    // Mostly after the sends under way, and sometimes racing them.
    if (happens(0.8)) await context.background.settled();
    const seen = await readBill(context.database.db, id);
    const events = pick([[pick(anyEvent)], [pick(anyEvent), pick(staffEvents)]]);
    for (const { reason } of await Promise.allSettled(events.map((event) => event(seen)))) {
      if (reason && !(reason instanceof Refusal))
        run.violations.push(`${id}: threw ${reason.message}`);
    }
  }
}
