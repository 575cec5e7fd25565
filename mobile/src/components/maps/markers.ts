import type { Coordinates } from '@delivery-ops/domain';
import type { Tone } from '../../theme/tokens';

export interface MapMarker extends Coordinates {
  id: string;
  label: string;
  tone: Tone;
}

/** The map fills its parent. It frames the markers that it opens with, and then stays put. */
export interface MarkerMapProps {
  label: string;
  markers: readonly MapMarker[];
  /** Places that give a map with no streets its bearings. */
  landmarks?: readonly Coordinates[];
  onPress?: (markerId: string) => void;
}
