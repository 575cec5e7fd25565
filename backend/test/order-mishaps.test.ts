import { describe, expect, test } from 'vitest';
import {
  acceptedOrder,
  assignedOrder,
  auditOfOrder,
  createOrder,
  onlineRider,
  orderBody,
  readOrder,
  readRider,
  reportPositions,
} from './support/dispatch';
import { ok, useWorld } from './support/world';

const world = useWorld();

const act = ({ id }, action, body) => world.ops.post(`/orders/${id}/${action}`, body);
const report = ({ id }, to, more) =>
  world.platform.post(`/platform/orders/${id}/transition`, { to, ...more });
const decline = ({ id }, rider, reason) =>
  world.platform.post(`/platform/orders/${id}/decline`, { riderId: rider.id, reason });
const amend = ({ id }, fields) => world.platform.patch(`/platform/orders/${id}`, fields);
const handOver = (order, from, to, reason = 'Flat tyre') =>
  act(order, 'hand-over', { replacesRiderId: from.id, riderId: to.id, reason });
const bulk = (body, headers) => world.ops.post('/orders/bulk', body, headers);

const minutesAfter = (at, minutes) => new Date(Date.parse(at) + minutes * 60_000).toISOString();
const inMinutes = (minutes) => minutesAfter(world.context.clock.now(), minutes);
const idsOf = (records) => records.map(({ id }) => id);
const countsOf = (...riders) =>
  Promise.all(riders.map(async (rider) => (await readRider(world, rider)).activeOrderCount));
const notesOf = async (order) => (await readOrder(world, order)).notes.map(({ text }) => text);
const alertedIds = async () =>
  (await ok(world.ops.get('/alerts?limit=200'))).items.map(({ entityId }) => entityId);

/** Reads a list two rows at a time, so that its cursors are tried too. */
async function listed(query, reader = world.ops) {
  const ids = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await ok(reader.get(`/orders?limit=2&${query}&cursor=${cursor}`));
    ids.push(...idsOf(page.items));
    cursor = page.nextCursor;
  }
  return ids;
}

async function pickedUpOrder(rider, fields) {
  return ok(report(await assignedOrder(world, rider.id, fields), 'pickedUp'));
}

async function feedOf({ id }) {
  const changes = [];
  for (let cursor = '', page; page?.items.length !== 0; cursor = page.nextCursor) {
    page = await ok(world.platform.get(`/platform/changes?cursor=${cursor}`));
    changes.push(
      ...page.items.filter((item) => item.entityId === id && item.type === 'order.changed'),
    );
  }
  return changes.map(({ data }) => data);
}

describe('late orders', () => {
  test('an order is late an hour after creation, or past its promise or booking', async () => {
    const rider = await onlineRider(world);
    const onTheRoad = await pickedUpOrder(rider);
    const promised = await createOrder(world, {
      promisedAt: inMinutes(30),
      scheduledFor: inMinutes(200),
    });
    const unstarted = await acceptedOrder(world, {
      vertical: 'cleaning',
      scheduledFor: inMinutes(80),
    });
    await pickedUpOrder(rider, { vertical: 'cleaning' });
    await ok(report(await pickedUpOrder(rider), 'completed'));
    await createOrder(world, { scheduledFor: inMinutes(200) });
    expect(onTheRoad.dueAt).toBe(minutesAfter(onTheRoad.createdAt, 60));

    await world.advance(29 * 60);
    expect(await listed('late=true')).toEqual([]);
    await world.advance(63 * 60);
    expect(await listed('late=true')).toEqual(idsOf([promised, onTheRoad, unstarted]));
    expect((await ok(world.ops.get('/dashboard'))).lateOrders).toBe(3);
    expect(await ok(world.finance.get('/dashboard'))).not.toHaveProperty('lateOrders');
  });
});

describe('a rider breaks down after pick-up', () => {
  test('another takes over in one step, and the order stays picked up', async () => {
    const [from, to] = [await onlineRider(world), await onlineRider(world)];
    const order = await pickedUpOrder(from);

    const handed = await ok(handOver(order, from, to));

    expect(handed).toMatchObject({
      status: 'pickedUp',
      riderId: to.id,
      version: order.version + 1,
    });
    expect(handed.events.at(-1).note).toBe(
      `Handed over from ${from.name} to ${to.name}: Flat tyre`,
    );
    expect((await auditOfOrder(world, order))[0].action).toBe('order.handOver');
    expect(await countsOf(from, to)).toEqual([0, 1]);
    expect((await handOver(order, from, to)).body.message).toBe(`Already assigned to ${to.name}`);

    await ok(report(order, 'completed', { riderId: to.id }));
    expect(await listed(`riderId=${to.id}`)).toEqual([order.id]);
  });

  test('it needs a reason, a rider with room and an order that was picked up', async () => {
    const [from, free] = [await onlineRider(world), await onlineRider(world)];
    const full = await onlineRider(world, { activeOrders: 3 });
    const order = await pickedUpOrder(from);

    expect((await handOver(order, from, free, '  ')).body.message).toBe('Reason required');
    expect((await handOver(order, from, full)).status).toBe(409);
    expect((await handOver(order, from, from)).status).toBe(409);
    expect((await handOver(await assignedOrder(world, from.id), from, free)).status).toBe(409);
    expect(await readOrder(world, order)).toEqual(order);
  });

  test("of a hand-over and the first rider's completion, one wins", async () => {
    for (let round = 0; round < 6; round++) {
      const [from, to] = [await onlineRider(world), await onlineRider(world)];
      const order = await pickedUpOrder(from);
      const rivals = [
        () => handOver(order, from, to),
        () => report(order, 'completed', { riderId: from.id }),
      ];
      const replies = await Promise.all((round % 2 ? rivals : rivals.reverse()).map((go) => go()));

      expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
      const { status, riderId } = await readOrder(world, order);
      expect([
        ['pickedUp', to.id, 0, 1],
        ['completed', from.id, 0, 0],
      ]).toContainEqual([status, riderId, ...(await countsOf(from, to))]);
    }
  });
});

describe('the customer refuses the delivery', () => {
  test('it frees the rider, owes a refund, and counts like a cancellation', async () => {
    const rider = await onlineRider(world);
    const order = await pickedUpOrder(rider, { vertical: 'errand' });

    expect(
      await ok(act(order, 'transition', { to: 'completed', undeliveredReason: 'refused' })),
    ).toMatchObject({
      status: 'completed',
      undeliveredReason: 'refused',
      paymentState: 'refundDue',
    });
    expect(await countsOf(rider)).toEqual([0]);
    expect(await listed('paymentState=refundDue')).toEqual([order.id]);

    await world.advance(60);
    const { items } = await ok(world.ops.get('/metrics?days=7'));
    expect(items.findLast(({ vertical }) => vertical === 'errand')).toMatchObject({
      orderCount: 1,
      completed: 0,
      cancelled: 1,
      grossValue: '0.00',
      avgDeliveryMin: 0,
    });
  });

  test('the platform may report it, and a payment that comes later owes a refund too', async () => {
    const order = await pickedUpOrder(await onlineRider(world), { paymentState: 'unpaid' });
    const failed = await ok(report(order, 'completed', { undeliveredReason: 'unreachable' }));
    expect(failed.paymentState).toBe('unpaid');
    expect(await ok(report(order, 'completed', { undeliveredReason: 'unreachable' }))).toEqual(
      failed,
    );

    const paid = world.platform.post(`/platform/orders/${order.id}/payment`, {
      paymentState: 'paid',
    });
    expect((await ok(paid)).paymentState).toBe('refundDue');
  });

  test('it goes with no other step, and does not undo a delivery', async () => {
    const order = await pickedUpOrder(await onlineRider(world));
    const undeliveredReason = 'damaged';
    expect((await report(order, 'cancelled', { undeliveredReason })).status).toBe(400);
    await ok(act(order, 'transition', { to: 'completed' }));

    expect((await report(order, 'completed', { undeliveredReason })).status).toBe(409);
    expect(await notesOf(order)).toEqual([expect.stringContaining('reported a failed delivery')]);
  });

  test('staff are told when the rider delivers it after all', async () => {
    const order = await pickedUpOrder(await onlineRider(world));
    await ok(act(order, 'transition', { to: 'completed', undeliveredReason: 'unreachable' }));

    expect((await report(order, 'completed')).status).toBe(409);
    expect(await notesOf(order)).toEqual([expect.stringContaining('reported the completion')]);
  });
});

describe('a customer phones', () => {
  test('her order is found by her name or number, but an analyst cannot use the number', async () => {
    const order = await createOrder(world, {
      customerId: '08035550199',
      customerName: 'Mrs. Adébáyọ̀ O’Neil',
      customerPhone: '+234 (0)803 555 0199',
    });
    const search = (q, reader) => listed(`q=${encodeURIComponent(q)}`, reader);

    for (const q of ['adebayo', "o'neil adebayo", '0803 555 0199', '+2348035550199']) {
      expect(await search(q), q).toEqual([order.id]);
    }
    expect(await search('adebayo', world.analyst)).toEqual([order.id]);
    expect(await search('0803 555 0199', world.analyst)).toEqual([]);

    await ok(amend(order, { customerPhone: '0805 777 0123' }));
    expect(await search('+234 805 777 0123')).toEqual([order.id]);
    expect(await search('0803 555 0199')).toEqual([]);
    expect(JSON.stringify(await ok(world.analyst.get(`/orders/${order.id}`)))).not.toMatch(
      /5550199|7770123/,
    );
  });
});

describe('a store closes with 8 orders', () => {
  const storeId = 'closing';
  const orders = [];

  test('its orders name it, give its phone and say that it is suspended', async () => {
    await ok(
      world.platform.put(`/platform/stores/${storeId}`, {
        name: 'Ofada Corner',
        verticals: ['food'],
        address: { lat: 6.5, lng: 3.35, text: '4 Market Road' },
        phone: '+2348000000003',
        commissionPct: 15,
        hours: [{ day: 1, open: '08:00', close: '20:00' }],
        bank: { bankCode: '058', accountNumber: '0123456789' },
      }),
    );
    const review = (decision) =>
      ok(world.partners.post(`/stores/${storeId}/review`, { decision, note: 'Flooded' }));
    await review('approve');
    while (orders.length < 8) orders.push(await createOrder(world, { storeId }));
    expect(orders[0]).toMatchObject({ storePhone: '+2348000000003', storeSuspended: false });
    await review('suspend');

    const { items } = await ok(world.ops.get(`/orders?storeId=${storeId}&status=pending,accepted`));
    expect(items).toMatchObject(Array(8).fill({ storeName: 'Ofada Corner', storeSuspended: true }));
    expect(await ok(world.analyst.get(`/orders/${orders[0].id}`))).not.toHaveProperty('storePhone');
  });

  test('one call cancels them all, each audited once, also when it is repeated', async () => {
    const items = orders.map(({ id, version }) => ({ id, version }));
    expect((await bulk({ action: 'cancel', items })).body.message).toBe('Reason required');

    const cancelAll = () =>
      ok(bulk({ action: 'cancel', reason: 'Flooded', items }, { 'idempotency-key': 'all' }));
    const allDone = { results: orders.map(({ id }) => ({ id, ok: true })) };
    expect([await cancelAll(), await cancelAll()]).toEqual([allDone, allDone]);
    for (const order of orders) {
      expect(await readOrder(world, order)).toMatchObject({
        cancelReason: 'Flooded',
        paymentState: 'refundDue',
      });
      expect(await auditOfOrder(world, order)).toHaveLength(1);
    }
  });
});

describe('several orders at once', () => {
  test('each refusal is named, and Accept takes no rider off an order', async () => {
    const assigned = await assignedOrder(world, (await onlineRider(world)).id);
    const [fresh, stale] = [await createOrder(world), await createOrder(world)];
    const items = [
      { id: assigned.id },
      { id: 'nothing' },
      { id: stale.id, version: 0 },
      { id: fresh.id },
    ];

    const { results } = await ok(bulk({ action: 'accept', items }));

    expect(results.map(({ ok, message }) => message ?? ok)).toEqual([
      'This order is assigned, so that step does not apply',
      'No such order',
      'This order has just changed, and is now pending',
      true,
    ]);
    expect(await readOrder(world, assigned)).toEqual(assigned);
  });

  test("the earlier of two orders gets a rider's last place", async () => {
    const rider = await onlineRider(world, { activeOrders: 2 });
    const ids = idsOf([await acceptedOrder(world), await acceptedOrder(world)]);
    expect((await bulk({ action: 'assign', items: [{ id: ids[0] }] })).status).toBe(400);

    const { results } = await ok(
      bulk({ action: 'assign', items: ids.map((id) => ({ id, riderId: rider.id })) }),
    );

    expect(results).toEqual([
      { id: ids[0], ok: true },
      { id: ids[1], ok: false, message: `${rider.name} already has 3 active orders` },
    ]);
  });

  test('more than 200 are refused', async () => {
    const { body } = await bulk({ action: 'accept', items: Array(201).fill({ id: 'any' }) });
    expect(body.message).toContain('At most 200 orders');
  });
});

describe("reports from a rider's phone", () => {
  test("a replaced rider's pick-up is refused, and noted once", async () => {
    const [first, second] = [await onlineRider(world), await onlineRider(world)];
    const order = await assignedOrder(world, first.id);
    await ok(act(order, 'assign', { riderId: second.id, replacesRiderId: first.id }));

    const replies = await Promise.all(
      [1, 2, 3].map(() => report(order, 'pickedUp', { riderId: first.id })),
    );

    expect(replies.map(({ status }) => status)).toEqual([409, 409, 409]);
    expect(await readOrder(world, order)).toMatchObject({ status: 'assigned', riderId: second.id });
    expect(await notesOf(order)).toEqual([
      `${first.name} reported the pick-up, which was refused. This order's rider is ${second.name}.`,
    ]);
    await ok(report(order, 'pickedUp', { riderId: second.id }));
  });

  test('a completion that overtakes its pick-up applies both', async () => {
    const rider = await onlineRider(world);
    const order = await assignedOrder(world, rider.id);

    const completed = await ok(report(order, 'completed', { riderId: rider.id }));

    expect(completed.events.slice(2).map(({ toStatus }) => toStatus)).toEqual([
      'pickedUp',
      'completed',
    ]);
    expect(await ok(report(order, 'pickedUp', { riderId: rider.id }))).toEqual(completed);
    expect(await ok(world.platform.get(`/platform/orders/${order.id}`))).toEqual(completed);
    expect(await readRider(world, rider)).toMatchObject({ activeOrderCount: 0, completedCount: 1 });
  });

  test('a step takes its reported time, kept between the step before it and now', async () => {
    const rider = await onlineRider(world);
    const [timely, early, future] = await Promise.all(
      [1, 2, 3].map(() => assignedOrder(world, rider.id)),
    );
    const now = await world.advance(600);
    const timeOf = async (order, at) => (await ok(report(order, 'pickedUp', { at }))).events[2].at;

    expect(await timeOf(timely, minutesAfter(now, -4))).toBe(minutesAfter(now, -4));
    expect(await timeOf(early, minutesAfter(now, -90))).toBe(early.events[1].at);
    const clamped = await timeOf(future, minutesAfter(now, 90));
    expect(now <= clamped && clamped <= inMinutes(0)).toBe(true);
  });

  test('a timeline does not run backwards when a node has a slow clock', async () => {
    const order = await createOrder(world);
    const rider = await onlineRider(world);
    world.context.clock.advance(-60_000);
    await ok(act(order, 'transition', { to: 'accepted' }));
    const { events } = await ok(act(order, 'assign', { riderId: rider.id }));
    world.context.clock.advance(60_000);

    expect(events.map(({ at }) => at)).toEqual([order.createdAt, order.createdAt]);
  });

  test('any other refusal leaves one note, also once the order has moved on', async () => {
    const order = await pickedUpOrder(await onlineRider(world));
    expect((await report(order, 'cancelled')).status).toBe(409);
    await ok(report(order, 'completed'));
    expect((await report(order, 'cancelled')).status).toBe(409);

    expect(await notesOf(order)).toEqual([
      expect.stringMatching(/^The platform reported a cancellation.*picked up/),
    ]);
    expect((await report({ id: 'nothing' }, 'cancelled')).status).toBe(404);
  });
});

describe('a rider declines', () => {
  test('the order waits again in its old place, with the reason in its timeline', async () => {
    const [rider, other] = [await onlineRider(world), await onlineRider(world)];
    const order = await assignedOrder(world, rider.id);
    await world.advance(11 * 60);
    expect((await decline(order, other)).status).toBe(409);

    const declined = await ok(decline(order, rider, 'Too far'));

    expect(declined).toMatchObject({
      status: 'accepted',
      riderId: null,
      waitingSince: order.createdAt,
      declinedRiderIds: [rider.id],
    });
    expect(declined.events.at(-1).note).toBe(`Declined by ${rider.name}: Too far`);
    expect(await countsOf(rider)).toEqual([0]);

    const next = await ok(act(order, 'assign', { riderId: (await onlineRider(world)).id }));
    expect(await ok(decline(order, rider, 'Too far'))).toEqual(next);
    const { events } = await ok(act(order, 'transition', { to: 'accepted' }));
    expect(events.at(-1).note).toBe(`Unassigned from ${next.riderName}`);
  });

  test("a store's acceptance does not pass for a repeat of it", async () => {
    const rider = await onlineRider(world);
    const order = await assignedOrder(world, rider.id);
    await ok(decline(order, rider));
    await ok(report(order, 'cancelled'));
    expect((await report(order, 'accepted')).status).toBe(409);
  });

  test('of a decline and a pick-up, one wins', async () => {
    for (let round = 0; round < 6; round++) {
      const rider = await onlineRider(world);
      const order = await assignedOrder(world, rider.id);
      const rivals = [() => decline(order, rider), () => report(order, 'pickedUp')];
      const replies = await Promise.all((round % 2 ? rivals : rivals.reverse()).map((go) => go()));

      expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
      expect([
        ['accepted', 0],
        ['pickedUp', 1],
      ]).toContainEqual([(await readOrder(world, order)).status, ...(await countsOf(rider))]);
    }
  });
});

describe('an order is amended', () => {
  const dropoff = { lat: 6.51, lng: 3.38, text: '9 Shea Close' };

  test('a note says what changed, the version moves, and repeats are harmless', async () => {
    const body = orderBody();
    const order = await ok(world.platform.post('/platform/orders', body));
    const correction = { dropoff, promisedAt: '2030-03-15T17:30:00.000Z', readyAt: null };

    const amended = await ok(amend(order, correction));

    expect(amended).toMatchObject({
      dropoff,
      dueAt: correction.promisedAt,
      version: 2,
      events: [],
    });
    expect(await notesOf(order)).toEqual([
      'Drop-off changed from “2 Yaba Close” to “9 Shea Close”. Promised time set to 15 Mar 2030, 18:30.',
    ]);
    expect(await ok(amend(order, correction))).toEqual(amended);
    expect(await ok(world.platform.post('/platform/orders', body))).toEqual(amended);
    await expect
      .poll(async () => (await feedOf(order)).map(({ version }) => version))
      .toEqual([1, 2]);
  });

  test('a finished order is not', async () => {
    const order = await ok(report(await createOrder(world), 'cancelled'));
    expect((await amend(order, { dropoff })).status).toBe(409);
    expect((await readOrder(world, order)).dropoff).toEqual(order.dropoff);
  });

  test('a stuck order that is put off loses its alert', async () => {
    const order = await createOrder(world);
    await world.advance(11 * 60);
    expect(await alertedIds()).toContain(order.id);

    const scheduledFor = inMinutes(180);
    expect((await ok(amend(order, { scheduledFor }))).waitingSince).toBe(
      minutesAfter(scheduledFor, -60),
    );
    expect(await alertedIds()).not.toContain(order.id);
  });
});

describe('the shift changes', () => {
  test('a follow-up marks its order, whatever its status, until it is done', async () => {
    const order = await createOrder(world);
    await ok(act(order, 'notes', { text: 'Call her back at six', followUp: true }));
    await ok(act(order, 'notes', { text: 'No answer yet' }));
    await ok(report(order, 'cancelled'));

    expect((await ok(world.admin.get('/orders?followUp=true'))).items).toMatchObject([
      { id: order.id, followUpNote: 'Call her back at six' },
    ]);
    expect((await ok(world.admin.get('/dashboard'))).followUpOrders).toBe(1);
    await expect.poll(() => feedOf(order)).toHaveLength(2);
    expect(JSON.stringify(await feedOf(order))).not.toContain('Call her');

    await ok(act(order, 'notes', { text: 'Spoke to her', followUp: false }));
    expect(await listed('followUp=true')).toEqual([]);
    expect(await auditOfOrder(world, order)).toHaveLength(3);
  });
});

describe("tomorrow's cleanings", () => {
  const cleaning = (time) =>
    acceptedOrder(world, { vertical: 'cleaning', scheduledFor: `2030-03-${time}:00+01:00` });
  const reserve = (order, rider) => act(order, 'reserve', { riderId: rider?.id ?? null });

  test("they are listed by booked time, and by the business's day", async () => {
    const [noon, dayAfter, first, nine, dropped] = await Promise.all(
      ['16T12:00', '17T00:00', '16T00:00', '16T09:00', '16T10:00'].map(cleaning),
    );
    await ok(report(dropped, 'cancelled'));

    expect(await listed('scheduledOn=2030-03-16')).toEqual(idsOf([first, nine, dropped, noon]));
    expect(await listed('upcoming=true&vertical=cleaning')).toEqual(
      idsOf([first, nine, noon, dayAfter]),
    );
  });

  test('an offline pro is reserved, which takes none of their places', async () => {
    const pro = await onlineRider(world, { verticals: ['cleaning'] });
    await reportPositions(world, { riderId: pro.id, online: false });
    const orders = await Promise.all(
      ['19T20:00', '19T23:30', '20T00:30', '20T17:00'].map(cleaning),
    );

    for (const order of orders) {
      expect(await ok(reserve(order, pro))).toMatchObject({
        status: 'accepted',
        riderId: null,
        reservedRiderId: pro.id,
        reservedRiderName: pro.name,
      });
    }
    expect(await countsOf(pro)).toEqual([0]);
    expect((await auditOfOrder(world, orders[0]))[0].action).toBe('order.reserve');
    expect((await ok(world.ops.get('/bookings/riders?vertical=cleaning'))).items[0].id).toBe(
      pro.id,
    );
    expect(idsOf((await ok(world.ops.get('/bookings/riders?vertical=food'))).items)).not.toContain(
      pro.id,
    );
    expect((await ok(world.ops.get(`/bookings?at=${orders[2].scheduledFor}`))).items).toMatchObject(
      orders
        .slice(1)
        .map(({ id, scheduledFor }) => ({ orderId: id, scheduledFor, riderId: pro.id })),
    );
    expect((await ok(reserve(orders[0], null))).reservedRiderId).toBeNull();
  });

  test('a reservation needs a booking, and an active rider who serves it', async () => {
    const order = await cleaning('21T09:00');
    const [suspended, pro] = [await onlineRider(world), await onlineRider(world)];
    const courier = await onlineRider(world, { verticals: ['food'] });
    await ok(world.ops.post(`/riders/${suspended.id}/suspend`));

    expect((await reserve(order, suspended)).body.message).toBe(`${suspended.name} is suspended`);
    expect((await reserve(order, courier)).body.message).toContain('does not take cleaning');
    expect((await reserve(await createOrder(world), pro)).status).toBe(409);
    expect((await reserve(order, { id: 'nobody' })).status).toBe(404);
  });

  test('it ends when its pro declines, or another is assigned', async () => {
    const order = await cleaning('22T09:00');
    const [pro, other] = [await onlineRider(world), await onlineRider(world)];
    await ok(reserve(order, pro));
    await ok(act(order, 'assign', { riderId: pro.id }));
    expect((await ok(decline(order, pro))).reservedRiderId).toBeNull();

    await ok(reserve(order, pro));
    expect((await ok(act(order, 'assign', { riderId: other.id }))).reservedRiderId).toBeNull();
  });

  test('it ends when its pro is unassigned, unless they were only assigned too early', async () => {
    const soon = new Date(Date.parse(world.context.clock.now()) + 30 * 60_000).toISOString();
    const due = await acceptedOrder(world, { vertical: 'cleaning', scheduledFor: soon });
    const pro = await onlineRider(world);
    const reservedAfterwards = [];
    for (const order of [due, await cleaning('23T09:00')]) {
      await ok(reserve(order, pro));
      await ok(act(order, 'assign', { riderId: pro.id }));
      const unassigned = await ok(act(order, 'transition', { to: 'accepted' }));
      reservedAfterwards.push(unassigned.reservedRiderId);
    }
    expect(reservedAfterwards).toEqual([null, pro.id]);
  });
});

test('an order may have a voucher line, but no negative total', async () => {
  const items = [{ name: 'Voucher', qty: 1, price: '-500' }];
  expect((await createOrder(world, { items })).items[0].price).toBe('-500.00');
  expect(
    (await world.platform.post('/platform/orders', orderBody({ total: '-1.00' }))).status,
  ).toBe(400);
});
