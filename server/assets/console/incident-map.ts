/** One Leaflet map, which moves into each page's `#map-slot` and draws its `data-map-state`. */
import polyline from "@mapbox/polyline";
import { mdiCellphone, mdiMotorbike } from "@mdi/js";
import * as L from "leaflet";

import { addTrail, createMap, createMarkerIcon } from "../shared/map";
import { addClickHandler } from "./dom";
import { addRenderListener } from "./page";

type MapState = {
  incident_id: string;
  crash_point: L.LatLngTuple;
  accuracy_m: number;
  phone_point: L.LatLngTuple | null;
  radius_m: number;
  trail_polyline: string;
};

const POLYLINE_PRECISION = 6;
const DEFAULT_ZOOM = 16;
const RADIUS_STYLE = { color: "#FCA5A5", weight: 1.5, dashArray: "4 4", fillColor: "#DC2626" };
const ACCURACY_STYLE = { color: "#FCD34D", weight: 1, fillOpacity: 0.06 };

export function startIncidentMap(): void {
  const container = document.createElement("div");
  container.className = "incident-map";
  container.setAttribute("role", "group");
  container.setAttribute("aria-label", "Map of the crash point");
  // The wheel scrolls the column that holds the map.
  const map = createMap(container, "dark", { scrollWheelZoom: false });
  const trail = addTrail(map, "dark");
  const overlays = L.featureGroup().addTo(map);
  let renderedJson: string | undefined;
  let state: MapState | undefined;

  function centerMap(): void {
    if (!state) return;
    const bounds = L.latLng(state.crash_point).toBounds(2 * state.accuracy_m);
    if (state.phone_point) bounds.extend(state.phone_point);
    map.fitBounds(bounds, { maxZoom: DEFAULT_ZOOM, padding: [48, 48], animate: false });
  }

  addRenderListener(() => {
    const slot = document.getElementById("map-slot");
    const stateJson = slot?.parentElement?.dataset.mapState;
    if (!slot || !stateJson) return;
    const isNewSlot = container.parentElement !== slot;
    if (!isNewSlot && stateJson === renderedJson) return;

    const previousState = state;
    state = JSON.parse(stateJson) as MapState;
    renderedJson = stateJson;
    if (isNewSlot) {
      slot.append(container);
      map.invalidateSize({ animate: false });
    }
    const hasNewPoint = state.phone_point !== null && previousState?.phone_point === null;
    if (isNewSlot || hasNewPoint || state.incident_id !== previousState?.incident_id) centerMap();
    trail.setPoints(polyline.decode(state.trail_polyline, POLYLINE_PRECISION));
    overlays.clearLayers();
    createOverlays(state).forEach((layer) => overlays.addLayer(layer));
  });

  new ResizeObserver(() => map.invalidateSize({ animate: false })).observe(container);
  addClickHandler("[data-map-control=zoom-in]", () => map.zoomIn());
  addClickHandler("[data-map-control=zoom-out]", () => map.zoomOut());
  addClickHandler("[data-map-control=center]", centerMap);
}

function createOverlays(state: MapState): L.Layer[] {
  const { crash_point: crashPoint, phone_point: phonePoint } = state;
  const layers: L.Layer[] = [
    L.circle(crashPoint, { ...RADIUS_STYLE, radius: state.radius_m, interactive: false }),
    createMarker(
      crashPoint,
      createMarkerIcon(mdiMotorbike, "emergency"),
      `${state.radius_m} m radius`,
    ),
  ];
  if (state.accuracy_m > state.radius_m) {
    layers.push(
      L.circle(crashPoint, { ...ACCURACY_STYLE, radius: state.accuracy_m, interactive: false }),
    );
  }
  if (phonePoint) {
    layers.push(
      createMarker(phonePoint, createMarkerIcon(mdiCellphone, "active"), "Phone", "bottom"),
    );
  }
  return layers;
}

function createMarker(
  point: L.LatLngTuple,
  icon: L.DivIcon,
  label: string,
  direction: "top" | "bottom" = "top",
): L.Marker {
  return L.marker(point, { icon, interactive: false, keyboard: false }).bindTooltip(label, {
    permanent: true,
    direction,
    offset: [0, direction === "top" ? -34 : 24],
    opacity: 1,
    className: `map-label map-label-${direction}`,
  });
}
