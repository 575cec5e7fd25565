import type { MapState, Rider, Vehicle } from '@delivery-ops/domain';
import type { Glyph, Look } from '../../components/Icon';

export const vehicleIcons: Record<Vehicle, Glyph> = {
  bike: 'bicycle-outline',
  motorbike: 'speedometer-outline',
  car: 'car-outline',
  none: 'walk-outline',
};

export function riderLook({ status, online }: Rider): Look {
  if (status === 'suspended') return { label: 'Suspended', icon: 'ban-outline', tone: 'red' };
  return online
    ? { label: 'Online', icon: 'radio-outline', tone: 'green' }
    : { label: 'Offline', icon: 'moon-outline', tone: 'grey' };
}

export const mapStateLooks: Record<MapState, Look> = {
  idle: { label: 'Idle', icon: 'ellipse', tone: 'green' },
  busy: { label: 'Busy', icon: 'ellipse', tone: 'brand' },
  stale: { label: 'Silent over 2 min', icon: 'ellipse', tone: 'grey' },
};

export function formatRating(rating: number): string {
  return rating > 0 ? rating.toFixed(1) : 'Not rated';
}
