import type { Fix } from "@/lib/geo/types";
import type { BendUpdate } from "@/lib/navigation/types";

import type { TripContext } from "../context";
import type { TripPlan } from "../types";
import { areBendAlertsOn, playBendWarning, speakAnnouncement } from "./guidance-audio";
import { createLookaheadGuide } from "./lookahead-guide";
import { createRouteGuide } from "./route-guide";

/** Turns one ride's fixes into `guidance`, spoken instructions and bend warnings. */
export interface Guide {
  addFix(fix: Fix): void;
}

/** `offsetM` is the progress along the plan's route at which a restored ride resumes. */
export function createGuide(context: TripContext, plan: TripPlan | null, offsetM: number): Guide {
  const routeGuide = plan && createRouteGuide(context, plan, offsetM);
  const lookaheadGuide = createLookaheadGuide(context);

  return {
    addFix(fix) {
      const navigation = routeGuide?.addFix(fix);
      let bends: BendUpdate | undefined;
      if (areBendAlertsOn(context)) {
        const isOnRoute = navigation && !navigation.progress.hasArrived;
        bends = isOnRoute ? navigation : lookaheadGuide.addFix(fix);
      }

      if (navigation?.announcement) speakAnnouncement(context, navigation.announcement);
      if (bends?.newWarning) playBendWarning(context, bends.newWarning);
      context.store.setState({
        guidance: {
          progress: navigation?.progress ?? null,
          rerouteStatus: navigation?.rerouteStatus ?? "idle",
          bendWarning: bends?.activeWarning ?? null,
        },
      });
    },
  };
}
