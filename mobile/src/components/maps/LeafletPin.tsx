import { divIcon, marker, type Map } from 'leaflet';
import { memo, useEffect, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { MARKER_POINTS } from './markers';
import { SpotFace } from './SpotFace';
import { isSamePin, type PinProps } from './spots';

/** Leaflet places the marker, and React draws inside it. A press goes on to the map. */
export const LeafletPin = memo(function LeafletPin({
  spot,
  map,
  onPress,
}: PinProps & { map: Map }): ReactElement {
  const { lat, lng, label } = spot;
  const [face] = useState(() => document.createElement('div'));
  const [pin] = useState(() => {
    const icon = divIcon({ html: face, className: '', iconSize: [MARKER_POINTS, MARKER_POINTS] });
    return marker(spot, {
      icon,
      keyboard: false,
      interactive: Boolean(onPress),
    });
  });

  useEffect(() => {
    pin.addTo(map);
    return () => void pin.remove();
  }, [pin, map]);
  useEffect(() => void pin.setLatLng({ lat, lng }), [pin, lat, lng]);

  const Holder = onPress ? 'button' : 'figure';
  return createPortal(
    <Holder aria-label={label} title={label} style={{ display: 'block', borderRadius: '50%' }}>
      <SpotFace spot={spot} />
    </Holder>,
    face,
  );
}, isSamePin);
