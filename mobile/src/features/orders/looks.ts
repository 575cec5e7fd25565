import {
  orderStatusLabel,
  verticalLabels,
  type Order,
  type OrderStatus,
  type PaymentState,
  type Vertical,
} from '@delivery-ops/domain';
import type { Look } from '../../components/Icon';
import { lookTable, markTable } from '../../components/looks';

const verticalMarks = markTable<Vertical>({
  food: { icon: 'restaurant-outline', tone: 'amber' },
  store: { icon: 'bag-handle-outline', tone: 'green' },
  errand: { icon: 'cube-outline', tone: 'blue' },
  cleaning: { icon: 'sparkles-outline', tone: 'cyan' },
  mealPrep: { icon: 'nutrition-outline', tone: 'red' },
  skincare: { icon: 'flower-outline', tone: 'violet' },
});

export function verticalLook(kind: Vertical): Look {
  return { ...verticalMarks[kind], label: verticalLabels[kind] };
}

const statusMarks = markTable<OrderStatus>({
  pending: { icon: 'time-outline', tone: 'amber' },
  accepted: { icon: 'checkmark-outline', tone: 'violet' },
  assigned: { icon: 'person-outline', tone: 'cyan' },
  pickedUp: { icon: 'navigate-outline', tone: 'blue' },
  completed: { icon: 'checkmark-circle-outline', tone: 'green' },
  cancelled: { icon: 'close-circle-outline', tone: 'red' },
});

export function orderStatusLook(order: Pick<Order, 'status' | 'vertical'> & Partial<Order>): Look {
  if (order.status === 'completed' && order.undeliveredReason) {
    return { label: 'Not delivered', icon: 'return-down-back-outline', tone: 'red' };
  }
  return { ...statusMarks[order.status], label: orderStatusLabel(order.status, order.vertical) };
}

export const paymentLooks = lookTable<PaymentState>({
  unpaid: { label: 'Unpaid', icon: 'ellipse-outline', tone: 'grey' },
  paid: { label: 'Paid', icon: 'card-outline', tone: 'green' },
  refundDue: { label: 'Refund due', icon: 'alert-circle-outline', tone: 'amber' },
  refunded: { label: 'Refunded', icon: 'arrow-undo-outline', tone: 'blue' },
});
