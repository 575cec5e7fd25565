import type { Coordinates } from '@delivery-ops/domain';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { Tone } from '../../theme/tokens';

export interface MapMarker extends Coordinates {
  id: string;
  label: string;
  tone: Tone;
  /** Makes it a place rather than a person: a square that bears these few characters. */
  badge?: string;
}

export interface MapLandmark extends Coordinates {
  name?: string;
}

/** The map fills its parent. It frames the markers that it opens with, or else the landmarks. */
export interface MarkerMapProps {
  label: string;
  markers: readonly MapMarker[];
  /** Places that give a map with no streets its bearings. */
  landmarks?: readonly MapLandmark[];
  /** Joined by a line, in order. */
  route?: readonly Coordinates[];
  /** The map frames these, with the route, whenever they change and one is out of view. */
  followed?: readonly Coordinates[];
  /** How much of the map's height, from the bottom, is hidden while it follows them. */
  coveredShare?: number;
  /** The map is part of a scrolling page, and leaves the mouse wheel to it. */
  inPage?: boolean;
  /** The map is only a picture, and leaves every gesture to its page. */
  still?: boolean;
  /** Keep it the same function, or every marker is drawn again. */
  onPress?: (markerId: string) => void;
  onPressMap?: (place: Coordinates) => void;
}

export const STREET_ZOOM = 15;
export const CLOSEST_ZOOM = 18;
export const TILE_POINTS = 256;
export const MARKER_POINTS = 44;

/** How far a tap on a group zooms in. */
export const GROUP_ZOOM_STEP = 2;

/** Google's map ends the app when it is drawn without a key. */
export function canDrawMaps(): boolean {
  const keyed = Constants.expoConfig?.extra?.mapsKeyed as Record<string, boolean> | undefined;
  return Platform.OS === 'web' || (keyed?.[Platform.OS] ?? false);
}

/** Changes exactly when the places do. */
export function keyOfPlaces(places: readonly Coordinates[] = []): string {
  return places.map(({ lat, lng }) => `${lat},${lng}`).join();
}
