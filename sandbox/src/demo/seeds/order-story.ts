import { digestOf } from '@delivery-ops/backend/core/secrets';
import type { auditEntries } from '@delivery-ops/backend/database/tables/audit';
import type { orderEvents, orderNotes, orders } from '@delivery-ops/backend/database/tables/orders';
import {
  describeAssignment,
  describeTransition,
} from '@delivery-ops/backend/services/orders/audit';
import {
  dueTimeOf,
  orderSteps,
  waitStart,
  type Instant,
  type NewOrder,
  type OrderAction,
  type UndeliveredReason,
} from '@delivery-ops/domain';
import type { CityRider } from '../city/riders';
import { DISPATCHER_ID } from './staff';

export interface Step {
  action: Extract<OrderAction, 'accept' | 'assign' | 'pickUp' | 'complete' | 'cancel'>;
  at: Instant;
  /** Absent when the platform reported the step. */
  staffId?: string;
  reason?: string;
  undeliveredReason?: UndeliveredReason;
}

export interface OrderStory {
  order: NewOrder;
  createdAt: Instant;
  rider: CityRider;
  steps: Step[];
  followUp?: string;
}

interface OrderRows {
  order: typeof orders.$inferInsert;
  events: (typeof orderEvents.$inferInsert)[];
  notes: (typeof orderNotes.$inferInsert)[];
  audit: (typeof auditEntries.$inferInsert)[];
}

/** The rows that the backend would have written, had the story happened. */
export function rowsOf({
  order: { note, ...order },
  createdAt,
  rider,
  steps,
  followUp,
}: OrderStory): OrderRows {
  const statusAfter = (step?: Step) => (step ? orderSteps[step.action].to : 'pending');
  const last = steps.at(-1);
  const status = statusAfter(last);
  const timeOf = (wanted: OrderAction) => steps.find(({ action }) => action === wanted)?.at;
  const describe = (step: Step) =>
    step.action === 'assign'
      ? describeAssignment(order, step.action, { to: rider.name })
      : describeTransition(order, step.action, step);
  const hasFailed = status === 'cancelled' || last?.undeliveredReason !== undefined;
  const wasPaid = order.paymentState === 'paid' || (status === 'completed' && !hasFailed);
  const updatedAt = last?.at ?? createdAt;
  const notes: OrderRows['notes'] = note ? [{ orderId: order.id, text: note, at: createdAt }] : [];
  if (followUp) {
    notes.push({
      orderId: order.id,
      kind: 'followUp',
      text: followUp,
      staffId: DISPATCHER_ID,
      at: updatedAt,
    });
  }
  return {
    order: {
      ...order,
      status,
      version: 1 + steps.length,
      paymentState: !wasPaid ? 'unpaid' : hasFailed ? 'refunded' : 'paid',
      riderId: steps.some(({ action }) => action === 'assign') ? rider.id : null,
      cancelReason: last?.reason,
      undeliveredReason: last?.undeliveredReason,
      followUpNote: followUp,
      intakeDigest: digestOf(order.id),
      waitingSince: waitStart(createdAt, order.scheduledFor ?? null),
      dueAt: dueTimeOf({ ...order, createdAt }),
      pickedUpAt: timeOf('pickUp'),
      completedAt: timeOf('complete'),
      createdAt,
      updatedAt,
    },
    events: steps.map((step, index) => ({
      orderId: order.id,
      fromStatus: statusAfter(steps[index - 1]),
      toStatus: statusAfter(step),
      staffId: step.staffId,
      note: describe(step).note,
      at: step.at,
    })),
    notes,
    audit: steps.flatMap((step) =>
      step.staffId ? { ...describe(step).audited, staffId: step.staffId, at: step.at } : [],
    ),
  };
}
