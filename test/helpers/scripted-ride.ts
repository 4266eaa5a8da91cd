import { START_POSITION } from "@/dev/devices/simulated-phone";
import { createRouteFixes } from "@/dev/scenarios/route-fixes";
import { createSyntheticRoute, type RouteSection } from "@/dev/scenarios/synthetic-route";
import type { Fix } from "@/lib/geo/types";

import { createTestServices, type TestServices } from "./test-services";

const S_BEND: RouteSection[] = [
  { straightM: 300 },
  { arcDeg: 120, radiusM: 60 },
  { straightM: 150 },
  { arcDeg: -120, radiusM: 90 },
];

/** One fix a second at 60 km/h on a winding road, with 2 m of noise on each axis. */
export function createWindingFixes(durationS: number) {
  const sectionCount = Math.ceil(durationS / 45);
  const sections = Array.from({ length: sectionCount }, () => S_BEND).flat();
  const route = createSyntheticRoute(sections, { ...START_POSITION, headingDeg: 300 });
  return createRouteFixes(route, { speedKmh: 60, noiseM: 2 }).slice(0, durationS);
}

/** Starts a ride whose fixes come from `ride` instead of the simulated motorcycle. */
export async function startScriptedRide() {
  let trackingListener: (fix: Fix) => void;
  const app = await createTestServices({
    modifyAdapters({ location }) {
      location.startTracking = async (listener) => void (trackingListener = listener);
    },
  });
  await app.trip.startTrip(null);

  async function ride(fixes: Fix[]) {
    for (const fix of fixes) {
      await app.advanceSeconds(1);
      trackingListener({ ...fix, timeMs: app.clock.now() });
    }
  }
  return { app, ride };
}

export function getRowSizesBytes({ storedItems }: TestServices) {
  return [...storedItems].map(([key, value]) => Buffer.byteLength(key + value));
}
