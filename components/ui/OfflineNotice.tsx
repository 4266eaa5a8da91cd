import type { ReactElement } from "react";

import { useTripState } from "@/lib/services-context";

import { Notice } from "./Notice";

/** Renders only while the phone has no data link. */
export function OfflineNotice({
  message = "You’re offline. This is what was last saved.",
}: {
  message?: string;
}): ReactElement | null {
  const isOnline = useTripState((state) => state.isOnline);
  return isOnline ? null : <Notice icon="cloud-off-outline" message={message} />;
}
