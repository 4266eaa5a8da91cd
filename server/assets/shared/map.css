.leaflet-container {
  font: inherit;
  /* Keeps Leaflet's panes below the page's own overlays. */
  isolation: isolate;
}

.leaflet-container.map-light {
  background: #eaeeeb;
}

.leaflet-container.map-dark {
  background: #151e31;
}

.leaflet-container .leaflet-control-attribution {
  margin: 12px 16px;
  padding: 2px 6px;
  border-radius: 4px;
  background: rgb(255 255 255 / 90%);
  color: #334155;
  font-size: 11px;
  font-weight: 500;
}

.leaflet-container.map-dark .leaflet-control-attribution {
  background: rgb(15 23 42 / 90%);
  color: #b6c2d4;
}

.map-marker-active {
  --marker-color: #2563eb;
}

.map-marker-stale {
  --marker-color: #526076;
}

.map-marker-emergency {
  --marker-color: #dc2626;
}

.map-marker::before {
  content: "";
  position: absolute;
  inset: -16px;
  border-radius: 50%;
  background: var(--marker-color);
  opacity: 0.18;
}

.map-marker-disc {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  border: 3px solid #fff;
  border-radius: 50%;
  background: var(--marker-color);
  box-shadow: 0 2px 8px rgb(15 23 42 / 35%);
  color: #fff;
}

@media (prefers-reduced-motion: no-preference) {
  .map-marker:not(.map-marker-stale)::before {
    animation: marker-pulse 1.2s ease-in-out infinite alternate;
  }
}

@keyframes marker-pulse {
  from {
    transform: scale(0.8);
  }
}
