import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import type { BBox, FeatureCollection, Polygon } from "geojson";

import coveredArea from "@/server/outrider/data/covered-area.json";

import type { LatLon } from "./types";

/** Turf skips a polygon whose `bbox` excludes the point. */
function addBoundingBox(polygon: Polygon): Polygon {
  const bbox: BBox = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lon = NaN, lat = NaN] of polygon.coordinates[0] ?? []) {
    bbox[0] = Math.min(bbox[0], lon);
    bbox[1] = Math.min(bbox[1], lat);
    bbox[2] = Math.max(bbox[2], lon);
    bbox[3] = Math.max(bbox[3], lat);
  }
  return { ...polygon, bbox };
}

const polygons = (coveredArea as FeatureCollection<Polygon>).features.map(({ geometry }) =>
  addBoundingBox(geometry),
);

/** Whether rescue is promised at `position`. Works offline, from the file that the server uses. */
export function isCovered(position: LatLon): boolean {
  return polygons.some((polygon) => booleanPointInPolygon([position.lon, position.lat], polygon));
}
