import { START_POSITION } from "@/dev/devices/simulated-phone";
import type { LatLon } from "@/lib/geo/types";

/** Positions that the simulator can jump to. */
export const PLACES = {
  eze: START_POSITION,
  roquebrune: { lat: 43.76248, lon: 7.45766 },
  /** 450 m before, and 60 m after, an isolated left bend with a radius of 60 m. */
  bendApproach: { lat: 43.74741, lon: 7.38916 },
  bendExit: { lat: 43.74445, lon: 7.39365 },
  /** Covered, but outside the bundled road data. */
  heidelberg: { lat: 49.40768, lon: 8.69079 },
  /** Not covered. */
  london: { lat: 51.50735, lon: -0.12776 },
} satisfies Record<string, LatLon>;
