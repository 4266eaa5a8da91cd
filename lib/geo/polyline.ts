import { decode, encode } from "@mapbox/polyline";

import type { LatLon } from "./types";

const PRECISION = 6;

export function decodePolyline(polyline: string): LatLon[] {
  return decode(polyline, PRECISION).map(([lat, lon]) => ({ lat, lon }));
}

export function encodePolyline(points: readonly LatLon[]): string {
  return encode(
    points.map(({ lat, lon }) => [lat, lon]),
    PRECISION,
  );
}
