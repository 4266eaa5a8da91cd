import { useMemo, useState } from "react";

import type { MapCamera } from "@/lib/map/types";

export interface FollowCamera {
  camera: MapCamera;
  isFollowing: boolean;
  stopFollowing(): void;
  recenter(): void;
}

/** Passes the memoised `liveCamera` to the map, except between a gesture and `recenter`. */
export function useFollowCamera(liveCamera: MapCamera): FollowCamera {
  const [heldCamera, setHeldCamera] = useState<MapCamera | null>(null);
  // A stationary rider's camera is unchanged, and only a new object moves the map back.
  const [recenterCount, setRecenterCount] = useState(0);
  const camera = useMemo(() => ({ ...liveCamera, recenterCount }), [liveCamera, recenterCount]);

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
