import { useMemo, useState } from "react";

import { getDistanceM } from "@/lib/geo/distance";
import type { MapCamera } from "@/lib/map/types";

export interface FollowCamera {
  camera: MapCamera;
  isFollowing: boolean;
  stopFollowing(): void;
  recenter(): void;
}

/**
 * Passes the memoised `liveCamera` to the map, except from a gesture until `recenter`, or until
 * the live camera has moved `resumeDistanceM`.
 */
export function useFollowCamera(liveCamera: MapCamera, resumeDistanceM = Infinity): FollowCamera {
  const [heldCamera, setHeldCamera] = useState<MapCamera | null>(null);
  // A stationary rider's camera is unchanged, and only a new object moves the map back.
  const [recenterCount, setRecenterCount] = useState(0);
  const camera = useMemo(() => ({ ...liveCamera, recenterCount }), [liveCamera, recenterCount]);

  if (
    heldCamera?.kind === "center" &&
    liveCamera.kind === "center" &&
    getDistanceM(heldCamera.center, liveCamera.center) > resumeDistanceM
  ) {
    setHeldCamera(null);
  }

  return {
    camera: heldCamera ?? camera,
    isFollowing: heldCamera === null,
    stopFollowing: () => setHeldCamera(heldCamera ?? camera),
    recenter() {
      setHeldCamera(null);
      setRecenterCount(recenterCount + 1);
    },
  };
}
