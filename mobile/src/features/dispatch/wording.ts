import { isService, type Suggestion, type Vertical } from '@delivery-ops/domain';
import { useTimeOfDay } from '../time/hooks';

const reasons: Partial<Record<Suggestion['why'], string>> = {
  reserved: 'reserved for it',
  idle: 'idle',
  sameTrip: 'on the same trip',
  afterDelivery: 'after a delivery',
};

export function whySuggested(vertical: Vertical, { why, distanceKm }: Suggestion): string {
  if (why === 'collectingThere') return 'already collecting there';
  const distance = `${distanceKm.toFixed(1)} km${isService(vertical) ? ' from the customer' : ''}`;
  return [reasons[why], distance].filter(Boolean).join(', ');
}

export function useExpectedTimes(vertical: Vertical, { pickupAt, deliveryAt }: Suggestion): string {
  const timeOf = useTimeOfDay();
  return isService(vertical)
    ? `Starts ${timeOf(pickupAt)}`
    : `Pickup ${timeOf(pickupAt)} · there ${timeOf(deliveryAt)}`;
}
