import type { MapCamera } from "@/lib/map/types";

/** Mainland covered area, shown until the first fix. */
export const COVERED_AREA_CAMERA: MapCamera = {
  kind: "fit",
  points: [
    { lat: 37, lon: -9 },
    { lat: 54, lon: 18 },
  ],
};
