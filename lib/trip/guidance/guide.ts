import type { Bend } from "@/lib/api/types";
import { getDistanceM } from "@/lib/geo/distance";
import type { Fix } from "@/lib/geo/types";
import type { BendUpdate } from "@/lib/navigation/types";

import type { TripContext } from "../context";
import type { TripPlan } from "../types";
import { areBendAlertsOn, playBendWarning, speakAnnouncement } from "./guidance-audio";
import { createLookaheadGuide } from "./lookahead-guide";
import { createRouteGuide } from "./route-guide";

/** Two lines over the same road put a bend's apex within this distance. */
const SAME_APEX_DISTANCE_M = 20;

/** Turns one ride's fixes into `guidance`, spoken instructions and bend warnings. */
export interface Guide {
  addFix(fix: Fix): void;
}

/** `offsetM` is the progress along the plan's route at which a restored ride resumes. */
export function createGuide(context: TripContext, plan: TripPlan | null, offsetM: number): Guide {
  const routeGuide = plan && createRouteGuide(context, plan, offsetM);
  const lookaheadGuide = createLookaheadGuide(context);
  let lastWarning: { bend: Bend; isOnRoute: boolean } | null = null;

  /** The route and the look-ahead path each warn once, so a reroute could repeat a warning. */
  function isRepeated(bend: Bend, isOnRoute: boolean): boolean {
    if (!lastWarning || lastWarning.isOnRoute === isOnRoute) return false;
    const isSameApex = getDistanceM(lastWarning.bend, bend) < SAME_APEX_DISTANCE_M;
    return isSameApex && lastWarning.bend.direction === bend.direction;
  }

  return {
    addFix(fix) {
      const navigation = routeGuide?.addFix(fix);
      const progress = navigation?.progress ?? null;
      const isOnRoute = progress !== null && !progress.hasArrived && !progress.isOffRoute;
      let bends: BendUpdate | undefined;
      if (areBendAlertsOn(context)) bends = isOnRoute ? navigation : lookaheadGuide.addFix(fix);

      if (navigation?.announcement) speakAnnouncement(context, navigation.announcement);
      if (bends?.newWarning && !isRepeated(bends.newWarning.bend, isOnRoute)) {
        lastWarning = { bend: bends.newWarning.bend, isOnRoute };
        playBendWarning(context, bends.newWarning);
      }
      context.store.setState({
        guidance: {
          progress,
          rerouteStatus: navigation?.rerouteStatus ?? "idle",
          bendWarning: bends?.activeWarning ?? null,
        },
      });
    },
  };
}
