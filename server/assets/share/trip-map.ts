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
// The top bar covers the top of the map.
const PADDING = { paddingTopLeft: L.point(48, 104), paddingBottomRight: L.point(64, 64) };

export type TripMap = { showState: (state: PageState) => void; remove: () => void };

export function createTripMap(container: HTMLElement, followButton: HTMLElement): TripMap {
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

  function showState(state: PageState): void {
    // The panel's height changes with the state.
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
    if (state.incident && shownStatus !== "incident") {
      map.setView(rider, INCIDENT_ZOOM, { animate: false }).panBy([0, -28], { animate: false });
    } else if (!shownStatus) {
      const bounds = L.latLngBounds([rider, ...points]);
      map.fitBounds(bounds, { ...PADDING, maxZoom: FOLLOW_ZOOM, animate: false });
      if (map.getZoom() < MIN_OVERVIEW_ZOOM) map.setView(rider, MIN_OVERVIEW_ZOOM);
    } else if (isFollowing && !state.incident) {
      map.panInside(rider, PADDING);
    }
  }

  renderIcons(document, { locate: mdiCrosshairsGps });
  map.on("dragstart", () => (isFollowing = false));
  followButton.onclick = () => {
    isFollowing = true;
    map.setView(riderMarker.getLatLng(), Math.max(map.getZoom(), FOLLOW_ZOOM));
  };
  return { showState, remove: () => map.remove() };
}

function createRiderIcon({ status }: PageState): L.DivIcon {
  if (status === "incident") return createMarkerIcon(mdiAlert, "emergency");
  return createMarkerIcon(mdiMotorbike, status === "riding" ? "active" : "stale");
}
