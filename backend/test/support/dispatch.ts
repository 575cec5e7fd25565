import { ok } from './world';

let made = 0;

export function orderBody(fields = {}) {
  made += 1;
  return {
    id: `order-${made}`,
    code: `FD-${1000 + made}`,
    vertical: 'food',
    customerId: `customer-${made}`,
    customerName: 'Bisi Ade',
    customerPhone: '+2348000000001',
    pickup: { lat: 6.45, lng: 3.4, text: '1 Marina Road' },
    dropoff: { lat: 6.5, lng: 3.37, text: '2 Yaba Close' },
    items: [{ name: 'Jollof rice', qty: 2, price: '60.00' }],
    total: '120.00',
    currency: 'NGN',
    paymentState: 'paid',
    ...fields,
  };
}

export function createOrder(world, fields) {
  return ok(world.platform.post('/platform/orders', orderBody(fields)));
}

export async function acceptedOrder(world, fields) {
  const { id } = await createOrder(world, fields);
  return ok(world.ops.post(`/orders/${id}/transition`, { to: 'accepted' }));
}

export async function assignedOrder(world, riderId, fields) {
  const { id } = await acceptedOrder(world, fields);
  return ok(world.ops.post(`/orders/${id}/assign`, { riderId }));
}

export function reportPositions(world, ...positions) {
  return ok(world.platform.post('/platform/rider-positions', { positions }));
}

export async function onlineRider(world, { activeOrders = 0, ...fields } = {}) {
  made += 1;
  const id = `rider-${made}`;
  const profile = { name: `Rider ${made}`, phone: '+2348000000002', vehicle: 'bike', ...fields };
  const rider = await ok(world.platform.put(`/platform/riders/${id}`, profile));
  await reportPositions(world, { riderId: id, online: true, lat: 6.46, lng: 3.41 });
  for (let count = 0; count < activeOrders; count++) await assignedOrder(world, id);
  return rider;
}

export const readOrder = (world, { id }) => ok(world.ops.get(`/orders/${id}`));
export const readRider = (world, { id }) => ok(world.ops.get(`/riders/${id}`));

export async function auditOfOrder(world, { id }) {
  return (await ok(world.admin.get(`/audit?entityType=order&entityId=${id}`))).items;
}
