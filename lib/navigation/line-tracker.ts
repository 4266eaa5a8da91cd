import { RIDING_SPEED_MPS } from "@/lib/detection/thresholds";
import { getDistanceM } from "@/lib/geo/distance";
import { getPointAt, type MeasuredLine } from "@/lib/geo/measured-line";
import { clamp } from "@/lib/math";

import { getToleranceM, matchOffset, type SearchWindow } from "./line-matching";
import type { RiderState } from "./rider-state";

/** A worse fix cannot tell one road from the next. */
const MAX_USABLE_ACCURACY_M = 50;
/** How far position noise can put a fix behind or ahead of the expected offset. */
const WINDOW_MARGIN_M = 30;
/** The error of the previous match. Half of the distance travelled is added to it. */
const OFFSET_ERROR_M = 6;
/** Outlasts a burst of reflected signals, and still reroutes within 10 s of a wrong turn. */
const OFF_LINE_FIX_COUNT = 3;
/** Below riding speed and this near to the line, the rider is at a fuel station or in a car park. */
const FORECOURT_DISTANCE_M = 100;
/** A rider who follows the line this far has rejoined it, and did not merely cross it. */
const REJOIN_DISTANCE_M = 50;

/** Follows a rider's progress along one line. */
export class LineTracker {
  /** Never decreases, except when the rider rejoins the line at an earlier point. */
  offsetM: number;
  /** Whether the last fix was on the line. */
  isMatched = false;

  private matchedOffsetM: number;
  private distanceSinceMatchM = 0;
  private offLineFixCount = 0;
  private rejoinStartM: number | null = null;
  private previousRider: RiderState | null = null;
  /** The first fix's distance to the line's start. Null once the rider has reached the line. */
  private approachDistanceM: number | null = Infinity;

  constructor(
    readonly line: MeasuredLine,
    offsetM = 0,
  ) {
    this.offsetM = this.matchedOffsetM = clamp(offsetM, 0, line.lengthM);
  }

  get isOffLine(): boolean {
    return this.offLineFixCount >= OFF_LINE_FIX_COUNT;
  }

  update(rider: RiderState): void {
    this.isMatched = false;
    if (rider.accuracyM > MAX_USABLE_ACCURACY_M) return;
    this.addTravelledDistance(rider);

    if (this.isOffLine) {
      this.updateRejoin(rider);
      return;
    }
    const gapM = getDistanceM(getPointAt(this.line, this.matchedOffsetM), rider);
    const window = this.getSearchWindow(gapM);
    const matchedOffsetM = matchOffset(this.line, rider, window);
    if (matchedOffsetM === null) {
      if (this.isLeaving(rider, gapM)) this.offLineFixCount++;
      return;
    }
    // One outlier can land on a hairpin's far leg, so progress gains little on the distance ridden.
    const maxOffsetM = Math.max(window.expectedM, this.matchedOffsetM + gapM) + window.errorM;
    const offsetM = Math.min(matchedOffsetM, maxOffsetM);
    this.acceptMatch(offsetM, Math.max(this.offsetM, offsetM));
  }

  private addTravelledDistance(rider: RiderState): void {
    const previous = this.previousRider ?? rider;
    const elapsedS = Math.max(0, rider.timeMs - previous.timeMs) / 1000;
    this.distanceSinceMatchM += ((previous.speedMps + rider.speedMps) / 2) * elapsedS;
    this.previousRider = rider;
  }

  /** Reaches only as far as the rider can have come, which keeps the end of a loop out of it. */
  private getSearchWindow(gapM: number): SearchWindow {
    const travelledM = Math.max(this.distanceSinceMatchM, gapM);
    return {
      startM: this.offsetM - WINDOW_MARGIN_M,
      endM: this.matchedOffsetM + 2 * travelledM + WINDOW_MARGIN_M,
      expectedM: this.matchedOffsetM + this.distanceSinceMatchM,
      errorM: OFFSET_ERROR_M + travelledM / 2,
    };
  }

  private isLeaving(rider: RiderState, gapM: number): boolean {
    if (!rider.isAccurate) return false;
    if (this.approachDistanceM !== null) {
      // The line starts on the nearest road, and the rider may start in a driveway.
      this.approachDistanceM = Math.min(this.approachDistanceM, gapM);
      if (gapM < this.approachDistanceM + getToleranceM(rider)) return false;
    }
    return rider.speedMps > RIDING_SPEED_MPS || (rider.isMoving && gapM > FORECOURT_DISTANCE_M);
  }

  private updateRejoin(rider: RiderState): void {
    const offsetM = matchOffset(this.line, rider, {
      startM: 0,
      endM: this.line.lengthM,
      // Where the line passes twice, the pass nearer to the progress so far wins.
      expectedM: this.offsetM,
      errorM: Math.max(this.distanceSinceMatchM, FORECOURT_DISTANCE_M),
    });
    if (offsetM === null || !rider.isMoving) {
      this.rejoinStartM = null;
      return;
    }
    const followedM = offsetM - (this.rejoinStartM ?? Infinity);
    const isContinuous = followedM >= 0 && followedM < 3 * REJOIN_DISTANCE_M;
    if (!isContinuous) this.rejoinStartM = offsetM;
    else if (followedM >= REJOIN_DISTANCE_M) this.acceptMatch(offsetM, offsetM);
  }

  private acceptMatch(matchedOffsetM: number, offsetM: number): void {
    this.offsetM = offsetM;
    this.matchedOffsetM = matchedOffsetM;
    this.isMatched = true;
    this.distanceSinceMatchM = 0;
    this.offLineFixCount = 0;
    this.rejoinStartM = null;
    this.approachDistanceM = null;
  }
}
