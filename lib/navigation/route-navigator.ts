import type { Route } from "@/lib/api/types";
import { getDistanceM } from "@/lib/geo/distance";
import { isValidFix } from "@/lib/geo/fix";
import type { Fix } from "@/lib/geo/types";

import { Announcer } from "./announcer";
import { BendWarner, NO_BEND_UPDATE } from "./bend-warner";
import { LineTracker } from "./line-tracker";
import { createRiderStateEstimator, type RiderState } from "./rider-state";
import { createRoutePlan, getProgressAt, type RoutePlan } from "./route-plan";
import type { NavigationUpdate, RouteNavigator, RouteProgress } from "./types";

/** One second of riding at 90 km/h, so that a fix falls inside it. */
const ARRIVAL_DISTANCE_M = 25;
/** A rider who reaches the destination by another street this near the end has also arrived. */
const FINAL_APPROACH_M = 500;

export function createRouteNavigator(initialRoute: Route): RouteNavigator {
  const estimateRiderState = createRiderStateEstimator();
  const bendWarner = new BendWarner();
  let announcerCount = 0;
  let plan: RoutePlan;
  let tracker: LineTracker;
  let announcer: Announcer;
  let hasArrived: boolean;

  function setRoute(route: Route, offsetM = 0): void {
    plan = createRoutePlan(route);
    tracker = new LineTracker(plan.line, offsetM);
    hasArrived = false;
    resetAnnouncer();
    bendWarner.setBends(route.bends, plan.line, offsetM);
  }

  function resetAnnouncer(): void {
    announcer = new Announcer(plan.steps, `route-${++announcerCount}`);
  }

  function addFix(fix: Fix): NavigationUpdate {
    if (hasArrived || !isValidFix(fix)) {
      return {
        ...NO_BEND_UPDATE,
        progress: getProgress(),
        announcement: null,
        needsReroute: false,
      };
    }
    const rider = estimateRiderState(fix);
    const previousStepIndex = getProgress().nextStepIndex;
    tracker.update(rider);
    hasArrived = isAtDestination(rider);

    const progress = getProgress();
    // A rider who rejoins at an earlier point needs those steps again.
    if (progress.nextStepIndex < previousStepIndex) resetAnnouncer();
    const isTurnBeingSpoken = announcer.getSpokenStage(rider.timeMs) === "turn";
    const bendUpdate = hasArrived
      ? NO_BEND_UPDATE
      : bendWarner.update(tracker, rider, isTurnBeingSpoken);
    const announcement =
      tracker.isMatched || hasArrived
        ? announcer.update(progress, rider, bendWarner.isWarningPlaying(rider.timeMs))
        : null;
    const needsReroute = progress.isOffRoute && rider.isAccurate && rider.isMoving;
    return { ...bendUpdate, progress, announcement, needsReroute };
  }

  function isAtDestination(rider: RiderState): boolean {
    const { points, lengthM } = plan.line;
    const remainingM = lengthM - tracker.offsetM;
    if (tracker.isMatched) return remainingM <= ARRIVAL_DISTANCE_M;
    // Half of the length, because a short loop is near its destination from the start.
    const isOnFinalApproach = remainingM < Math.min(FINAL_APPROACH_M, lengthM / 2);
    const distanceM = getDistanceM(rider, points.at(-1)!);
    return isOnFinalApproach && rider.isAccurate && distanceM <= ARRIVAL_DISTANCE_M;
  }

  function getProgress(): RouteProgress {
    return {
      ...getProgressAt(plan, hasArrived ? plan.line.lengthM : tracker.offsetM),
      isOffRoute: tracker.isOffLine && !hasArrived,
      hasArrived,
    };
  }

  setRoute(initialRoute);
  return { setRoute, addFix };
}
