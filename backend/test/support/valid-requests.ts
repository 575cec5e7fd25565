import { randomUUID } from 'node:crypto';
import { APP_CLIENT_ID, fileBody, fillPath, routes } from '@delivery-ops/domain';
import { z } from 'zod';
import { digestOf } from '../../src/core/secrets';
import { insertCode, insertPendingSignIn } from '../../src/repositories/sign-in';
import { assignedOrder, createOrder, onlineRider } from './dispatch';
import { paymentSteps } from './payments';
import { ok } from './world';

const VERIFIER = 'v'.repeat(43);
const redirectUri = 'deliveryops://signed-in';
const codeChallenge = digestOf(VERIFIER);
const bank = { bankCode: '058', accountNumber: '0123456789' };

/** For the fields whose schema does not say enough to make a value from, by their name. */
const valuesByField = () => ({
  ...bank,
  id: randomUUID(),
  email: `${randomUUID()}@example.test`,
  code: `FD-${randomUUID().slice(0, 8)}`,
  ...{ phone: '+2348000000001', customerPhone: '+2348000000001', currency: 'NGN' },
  ...{ amount: '1.00', price: '1.00', total: '1.00', withdrawalLimit: '1.00' },
  ...{ date: '2030-03-15', at: '2030-03-15T09:00:00Z', scheduledFor: '2030-03-16T09:00:00Z' },
  ...{
    readyAt: '2030-03-16T08:30:00Z',
    promisedAt: '2030-03-16T09:30:00Z',
    scheduledOn: '2030-03-16',
  },
  ...{ from: '2030-03-15', to: '2030-03-15' },
  ...{ open: '08:00', close: '20:00', url: 'https://example.test/permit.pdf' },
  ...{ cursor: undefined },
});

/** A value with every optional part present. */
function exampleOf(schema, known, field) {
  if (field in known) return known[field];
  const listed = /^A comma list of: (\w+)/.exec(schema.description);
  if (listed) return listed[1];
  if (schema.anyOf) return exampleOf(schema.anyOf[0], known);
  if (schema.enum || schema.const) return schema.const ?? schema.enum[0];
  const type = [schema.type].flat()[0];
  if (type === 'array') return [exampleOf(schema.items, known)];
  if (type !== 'object') return { string: 'Ada', boolean: true }[type] ?? 1;
  const parts = Object.entries(schema.properties ?? {});
  return Object.fromEntries(parts.map(([name, part]) => [name, exampleOf(part, known, name)]));
}

/** Gives `(route) => { params, query, body }`: a request that the records, made for it, allow. */
export function validRequests(world) {
  const { billAfter, providerSays, read, act, checkFile } = paymentSteps(world);
  const { db } = world.database;
  const expiresAt = '2031-01-01T00:00:00.000Z';
  const failedBill = () => billAfter(['fail']);
  const send = async (route) => {
    const { params, body } = await requestFor(route);
    return ok(callerOf(world, route).call(route.method, fillPath(route.path, params), body));
  };
  const store = () => send(routeNamed('submitStore'));
  const activeStore = async () =>
    ok(world.admin.post(`/stores/${(await store()).id}/review`, { decision: 'approve' }));
  const payee = async () => {
    const owner = { ownerType: 'rider', ownerId: (await onlineRider(world, { bank })).id };
    await ok(
      world.platform.post('/platform/earnings', { id: randomUUID(), ...owner, amount: '9' }),
    );
    return owner;
  };
  const openCase = async () => {
    const bill = await ok(act('refund', await failedBill()));
    await providerSays(bill.attemptLog[0], 'delivered');
    return (await read(bill.id)).cases[0];
  };
  const statement = async () => `${(await billAfter(['deliver'])).providerRef},120.00`;
  const idOf = async (record) => {
    const { id, version } = await record;
    return { id, version };
  };
  const bulkRun = async () => {
    const { id } = await send(routeNamed('actOnBillPayments'));
    return { id, runId: id };
  };
  const tokens = () => world.signIn('ops@example.test');
  let shop;

  const fieldsByResource = {
    orders: () => idOf(createOrder(world)),
    riders: () => idOf(onlineRider(world)),
    stores: () => idOf(store()),
    'bill-payments': () => idOf(failedBill()),
    'payment-cases': () => idOf(openCase()),
    withdrawals: () => idOf(send(routeNamed('receiveWithdrawal'))),
    staff: () => idOf(send(routeNamed('inviteStaffMember'))),
  };
  const withRider = async () => {
    const { id, riderId } = await assignedOrder(world, (await onlineRider(world)).id);
    return { id, riderId };
  };
  const completing = async () => {
    const { id, riderId } = await withRider();
    const order = ok(world.ops.post(`/orders/${id}/transition`, { to: 'pickedUp' }));
    return { ...(await idOf(order)), riderId, to: 'completed' };
  };
  const fieldsByRoute = {
    authorize: () => ({
      ...{ client_id: APP_CLIENT_ID, redirect_uri: redirectUri, response_type: 'code' },
      ...{ code_challenge: codeChallenge, code_challenge_method: 'S256' },
    }),
    async finishAuthorizing() {
      const state = randomUUID();
      const secrets = { stateDigest: digestOf(state), nonce: state, codeVerifier: VERIFIER };
      await insertPendingSignIn(db, { ...secrets, redirectUri, codeChallenge, expiresAt });
      return { state };
    },
    async exchangeCode() {
      const code = randomUUID();
      const issued = { digest: digestOf(code), subject: code };
      await insertCode(db, { ...issued, redirectUri, codeChallenge, expiresAt });
      return { code, codeVerifier: VERIFIER, redirectUri };
    },
    refreshSession: tokens,
    async signOut() {
      const { refreshToken } = await tokens();
      return { refreshToken, tokenDigest: digestOf(refreshToken) };
    },
    receiveOrder: async () => ({ storeId: (shop ??= await activeStore()).id }),
    transitionOrder: completing,
    reportOrderStatus: completing,
    reportOrderDecline: withRider,
    actOnOrders: fieldsByResource.orders,
    async handOverOrder() {
      const order = await completing();
      return { ...order, replacesRiderId: order.riderId, riderId: (await onlineRider(world)).id };
    },
    async reserveOrder() {
      const { id } = await createOrder(world, { scheduledFor: '2030-03-16T09:00:00Z' });
      return { id, riderId: (await onlineRider(world)).id };
    },
    async assignOrder() {
      const [first, second] = [await onlineRider(world), await onlineRider(world)];
      const order = await idOf(assignedOrder(world, first.id));
      return { ...order, riderId: second.id, replacesRiderId: first.id };
    },
    saveRider: () => ({}),
    submitStore: () => ({}),
    reportRiderPositions: async () => ({ riderId: (await onlineRider(world)).id }),
    reactivateRider: async () => idOf(send(routeNamed('suspendRider'))),
    checkBillPayment: () => idOf(billAfter(['hold'])),
    revealBillToken: () => idOf(billAfter(['deliver'])),
    approveWithdrawals: fieldsByResource.withdrawals,
    sendBillToken: () => idOf(billAfter(['deliver'])),
    actOnBillPayments: fieldsByResource['bill-payments'],
    getBulkRunResults: bulkRun,
    getBulkRunTally: bulkRun,
    stopBulkRun: bulkRun,
    pauseBiller: () => ({ billerName: randomUUID() }),
    resumeBiller: () => send(routeNamed('pauseBiller')),
    async settlePaymentAttempt() {
      const [{ ref }] = (await billAfter(['hold'])).attemptLog;
      await db.execute(`delete from sandbox.operations where ref = '${ref}'`);
      await db.execute(
        `update payment_attempts set created_at = '2030-03-01' where ref = '${ref}'`,
      );
      return { ref };
    },
    receiveProviderCallback: async () => (await failedBill()).attemptLog[0],
    exportLedger: payee,
    checkStatementFile: async () => ({ file: await statement() }),
    getStatementFile: async () => ok(checkFile(await statement())),
    receiveEarning: payee,
    receiveWithdrawal: payee,
  };

  async function requestFor(route) {
    // A send that is still on its way would take the next record's scripted outcome.
    await world.context.background.settled();
    const resource = /([\w-]+)\/:id/.exec(route.path)?.[1];
    const fields = await (fieldsByRoute[route.name] ?? fieldsByResource[resource])?.();
    const known = { ...valuesByField(), ...fields };
    if (route.body === fileBody)
      return { query: exampleOf(jsonSchemaOf(route.query), known), text: known.file };
    const parts = ['params', 'query', 'body'].filter((part) => route[part]);
    return Object.fromEntries(
      parts.map((part) => [part, exampleOf(jsonSchemaOf(route[part]), known)]),
    );
  }
  return requestFor;
}

const jsonSchemaOf = (schema) => z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
const routeNamed = (name) => ({ name, ...routes[name] });

export const callerOf = (world, { access }) =>
  world[{ open: 'anonymous', platform: 'platform' }[access] ?? 'admin'];
