import {
  assigneeNoun,
  isService,
  REASON_REQUIRED,
  undeliveredLabels,
  undeliveredReason,
  undeliveredReasons,
  type Order,
  type OrderStatus,
} from '@delivery-ops/domain';
import { askToConfirm, type Confirmation } from '../actions/action';
import { EarlyWarning, SuspendedStoreWarning } from './warnings';

export type Transition = 'accept' | 'pickUp' | 'complete' | 'notDelivered' | 'unassign' | 'cancel';

interface Wording extends Omit<Confirmation, 'send'> {
  to: OrderStatus;
  /** Follows the order's code in the toast. */
  done: string;
}

export const cancelReasonField = {
  label: 'Reason',
  placeholder: 'Why is it cancelled?',
  whenEmpty: REASON_REQUIRED,
};

function wordingsOf(order: Order): Record<Transition, Wording> {
  const { code } = order;
  const assignee = assigneeNoun(order.vertical);
  const holder = order.riderName ?? `The ${assignee}`;
  const service = isService(order.vertical);
  const refund =
    order.paymentState === 'paid' ? ' The customer has paid, so a refund will be due.' : '';
  return {
    accept: {
      to: 'accepted',
      title: `Accept ${code}?`,
      message: `You can choose a ${assignee} next.`,
      body: <SuspendedStoreWarning order={order} />,
      label: 'Accept',
      done: 'accepted',
    },
    pickUp: {
      to: 'pickedUp',
      title: `Mark ${code} ${service ? 'in progress' : 'picked up'}?`,
      message: `${holder} has ${service ? 'started the job' : 'collected it'}. After this it cannot be cancelled.`,
      body: <EarlyWarning order={order} />,
      label: service ? 'In progress' : 'Picked up',
      done: service ? 'is in progress' : 'picked up',
    },
    complete: {
      to: 'completed',
      title: `Complete ${code}?`,
      message: `${holder} has ${service ? 'finished the job' : 'delivered it'}. This is final.`,
      label: 'Complete',
      done: 'completed',
    },
    notDelivered: {
      to: 'completed',
      title: `Close ${code} as not delivered?`,
      message: `This is final.${refund}`,
      choice: {
        label: 'Reason',
        options: undeliveredReasons.map((value) => ({ value, label: undeliveredLabels[value] })),
        whenEmpty: REASON_REQUIRED,
      },
      label: 'Not delivered',
      destructive: true,
      done: 'closed as not delivered',
    },
    unassign: {
      to: 'accepted',
      title: `Unassign ${code}?`,
      message: `${holder} is taken off the order, and it waits for another ${assignee}.`,
      label: 'Unassign',
      done: 'unassigned',
    },
    cancel: {
      to: 'cancelled',
      title: `Cancel ${code}?`,
      message: `This is final.${refund}`,
      text: cancelReasonField,
      label: 'Cancel order',
      destructive: true,
      done: 'cancelled',
    },
  };
}

/** For the steps that need no rider to be chosen. */
export function askToTransition(order: Order, transition: Transition, onDone?: () => void): void {
  const { id, code, version } = order;
  const { to, done, ...wording } = wordingsOf(order)[transition];
  askToConfirm({
    ...wording,
    send: async (write, reason, choice) => {
      await write('transitionOrder', {
        params: { id },
        body: { to, version, reason, undeliveredReason: undeliveredReason.safeParse(choice).data },
      });
      onDone?.();
      return `${code} ${done}`;
    },
  });
}
