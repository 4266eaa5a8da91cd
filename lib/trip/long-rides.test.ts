import { scenarios } from "@/dev/scenarios/catalog";
import type { TrackPoint } from "@/lib/api/types";
import {
  createWindingFixes,
  getRowSizesBytes,
  startScriptedRide,
} from "@/test/helpers/scripted-ride";
import { startTestRide } from "@/test/helpers/test-services";

const ANDROID_STORAGE_LIMIT_BYTES = 6_000_000;
const ANDROID_ROW_LIMIT_BYTES = 2_000_000;
const LONG_TEST_TIMEOUT_MS = 180_000;

test(
  "two hours with 30 minutes offline and one kill give a complete trail and the right distance",
  async () => {
    const fixes = createWindingFixes(2 * 3600);
    const { app, ride } = await startScriptedRide();

    await ride(fixes.slice(0, 1800));
    app.fakeApi.setOnline(false);
    await ride(fixes.slice(1800, 2700));
    await app.restart();
    await ride(fixes.slice(2700, 3600));
    app.fakeApi.setOnline(true);
    await ride(fixes.slice(3600));
    await app.trip.endTrip();
    await app.advanceSeconds(0);

    const uploadedLats = app.fakeApi
      .getRequests("POST /trips/{trip_id}/points")
      .flatMap(({ body }) => (body as { points: TrackPoint[] }).points.map(({ lat }) => lat));
    expect(uploadedLats).toEqual(fixes.map(({ lat }) => Number(lat.toFixed(6))));
    const distanceRatio = app.getState().summary!.distanceM / fixes.at(-1)!.trueOffsetM;
    expect(Math.abs(distanceRatio - 1)).toBeLessThan(0.02);
  },
  LONG_TEST_TIMEOUT_MS,
);

test(
  "twelve hours offline fit in Android's storage",
  async () => {
    const { app, ride } = await startScriptedRide();
    app.fakeApi.setOnline(false);
    // This stops the simulated accelerometer, which stores nothing and would dominate the run time.
    // Deadlines then run from the fixes, as on a locked phone.
    app.phone.kill();

    await ride(createWindingFixes(12 * 3600));

    const rowSizesBytes = getRowSizesBytes(app);
    const totalBytes = rowSizesBytes.reduce((total, size) => total + size, 0);
    expect(app.getState().trip?.distanceM).toBeGreaterThan(700_000);
    expect(totalBytes).toBeLessThan(ANDROID_STORAGE_LIMIT_BYTES / 2);
    expect(Math.max(...rowSizesBytes)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
  },
  LONG_TEST_TIMEOUT_MS,
);

test("no request and no storage write holds the speed", async () => {
  const writtenValues: string[] = [];
  const app = await startTestRide({
    modifyAdapters({ storage }) {
      storage.setItem = async (key, value) => void writtenValues.push(key + value);
    },
  });

  // 83.4321 km/h is 23.17558... m/s.
  app.phone.motorcycle.setSpeed(83.4321);
  await app.advanceSeconds(30);
  app.phone.motorcycle.play(scenarios.impact);
  await app.advanceSeconds(45);
  app.phone.motorcycle.setSpeed(83.4321);
  await app.advanceSeconds(30);
  await app.trip.endTrip();
  await app.advanceSeconds(0);

  expect(app.getServerIncident().value.status).toBe("cancelled_movement");
  const recordedText = JSON.stringify([writtenValues, app.fakeApi.getRequests()]);
  expect(recordedText).not.toMatch(/speed|mps|kmh|\b83\.4|\b23\.[12]\d/i);
});
