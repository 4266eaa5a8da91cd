import * as L from "leaflet";

import { createIcon } from "./icons";
import "leaflet/dist/leaflet.css";
import "./map.css";

export type MapStyle = "light" | "dark";
export type MarkerTone = "active" | "stale" | "emergency";

const MIN_ZOOM = 3;
const MAX_ZOOM = 19;
const MARKER_SIZE_PX = 40;
const TRAIL_COLORS = {
  light: { line: "#2563EB", edge: "#FFFFFF" },
  dark: { line: "#4C8DFF", edge: "#0B1222" },
};

/** Creates a map on the server's own tiles, with the credit. The caller sets the view. */
export function createMap(container: HTMLElement, style: MapStyle, options?: L.MapOptions): L.Map {
  container.classList.add(`map-${style}`);
  const map = L.map(container, {
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    zoomControl: false,
    attributionControl: false,
    ...options,
  });
  L.control.attribution({ prefix: false, position: "bottomleft" }).addTo(map);
  L.tileLayer(`/tiles/${style}/{z}/{x}/{y}.png`, {
    maxZoom: MAX_ZOOM,
    attribution: "© OpenStreetMap",
  }).addTo(map);
  return map;
}

/** Creates a round marker with a halo around an `@mdi/js` icon. */
export function createMarkerIcon(pathData: string, tone: MarkerTone): L.DivIcon {
  const disc = document.createElement("div");
  disc.className = "map-marker-disc";
  disc.append(createIcon(pathData));
  return L.divIcon({
    html: disc,
    className: `map-marker map-marker-${tone}`,
    iconSize: [MARKER_SIZE_PX, MARKER_SIZE_PX],
  });
}

export type TrailLayer = { setPoints: (points: L.LatLngExpression[]) => void };

/** Adds an empty trail: a line over a wider edge. */
export function addTrail(map: L.Map, style: MapStyle): TrailLayer {
  const { line, edge } = TRAIL_COLORS[style];
  const polylines = [
    L.polyline([], { color: edge, weight: 8, interactive: false }).addTo(map),
    L.polyline([], { color: line, weight: 4, interactive: false }).addTo(map),
  ];
  return { setPoints: (points) => polylines.forEach((polyline) => polyline.setLatLngs(points)) };
}
