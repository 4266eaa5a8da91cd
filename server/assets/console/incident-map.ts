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
  has_road_data: boolean;
  is_covered: boolean;
  radius_m: number;
  trail_polyline: string;
};

const POLYLINE_PRECISION = 6;
const STREET_ZOOM = 16;
const TOWN_ZOOM = 11;
const COUNTRY_ZOOM = 6;
const LABEL_OFFSET_PX = 32;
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
    const maxZoom = getUsefulZoom(state);
    map.fitBounds(bounds, { maxZoom, padding: [64, 64], animate: false });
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

/** Tiles show streets in the loaded region, towns in covered countries, and elsewhere only coasts. */
function getUsefulZoom(state: MapState): number {
  if (state.has_road_data) return STREET_ZOOM;
  return state.is_covered ? TOWN_ZOOM : COUNTRY_ZOOM;
}

function createOverlays(state: MapState): L.Layer[] {
  const { crash_point: crashPoint, phone_point: phonePoint } = state;
  const isInaccurate = state.accuracy_m > state.radius_m;
  const circleOptions = isInaccurate
    ? { ...ACCURACY_STYLE, radius: state.accuracy_m }
    : { ...RADIUS_STYLE, radius: state.radius_m };
  const crashLabel = isInaccurate ? "Rough position" : `${state.radius_m} m radius`;
  // The two labels point away from each other.
  const isPhoneNorth = phonePoint !== null && phonePoint[0] > crashPoint[0];
  const crashIcon = createMarkerIcon(mdiMotorbike, "emergency");
  const layers: L.Layer[] = [
    L.circle(crashPoint, { ...circleOptions, interactive: false }),
    createMarker(crashPoint, crashIcon, crashLabel, !isPhoneNorth),
  ];
  if (phonePoint) {
    const phoneIcon = createMarkerIcon(mdiCellphone, "active");
    layers.push(createMarker(phonePoint, phoneIcon, "Phone’s last position", isPhoneNorth));
  }
  return layers;
}

function createMarker(
  point: L.LatLngTuple,
  icon: L.DivIcon,
  label: string,
  isLabelAbove: boolean,
): L.Marker {
  return L.marker(point, { icon, interactive: false, keyboard: false }).bindTooltip(label, {
    permanent: true,
    direction: isLabelAbove ? "top" : "bottom",
    offset: [0, isLabelAbove ? -LABEL_OFFSET_PX : LABEL_OFFSET_PX],
    opacity: 1,
    className: "map-label",
  });
}
