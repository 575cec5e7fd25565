import type { NewOrder, OrderDetail, RiderDetail, RiderProfile } from '@delivery-ops/domain';
import type { StandIn } from './stand-in';

const PICKUP = { lat: 6.45, lng: 3.4, text: '12 Marina Road, Lagos Island' };
const KM_PER_DEGREE = 111.195;
let serial = 1000;

export function placeOrder(standIn: StandIn, order: Partial<NewOrder> = {}): Promise<OrderDetail> {
  serial += 1;
  return standIn.platform('POST /orders', {
    id: `order-${serial}`,
    code: `FD-${serial}`,
    vertical: 'food',
    customerId: `customer-${serial}`,
    customerName: 'Amaka Nwosu',
    customerPhone: '+2348015550101',
    pickup: PICKUP,
    dropoff: { lat: 6.43, lng: 3.42, text: '4 Adeola Odeku Street, Victoria Island' },
    items: [{ name: 'Jollof rice and chicken', qty: 2, price: '3500.00' }],
    total: '7000.00',
    currency: 'NGN',
    paymentState: 'paid',
    ...order,
  });
}

export async function acceptedOrder(standIn: StandIn, order?: Partial<NewOrder>) {
  const { id } = await placeOrder(standIn, order);
  return standIn.platform(`POST /orders/${id}/transition`, { to: 'accepted' });
}

export async function assignedOrder(standIn: StandIn, riderId: string, order?: Partial<NewOrder>) {
  const { id } = await acceptedOrder(standIn, order);
  return standIn.as('superAdmin', `POST /orders/${id}/assign`, { riderId });
}

interface RiderWish extends Partial<RiderProfile> {
  name: string;
  /** Due north of the orders' pickup point. */
  km?: number;
  activeOrders?: number;
}

export async function onlineRider(
  standIn: StandIn,
  { km = 1, activeOrders = 0, ...profile }: RiderWish,
): Promise<RiderDetail> {
  const riderId = `rider-${(serial += 1)}`;
  const rider = await standIn.platform(`PUT /riders/${riderId}`, {
    phone: '+2348025550102',
    vehicle: 'motorbike',
    ...profile,
  });
  await standIn.platform('POST /rider-positions', {
    positions: [{ riderId, online: true, lat: PICKUP.lat + km / KM_PER_DEGREE, lng: PICKUP.lng }],
  });
  for (let given = 0; given < activeOrders; given += 1) await assignedOrder(standIn, riderId);
  return rider;
}
