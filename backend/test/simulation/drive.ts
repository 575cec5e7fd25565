import { chanceFrom } from '@delivery-ops/sandbox/demo/chance';
import { booksInMemory } from '@delivery-ops/sandbox/payments/books';
import { startStandIn } from '@delivery-ops/sandbox/stand-in/stand-in';
import { openTestDatabase } from '../support/database';
import { clientFor, ok } from '../support/world';
import { backUp } from './backups';
import { findUnfoundedFailures, findViolations, newMemory, remember } from './invariants';
import { billLife, ownerLife } from './lives';
import { misbehave, newRewrites } from './provider';
import { FiledReports } from './reports';

/** In each cycle a node dies, the database is backed up, and some rounds later it is restored. */
const ROUNDS_A_CYCLE = 10;

/**
 * Takes bills and payouts through the real services and the sandbox provider: in each round, so many
 * `bills` and `owners` at once. The seed fixes the choices; how they interleave is left to the
 * machine. `tamper` gets each server as it starts.
 */
export async function simulate({ rounds, bills = 20, owners = 4, seed, tamper }) {
  const database = await openTestDatabase();
  const books = booksInMemory();
  const chance = chanceFrom(seed);
  const run = {
    rewrites: newRewrites(),
    beforeRestore: newMemory(),
    lateCallbacks: [],
    earnings: new Map(),
    violations: [],
  };
  const start = async (startAt = run.node.context.clock.now()) => {
    run.node = await startStandIn({ database, books, startAt });
    tamper?.(run.node);
  };
  // Ten minutes before the business's midnight.
  await start('2030-03-15T22:50:00.000Z');
  const reports = new FiledReports(run);
  const begin = (life, id) => life(run, id, chanceFrom(`${seed}/${id}`));

  async function play(arriving, older = []) {
    const { context, provider } = run.node;
    const began = context.clock.now();
    misbehave(provider, chance);
    await Promise.all([
      ...arriving.map(({ handIn, goOn }) => handIn().then(goOn)),
      ...older.map(({ goOn }) => goOn()),
    ]);
    await context.background.settled();
    run.violations.push(...(await findUnfoundedFailures(run, began)));
  }

  let backup;
  let restores = 0;
  async function restore() {
    await run.node.close();
    await remember(run.beforeRestore, database, backup.rounds.flat());
    await backup.putBack();
    reports.discardSince(backup.at);
    await start();
    for (const lives of backup.rounds) await play(lives);
    backup = undefined;
    restores += 1;
  }

  try {
    for (let round = 0; round < rounds; round += 1) {
      const many = (life, kind, length) =>
        Array.from({ length }, (_, place) => begin(life, `${kind}-${round * length + place}`));
      const lives = [...many(billLife, 'bill', bills), ...many(ownerLife, 'owner', owners)];
      await play(lives, backup?.rounds.length === 1 ? backup.rounds[0] : []);
      backup?.rounds.push(lives);

      run.node.provider.isDown = chance.happens(0.25);
      await passTime(run, round === 0 ? 1000 : chance.pick([11, 60, 1000]));
      run.node.provider.isDown = false;
      for (const ref of run.lateCallbacks.splice(0).reverse()) await run.node.provider.notify(ref);
      await reports.fileEndedDays();

      const isLast = round === rounds - 1;
      if (backup && (isLast || backup.rounds.length > 3 || chance.happens(0.5))) await restore();
      if (round % ROUNDS_A_CYCLE === 0 && !isLast) {
        const cutShort = [begin(billLife, `unsent-${round}`), begin(ownerLife, `unpaid-${round}`)];
        await dieBeforeSending(run, ...cutShort);
        const at = run.node.context.clock.now();
        backup = { at, putBack: await backUp(database), rounds: [[...lives, ...cutShort]] };
        await start();
      }
      if (round % ROUNDS_A_CYCLE === ROUNDS_A_CYCLE - 1) await deliverAllHeld(run.node.provider);
    }

    await calmDown(run);
    run.violations.push(...(await reports.findViolations()));
    const { violations, counts } = await findViolations(run);
    return { violations: [...run.violations, ...violations], counts: { ...counts, restores } };
  } finally {
    await run.node.close();
    await database.close();
  }
}

async function passTime({ node }, seconds) {
  node.context.clock.advance(seconds * 1000);
  await node.scheduler.catchUp();
}

async function dieBeforeSending(run, bill, owner) {
  const { node } = run;
  run.node = { ...node, context: { ...node.context, background: { run() {} } } };
  await bill.handIn();
  await owner.handIn();
  await owner.approveFirst();
  await node.close();
}

/** Or a long run would spend its time on checking them. */
async function deliverAllHeld(provider) {
  for (const { ref, state } of await provider.list()) {
    if (state === 'open') await provider.rewrite(ref, 'delivered');
  }
}

async function signInAsFinance({ node: { url } }) {
  const email = 'finance@example.test';
  const { accessToken } = await ok(clientFor(url).post('/stand-in/sign-in', { email }));
  return clientFor(`${url}/api/v1`, accessToken);
}

/** The provider turns honest, and is asked about everything. */
async function calmDown(run) {
  Object.assign(run.node.provider, { script: [], mangle: (record) => record });
  await passTime(run, 301);
  await ok((await signInAsFinance(run)).post('/reconciliations'));
  await passTime(run, 0);
}
