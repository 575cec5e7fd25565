import { divIcon, marker, type Map } from 'leaflet';
import { memo, useEffect, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { MARKER_POINTS } from './markers';
import { PinIcon } from './PinIcon';
import { isSamePin, type PinProps } from './pins';

/** Leaflet places the marker, and React draws inside it. A press goes on to the map. */
export const LeafletPin = memo(function LeafletPin({
  pin,
  map,
  onPress,
}: PinProps & { map: Map }): ReactElement {
  const { lat, lng, label } = pin;
  const [face] = useState(() => document.createElement('div'));
  const [leafletMarker] = useState(() => {
    const icon = divIcon({ html: face, className: '', iconSize: [MARKER_POINTS, MARKER_POINTS] });
    return marker(pin, {
      icon,
      keyboard: false,
      interactive: Boolean(onPress),
    });
  });

  useEffect(() => {
    leafletMarker.addTo(map);
    return () => void leafletMarker.remove();
  }, [leafletMarker, map]);
  useEffect(() => void leafletMarker.setLatLng({ lat, lng }), [leafletMarker, lat, lng]);

  const Holder = onPress ? 'button' : 'figure';
  return createPortal(
    <Holder aria-label={label} title={label} style={{ display: 'block', borderRadius: '50%' }}>
      <PinIcon pin={pin} />
    </Holder>,
    face,
  );
}, isSamePin);
