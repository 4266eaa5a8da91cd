import { setPermission } from "@/dev/devices/phone-state";
import { TRIPS_QUERY_KEY } from "@/lib/api/queries";
import { captureWarnings, createTestServices, startTestRide } from "@/test/helpers/test-services";

const DAY_MS = 24 * 3_600_000;

describe("starting", () => {
  test("works offline, and the trip reaches the server later", async () => {
    const app = await createTestServices();
    app.fakeApi.setOnline(false);
    await app.trip.startTrip(null);
    await app.advanceSeconds(10);

    app.fakeApi.setOnline(true);
    await app.advanceSeconds(0);

    expect(app.getServerTrip().points.size).toBe(10);
  });

  test.each([
    ["denied", "Always"],
    ["foreground_only", "Always"],
    ["approximate", "precise location"],
  ] as const)("is refused with the reason when location is %s", async (status, expectedText) => {
    const app = await createTestServices();
    setPermission(app.phone.store, "location", status);

    await expect(app.trip.startTrip(null)).rejects.toThrow(expectedText);
  });

  test("leaves no trip when location fails to start", async () => {
    captureWarnings();
    const app = await createTestServices();
    app.phone.adapters.location.startTracking = () => Promise.reject(new Error("Location is off"));

    await expect(app.trip.startTrip(null)).rejects.toThrow("can't get your position");

    expect(app.getState()).toMatchObject({ trip: null, hasUnsentData: false });
  });

  test("twice at once creates one trip", async () => {
    const app = await createTestServices();

    await Promise.all([app.trip.startTrip(null), app.trip.startTrip(null)]);
    await app.advanceSeconds(0);

    expect(app.fakeApi.state.trips.size).toBe(1);
  });
});

describe("ending", () => {
  test("stops the sensors", async () => {
    const app = await startTestRide();

    await app.trip.endTrip();

    expect(app.getPhoneState()).toMatchObject({ isTracking: false, isSampling: false });
  });

  test("summarises the ride", async () => {
    const app = await startTestRide();
    app.phone.motorcycle.setSpeed(60);
    await app.advanceSeconds(60);

    await app.trip.endTrip();

    expect(app.getState().summary).toMatchObject({
      distanceM: expect.closeTo(1000, -2),
      wasAlwaysProtected: true,
    });
  });

  test("does not claim full protection after a problem", async () => {
    const app = await startTestRide();
    app.fakeApi.setOnline(false);
    app.fakeApi.setOnline(true);

    await app.trip.endTrip();

    expect(app.getState().summary?.wasAlwaysProtected).toBe(false);
  });

  test("leaves no position in storage once all is sent and the summary is dismissed", async () => {
    const app = await startTestRide();

    await app.trip.endTrip();
    app.trip.dismissSummary();
    await app.advanceSeconds(0);

    expect([...app.storedItems.keys()].sort()).toEqual(["owner", "queries"]);
  });

  test("invalidates the lists of trips once the server has the end", async () => {
    const app = await startTestRide();
    const queryKey = [...TRIPS_QUERY_KEY, "list"];
    app.services.queryClient.setQueryData(queryKey, []);

    await app.trip.endTrip();
    await app.advanceSeconds(0);

    expect(app.services.queryClient.getQueryState(queryKey)?.isInvalidated).toBe(true);
  });
});

test("a launch without a stored ride stops a location task that the system restored", async () => {
  const app = await createTestServices({
    modifyAdapters: ({ location }) => void location.startTracking(() => {}),
  });

  expect(app.getPhoneState().isTracking).toBe(false);
});

describe("after the app is killed", () => {
  test("the ride resumes with its link and mute setting", async () => {
    const app = await startTestRide();
    await app.trip.shareTrip(app.contacts);
    app.trip.setMuted(true);
    const expectedTrip = app.getState().trip;

    await app.restart();

    expect(app.getState().trip).toEqual(expectedTrip);
  });

  test("a crash is still detected", async () => {
    const app = await startTestRide();
    await app.restart();

    const incident = await app.crash();

    expect(incident.isDelivered).toBe(true);
  });

  test("the summary does not claim full protection", async () => {
    const app = await startTestRide();
    await app.restart();

    await app.trip.endTrip();

    expect(app.getState().summary?.wasAlwaysProtected).toBe(false);
  });

  test("an unreadable plan costs the route but not the protection", async () => {
    captureWarnings();
    const app = await startTestRide();
    app.storedItems.set("trip-plan", "{");

    await app.restart();

    expect(app.getPhoneState()).toMatchObject({ isTracking: true, isSampling: true });
  });

  test("a ride that was abandoned for over 24 h ends at its last activity", async () => {
    const options = { clockOffsetMs: 0 };
    const app = await startTestRide(options);
    options.clockOffsetMs = DAY_MS + 10_000;

    await app.restart();

    const { trip, summary } = app.getState();
    expect(trip).toBeNull();
    expect(summary!.endedAtMs - summary!.startedAtMs).toBeLessThanOrEqual(2_000);
  });
});

describe("the summary after a restart", () => {
  async function endTestRide() {
    const app = await startTestRide();
    await app.trip.endTrip();
    return app;
  }

  test("is shown again", async () => {
    const app = await endTestRide();
    const { summary } = app.getState();

    await app.restart();

    expect(app.getState().summary).toEqual(summary);
  });

  test("is gone once dismissed", async () => {
    const app = await endTestRide();
    app.trip.dismissSummary();

    await app.restart();

    expect(app.getState().summary).toBeNull();
  });

  test("is gone after 24 h", async () => {
    const app = await endTestRide();

    await app.restart(25 * 3_600);

    expect(app.getState().summary).toBeNull();
  });
});
