import type { Fix } from "@/lib/geo/types";

/** An unknown heading is null, negative on iOS, or 0 on Android. */
export function hasHeading(fix: Fix): fix is Fix & { headingDeg: number } {
  return fix.headingDeg !== null && fix.headingDeg > 0;
}
