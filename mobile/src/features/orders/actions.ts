import {
  assigneeNoun,
  isEarly,
  isService,
  judgeOrderAction,
  judgeReservation,
  type Order,
  type OrderAction,
  type Role,
} from '@delivery-ops/domain';
import type { Navigator } from '../../services/navigation';
import { serverNow } from '../../store/clock';
import type { Action } from '../actions/action';
import { askToClearReservation } from './rider-actions';
import { askToTransition, type Transition } from './transitions';

/** All that staff can do to an order, the likeliest first. Each one's verdict decides if it shows. */
export function orderActions(order: Order, role: Role, navigator: Navigator): Action[] {
  const assignee = assigneeNoun(order.vertical);
  // Assigning a booking takes up one of its rider's places, so it waits until its time is near.
  const isForLater = isEarly(order, serverNow());
  const isReserved = order.reservedRiderId !== null;

  const judge = (step: OrderAction) => judgeOrderAction(step, order, role);
  const ask = (transition: Transition) => () => askToTransition(order, transition);
  const chooseRider = (to?: 'handOver' | 'reserve') => () =>
    navigator.navigate('AssignRider', { id: order.id, replaces: order.riderId ?? undefined, to });

  const usual: Action[] = [
    {
      label: 'Accept',
      icon: 'checkmark',
      verdict: judge('accept'),
      onPress: () =>
        askToTransition(order, 'accept', chooseRider(isForLater ? 'reserve' : undefined)),
    },
    {
      label: `Assign ${assignee}`,
      icon: 'person-add-outline',
      verdict: judge('assign'),
      isRare: isForLater,
      onPress: chooseRider(),
    },
    {
      label: isReserved ? 'Change reservation' : `Reserve ${assignee}`,
      icon: 'calendar-outline',
      verdict: judgeReservation(order, role),
      isRare: !isForLater || order.status === 'pending',
      onPress: chooseRider('reserve'),
    },
    {
      label: isService(order.vertical) ? 'Mark in progress' : 'Mark picked up',
      icon: 'navigate-outline',
      verdict: judge('pickUp'),
      onPress: ask('pickUp'),
    },
    {
      label: 'Complete',
      icon: 'checkmark-done',
      verdict: judge('complete'),
      onPress: ask('complete'),
    },
  ];
  const clearReservation: Action = {
    label: 'Clear reservation',
    verdict: judgeReservation(order, role),
    onPress: () => askToClearReservation(order),
  };
  const rare: Action[] = [
    ...(isReserved ? [clearReservation] : []),
    { label: 'Reassign', verdict: judge('reassign'), onPress: chooseRider() },
    { label: 'Unassign', verdict: judge('unassign'), onPress: ask('unassign') },
    { label: 'Hand over', verdict: judge('handOver'), onPress: chooseRider('handOver') },
    {
      label: 'Not delivered',
      destructive: true,
      verdict: judge('complete'),
      onPress: ask('notDelivered'),
    },
    { label: 'Cancel', destructive: true, verdict: judge('cancel'), onPress: ask('cancel') },
  ];
  return [...usual, ...rare.map((action) => ({ ...action, isRare: true }))];
}
