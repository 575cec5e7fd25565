import type { Coordinates } from '@delivery-ops/domain';
import type { Tone } from '../../theme/tokens';

export interface MapMarker extends Coordinates {
  id: string;
  label: string;
  tone: Tone;
}

/** The map fills its parent. It frames the markers that it opens with, or else the landmarks. */
export interface MarkerMapProps {
  label: string;
  markers: readonly MapMarker[];
  /** Places that give a map with no streets its bearings. */
  landmarks?: readonly Coordinates[];
  /** The map moves to this place whenever it changes to one out of view. */
  followed?: Coordinates;
  /** The map is part of a scrolling page, and leaves the mouse wheel to it. */
  inPage?: boolean;
  /** Keep it the same function, or every marker is drawn again. */
  onPress?: (markerId: string) => void;
  onPressGround?: (place: Coordinates) => void;
}

export const STREET_ZOOM = 15;
export const TILE_POINTS = 256;
export const MARKER_POINTS = 44;

/** How far a tap on a group zooms in. */
export const GROUP_ZOOM_STEP = 2;
