import { isService, type Instant, type Suggestion, type Vertical } from '@delivery-ops/domain';
import { useStaff } from '../../store/session';
import { wallClock } from '../time/format';

const reasons: Partial<Record<Suggestion['why'], string>> = {
  reserved: 'reserved for it',
  idle: 'idle',
  sameTrip: 'on the same trip',
  afterDelivery: 'after a delivery',
};

export function whySuggested({ why, distanceKm }: Suggestion): string {
  if (why === 'collectingThere') return 'already collecting there';
  return [reasons[why], `${distanceKm.toFixed(1)} km`].filter(Boolean).join(', ');
}

/** Writes "14:05", in the business's time zone. */
export function useTimeOfDay(): (at: Instant) => string {
  const { timeZone } = useStaff();
  return (at) => wallClock(at, timeZone).time;
}

export function useExpectedTimes(vertical: Vertical, { pickupAt, deliveryAt }: Suggestion): string {
  const timeOf = useTimeOfDay();
  return isService(vertical)
    ? `Starts ${timeOf(pickupAt)}`
    : `Pickup ${timeOf(pickupAt)} · there ${timeOf(deliveryAt)}`;
}
