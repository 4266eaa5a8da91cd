import { createBendLines, createRouteLines, ROUTE_WIDTHS } from "@/components/map/route-lines";
import type { Route, Step } from "@/lib/api/types";
import { getDestinationPoint } from "@/lib/geo/distance";
import { getPointAt, sliceLine, type LinePoint, type MeasuredLine } from "@/lib/geo/measured-line";
import type { LatLon } from "@/lib/geo/types";
import type { MapStyle } from "@/lib/map/tiles";
import type { MapLine } from "@/lib/map/types";
import { colors, mapColors } from "@/lib/theme";

/** The route is redrawn once for each section, so a fix costs the same on any route length. */
const SECTION_LENGTH_M = 2000;
const TINTED_LENGTH_M = 3 * SECTION_LENGTH_M;

const ARROW = { leadM: 25, tailM: 35, shaftWidth: 8, outlineWidth: 2.5 };
const ARROW_HEAD = { lengthM: 18, halfWidthM: 11, strokeWidth: 4 };
/** Maps draw only strokes here, so nested triangles fill the head. */
const ARROW_HEAD_SCALES = [1, 0.6, 0.2];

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
  const parts = [
    {
      id: "arrow-shaft",
      points: sliceLine(line, step.offset_m - ARROW.leadM, baseM),
      width: ARROW.shaftWidth,
    },
    {
      id: "arrow-head",
      points: getArrowHeadPoints(getPointAt(line, baseM)),
      width: ARROW_HEAD.strokeWidth,
    },
  ];
  const outlines = parts.map(({ id, points, width }) => ({
    id: `${id}-outline`,
    points,
    color: colors.navy,
    width: width + 2 * ARROW.outlineWidth,
  }));
  return [...outlines, ...parts.map((part) => ({ ...part, color: colors.card }))];
}

function getArrowHeadPoints(base: LinePoint): LatLon[] {
  const { lengthM, halfWidthM } = ARROW_HEAD;
  const { headingDeg } = base;
  return ARROW_HEAD_SCALES.flatMap((scale) => {
    const scaledBase = getDestinationPoint(base, (lengthM / 3) * (1 - scale), headingDeg);
    const tip = getDestinationPoint(scaledBase, lengthM * scale, headingDeg);
    const left = getDestinationPoint(scaledBase, halfWidthM * scale, headingDeg - 90);
    const right = getDestinationPoint(scaledBase, halfWidthM * scale, headingDeg + 90);
    return [tip, left, right, tip];
  });
}

export function createTravelledLines(points: LatLon[], mapStyle: MapStyle): MapLine[] {
  if (points.length < 2) return [];
  return [
    { id: "travelled", points, color: mapColors[mapStyle].travelled, width: ROUTE_WIDTHS.riding },
  ];
}
