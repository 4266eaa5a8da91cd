import { decode } from "@mapbox/polyline";
import { mdiAlert, mdiCrosshairsGps, mdiMotorbike } from "@mdi/js";
import * as L from "leaflet";

import { renderIcons } from "../shared/icons";
import { addTrail, createMap, createMarkerIcon } from "../shared/map";
import type { PageState } from "./page-state";

const POLYLINE_PRECISION = 6;
const EUROPE_CENTRE: L.LatLngTuple = [46, 5];
const EUROPE_ZOOM = 4;
// The first view holds the whole trail, unless the map would then be too coarse to follow.
const MIN_OVERVIEW_ZOOM = 12;
const FOLLOW_ZOOM = 15;
const INCIDENT_ZOOM = 16;
// Without road data, only a coarse map shows the towns around the rider.
const TOWNS_ONLY_ZOOM = 11;
const MARGIN_PX = 56;
const TOP_BAR_HEIGHT_PX = 56;

export type TripMap = { showState: (state: PageState) => void; remove: () => void };

type MapElements = { container: HTMLElement; followButton: HTMLElement; panel: HTMLElement };

export function createTripMap({ container, followButton, panel }: MapElements): TripMap {
  const style = matchMedia("(prefers-color-scheme: dark)").matches ? "dark" : "light";
  const map = createMap(container, style);
  L.control.zoom({ position: "topright" }).addTo(map);
  const trail = addTrail(map, style);
  const startMarker = L.marker(EUROPE_CENTRE, {
    icon: L.divIcon({ className: "start-marker", iconSize: [18, 18] }),
    interactive: false,
    keyboard: false,
  });
  const riderMarker = L.marker(EUROPE_CENTRE, {
    interactive: false,
    keyboard: false,
    zIndexOffset: 1_000,
  });
  let shownStatus: PageState["status"] | undefined;
  let isFollowing = true;
  let closeZoom = FOLLOW_ZOOM;

  function showState(state: PageState): void {
    // The panel's height has changed with the state, and the observer runs only later.
    map.invalidateSize();
    const position = state.incident ?? state.position;
    followButton.hidden = !position;
    if (!position) {
      map.setView(EUROPE_CENTRE, EUROPE_ZOOM);
      return;
    }
    const rider = L.latLng(position.lat, position.lon);
    const points = decode(state.trail ?? "", POLYLINE_PRECISION);
    moveView(state, rider, points);
    trail.setPoints(state.incident ? points : [...points, rider]);
    if (points[0]) startMarker.setLatLng(points[0]).addTo(map);
    if (state.status !== shownStatus) riderMarker.setIcon(createRiderIcon(state));
    riderMarker.setLatLng(rider).addTo(map);
    shownStatus = state.status;
  }

  function moveView(state: PageState, rider: L.LatLng, points: L.LatLngTuple[]): void {
    closeZoom = !state.has_road_data
      ? TOWNS_ONLY_ZOOM
      : state.incident
        ? INCIDENT_ZOOM
        : FOLLOW_ZOOM;
    if (state.incident && shownStatus !== "incident") {
      showPoints([rider], closeZoom);
    } else if (!shownStatus) {
      showPoints([rider, ...points], closeZoom);
      const minZoom = Math.min(MIN_OVERVIEW_ZOOM, closeZoom);
      if (map.getZoom() < minZoom) showPoints([rider], minZoom);
    } else if (isFollowing && !state.incident) {
      map.panInside(rider, getPadding(panel));
    }
  }

  function showPoints(points: L.LatLngExpression[], maxZoom: number): void {
    map.fitBounds(L.latLngBounds(points), { ...getPadding(panel), maxZoom, animate: false });
  }

  renderIcons(document, { locate: mdiCrosshairsGps });
  map.on("dragstart", () => (isFollowing = false));
  followButton.onclick = () => {
    isFollowing = true;
    showPoints([riderMarker.getLatLng()], Math.max(map.getZoom(), closeZoom));
  };
  const resizeObserver = new ResizeObserver(() => map.invalidateSize());
  resizeObserver.observe(container);

  function remove(): void {
    resizeObserver.disconnect();
    map.remove();
  }

  return { showState, remove };
}

/** Keeps markers clear of the top bar, or of the panel where that floats over the map. */
function getPadding(panel: HTMLElement): L.FitBoundsOptions {
  const isPanelFloating = getComputedStyle(panel).position === "absolute";
  const coveredSize = isPanelFloating
    ? L.point(panel.getBoundingClientRect().right, 0)
    : L.point(0, TOP_BAR_HEIGHT_PX);
  const margin = L.point(MARGIN_PX, MARGIN_PX);
  return { paddingTopLeft: coveredSize.add(margin), paddingBottomRight: margin };
}

function createRiderIcon({ status }: PageState): L.DivIcon {
  if (status === "incident") return createMarkerIcon(mdiAlert, "emergency");
  return createMarkerIcon(mdiMotorbike, status === "riding" ? "active" : "stale");
}
