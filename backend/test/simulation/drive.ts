import { chanceFrom } from '@delivery-ops/sandbox/demo/chance';
import { startStandIn } from '@delivery-ops/sandbox/stand-in/stand-in';
import { receiveBill } from '../../src/services/bill-payments/intake';
import { reconcileOnDemand } from '../../src/services/payments/reconciliation';
import { approveWithdrawal } from '../../src/services/withdrawals/decisions';
import { openTestDatabase } from '../support/database';
import { newBill } from '../support/payments';
import { findUnfoundedFailures, findViolations } from './invariants';
import { enrol, finance, liveAsBill, liveAsOwner } from './lives';

const ROUNDS_A_RESTART = 25;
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

/**
 * Takes bills and payouts through the real services and the sandbox provider: in each round, so many
 * `bills` and `owners` at once. The seed fixes the choices; how they interleave is left to the
 * machine. `tamper` gets each server as it starts.
 */
export async function simulate({ rounds, bills = 20, owners = 4, seed, tamper }) {
  const database = await openTestDatabase();
  const { pick } = chanceFrom(seed);
  const run = {
    everFailed: new Set(),
    lateCallbacks: [],
    earnings: new Map(),
    violations: [],
    restarts: 0,
  };
  const start = async (startAt) => {
    run.node = await startStandIn({ database, startAt });
    tamper?.(run.node);
  };
  await start('2030-03-15T22:00:00.000Z');

  try {
    for (let round = 0; round < rounds; round += 1) {
      const { context, provider } = run.node;
      const lives = (live, kind, length) =>
        Array.from({ length }, (_, place) => `${kind}-${round * length + place}`).map((id) =>
          live(run, id, chanceFrom(`${seed}/${id}`)),
        );
      const roundBegan = context.clock.now();
      provider.script = Array.from({ length: 3 * (bills + owners) }, () => pick(OUTCOMES));
      await Promise.all([
        ...lives(liveAsBill, 'bill', bills),
        ...lives(liveAsOwner, 'owner', owners),
      ]);
      await context.background.settled();
      run.violations.push(...(await findUnfoundedFailures(run, roundBegan)));

      if (round % ROUNDS_A_RESTART === 0) {
        await dieBeforeSending(run, `cut-short-${round}`);
        await start(context.clock.now());
        run.restarts += 1;
      }
      run.node.provider.isDown = pick([true, false, false, false]);
      await passTime(run, pick([11, 60, 1000]));
      run.node.provider.isDown = false;
      for (const ref of run.lateCallbacks.splice(0).reverse()) await run.node.provider.notify(ref);
    }
    await passTime(run, 301);
    await reconcileOnDemand(run.node.context, finance);
    await run.node.context.background.settled();
    const { violations, counts } = await findViolations(run);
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

async function dieBeforeSending(run, id) {
  const dying = { ...run.node.context, background: { run() {} } };
  await receiveBill(dying, newBill({ id }));
  const { requests } = await enrol(run, dying, { ownerType: 'store', ownerId: `${id}-owner` }, [
    '120.00',
  ]);
  await approveWithdrawal(dying, finance, requests[0].id);
  await run.node.close();
}
