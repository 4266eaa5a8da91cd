import type { Bend, Route, Step } from "@/lib/api/types";
import { getDestinationPoint } from "@/lib/geo/distance";
import { encodePolyline } from "@/lib/geo/polyline";
import type { LatLon } from "@/lib/geo/types";

/** Angles are positive to the right. */
export type RouteSection =
  | { straightM: number }
  /** A bend of the road. With a `step`, it is a roundabout, which is no bend. */
  | { arcDeg: number; radiusM: number; step?: Partial<Step> }
  /** A turn at a junction. */
  | { turnDeg: number; step?: Partial<Step> };

export interface RouteStart extends LatLon {
  headingDeg: number;
}

const DEFAULT_START: RouteStart = { lat: 43.74, lon: 7.4, headingDeg: 30 };
const PLANNED_SPEED_MPS = 15;
const STRAIGHT_SPACING_M = 20;
const ARC_SPACING_DEG = 10;

export function createStep(overrides: Partial<Step> = {}): Step {
  return {
    type: "turn",
    modifier: null,
    exit: null,
    name: "",
    ref: null,
    destinations: null,
    rotary_name: null,
    is_ferry: false,
    bearing_after: 0,
    lat: DEFAULT_START.lat,
    lon: DEFAULT_START.lon,
    offset_m: 0,
    duration_s: 0,
    ...overrides,
  };
}

/** Draws a route from straights, arcs and turns, with the steps and bends that the server gives. */
export function createSyntheticRoute(sections: RouteSection[], start = DEFAULT_START): Route {
  const points: LatLon[] = [{ lat: start.lat, lon: start.lon }];
  const steps: Step[] = [];
  const bends: Bend[] = [];
  let headingDeg = start.headingDeg;
  let offsetM = 0;

  function advance(distanceM: number): void {
    points.push(getDestinationPoint(points.at(-1)!, distanceM, headingDeg));
    offsetM += distanceM;
  }

  function addStep(overrides: Partial<Step>): void {
    const previousStep = steps.at(-1);
    if (previousStep)
      previousStep.duration_s = (offsetM - previousStep.offset_m) / PLANNED_SPEED_MPS;
    const bearing_after = ((Math.round(headingDeg) % 360) + 360) % 360;
    steps.push(createStep({ ...points.at(-1), offset_m: offsetM, bearing_after, ...overrides }));
  }

  function addStraight(lengthM: number): void {
    const segmentCount = Math.ceil(lengthM / STRAIGHT_SPACING_M);
    for (let index = 0; index < segmentCount; index++) advance(lengthM / segmentCount);
  }

  function addArc(angleDeg: number, radiusM: number): Bend {
    const startM = offsetM;
    const segmentCount = Math.ceil(Math.abs(angleDeg) / ARC_SPACING_DEG);
    const halfTurnDeg = angleDeg / segmentCount / 2;
    for (let index = 0; index < segmentCount; index++) {
      headingDeg += halfTurnDeg;
      advance(2 * radiusM * Math.abs(Math.sin((halfTurnDeg * Math.PI) / 180)));
      headingDeg += halfTurnDeg;
    }
    return {
      ...points.at(-1 - Math.floor(segmentCount / 2))!,
      start_m: startM,
      end_m: offsetM,
      radius_m: radiusM,
      direction: angleDeg > 0 ? "right" : "left",
      angle_deg: Math.abs(angleDeg),
    };
  }

  addStep({ type: "depart" });
  for (const section of sections) {
    if ("straightM" in section) {
      addStraight(section.straightM);
    } else if ("turnDeg" in section) {
      headingDeg += section.turnDeg;
      addStep({ modifier: section.turnDeg > 0 ? "right" : "left", ...section.step });
    } else if (section.step) {
      addStep({ type: "roundabout", modifier: "right", ...section.step });
      addArc(section.arcDeg, section.radiusM);
    } else {
      bends.push(addArc(section.arcDeg, section.radiusM));
    }
  }
  addStep({ type: "arrive" });

  const bendLengthM = bends.reduce((sumM, bend) => sumM + bend.end_m - bend.start_m, 0);
  return {
    name: "",
    polyline: encodePolyline(points),
    distance_m: Math.round(offsetM),
    duration_s: Math.round(offsetM / PLANNED_SPEED_MPS),
    bend_score: Math.round((100 * bendLengthM) / offsetM),
    steps,
    bends,
  };
}
