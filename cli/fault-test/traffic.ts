import { setTimeout as sleep } from 'node:timers/promises';
import { orderBody } from '../../backend/test/support/dispatch';
import { newBill } from '../../backend/test/support/payments';
import { eventually } from './clients';

export const RIDERS = ['rider-a', 'rider-b', 'rider-c'];
const PAUSE_MS = 100;

/** Stories of orders, bills and withdrawals, and a record of every write that was acknowledged. */
export async function prepareTraffic({ provider, query }, { platform, staff }) {
  const acknowledged = { created: [], staffActions: [], steps: [], notes: [] };
  const earnings = new Map();
  const sentSinceRestore = [];
  let made = 0;

  async function send(kind, body) {
    if (!(await platform('POST', `/platform/${kind}`, body)))
      throw new Error(`${body.id} was refused`);
  }

  async function create(kind, body) {
    await send(kind, body);
    sentSinceRestore.push({ kind, body });
    acknowledged.created.push(body.id);
    return body.id;
  }

  /** What the guide asks for after a restore. Gives the ids that were sent again. */
  async function sendAgain(credits) {
    const records = sentSinceRestore.splice(0);
    for (const { kind, body } of records) {
      await send(kind, credits.has(body.id) ? { ...body, refunded: true } : body);
    }
    await eventually(
      'payments are reconciled',
      async () => (await staff('POST', '/reconciliations', {})).done,
    );
    await clearTheWay();
    return records.map(({ body }) => body.id);
  }

  /** Left alone, what a restore leaves open would block all later payouts and assignments. */
  async function clearTheWay() {
    const cases = await query(
      "select id, entity_id from payment_cases where entity_type = 'withdrawal' and closed_at is null",
    );
    for (const { id, entity_id } of cases) {
      const closing = { outcome: 'recovered', note: 'Approved before the restore' };
      if (await staff('POST', `/payment-cases/${id}/close`, closing))
        acknowledged.staffActions.push(entity_id);
    }
    for (const [from, to] of Object.entries({ assigned: 'pickedUp', pickedUp: 'completed' })) {
      for (const { id } of await query(`select id from orders where status = '${from}'`)) {
        if (await platform('POST', `/platform/orders/${id}/transition`, { to }))
          acknowledged.steps.push(id);
      }
    }
  }

  async function act(kind, id, action, body = {}) {
    const reply = await staff('POST', `/${kind}/${id}/${action}`, body);
    if (reply) acknowledged.staffActions.push(id);
    return reply;
  }

  async function providerSays(ref, state) {
    await provider.rewrite(ref, state);
    await eventually(
      'a callback is taken',
      async () => (await provider.notify(ref).catch(() => 0)) === 200,
    );
  }

  async function order(chance) {
    const id = await create('orders', orderBody());
    const step = async (call) => (await call) && acknowledged.steps.push(id);
    const report = (to) => step(platform('POST', `/platform/orders/${id}/transition`, { to }));
    await step(act('orders', id, 'transition', { to: 'accepted' }));
    if (await act('orders', id, 'notes', { text: 'Gate code 1234' })) acknowledged.notes.push(id);

    const riderId = chance.pick(RIDERS);
    const positions = [{ riderId, online: true, lat: 6.46, lng: 3.41 }];
    await platform('POST', '/platform/rider-positions', { positions });
    if (chance.happens(0.2)) {
      // Aged, so that both nodes' workers find it stuck.
      const age = `update orders set waiting_since = now() - interval '1 hour' where id = '${id}'`;
      return eventually('an order is aged', () => query(age).catch(() => false));
    }
    const rivals = [riderId, chance.pick(RIDERS)];
    const won = await Promise.all(
      rivals.map((one) => step(act('orders', id, 'assign', { riderId: one }))),
    );
    if (!won.some(Boolean)) return;
    await report('pickedUp');
    await report('completed');
  }

  async function bill(chance) {
    const id = await create('bill-payments', newBill({ amount: `${chance.whole(1, 900)}.50` }));
    for (let look = 0; look < 4; look++) {
      await sleep(PAUSE_MS);
      const { status, attemptLog } = await staff('GET', `/bill-payments/${id}`);
      if (status === 'success' || status === 'refunded') return;
      if (status === 'pending') continue;
      const rivals = chance.pick([
        ['retry'],
        ['refund'],
        ['retry', 'refund'],
        ['refund', 'refund'],
      ]);
      await Promise.all(rivals.map((action) => act('bill-payments', id, action)));
      if (chance.happens(0.1)) return providerSays(attemptLog[0].ref, 'delivered');
    }
  }

  async function withdrawal(chance) {
    const owner = { ownerType: 'rider', ownerId: chance.pick(RIDERS) };
    const earning = { id: `earning-${++made}`, ...owner, amount: `${chance.whole(10, 50)}.00` };
    const amount = `${chance.whole(20, 100)}.00`;
    const request = { id: `withdrawal-${made}`, ...owner, amount, currency: 'NGN' };
    earnings.set(await create('earnings', earning), earning);
    const id = await create('withdrawals', request);
    await Promise.all([
      act('withdrawals', id, 'approve'),
      chance.happens(0.3)
        ? act('withdrawals', id, 'reject', { reason: 'Not now' })
        : act('withdrawals', id, 'approve'),
    ]);
  }

  for (const id of RIDERS) {
    const bank = { bankCode: '058', accountNumber: '0123456789' };
    await platform('PUT', `/platform/riders/${id}`, {
      name: id,
      phone: '+2348000000002',
      vehicle: 'bike',
      bank,
    });
  }
  const stories = [order, order, bill, bill, withdrawal, withdrawal];
  return { acknowledged, earnings, stories, sendAgain };
}

/** Repeats each job side by side. `stop` lets them finish, and `failures` collects their errors. */
export function keepDoing(jobs) {
  const failures = [];
  let [isStopped, loops] = [false, []];
  function start() {
    isStopped = false;
    loops = jobs.map(async (job) => {
      while (!isStopped) {
        await job().catch((error) => failures.push(error.message));
        await sleep(PAUSE_MS);
      }
    });
  }
  start();
  return { failures, start, stop: () => ((isStopped = true), Promise.all(loops)) };
}
