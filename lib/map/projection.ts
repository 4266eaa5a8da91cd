import type { LatLon } from "@/lib/geo/types";

/** The side of a tile in points. The server draws it at 2x. */
export const TILE_SIZE = 256;
export const MAX_TILE_ZOOM = 18;

const EQUATOR_LENGTH_M = 40_075_017;
/** About 300 m. It keeps the fit of a single point or a very short line at street level. */
const MIN_SPAN_DEG = 0.003;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Bounds {
  southWest: LatLon;
  northEast: LatLon;
}

/** Web Mercator: points from the north-west corner of the world at `zoom`. */
export function projectPosition({ lat, lon }: LatLon, zoom: number): Point {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return { x: (lon / 360 + 0.5) * worldSize, y: (0.5 - mercatorY / (2 * Math.PI)) * worldSize };
}

export function getMetresPerPoint(lat: number, zoom: number): number {
  return (EQUATOR_LENGTH_M * Math.cos((lat * Math.PI) / 180)) / (TILE_SIZE * 2 ** zoom);
}

function getRange(values: number[]): [number, number] {
  const min = values.reduce((a, b) => Math.min(a, b));
  const max = values.reduce((a, b) => Math.max(a, b));
  const margin = Math.max(0, MIN_SPAN_DEG - (max - min)) / 2;
  return [min - margin, max + margin];
}

/** `points` must not be empty. */
export function getBounds(points: LatLon[]): Bounds {
  const [south, north] = getRange(points.map((point) => point.lat));
  const [west, east] = getRange(points.map((point) => point.lon));
  return { southWest: { lat: south, lon: west }, northEast: { lat: north, lon: east } };
}

/** The largest zoom, usually fractional, at which `bounds` fit in `size`. */
export function getFitZoom(bounds: Bounds, size: Size): number {
  const southWest = projectPosition(bounds.southWest, 0);
  const northEast = projectPosition(bounds.northEast, 0);
  const scale = Math.min(
    size.width / (northEast.x - southWest.x),
    size.height / (southWest.y - northEast.y),
  );
  return Math.min(MAX_TILE_ZOOM, Math.log2(Math.max(1, scale)));
}
