import {
  assigneeNoun,
  isService,
  judgeOrderAction,
  orderSteps,
  type Order,
  type OrderAction,
  type Rider,
  type Role,
} from '@delivery-ops/domain';
import type { Navigator } from '../../services/navigation';
import { askToConfirm, type Action, type Confirmation } from '../actions/action';

type Wording = Omit<Confirmation, 'send'> & { done: string };

/** Every step of the pipeline, the likeliest first. Each one's verdict decides if it is shown. */
export function orderActions(order: Order, role: Role, navigator: Navigator): Action[] {
  const { id, code, version, riderId } = order;
  const assignee = assigneeNoun(order.vertical);
  const holder = order.riderName ?? `The ${assignee}`;
  const service = isService(order.vertical);

  const chooseRider = () =>
    navigator.navigate('AssignRider', { id, replaces: riderId ?? undefined });

  const move =
    (step: OrderAction, { done, ...wording }: Wording) =>
    () =>
      askToConfirm({
        ...wording,
        send: async (write, reason) => {
          const body = { to: orderSteps[step].to, version, reason: reason || undefined };
          await write('transitionOrder', { params: { id }, body });
          if (step === 'accept') chooseRider();
          return `${code} ${done}`;
        },
      });

  const actions: Partial<Record<OrderAction, Omit<Action, 'verdict'>>> = {
    accept: {
      label: 'Accept',
      icon: 'checkmark',
      onPress: move('accept', {
        title: `Accept ${code}?`,
        message: `You can choose a ${assignee} next.`,
        label: 'Accept',
        done: 'accepted',
      }),
    },
    assign: { label: `Assign ${assignee}`, icon: 'person-add-outline', onPress: chooseRider },
    pickUp: {
      label: service ? 'Mark in progress' : 'Mark picked up',
      icon: 'navigate-outline',
      onPress: move('pickUp', {
        title: `Mark ${code} ${service ? 'in progress' : 'picked up'}?`,
        message: `${holder} has ${service ? 'started the job' : 'collected it'}. After this it cannot be cancelled or reassigned.`,
        label: service ? 'In progress' : 'Picked up',
        done: service ? 'is in progress' : 'picked up',
      }),
    },
    complete: {
      label: 'Complete',
      icon: 'checkmark-done',
      onPress: move('complete', {
        title: `Complete ${code}?`,
        message: `${holder} has ${service ? 'finished the job' : 'delivered it'}. This is final.`,
        label: 'Complete',
        done: 'completed',
      }),
    },
    reassign: { label: 'Reassign', onPress: chooseRider },
    unassign: {
      label: 'Unassign',
      onPress: move('unassign', {
        title: `Unassign ${code}?`,
        message: `${holder} is taken off the order, and it waits for another ${assignee}.`,
        label: 'Unassign',
        done: 'unassigned',
      }),
    },
    cancel: {
      label: 'Cancel',
      destructive: true,
      onPress: move('cancel', {
        title: `Cancel ${code}?`,
        message: `This is final.${order.paymentState === 'paid' ? ' The customer has paid, so a refund will be due.' : ''}`,
        text: {
          label: 'Reason',
          placeholder: 'Why is it cancelled?',
          whenEmpty: 'Reason required',
        },
        label: 'Cancel order',
        destructive: true,
        done: 'cancelled',
      }),
    },
  };
  return Object.entries(actions).map(([step, action]) => ({
    ...action,
    verdict: judgeOrderAction(step as OrderAction, order, role),
  }));
}

export function askToAssign(order: Order, rider: Rider, onAssigned: () => void): void {
  const { id, code, version, riderId, riderName } = order;
  const label = riderId ? 'Reassign' : 'Assign';
  askToConfirm({
    title: `${label} ${code}?`,
    message: `${rider.name} will take this order${riderName ? ` from ${riderName}` : ''}.`,
    label,
    send: async (write) => {
      const body = { riderId: rider.id, replacesRiderId: riderId ?? undefined, version };
      await write('assignOrder', { params: { id }, body });
      onAssigned();
      return `${code} assigned to ${rider.name}`;
    },
  });
}

export function askForNote({ id, code }: Order): void {
  askToConfirm({
    title: `Note on ${code}`,
    text: { label: 'Note', placeholder: 'What should the team know?', whenEmpty: 'Note required' },
    label: 'Add note',
    send: async (write, text) => {
      await write('addOrderNote', { params: { id }, body: { text } });
      return 'Note added';
    },
  });
}
