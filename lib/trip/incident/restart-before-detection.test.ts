import { scenarios } from "@/dev/scenarios/catalog";
import { createMotion, type MotionOptions, type Scenario } from "@/dev/scenarios/motion";
import { startTestRide, type TestServices } from "@/test/helpers/test-services";

/** Returns 15 s into `scenario`, when the slide is over and no crash is detected yet. */
async function startCrash(scenario: Scenario) {
  const app = await startTestRide();
  app.phone.motorcycle.play(scenario);
  await app.advanceSeconds(15);
  return app;
}

function holdMotion(app: TestServices, options: MotionOptions) {
  app.phone.motorcycle.play({
    durationS: Infinity,
    getMotion: (timeS) => createMotion(timeS, options),
  });
}

test("an impact starts the countdown after the restart", async () => {
  const app = await startCrash(scenarios.impact);

  await app.restart(20);
  await app.advanceSeconds(35);

  expect(app.getState().incident).toMatchObject({ status: "countdown", peakG: expect.closeTo(6) });
});

test("an impact survives two restarts", async () => {
  const app = await startCrash(scenarios.impact);

  await app.restart();
  await app.advanceSeconds(10);
  await app.restart();
  await app.advanceSeconds(35);

  expect(app.getState().incident?.status).toBe("countdown");
});

test("without a fix, the incident has the stored position", async () => {
  const app = await startCrash(scenarios.impact);
  const { lat, lon } = app.phone.motorcycle.getPosition();

  await app.restart();
  holdMotion(app, { speedKmh: 0, accuracyM: null });
  await app.advanceSeconds(35);

  expect(app.getState().incident?.position).toMatchObject({
    lat: expect.closeTo(lat, 4),
    lon: expect.closeTo(lon, 4),
  });
});

test.each([
  [90, "countdown"],
  [0, undefined],
])("a tip-over followed by a tilt of %d° gives the status %s", async (tiltDeg, expectedStatus) => {
  const app = await startCrash(scenarios.slideWithoutImpact);

  await app.restart();
  holdMotion(app, { speedKmh: 0, tiltDeg });
  await app.advanceSeconds(35);

  expect(app.getState().incident?.status).toBe(expectedStatus);
});

test("rest far from the trigger is no crash", async () => {
  const app = await startCrash(scenarios.impact);
  app.phone.motorcycle.moveBy(2_000);

  await app.restart(120);
  await app.advanceSeconds(60);

  expect(app.getState().incident).toBeNull();
});

test("a trigger of an hour ago is no crash", async () => {
  const app = await startCrash(scenarios.impact);

  await app.restart(3_600);
  await app.advanceSeconds(60);

  expect(app.getState().incident).toBeNull();
});

test("a pothole leaves storage once the ride has gone on", async () => {
  const app = await startCrash(scenarios.pothole);

  await app.advanceSeconds(3);

  expect(app.storedItems.has("triggers")).toBe(false);
});

test("a cancelled crash is not detected again", async () => {
  const app = await startTestRide();
  await app.crash();
  await app.trip.cancelIncident();

  await app.restart();
  await app.advanceSeconds(60);

  expect(app.getState().incident?.status).toBe("cancelled_by_rider");
});
