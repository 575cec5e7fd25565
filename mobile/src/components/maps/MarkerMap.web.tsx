import { canvas, circleMarker, control, latLngBounds, layerGroup, map, type Map } from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { usePalette } from '../../theme/use-palette';
import type { MarkerMapProps } from './markers';

/** Widens a marker to a thumb's 44 points. */
const TAP_TOLERANCE = 12;

function asText(words: string): HTMLElement {
  return Object.assign(document.createElement('span'), { textContent: words });
}

/** Draws on one canvas, which stays smooth with thousands of markers, and fetches no tiles. */
export function MarkerMap({ label, markers, landmarks, onPress }: MarkerMapProps): ReactElement {
  const { colors, tones } = usePalette();
  const ground = useRef<HTMLDivElement>(null);
  const drawn = useRef<Map>(null);
  const press = useEffectEvent((id: string) => onPress?.(id));
  const frame = useEffectEvent((view: Map) => {
    if (markers.length === 0) view.fitWorld();
    else view.fitBounds(latLngBounds([...markers]), { padding: [40, 40], maxZoom: 15 });
  });

  useEffect(() => {
    if (!ground.current) return;
    const view = map(ground.current, {
      renderer: canvas({ tolerance: TAP_TOLERANCE }),
      attributionControl: false,
      zoomAnimation: false,
      maxZoom: 18,
    });
    control.scale({ imperial: false }).addTo(view);
    frame(view);
    drawn.current = view;
    return () => {
      drawn.current = null;
      view.remove();
    };
  }, []);

  useEffect(() => {
    if (!drawn.current) return;
    const layer = layerGroup([
      ...(landmarks ?? []).map((place) =>
        circleMarker(place, { radius: 4, weight: 2, color: tones.amber.ink, interactive: false }),
      ),
      ...markers.map((marker) =>
        circleMarker(marker, {
          radius: 10,
          weight: 2,
          color: colors.card,
          fillColor: tones[marker.tone].ink,
          fillOpacity: 1,
        })
          .bindTooltip(() => asText(marker.label))
          .on('click', () => press(marker.id)),
      ),
    ]).addTo(drawn.current);
    return () => void layer.remove();
  }, [markers, landmarks, colors, tones]);

  return (
    <div
      ref={ground}
      role="region"
      aria-label={label}
      style={{
        flex: 1,
        zIndex: 0,
        background: `radial-gradient(${colors.line} 1.5px, ${colors.muted} 1.5px) 0 0 / 24px 24px`,
      }}
    />
  );
}
