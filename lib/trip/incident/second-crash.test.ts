import { scenarios } from "@/dev/scenarios/catalog";
import { startTestRide } from "@/test/helpers/test-services";

/** Offline, the rider crashes, rides on for 100 m without a cancel, and crashes again. */
async function crashTwiceOffline() {
  const app = await startTestRide();
  app.fakeApi.setOnline(false);
  const firstIncident = await app.crash();
  app.phone.motorcycle.setSpeed(40);
  await app.advanceSeconds(5);
  app.phone.motorcycle.play(scenarios.impact);
  await app.advanceSeconds(70);
  return { app, firstIncident };
}

test("reaches the desk when its distance cancels the first incident", async () => {
  const { app, firstIncident } = await crashTwiceOffline();

  app.fakeApi.setOnline(true);
  await app.advanceSeconds(70);

  expect(app.getState().incident).toMatchObject({ status: "open", isDelivered: true });
  expect(app.getState().incident?.id).not.toBe(firstIncident.id);
});

test("is covered by the rider's cancel", async () => {
  const { app, firstIncident } = await crashTwiceOffline();

  await app.trip.cancelIncident();
  await app.advanceSeconds(10);

  expect(app.getState().incident?.id).toBe(firstIncident.id);
});
