import { degreesToRadians, earthRadius, radiansToDegrees } from "@turf/helpers";

import type { LatLon } from "./types";

/** Haversine distance, as on the server, so that offsets along a route agree on both sides. */
export function getDistanceM(from: LatLon, to: LatLon): number {
  const h =
    Math.sin(degreesToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(degreesToRadians(from.lat)) *
      Math.cos(degreesToRadians(to.lat)) *
      Math.sin(degreesToRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * earthRadius * Math.asin(Math.sqrt(Math.min(1, h)));
}

/** Initial bearing, clockwise from north, in [0, 360). */
export function getBearingDeg(from: LatLon, to: LatLon): number {
  const [a, b, d] = [
    degreesToRadians(from.lat),
    degreesToRadians(to.lat),
    degreesToRadians(to.lon - from.lon),
  ];
  return (
    (radiansToDegrees(
      Math.atan2(
        Math.sin(d) * Math.cos(b),
        Math.cos(a) * Math.sin(b) - Math.sin(a) * Math.cos(b) * Math.cos(d),
      ),
    ) +
      360) %
    360
  );
}

export function getDestinationPoint(origin: LatLon, distanceM: number, bearingDeg: number): LatLon {
  const [a, t, d] = [
    degreesToRadians(origin.lat),
    degreesToRadians(bearingDeg),
    distanceM / earthRadius,
  ];
  const b = Math.asin(Math.sin(a) * Math.cos(d) + Math.cos(a) * Math.sin(d) * Math.cos(t));
  return {
    lat: radiansToDegrees(b),
    lon:
      origin.lon +
      radiansToDegrees(
        Math.atan2(
          Math.sin(t) * Math.sin(d) * Math.cos(a),
          Math.cos(d) - Math.sin(a) * Math.sin(b),
        ),
      ),
  };
}

/** The smaller angle between two bearings, in [0, 180]. */
export function getBearingDifferenceDeg(firstDeg: number, secondDeg: number): number {
  const differenceDeg = Math.abs(firstDeg - secondDeg) % 360;
  return Math.min(differenceDeg, 360 - differenceDeg);
}
