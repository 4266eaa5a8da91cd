import type { Bend, LookaheadPath, Route, Step } from "@/lib/api/types";
import type { Fix, LatLon } from "@/lib/geo/types";

export interface RouteProgress {
  /** The rider's position projected on the route, and the route's direction there. */
  position: LatLon;
  headingDeg: number;
  /** Metres from the route's start. */
  offsetM: number;
  remainingDistanceM: number;
  remainingDurationS: number;
  /** Index into `route.steps` of the next manoeuvre, or of the one under way (at 0 m). */
  nextStepIndex: number;
  nextStepDistanceM: number;
  isOffRoute: boolean;
  hasArrived: boolean;
}

export interface Announcement {
  id: string;
  step: Step;
  /** Steps that follow `step` so closely that `text` names them too. */
  followingSteps: Step[];
  text: string;
}

export interface BendWarning {
  id: string;
  /** The first bend of the series. */
  bend: Bend;
  isHairpin: boolean;
  /** Above 1 when several bends qualify together. */
  bendCount: number;
  /** The lowest of the series, rounded down. */
  advisorySpeedKmh: number;
  distanceM: number;
}

export interface BendUpdate {
  /** For the banner: set from the fix that fires a warning until its bends are passed. */
  activeWarning: BendWarning | null;
  /** For the audio: set only at the fix that fires the warning. */
  newWarning: BendWarning | null;
}

export interface NavigationUpdate extends BendUpdate {
  progress: RouteProgress;
  announcement: Announcement | null;
  /** True at every accurate, moving fix off the route, so the caller paces its requests. */
  needsReroute: boolean;
}

/** Guides along a route. It keeps the warned bends across `setRoute`. */
export interface RouteNavigator {
  /** `offsetM` resumes a restored ride at its stored progress. */
  setRoute(route: Route, offsetM?: number): void;
  addFix(fix: Fix): NavigationUpdate;
}

export interface PathRequest extends LatLon {
  headingDeg: number;
}

export interface LookaheadUpdate extends BendUpdate {
  /** Set when the path is missing, left or about to run out, at most once in 5 s. */
  pathRequest: PathRequest | null;
}

/** Warns of bends on a ride without a destination. */
export interface LookaheadNavigator {
  setPath(path: LookaheadPath): void;
  addFix(fix: Fix): LookaheadUpdate;
}
