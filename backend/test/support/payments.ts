import { randomUUID } from 'node:crypto';
import { ok } from './world';

export const newBill = (fields = {}) => ({
  id: `bill-${randomUUID()}`,
  customerId: 'customer-1',
  customerName: 'Ada Example',
  category: 'electricity',
  billerName: 'Example Power',
  customerRef: '04512345678',
  amount: '120.00',
  ...fields,
});

/** Steps with bills and the provider. Each waits until the sends that it causes are over. */
export function paymentSteps(world) {
  const script = (...outcomes) => ok(world.switches.post('/provider/script', { outcomes }));
  const read = async (id) => {
    await world.context.background.settled();
    return ok(world.finance.get(`/bill-payments/${id}`));
  };
  const act = (action, { id }, body, headers) =>
    world.finance.post(`/bill-payments/${id}/${action}`, body, headers);
  const about = async (path, { id }) =>
    (await ok(world.admin.get(path))).items.filter(({ entityId }) => entityId === id);

  return {
    script,
    read,
    act,
    /** A bill with one attempt for each outcome. */
    async billAfter([first, ...retries], fields) {
      await script(first, ...retries);
      const { id } = await ok(world.platform.post('/platform/bill-payments', newBill(fields)));
      let bill = await read(id);
      while (bill.attempts <= retries.length) bill = await read((await ok(act('retry', bill))).id);
      return bill;
    },
    providerSays: ({ ref }, state, rest) =>
      ok(world.switches.post(`/provider/operations/${ref}`, { state, notify: true, ...rest })),
    async checkFile(body, query = {}, headers = {}) {
      const reply = await fetch(
        `${world.url}/api/v1/statement-files?${new URLSearchParams(query)}`,
        {
          method: 'POST',
          body,
          headers: {
            authorization: `Bearer ${world.finance.token}`,
            'content-type': 'application/octet-stream',
            ...headers,
          },
        },
      );
      return { status: reply.status, body: await reply.json() };
    },
    outage: (down) => ok(world.switches.post('/provider/outage', { down })),
    alertsOf: async (bill) => (await about('/alerts?limit=200', bill)).map((one) => one.category),
    auditOf: async (bill) =>
      (await about(`/audit?entityId=${bill.id}`, bill)).map((one) => one.action),
  };
}
