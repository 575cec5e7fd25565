import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { httpPaymentProvider } from '../src/providers/payments';
import { tapLog } from './support/log';
import { ok, useWorld } from './support/world';

const world = useWorld();
const ACCOUNT = '7351908246';
const address = { lat: 6.5, lng: 3.35, text: '4 Market Road' };
const owner = { name: 'Ofada Corner', phone: '+2348000000003', verticals: ['food'] };
const query = async (statement) => (await world.database.db.execute(statement)).rows;
let sent = 0;

/** Sends an account through each route that takes one. */
async function sendEverywhere(accountNumber) {
  const bank = { bankCode: '044', accountNumber };
  const store = { ...owner, address, commissionPct: 10, bank };
  const keyed = () => ({ 'idempotency-key': `key-${++sent}` });
  return [
    await world.platform.put('/platform/riders/payee', { ...owner, vehicle: 'bike', bank }),
    await world.platform.put('/platform/stores/payee', store),
    await world.partners.post('/stores', store, keyed()),
    await world.partners.patch('/stores/payee', { name: `Edit ${sent}`, bank }, keyed()),
  ];
}

/** Ways in which a provider can go wrong, each quoting what it was sent where it can. */
const mishaps = [
  [400, (reply, asked) => reply.writeHead(422).end(`{"error": ${asked}}`)],
  [503, (reply, asked) => reply.writeHead(500).end(asked)],
  [503, (reply) => reply.end(`x${ACCOUNT}`)],
  [503, (reply) => reply.end(JSON.stringify({ recipientRef: `044-${ACCOUNT}` }))],
  [503, (reply) => reply.destroy()],
  [503, () => 'never answers'],
];

async function sendThroughMishaps() {
  let mishap;
  const provider = createServer(async (request, reply) => mishap(reply, await text(request)));
  await once(provider.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void provider.close().closeAllConnections());
  const url = `http://127.0.0.1:${provider.address().port}`;
  const { createRecipient } = httpPaymentProvider({
    url,
    key: 'key',
    callbackSecret: 'whsec_c2VjcmV0',
    timeoutMs: 500,
  });
  world.context.payments.createRecipient = createRecipient;

  const replies = [];
  for (const [status, behaviour] of mishaps) {
    mishap = behaviour;
    const refused = await sendEverywhere(ACCOUNT);
    expect(refused.map((reply) => reply.status)).toEqual(Array(4).fill(status));
    replies.push(...refused);
  }
  return replies;
}

test('a full account number reaches no table, log or reply, whatever goes wrong', async () => {
  const logged = tapLog(world);
  const replies = [...(await sendEverywhere(ACCOUNT)), ...(await sendEverywhere('735 190-8246'))];
  expect(replies.map(({ status }) => status)).toEqual(Array(8).fill(200));
  for (const ownerType of ['store', 'rider']) {
    const claim = { id: `${ownerType}-claim`, ownerType, ownerId: 'payee', amount: '10.00' };
    await ok(world.platform.post('/platform/earnings', claim));
    await ok(world.platform.post('/platform/withdrawals', { ...claim, currency: 'NGN' }));
    replies.push(await ok(world.finance.post(`/withdrawals/${claim.id}/approve`)));
  }
  await world.advance(0);
  for (const invalid of [`${ACCOUNT}!`, Number(ACCOUNT), { [ACCOUNT]: ACCOUNT }]) {
    const refused = await sendEverywhere(invalid);
    expect(refused.map(({ status }) => status)).toEqual(Array(4).fill(400));
    replies.push(...refused);
  }
  const broken = await fetch(`${world.url}/api/v1/stores`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${world.partners.token}`,
      'content-type': 'application/json',
    },
    body: `{"accountNumber": x${ACCOUNT}}`,
  });
  replies.push(await broken.text(), ...(await sendThroughMishaps()));

  const kept = { log: logged.join(), replies: JSON.stringify(replies) };
  const tables = await query(`select tablename from pg_tables where schemaname = 'public'`);
  for (const { tablename } of tables) {
    kept[tablename] = JSON.stringify(await query(`select t::text from "${tablename}" t`));
  }
  expect(kept).toMatchObject({
    log: expect.stringContaining('/platform/riders/payee'),
    audit_entries: expect.stringContaining('Ofada Corner'),
    stored_replies: expect.stringContaining('8246'),
    changes: expect.stringContaining('8246'),
  });
  expect(Object.keys(kept).filter((place) => /735 ?190-?8246/.test(kept[place]))).toEqual([]);

  // Equal requests leave different fingerprints and their keys are not kept, so guesses cannot be checked.
  const fingerprints = await query('select distinct request_digest from stored_replies');
  expect(fingerprints).toHaveLength(4);
  expect(kept.stored_replies).not.toContain('key-');
});
