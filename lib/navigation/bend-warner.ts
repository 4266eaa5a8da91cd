import type { Bend } from "@/lib/api/types";
import type { MeasuredLine } from "@/lib/geo/measured-line";
import { findProjections } from "@/lib/geo/projection";
import { countLeading, GRAVITY_MPS2, KMH_PER_MPS } from "@/lib/math";

import type { LineTracker } from "./line-tracker";
import type { RiderState } from "./rider-state";
import type { BendUpdate, BendWarning } from "./types";

const MAX_RADIUS_M = 150;
export const WARNING_DISTANCE_M = 300;
/** Lateral acceleration at the advisory speed, in g. */
const SIDE_FRICTION = 0.35;
const SPEED_TOLERANCE = 1.1;
const HAIRPIN = { minAngleDeg: 135, maxRadiusM: 40 };
/** The length of a warning's audio clip. Bends that qualify meanwhile form the next series. */
const WARNING_DURATION_MS = 3_000;
/** A bend this many seconds ahead interrupts a turn instruction. A later one lets it finish. */
const URGENT_TIME_S = 8;
/** Two lines over the same road share its nodes, so an apex of one lies this near to the other. */
const SAME_BEND_DISTANCE_M = 10;
/** Riding the warning distance takes less than this. A bend met again later is a new approach. */
const DISPLACED_BEND_TIMEOUT_MS = 60_000;

export const NO_BEND_UPDATE: BendUpdate = { activeWarning: null, newWarning: null };

export function getAdvisorySpeedKmh(radiusM: number): number {
  return Math.sqrt(SIDE_FRICTION * GRAVITY_MPS2 * radiusM) * KMH_PER_MPS;
}

interface WarnedBend {
  bend: Bend;
  warningId: string;
  warnedAtMs: number;
}

/** Warns once of each bend ahead, also when a new line replaces the one that it was on. */
export class BendWarner {
  private bends: Bend[] = [];
  /** Warned and not yet passed, nearest first. */
  private warnedBends: WarnedBend[] = [];
  /** Warned on an earlier line and absent from this one, which may follow the wrong road. */
  private displacedBends: WarnedBend[] = [];
  private warningCount = 0;
  private lastWarningMs = -Infinity;

  /** `bends` are in the order of `line`. */
  setBends(bends: readonly Bend[], line: MeasuredLine, offsetM: number): void {
    this.bends = bends.filter(({ radius_m }) => radius_m < MAX_RADIUS_M);
    // The line starts where the rider was when it was requested, a little behind.
    const nearBends = this.bends.filter(
      ({ start_m }) => start_m < offsetM + 3 * WARNING_DISTANCE_M,
    );
    const unmatchedBends = new Set([...this.warnedBends, ...this.displacedBends]);
    this.warnedBends = nearBends.flatMap((bend) => {
      const match = [...unmatchedBends].find((warned) => isSameBend(warned.bend, bend, line));
      if (!match) return [];
      unmatchedBends.delete(match);
      return { ...match, bend };
    });
    this.displacedBends = [...unmatchedBends];
  }

  update(tracker: LineTracker, rider: RiderState, isTurnBeingSpoken = false): BendUpdate {
    this.displacedBends = this.displacedBends.filter(
      ({ warnedAtMs }) => rider.timeMs - warnedAtMs < DISPLACED_BEND_TIMEOUT_MS,
    );
    if (tracker.isOffLine) return NO_BEND_UPDATE;
    const { offsetM } = tracker;
    this.warnedBends = this.warnedBends.filter(({ bend }) => bend.end_m >= offsetM);
    const canWarn = tracker.isMatched && !this.isWarningPlaying(rider.timeMs);
    const bends = canWarn ? this.findQualifyingBends(offsetM, rider.speedMps) : [];
    const [nearestBend] = bends;
    const maxDistanceM = isTurnBeingSpoken ? URGENT_TIME_S * rider.speedMps : Infinity;
    const isDue = nearestBend !== undefined && nearestBend.start_m - offsetM <= maxDistanceM;
    const newWarning = isDue ? createWarning(this.addSeries(bends, rider.timeMs), offsetM) : null;
    return { activeWarning: createWarning(this.warnedBends, offsetM), newWarning };
  }

  isWarningPlaying(timeMs: number): boolean {
    return Math.abs(timeMs - this.lastWarningMs) < WARNING_DURATION_MS;
  }

  private findQualifyingBends(offsetM: number, speedMps: number): Bend[] {
    return this.bends
      .slice(this.countBendsUntil(offsetM), this.countBendsUntil(offsetM + WARNING_DISTANCE_M))
      .filter(
        (bend) => speedMps * KMH_PER_MPS > getAdvisorySpeedKmh(bend.radius_m) * SPEED_TOLERANCE,
      )
      .filter((bend) => !this.warnedBends.some((warned) => warned.bend === bend));
  }

  private addSeries(bends: Bend[], timeMs: number): WarnedBend[] {
    const warningId = `bend-${++this.warningCount}`;
    const series = bends.map((bend) => ({ bend, warningId, warnedAtMs: timeMs }));
    this.lastWarningMs = timeMs;
    this.warnedBends = [...this.warnedBends, ...series].sort(
      (first, second) => first.bend.start_m - second.bend.start_m,
    );
    return series;
  }

  private countBendsUntil(offsetM: number): number {
    return countLeading(this.bends, ({ start_m }) => start_m <= offsetM);
  }
}

function isSameBend(previousBend: Bend, bend: Bend, line: MeasuredLine): boolean {
  const range = { startM: bend.start_m, endM: bend.end_m, maxDistanceM: SAME_BEND_DISTANCE_M };
  return (
    previousBend.direction === bend.direction &&
    findProjections(line, previousBend, range).length > 0
  );
}

function createWarning(series: readonly WarnedBend[], offsetM: number): BendWarning | null {
  const [first] = series;
  if (!first) return null;
  const { bend, warningId } = first;
  const minRadiusM = Math.min(...series.map((warned) => warned.bend.radius_m));
  return {
    id: warningId,
    bend,
    isHairpin: bend.angle_deg >= HAIRPIN.minAngleDeg && bend.radius_m <= HAIRPIN.maxRadiusM,
    bendCount: series.length,
    advisorySpeedKmh: Math.floor(getAdvisorySpeedKmh(minRadiusM)),
    distanceM: Math.max(0, bend.start_m - offsetM),
  };
}
