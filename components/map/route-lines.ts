import type { Bend } from "@/lib/api/types";
import { measureLine, sliceLine, type MeasuredLine } from "@/lib/geo/measured-line";
import type { LatLon } from "@/lib/geo/types";
import type { MapStyle } from "@/lib/map/tiles";
import type { MapLine } from "@/lib/map/types";
import { mapColors } from "@/lib/theme";

export const ROUTE_WIDTHS = { alternative: 3, overview: 4, riding: 12 } as const;

const TIGHT_BEND_RADIUS_M = 35;
/** Each tinted bend is a native overlay, and a long mountain route has hundreds. */
const MAX_TINTED_BEND_COUNT = 80;

/** Returns `line` preceded by its edge, which separates it from the road below. */
export function addEdge(line: MapLine, edgeColor: string): MapLine[] {
  const edgeWidth = line.width > ROUTE_WIDTHS.overview ? 2.5 : 1.5;
  return [
    { ...line, id: `${line.id}-edge`, color: edgeColor, width: line.width + 2 * edgeWidth },
    line,
  ];
}

export function createRouteLines(points: LatLon[], width: number, mapStyle: MapStyle): MapLine[] {
  const palette = mapColors[mapStyle];
  return addEdge({ id: "route", points, color: palette.route, width }, palette.routeEdge);
}

/** The tightest of `bends`, whose offsets are measured along `line`. */
export function createBendLines(
  line: MeasuredLine,
  bends: Bend[],
  width: number,
  mapStyle: MapStyle,
): MapLine[] {
  return bends
    .filter((bend) => bend.radius_m < TIGHT_BEND_RADIUS_M)
    .sort((first, second) => first.radius_m - second.radius_m)
    .slice(0, MAX_TINTED_BEND_COUNT)
    .map((bend) => ({
      id: `bend-${bend.start_m}`,
      points: sliceLine(line, bend.start_m, bend.end_m),
      color: mapColors[mapStyle].bend,
      width,
    }));
}

/** A whole route with its edge and its tight bends. `points` must not be empty. */
export function createOverviewLines(
  points: LatLon[],
  bends: Bend[],
  mapStyle: MapStyle,
): MapLine[] {
  return [
    ...createRouteLines(points, ROUTE_WIDTHS.overview, mapStyle),
    ...createBendLines(measureLine(points), bends, ROUTE_WIDTHS.overview, mapStyle),
  ];
}
