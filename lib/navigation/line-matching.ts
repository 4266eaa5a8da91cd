import { getBearingDifferenceDeg } from "@/lib/geo/distance";
import type { MeasuredLine } from "@/lib/geo/measured-line";
import { findProjections, type Projection } from "@/lib/geo/projection";

import type { RiderState } from "./rider-state";

/** Half a wide carriageway plus the map's own error. The fix's accuracy is added to it. */
const ROAD_MARGIN_M = 20;
/** Receivers overstate their accuracy, so no fix counts as better than this. */
const MIN_POSITION_ERROR_M = 5;
/** A receiver's heading lags by about this much in a tight bend. */
const HEADING_ERROR_DEG = 45;
/** Beyond this the rider travels against the line. */
const MAX_HEADING_DIFFERENCE_DEG = 120;

export interface SearchWindow {
  startM: number;
  endM: number;
  expectedM: number;
  /** The uncertainty of `expectedM`. */
  errorM: number;
}

export function getToleranceM(rider: RiderState): number {
  return ROAD_MARGIN_M + rider.accuracyM;
}

/**
 * The most likely offset of `rider` within `window`, or null when the line is not there. The next
 * leg of a hairpin can be nearer than the right one, but it disagrees in offset and heading.
 */
export function matchOffset(
  line: MeasuredLine,
  rider: RiderState,
  window: SearchWindow,
): number | null {
  const { startM, endM } = window;
  const projections = findProjections(line, rider, {
    startM,
    endM,
    maxDistanceM: getToleranceM(rider),
  });

  let bestOffsetM: number | null = null;
  let bestCost = Infinity;
  for (const projection of projections) {
    const cost = getCost(projection, rider, window);
    if (cost < bestCost) [bestOffsetM, bestCost] = [projection.offsetM, cost];
  }
  return bestOffsetM;
}

/** The sum of the squared errors in position, offset and heading, each in units of its noise. */
function getCost(projection: Projection, rider: RiderState, window: SearchWindow): number {
  const headingDifferenceDeg = getBearingDifferenceDeg(
    rider.headingDeg ?? projection.headingDeg,
    projection.headingDeg,
  );
  if (headingDifferenceDeg > MAX_HEADING_DIFFERENCE_DEG) return Infinity;
  return (
    (projection.distanceM / Math.max(MIN_POSITION_ERROR_M, rider.accuracyM)) ** 2 +
    ((projection.offsetM - window.expectedM) / window.errorM) ** 2 +
    (headingDifferenceDeg / HEADING_ERROR_DEG) ** 2
  );
}
