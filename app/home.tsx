import { Redirect } from "expo-router";
import type { ReactElement } from "react";

import { type AppPhase, useAppPhase } from "@/features/shell/use-app-phase";

const PHASE_PATHS: Record<AppPhase, string> = {
  riding: "/active-trip",
  summary: "/trip-summary",
  signed_out: "/welcome",
  loading: "/loading",
  onboarding: "/onboarding/permissions",
  ready: "/",
};

/** The one route that no guard refuses. It opens the current phase's first screen. */
export default function HomeRedirect(): ReactElement {
  return <Redirect href={PHASE_PATHS[useAppPhase()]} />;
}
