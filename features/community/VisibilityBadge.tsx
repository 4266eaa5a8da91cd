import type { ReactElement } from "react";

import { Badge } from "@/components/ui/Badge";
import { useRider } from "@/features/profile/use-rider";
import type { CommunityRide } from "@/lib/api/types";

/** Marks the rider's own ride when others cannot see it. */
export function VisibilityBadge({ ride }: { ride: CommunityRide }): ReactElement | null {
  const rider = useRider();
  if (!ride.is_public) return <Badge icon="lock-outline" label="Private" tone="navySolid" />;
  if (ride.is_mine && !rider?.consent_community) {
    return <Badge icon="eye-off-outline" label="Hidden" tone="amber" />;
  }
  return null;
}
