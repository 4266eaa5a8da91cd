import type { RouteMode } from "@/lib/api/types";

export const LENGTH_RANGES = {
  short: { label: "Under 25 km", query: { max_distance_m: 24_999 } },
  medium: { label: "25 to 100 km", query: { min_distance_m: 25_000, max_distance_m: 100_000 } },
  long: { label: "Over 100 km", query: { min_distance_m: 100_001 } },
};

/** An undefined field does not filter. */
export interface RideFilters {
  region?: string;
  length?: keyof typeof LENGTH_RANGES;
  mode?: RouteMode;
  mine?: boolean;
}
