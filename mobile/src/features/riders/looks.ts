import {
  labelTable,
  MAX_ACTIVE_ORDERS,
  verticalLabels,
  withFallback,
  type AssigneeObstacle,
  type MapState,
  type Rider,
  type RoundStop,
  type Vehicle,
  type Vertical,
} from '@delivery-ops/domain';
import type { Glyph, Look } from '../../components/Icon';
import { lookTable } from '../../components/looks';

export const vehicleIcons = withFallback<Vehicle, Glyph>(
  {
    bike: 'bicycle-outline',
    motorbike: 'speedometer-outline',
    car: 'car-outline',
    none: 'walk-outline',
  },
  () => 'navigate-outline',
);

const inactiveLooks = lookTable({
  suspended: { label: 'Suspended', icon: 'ban-outline', tone: 'red' },
});

export function riderLook({ status, online }: Rider): Look {
  if (status !== 'active') return inactiveLooks[status];
  return online
    ? { label: 'Online', icon: 'radio-outline', tone: 'green' }
    : { label: 'Offline', icon: 'moon-outline', tone: 'grey' };
}

export const mapStateLooks: Record<MapState, Look> = {
  idle: { label: 'Idle', icon: 'ellipse', tone: 'green' },
  busy: { label: 'Busy', icon: 'ellipse', tone: 'brand' },
  stale: { label: 'Silent over 2 min', icon: 'ellipse', tone: 'grey' },
  suspended: { label: 'Suspended', icon: 'ellipse', tone: 'red' },
};

export const stopLabels = labelTable<RoundStop['kind']>({ pickup: 'Pickup', dropoff: 'Drop-off' });

/** Why a rider cannot be chosen, for a row that shows their name already. */
export function obstacleLabel(obstacle: AssigneeObstacle, vertical: Vertical): string {
  const labels: Record<AssigneeObstacle, string> = {
    hasOrder: 'Already has this order',
    suspended: 'Suspended',
    offline: 'Offline',
    otherVerticals: `Does not take ${verticalLabels[vertical].toLowerCase()} orders`,
    full: `Already has ${MAX_ACTIVE_ORDERS} active orders`,
  };
  return labels[obstacle];
}

export function formatRating(rating: number): string {
  return rating > 0 ? rating.toFixed(1) : 'Not rated';
}
