import { createBendLines, createRouteLines, ROUTE_WIDTHS } from "@/components/map/route-lines";
import type { Route, Step } from "@/lib/api/types";
import { getDestinationPoint } from "@/lib/geo/distance";
import { getPointAt, sliceLine, type MeasuredLine } from "@/lib/geo/measured-line";
import type { LatLon } from "@/lib/geo/types";
import type { MapStyle } from "@/lib/map/tiles";
import type { MapLine } from "@/lib/map/types";
import { colors, mapColors } from "@/lib/theme";

/** The route is redrawn once for each section, so a fix costs the same on any route length. */
const SECTION_LENGTH_M = 2000;
const TINTED_LENGTH_M = 3 * SECTION_LENGTH_M;

const ARROW = {
  leadM: 25,
  tailM: 30,
  headLengthM: 13,
  headHalfWidthM: 7.5,
  width: 8,
  outline: 2.5,
};

/** Where the drawn route starts: between one and two sections behind `offsetM`. */
export function getDrawnStartM(offsetM: number): number {
  return Math.max(0, (Math.floor(offsetM / SECTION_LENGTH_M) - 1) * SECTION_LENGTH_M);
}

/** The route from `startM` to its end, with the tight bends of the next few kilometres. */
export function createRemainingLines(
  route: Route,
  line: MeasuredLine,
  startM: number,
  mapStyle: MapStyle,
): MapLine[] {
  const nearBends = route.bends.filter(
    (bend) => bend.start_m >= startM && bend.start_m < startM + TINTED_LENGTH_M,
  );
  return [
    ...createRouteLines(sliceLine(line, startM, line.lengthM), ROUTE_WIDTHS.riding, mapStyle),
    ...createBendLines(line, nearBends, ROUTE_WIDTHS.riding, mapStyle),
  ];
}

/** A white arrow with a navy outline, along `line` through the manoeuvre of `step`. */
export function createManeuverArrow(line: MeasuredLine, step: Step): MapLine[] {
  if (step.type === "depart" || step.type === "arrive") return [];

  const baseM = step.offset_m + ARROW.tailM;
  const base = getPointAt(line, baseM);
  const tip = getDestinationPoint(base, ARROW.headLengthM, base.headingDeg);
  const left = getDestinationPoint(base, ARROW.headHalfWidthM, base.headingDeg - 90);
  const right = getDestinationPoint(base, ARROW.headHalfWidthM, base.headingDeg + 90);
  // The stroke is wide enough to fill the head's triangle.
  const points = [...sliceLine(line, step.offset_m - ARROW.leadM, baseM), tip, left, right, tip];
  return [
    { id: "arrow-outline", points, color: colors.navy, width: ARROW.width + 2 * ARROW.outline },
    { id: "arrow", points, color: colors.card, width: ARROW.width },
  ];
}

export function createTravelledLines(points: LatLon[], mapStyle: MapStyle): MapLine[] {
  if (points.length < 2) return [];
  return [
    { id: "travelled", points, color: mapColors[mapStyle].travelled, width: ROUTE_WIDTHS.riding },
  ];
}
