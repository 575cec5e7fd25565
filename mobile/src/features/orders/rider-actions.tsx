import { REASON_REQUIRED, type Order, type Rider } from '@delivery-ops/domain';
import { Notice } from '../../components/Notice';
import { askToConfirm } from '../actions/action';
import { EarlyWarning, SuspendedStoreWarning } from './warnings';

type Chosen = Pick<Rider, 'id' | 'name'>;

export function askToAssign(order: Order, rider: Chosen, onDone: () => void): void {
  const { id, code, version, riderId, riderName } = order;
  const label = riderId ? 'Reassign' : 'Assign';
  askToConfirm({
    title: `${label} ${code}?`,
    message: `${rider.name} will take this order${riderName ? ` from ${riderName}` : ''}.`,
    body: (
      <>
        <SuspendedStoreWarning order={order} />
        <EarlyWarning order={order} />
      </>
    ),
    label,
    send: async (write) => {
      const body = { riderId: rider.id, replacesRiderId: riderId ?? undefined, version };
      await write('assignOrder', { params: { id }, body });
      onDone();
      return `${code} assigned to ${rider.name}`;
    },
  });
}

export function askToHandOver(order: Order, rider: Chosen, onDone: () => void): void {
  const { id, code, version, riderId: replacesRiderId, riderName } = order;
  if (!replacesRiderId) return;
  askToConfirm({
    title: `Hand over ${code}?`,
    message: `${rider.name} will take over from ${riderName}.`,
    text: { label: 'Reason', placeholder: 'What happened?', whenEmpty: REASON_REQUIRED },
    label: 'Hand over',
    send: async (write, reason) => {
      const body = { riderId: rider.id, replacesRiderId, reason, version };
      await write('handOverOrder', { params: { id }, body });
      onDone();
      return `${code} handed over to ${rider.name}`;
    },
  });
}

export function askToReserve(
  { id, code }: Order,
  rider: Chosen,
  { clash, onDone }: { clash?: string; onDone: () => void },
): void {
  askToConfirm({
    title: `Reserve ${rider.name}?`,
    message: `${code} is suggested for them an hour before its time. You assign it then.`,
    body: clash ? <Notice icon="calendar-outline" message={clash} /> : null,
    label: 'Reserve',
    send: async (write) => {
      await write('reserveOrder', { params: { id }, body: { riderId: rider.id } });
      onDone();
      return `${rider.name} reserved for ${code}`;
    },
  });
}

export function askToClearReservation({ id, code, reservedRiderName }: Order): void {
  askToConfirm({
    title: 'Clear the reservation?',
    message: `${reservedRiderName} is no longer kept for ${code}.`,
    label: 'Clear',
    send: async (write) => {
      await write('reserveOrder', { params: { id }, body: { riderId: null } });
      return 'Reservation cleared';
    },
  });
}
