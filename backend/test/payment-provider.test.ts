import { once } from 'node:events';
import { createServer } from 'node:http';
import { describe, expect, onTestFinished, test } from 'vitest';
import { httpPaymentProvider } from '../src/providers/payments';

/** The client, and a provider that holds every call until the test answers it. */
async function connect(pace) {
  const calls = [];
  const server = createServer(({ url }, reply) => {
    const ref = url.split('/').at(-1);
    calls.push({
      ref,
      reply,
      deliver: () => reply.end(JSON.stringify({ ref, state: 'delivered' })),
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  const url = `http://127.0.0.1:${server.address().port}`;
  const client = httpPaymentProvider({ url, key: 'key', callbackSecret: 'A'.repeat(32), ...pace });
  async function answer(call, body, status = 200) {
    await once(server, 'request');
    calls.at(-1).reply.writeHead(status).end(body);
    return call;
  }
  return { client, calls, answer };
}

const unreachable = { code: 'provider_unreachable' };
const billTo = (billerName) => ({ kind: 'bill', amount: '1.00', destination: { billerName } });

describe('reading replies', () => {
  test.each([
    ['"amount": 50.1', { amount: '50.10' }],
    ['"amount": 4000', { amount: '4000.00' }],
    ['"amount": "120.5000"', { amount: '120.50' }],
    ['"amount": 900719925474099.27', { amount: '900719925474099.27' }],
    ['"amount": 1.005', { amount: null }],
    ['"amount": {"value": 5}', { amount: null }],
    ['"providerRef": 17012345678901234567890123', { providerRef: '17012345678901234567890123' }],
    ['"token": 48213377901245561209', { token: '48213377901245561209' }],
    [
      '"token": " ", "providerRef": null, "reason": false',
      { token: null, providerRef: null, reason: null },
    ],
    ['"reason": "No\\u0000 meter\\ud83d"', { reason: 'No meter' }],
    ['"reason": "First", "reason": "Second"', { reason: 'Second' }],
  ])('%s does not void the record', async (fields, expected) => {
    const { client, answer } = await connect();
    const body = `{"ref": "r1", "state": "Delivered", ${fields}}`;
    expect(await answer(client.find('r1'), body)).toMatchObject({
      state: 'delivered',
      ...expected,
    });
  });

  test('long text is cut', async () => {
    const { client, answer } = await connect();
    const body = JSON.stringify({ ref: 'r1', state: 'failed', reason: 'x'.repeat(5000) });
    expect((await answer(client.find('r1'), body)).reason).toBe('x'.repeat(2000));
  });

  test.each(['{"ref": "r2", "state": "failed"}', '{"ref": "r1", "state": "queued"}', 'null', ''])(
    '%j is no answer',
    async (body) => {
      const { client, answer } = await connect();
      await expect(answer(client.find('r1'), body)).rejects.toMatchObject(unreachable);
    },
  );

  test("a web page that says 404 is a proxy's, once the provider has shown the ref", async () => {
    const { client, answer } = await connect();
    const [page, acknowledged] = ['\n<!DOCTYPE html><h1>Not Found</h1>', true];
    expect(await answer(client.find('r1'), page, 404)).toBeNull();
    expect(await answer(client.find('r1', { acknowledged }), '{}', 404)).toBeNull();
    const asked = answer(client.find('r1', { acknowledged }), page, 404);
    await expect(asked).rejects.toMatchObject(unreachable);
  });

  test("a statement's unread rows are handed back, and the others count", async () => {
    const { client, answer } = await connect();
    const items = [
      { ref: 'zero', state: 'delivered', amount: '0.00' },
      { ref: 'negative', state: 'delivered', amount: -500 },
      { state: 'delivered', amount: '20.00', token: 'secret' },
      { ref: 'strange', state: 'queued', amount: '30.00' },
      null,
      { ref: 'good', state: 'failed', amount: '40.00' },
    ];
    const page = await answer(
      client.readStatement('2030-03-15'),
      JSON.stringify({ items, nextCursor: 2 }),
    );
    expect(page).toMatchObject({
      items: [
        { ref: 'zero', amount: '0.00' },
        { ref: 'negative', amount: null },
        { ref: 'good', amount: '40.00' },
      ],
      unread: [
        { problem: 'Unreadable amount', text: 'ref negative, state delivered, amount -500' },
        { problem: 'No ref', text: 'state delivered, amount 20.00' },
        { problem: 'Unknown state', text: 'ref strange, state queued, amount 30.00' },
        { problem: 'No ref', text: 'An empty row' },
      ],
      nextCursor: '2',
    });
  });

  test('a balance may be a number, overdrawn, or not kept at all', async () => {
    const { client, answer } = await connect();
    expect(await answer(client.readBalance(), '{"amount": 2500.5}')).toBe('2500.50');
    expect(await answer(client.readBalance(), '{"amount": "-10"}')).toBe('-10.00');
    expect(await answer(client.readBalance(), '<h1>Not Found</h1>', 404)).toBeNull();
  });
});

describe('pace', () => {
  test('billers that hang leave room for one that answers', async () => {
    const { client, calls, answer } = await connect();
    const stalled = Promise.allSettled(
      Array.from({ length: 200 }, (_, n) => client.send(`slow-${n}`, billTo(`Slow ${n % 2}`))),
    );
    await expect.poll(() => calls.length).toBe(57);
    const body = '{"ref": "quick", "state": "delivered"}';
    expect((await answer(client.send('quick', billTo('Quick')), body)).state).toBe('delivered');

    client.close();
    expect((await stalled).map(({ reason }) => reason)).toMatchObject(Array(200).fill(unreachable));
    expect(calls).toHaveLength(58);
  });

  test("a person's call goes first, and a ref is on its way only once", async () => {
    const { client, calls } = await connect({ concurrency: 1 });
    const sent = ['a', 'b', 'b'].map((ref) => client.send(ref, billTo('Power')));
    const asked = client.find('urgent', { urgent: true });
    expect(client.isBusyWith('b')).toBe(true);
    for (let turn = 0; turn < 3; turn++) {
      await expect.poll(() => calls.length).toBe(turn + 1);
      calls[turn].deliver();
    }
    await Promise.all([...sent, asked]);
    expect(calls.map(({ ref }) => ref)).toEqual(['a', 'urgent', 'b']);
    expect(client.isBusyWith('b')).toBe(false);
  });

  test('the timeout runs from when a call leaves, not from when it joins the queue', async () => {
    const { client, calls } = await connect({ concurrency: 1, timeoutMs: 1000 });
    const [first, second] = ['a', 'b'].map((ref) => client.send(ref, billTo('Power')));
    await expect(first).rejects.toMatchObject(unreachable);
    await expect.poll(() => calls.length).toBe(2);
    calls[1].deliver();
    expect((await second).state).toBe('delivered');
  });
});
