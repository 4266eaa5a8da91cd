import type { PermissionStatus } from "@/lib/adapters";
import { useTripState } from "@/lib/services-context";

export interface LocationBlock {
  title: string;
  message: string;
}

function getLocationBlock(status: PermissionStatus): LocationBlock | null {
  switch (status) {
    case "granted":
      return null;
    case "foreground_only":
      return {
        title: "Allow location all the time",
        message:
          "Outrider sees your location only while it’s on screen. To protect you with the phone locked, set location to “Always”.",
      };
    case "approximate":
      return {
        title: "Turn on precise location",
        message:
          "An approximate position can be kilometres out, too far to detect a crash or for rescue to find you.",
      };
    default:
      return {
        title: "Allow location to ride",
        message: "Outrider needs your location to detect a crash and send rescue to you.",
      };
  }
}

/** Why the location permission prevents a ride, or null when it does not. */
export function useLocationBlock(): LocationBlock | null {
  const status = useTripState((state) => state.permissions?.location);
  return status ? getLocationBlock(status) : null;
}
