/* Leaflet's own controls, in the app's colours and at a size for thumbs. */
.leaflet-container .leaflet-control.leaflet-bar {
  overflow: hidden;
  border: 1px solid var(--line);
  border-radius: 12px;
}

.leaflet-container .leaflet-control.leaflet-bar a {
  width: 44px;
  height: 44px;
  border-color: var(--line);
  outline-offset: -3px;
  background: var(--card);
  color: var(--ink);
  font: 22px/42px Inter-Regular;
}

.leaflet-container .leaflet-control.leaflet-bar a:active {
  background: var(--muted);
}

.leaflet-container .leaflet-control.leaflet-bar a.leaflet-disabled {
  color: var(--outline);
}

.leaflet-container .leaflet-control .leaflet-control-scale-line {
  margin: 0 0 5px 5px;
  border: 1px solid var(--outline);
  border-top: none;
  border-radius: 0 0 4px 4px;
  background: var(--card);
  color: var(--secondary);
  font: 11px/14px Inter-SemiBold;
  text-shadow: none;
}

.leaflet-marker-icon button:active {
  scale: 1.3;
}

.landmark-name div {
  overflow: hidden;
  color: var(--secondary);
  font: 11px/14px Inter-SemiBold;
  text-overflow: ellipsis;
  white-space: nowrap;
}
