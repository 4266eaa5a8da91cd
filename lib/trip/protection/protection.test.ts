import { setPermission } from "@/dev/devices/phone-state";
import { UNAVAILABLE } from "@/test/fake-api";
import {
  createTestServices,
  OUTSIDE_COVERAGE,
  startTestRide,
  type TestServices,
} from "@/test/helpers/test-services";

const PROTECTED = { isChecking: false, problems: [] };

describe("before a ride", () => {
  test("is checking until the first fix", async () => {
    const app = await createTestServices();
    app.trip.watchPosition();
    expect(app.getState().protection.isChecking).toBe(true);

    await app.advanceSeconds(1);

    expect(app.getState().protection).toEqual(PROTECTED);
  });

  test("names a position outside the covered area", async () => {
    const app = await createTestServices({ position: OUTSIDE_COVERAGE });

    app.trip.watchPosition();
    await app.advanceSeconds(1);

    expect(app.getState().protection.problems).toEqual(["outside_coverage"]);
  });

  test("stops checking when no fix arrives", async () => {
    const app = await createTestServices({ settings: { hasGps: false } });

    app.trip.watchPosition();
    await app.advanceSeconds(11);

    expect(app.getState().protection).toEqual({ isChecking: false, problems: ["no_gps"] });
  });
});

describe("during a ride", () => {
  test("claims no protection before the sample rate is measured", async () => {
    const app = await createTestServices();
    app.trip.watchPosition();
    await app.advanceSeconds(1);

    await app.trip.startTrip(null);
    expect(app.getState().protection.isChecking).toBe(true);
    await app.advanceSeconds(2);

    expect(app.getState().protection).toEqual(PROTECTED);
  });

  test.each<[string, (app: TestServices) => void]>([
    ["samples_stalled", ({ phone }) => phone.store.setState({ sampleRateHz: 0 })],
    ["samples_slow", ({ phone }) => phone.store.setState({ sampleRateHz: 25 })],
    ["no_gps", ({ phone }) => phone.store.setState({ hasGps: false })],
    ["motion_unavailable", ({ phone }) => setPermission(phone.store, "motion", "denied")],
    ["location_denied", ({ phone }) => setPermission(phone.store, "location", "foreground_only")],
    ["location_approximate", ({ phone }) => setPermission(phone.store, "location", "approximate")],
    ["outside_coverage", ({ phone }) => phone.motorcycle.moveTo(OUTSIDE_COVERAGE)],
    ["no_data_link", ({ fakeApi }) => fakeApi.setOnline(false)],
  ])("reports %s", async (expectedProblem, injectFault) => {
    const app = await startTestRide();

    injectFault(app);
    await app.advanceSeconds(12);

    expect(app.getState().protection.problems).toEqual([expectedProblem]);
  });

  test("reports no data link when the phone is online but uploads fail", async () => {
    const app = await startTestRide();

    app.fakeApi.setFault("POST /trips/{trip_id}/points", UNAVAILABLE);
    await app.advanceSeconds(10);

    expect(app.getState().protection.problems).toEqual(["no_data_link"]);
  });

  test("makes no store update for a sample", async () => {
    const app = await startTestRide();
    await app.advanceSeconds(5);
    app.phone.store.setState({ hasGps: false });
    await app.advanceSeconds(5);
    const listener = jest.fn();
    app.trip.store.subscribe(listener);

    await app.advanceSeconds(4);

    expect(listener).not.toHaveBeenCalled();
  });

  test("restarts a stalled accelerometer", async () => {
    const app = await startTestRide();
    await app.phone.adapters.accelerometer.stop();

    await app.advanceSeconds(35);

    expect(app.getState().protection).toEqual(PROTECTED);
  });
});

describe("announcements", () => {
  test("a loss of detection is told once, by audio and notification, even when muted", async () => {
    const app = await startTestRide();
    app.trip.setMuted(true);

    app.phone.store.setState({ sampleRateHz: 0 });
    await app.advanceSeconds(120);

    expect(app.getPhoneState()).toMatchObject({
      clips: ["detection_lost"],
      notices: [{ title: "Crash detection is off" }],
    });
  });

  test("the return of detection is told", async () => {
    const app = await startTestRide({ settings: { sampleRateHz: 0 } });
    await app.advanceSeconds(20);

    app.phone.store.setState({ sampleRateHz: 50 });
    await app.advanceSeconds(10);

    expect(app.getPhoneState().clips).toEqual(["detection_lost", "detection_restored"]);
  });

  test("a 60 s tunnel is not told", async () => {
    const app = await startTestRide();

    app.phone.store.setState({ hasGps: false });
    await app.advanceSeconds(60);

    expect(app.getPhoneState()).toMatchObject({ clips: [], notices: [] });
  });

  test("leaving the covered area is told", async () => {
    const app = await startTestRide();

    app.phone.motorcycle.moveTo(OUTSIDE_COVERAGE);
    await app.advanceSeconds(10);

    expect(app.getPhoneState().notices).toMatchObject([{ title: "Outside covered area" }]);
  });
});
