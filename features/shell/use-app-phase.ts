import { useQuery } from "@tanstack/react-query";

import { getRiderQuery } from "@/lib/api/queries";
import { useServices, useSessionState, useTripState } from "@/lib/services-context";

export type AppPhase = "riding" | "summary" | "signed_out" | "loading" | "onboarding" | "ready";

/** Decides which screens are reachable. A ride takes precedence over the session's state. */
export function useAppPhase(): AppPhase {
  const { api } = useServices();
  const isRiding = useTripState((state) => state.trip !== null);
  const hasSummary = useTripState((state) => state.summary !== null);
  const isSignedIn = useSessionState((state) => state.status === "signed_in");
  const { data: rider } = useQuery({ ...getRiderQuery(api), enabled: isSignedIn });

  if (isRiding) return "riding";
  if (hasSummary) return "summary";
  if (!isSignedIn) return "signed_out";
  if (!rider) return "loading";
  return rider.display_name && rider.phone_e164 ? "ready" : "onboarding";
}
