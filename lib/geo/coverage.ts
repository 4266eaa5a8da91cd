import { bbox } from "@turf/bbox";
import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import type { FeatureCollection, Polygon } from "geojson";

import coveredArea from "@/server/outrider/data/covered-area.json";

import type { LatLon } from "./types";

// Turf skips a polygon whose `bbox` excludes the point.
const polygons = (coveredArea as FeatureCollection<Polygon>).features.map(({ geometry }) => ({
  ...geometry,
  bbox: bbox(geometry),
}));

/** Whether rescue is promised at `position`. Works offline, from the file that the server uses. */
export function isCovered(position: LatLon): boolean {
  return polygons.some((polygon) => booleanPointInPolygon([position.lon, position.lat], polygon));
}
