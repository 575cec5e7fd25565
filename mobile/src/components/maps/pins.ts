import { radians, type Coordinates } from '@delivery-ops/domain';
import Supercluster from 'supercluster';
import type { Tone } from '../../theme/tokens';
import { CLOSEST_ZOOM, TILE_POINTS, type MapMarker } from './markers';

export interface Viewport {
  bounds: [west: number, south: number, east: number, north: number];
  zoom: number;
}

/** What is drawn at one place: a marker, or a group of them. */
export interface MapPin extends MapMarker {
  group?: {
    count: string;
    /** The group's tones, each repeated by its share. */
    mix: Tone[];
  };
}

/** Up to this many markers in view are drawn one by one. */
const MOST_SINGLES = 100;
const GROUP_RADIUS = 48;
const MIX_PARTS = 4;
/** About 15 metres, which the closest zoom still draws as one place. */
const ONE_PLACE_DEGREES = 0.00014;
const FAN_POINTS = 22;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const SIDESTEPS = [90, 135, 45, 180, 0, 225, 315, 270].map(radians);
const LEAST_SHARE_SHOWN = 0.75;

interface Tally {
  /** The first member names a group, which so keeps its marker while others come and go. */
  first: MapMarker;
  tones: Partial<Record<Tone, number>>;
}

/** Count and mix are rough, so that a group's picture seldom changes while riders move. */
function describe({ tones }: Tally, size: number): Required<MapPin>['group'] {
  const step = 10 ** Math.floor(Math.log10(size));
  return {
    count: step === 1 ? String(size) : `${size - (size % step)}+`,
    mix: (Object.entries(tones) as [Tone, number][])
      .sort(([a], [b]) => a.localeCompare(b))
      .flatMap(([tone, members]) =>
        Array<Tone>(Math.ceil((members / size) * MIX_PARTS)).fill(tone),
      ),
  };
}

/** What to draw. Places and people are never grouped with each other. */
export function pinsIn(viewport: Viewport, markers: readonly MapMarker[]): MapPin[] {
  const places = markers.filter(({ badge }) => badge);
  const people = markers.filter(({ badge }) => !badge);
  const degreesAPoint = 360 / (TILE_POINTS * 2 ** viewport.zoom);
  const pins = [...grouped(viewport, places), ...grouped(viewport, people)];
  return withBadgesInSight(fannedOut(pins, degreesAPoint), degreesAPoint);
}

function beside({ lat, lng }: Coordinates, angle: number, degrees: number): Coordinates {
  return {
    lat: lat + degrees * Math.sin(angle) * Math.cos(radians(lat)),
    lng: lng + degrees * Math.cos(angle),
  };
}

/** A badge that other pins would hide steps aside by its own width, if there is room. People stay put. */
function withBadgesInSight(pins: MapPin[], degreesAPoint: number): MapPin[] {
  const width = FAN_POINTS * degreesAPoint;
  const taken: Coordinates[] = pins.filter(({ badge }) => !badge);
  const isFree = ({ lat, lng }: Coordinates): boolean =>
    taken.every(
      (other) => Math.hypot(other.lat - lat, other.lng - lng) > width * LEAST_SHARE_SHOWN,
    );
  return pins.map((pin) => {
    if (!pin.badge) return pin;
    const room = [pin, ...SIDESTEPS.map((angle) => beside(pin, angle, width))].find(isFree) ?? pin;
    taken.push(room);
    return { ...pin, lat: room.lat, lng: room.lng };
  });
}

/** Markers on one place spiral out from the first, so that each can be seen and tapped. */
function fannedOut(pins: MapPin[], degreesAPoint: number): MapPin[] {
  const fans: { lat: number; lng: number; size: number }[] = [];
  return pins.map((pin) => {
    const { lat, lng } = pin;
    const fan = fans.find((each) => Math.hypot(each.lat - lat, each.lng - lng) < ONE_PLACE_DEGREES);
    if (!fan) {
      fans.push({ lat, lng, size: 0 });
      return pin;
    }
    fan.size += 1;
    const reach = FAN_POINTS * Math.sqrt(fan.size + 1.5) * degreesAPoint;
    return { ...pin, ...beside(fan, fan.size * GOLDEN_ANGLE, reach) };
  });
}

/** The markers in view and a little beyond, grouped when there are too many to draw or to tap. */
function grouped({ bounds, zoom }: Viewport, markers: readonly MapMarker[]): readonly MapPin[] {
  if (markers.length <= MOST_SINGLES) return markers;
  const level = Math.max(0, Math.floor(zoom));
  const index = new Supercluster<MapMarker, Tally>({
    minZoom: level,
    maxZoom: level,
    radius: GROUP_RADIUS,
    extent: TILE_POINTS,
    map: (marker) => ({ first: marker, tones: { [marker.tone]: 1 } }),
    reduce: (tally, { first: { tone } }) => {
      tally.tones[tone] = (tally.tones[tone] ?? 0) + 1;
    },
  }).load(
    markers.map((marker) => ({
      type: 'Feature',
      properties: marker,
      geometry: { type: 'Point', coordinates: [marker.lng, marker.lat] },
    })),
  );

  const [west, south, east, north] = bounds;
  const [wide, high] = [(east - west) / 8, (north - south) / 8];
  const near: Viewport['bounds'] = [west - wide, south - high, east + wide, north + high];
  const singles = index.getClusters(near, level + 1);
  const isRoomy = singles.length <= MOST_SINGLES || zoom >= CLOSEST_ZOOM;
  const drawn = isRoomy ? singles : index.getClusters(near, level);
  return drawn.map(({ properties, geometry }) => {
    if (!('cluster' in properties)) return properties;
    const [lng = 0, lat = 0] = geometry.coordinates;
    const { id, tone } = properties.first;
    const group = describe(properties, properties.point_count);
    return { id, tone, lat, lng, group, label: `Zoom in on a group of ${group.count}` };
  });
}

/** Changes exactly when a pin looks different. */
export function pictureOf({ tone, group, badge = '' }: MapPin): string {
  return group ? `${group.count} ${group.mix.join()}` : tone + badge;
}

export interface PinProps {
  pin: MapPin;
  onPress?: (markerId: string) => void;
}

/** For `memo`: a live update draws only the pins that it changed. */
export function isSamePin({ pin: a, onPress }: PinProps, { pin: b, ...next }: PinProps): boolean {
  const isInPlace = a.lat === b.lat && a.lng === b.lng;
  return (
    isInPlace && a.label === b.label && pictureOf(a) === pictureOf(b) && onPress === next.onPress
  );
}
