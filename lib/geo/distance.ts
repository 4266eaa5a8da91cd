import { bearing } from "@turf/bearing";
import { destination } from "@turf/destination";
import { distance } from "@turf/distance";
import { bearingToAzimuth } from "@turf/helpers";

import type { LatLon } from "./types";

const IN_METRES = { units: "meters" } as const;

/** Haversine distance, as on the server, so that offsets along a route agree on both sides. */
export function getDistanceM(from: LatLon, to: LatLon): number {
  return distance([from.lon, from.lat], [to.lon, to.lat], IN_METRES);
}

/** Initial bearing, clockwise from north, in [0, 360). */
export function getBearingDeg(from: LatLon, to: LatLon): number {
  return bearingToAzimuth(bearing([from.lon, from.lat], [to.lon, to.lat])) % 360;
}

export function getDestinationPoint(origin: LatLon, distanceM: number, bearingDeg: number): LatLon {
  const point = destination([origin.lon, origin.lat], distanceM, bearingDeg, IN_METRES);
  const [lon, lat] = point.geometry.coordinates as [number, number];
  return { lat, lon };
}

/** The smaller angle between two bearings, in [0, 180]. */
export function getBearingDifferenceDeg(firstDeg: number, secondDeg: number): number {
  const differenceDeg = Math.abs(firstDeg - secondDeg) % 360;
  return Math.min(differenceDeg, 360 - differenceDeg);
}
