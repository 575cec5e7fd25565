import { booksInMemory } from '@delivery-ops/sandbox/payments/books';
import { startStandIn } from '@delivery-ops/sandbox/stand-in/stand-in';
import { expect, onTestFinished, test, vi } from 'vitest';
import { paymentSteps } from './support/payments';
import { clientFor, ok, useWorld } from './support/world';

const books = booksInMemory();
const world = useWorld({ books });
const { act, billAfter, read, script } = paymentSteps(world);
const query = async (text) => (await world.database.db.execute(text)).rows;
const start = (action, ids, { caller = world.finance, headers, ...rest } = {}) =>
  caller.post(
    '/bill-payments/bulk',
    { action, items: ids.map((id) => ({ id })), ...rest },
    headers,
  );

async function finished({ id }) {
  await world.context.background.settled();
  return ok(world.admin.get(`/bill-payments/bulk/${id}`));
}

/** Copies one bill that really failed, since handing in a thousand takes long. */
async function failedBills(name, count, fields) {
  const { id, attemptLog } = await billAfter(['fail'], fields);
  const [{ ref }] = attemptLog;
  async function copy(table, where, ...keys) {
    const columns = await query(`
      select column_name from information_schema.columns
      where table_name = '${table}' and is_generated = 'NEVER' and column_name <> 'seq'`);
    const names = columns.map((column) => column.column_name);
    const values = names.map((column) => (keys.includes(column) ? `'${name}-' || n` : column));
    await query(`
      insert into ${table} (${names}) select ${values}
      from ${table}, generate_series(1, ${count}) n where ${where}`);
  }
  await copy('bill_payments', `id = '${id}'`, 'id');
  await copy('payment_attempts', `ref = '${ref}'`, 'ref', 'entity_id');
  await copy('payment_observations', `ref = '${ref}'`, 'ref');
  const ids = Array.from({ length: count }, (_, n) => `${name}-${n + 1}`);
  const record = await books.find(ref);
  await books.add(ids.map((ref) => ({ ...record, ref })));
  return ids;
}

const refundsOf = (name) =>
  query(`
    select staff_id, count(*)::int, count(distinct entity_id)::int as bills from audit_entries
    where action = 'billPayment.refund' and entity_id like '${name}-%' group by staff_id`);

/** Does something to a node at the moment when its run asks the provider about one bill. */
function onReaching(ref, interfere, { payments } = world.context) {
  const { find } = payments;
  const spy = vi.spyOn(payments, 'find').mockImplementation(async (asked, lookup) => {
    if (asked === ref) {
      spy.mockRestore();
      await interfere();
    }
    return find(asked, lookup);
  });
}

/** Starts refunds, and waits for all but the `slow` ones, whose answers come only after `release`. */
async function refundWithHeld(ids, slow) {
  const { payments } = world.context;
  const { find } = payments;
  const asked = [];
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const spy = vi.spyOn(payments, 'find').mockImplementation(async (ref, lookup) => {
    if (slow.includes(ref)) {
      asked.push(ref);
      await released;
    }
    return find(ref, lookup);
  });
  onTestFinished(() => {
    release();
    spy.mockRestore();
  });

  const run = await ok(start('refund', ids, { wait: false }));
  const results = async () => (await ok(world.admin.get(`/bill-payments/bulk/${run.id}`))).results;
  await expect.poll(results).toHaveLength(ids.length - slow.length);
  await expect.poll(() => asked).toHaveLength(16);
  return { run, asked, release };
}

test('a run names each refusal, and its repeat gets the same answer', async () => {
  const [failed, delivered] = [await billAfter(['fail']), await billAfter(['deliver'])];
  const ids = [failed.id, delivered.id, 'none', failed.id];
  const headers = { 'idempotency-key': 'bulk' };
  await script('fail');

  const run = await ok(start('retry', ids, { headers }));

  expect(run).toMatchObject({
    done: true,
    results: [
      { id: failed.id, ok: true },
      { ok: false, message: 'The provider has delivered this bill' },
      { ok: false, message: 'No such bill payment' },
      { ok: false, message: 'This bill is listed more than once' },
    ],
  });
  expect(await finished(run)).toEqual(run);
  expect(await ok(start('retry', ids, { headers }))).toEqual(run);
  expect((await start('refund', ids, { headers })).body.code).toBe('key_reused');
  expect(await read(failed.id)).toMatchObject({ status: 'failed', attempts: 2 });
});

test('the tally follows what became of each retry, and only its starter has it listed', async () => {
  const ids = await failedBills('tallied', 4);
  await script('fail', 'hold');
  const { id } = await finished(
    await ok(start('retry', [...ids, 'none'], { caller: world.admin })),
  );

  expect(await ok(world.finance.get(`/bulk-runs/${id}`))).toMatchObject({
    ...{ done: true, total: 5, succeeded: 4 },
    ...{ delivered: 2, failedAgain: 1, pending: 1, refused: 1 },
    items: [
      { id: 'none', refusal: 'No such bill payment' },
      { customerName: 'Ada Example', amount: '120.00', refusal: null },
    ],
  });
  expect((await ok(world.admin.get('/bulk-runs'))).items).toMatchObject([{ id, action: 'retry' }]);
  await world.advance(3601);
  expect((await ok(world.admin.get('/bulk-runs'))).items).toEqual([]);
});

test(
  '1,000 refunds take one call, and the server finishes them',
  { timeout: 240_000 },
  async () => {
    const started = await ok(start('refund', await failedBills('many', 1000), { wait: false }));
    expect(started.done).toBe(false);

    const { done, results } = await finished(started);

    expect([done, results.filter((result) => result.ok).length]).toEqual([true, 1000]);
    expect(await refundsOf('many')).toEqual([
      { staff_id: 'financeLead', count: 1000, bills: 1000 },
    ]);
  },
);

test.each([
  ['breaks off', () => Promise.reject(new Error('The node is gone'))],
  ['is shut down', (node) => node.context.payments.close()],
])('when a node %s in a run, another finishes it, and refunds nothing twice', async (fate, end) => {
  const name = fate.replaceAll(' ', '');
  const ids = await failedBills(name, 20);
  const { database, clock } = world.context;
  const node = await startStandIn({
    database,
    books,
    startAt: clock.now(),
    settings: { logLevel: 'silent' },
  });
  onReaching(ids[12], () => end(node), node.context);
  const caller = clientFor(`${node.url}/api/v1`, world.finance.token);
  const run = await ok(start('refund', ids, { caller, wait: false }));
  await node.context.background.settled();
  await node.close();
  expect((await finished(run)).done).toBe(false);

  await world.advance(31);

  expect(await finished(run)).toMatchObject({
    done: true,
    results: ids.map((id) => ({ id, ok: true })),
  });
  expect(await refundsOf(name)).toEqual([{ staff_id: 'financeLead', count: 20, bills: 20 }]);
});

test("a slow biller holds up neither a run's other bills nor a person, and the run keeps its lease", async () => {
  const slow = await failedBills('slow', 24, { billerName: 'Slow Power' });
  const ids = [...slow, ...(await failedBills('quick', 6))];
  const byHand = await billAfter(['fail']);

  const { run, release } = await refundWithHeld(ids, slow);

  await ok(act('refund', byHand));
  const lease = () => query(`select leased_until from bulk_runs where id = '${run.id}'`);
  await expect.poll(lease).not.toEqual(await lease());
  release();
  expect((await finished(run)).results).toEqual(ids.map((id) => ({ id, ok: true })));
});

test("answers that arrive together do not take all of the database's ten connections", async () => {
  const ids = await failedBills('together', 16);
  const { run, release } = await refundWithHeld(ids, ids);
  const { transaction } = world.database;
  let [open, most] = [0, 0];
  const spy = vi.spyOn(world.database, 'transaction').mockImplementation((work) => {
    most = Math.max(most, ++open);
    return transaction(work).finally(() => open--);
  });
  onTestFinished(() => spy.mockRestore());

  release();
  await finished(run);

  expect(await refundsOf('together')).toMatchObject([{ count: 16 }]);
  expect(most).toBeGreaterThan(0);
  expect(most).toBeLessThan(10);
});

test('a stopped run leaves the bills that it has not reached, and the stop is audited once', async () => {
  const ids = await failedBills('stopped', 24);
  const { run, asked, release } = await refundWithHeld(ids, ids.slice(2));
  const stop = () => ok(world.admin.post(`/bulk-runs/${run.id}/stop`));

  await stop();
  release();
  const { done, results } = await finished(run);
  await stop();

  const stopped = { ok: false, message: expect.stringMatching(/stopped the run$/) };
  expect([done, asked.length]).toEqual([true, 16]);
  expect(results).toMatchObject([{ ok: true }, { ok: true }, ...Array(22).fill(stopped)]);
  expect(await refundsOf('stopped')).toMatchObject([{ count: 2 }]);
  expect((await ok(world.finance.get(`/audit?entityId=${run.id}`))).items).toMatchObject([
    {
      action: 'bulkRun.stop',
      staffId: 'superAdmin',
      detail: 'Stopped a bulk refund with 22 bills to go',
    },
  ]);
});

test('a run ends when the person who asked loses the role', async () => {
  const ids = await failedBills('demoted', 20);
  const setRole = (role) => ok(world.admin.patch('/staff/financeLead', { role }));
  onTestFinished(() => setRole('financeLead'));
  const { run, release } = await refundWithHeld(ids, ids);

  await setRole('analyst');
  release();
  const { done, results } = await finished(run);

  expect([done, results[0].ok]).toEqual([true, true]);
  expect(results[19].message).toBe('The person who started the run may no longer act on bills');
  expect((await ok(world.admin.get(`/bill-payments/${ids[19]}`))).status).toBe('failed');
});
