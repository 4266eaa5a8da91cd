import type { Page, Route } from "@playwright/test";

import { PLACES } from "@/dev/simulator/places";
import { test } from "@/test/stack/fixtures";
import { advanceClock, setOnline } from "@/test/stack/phone";
import {
  changePhoneSettings,
  expireSession,
  openRoutesTo,
  pressButton,
  rideUntil,
  startFreeRide,
} from "@/test/stack/rider-steps";

import { capture } from "./capture";
import { openRideTab } from "./ride-steps";

async function startGuidedRide(page: Page, destinationName: string) {
  await openRideTab(page);
  await openRoutesTo(page, destinationName);
  await pressButton(page, "Go");
  await pressButton(page, "Send link");
  await page.getByRole("button", { name: "End ride" }).waitFor();
}

test("guided ride to the End sheet", async ({ phone }) => {
  test.slow();
  await startGuidedRide(phone, "La Turbie");
  await rideUntil(
    phone,
    20,
    ({ guidance: { progress, bendWarning } }) =>
      progress && !bendWarning && progress.offsetM > 100 && progress.nextStepDistanceM < 120,
    8,
  );
  await capture(phone, "ride-next-turn");
  await phone.emulateMedia({ colorScheme: "dark" });
  await capture(phone, "ride-next-turn-dark");
  await phone.emulateMedia({ colorScheme: "light" });

  await rideUntil(phone, 60, ({ guidance }) => (guidance.bendWarning?.distanceM ?? 0) > 30, 1);
  await capture(phone, "ride-bend-warning");

  await pressButton(phone, /Show all steps$/);
  await capture(phone, "ride-steps");
  await pressButton(phone, "Close directions");
  await pressButton(phone, /^Sharing status/);
  await capture(phone, "ride-sharing");
  await pressButton(phone, "Back to ride");

  await rideUntil(phone, 70, ({ guidance }) => guidance.progress?.hasArrived, 20);
  await capture(phone, "ride-arrived");
  await pressButton(phone, "End ride");
  await capture(phone, "ride-end-confirmation");
  await pressButton(phone, "Yes, end ride");
  await capture(phone, "ride-end-sheet");
  await changePhoneSettings(phone, { smsResult: "failed" });
  await pressButton(phone, "Send arrival message");
  await capture(phone, "ride-end-sheet-failed-text");
});

test("ride off the route", async ({ phone }) => {
  await startGuidedRide(phone, "Roquebrune-Cap-Martin");
  await advanceClock(phone, 6);
  const rerouteRequest = new Promise<Route>((resolve) => void phone.route("**/routes?*", resolve));
  await phone.evaluate(
    ([start, end]) => window.simulator.phone.motorcycle.rideRoad([start, end], 60),
    [PLACES.eze, PLACES.london] as const,
  );
  await phone.getByText("Rerouting").waitFor();
  await capture(phone, "ride-rerouting");
  const json = { code: "no_route", message: "No road connects these places." };
  await (await rerouteRequest).fulfill({ status: 422, json });
  await capture(phone, "ride-reroute-failed");
  await setOnline(phone, false);
  await advanceClock(phone, 2);
  await capture(phone, "ride-off-route-offline");
});

test("session expiry during a ride", async ({ phone }) => {
  await openRideTab(phone);
  await startFreeRide(phone);
  await expireSession(phone);
  await capture(phone, "ride-signed-out");
  await pressButton(phone, "Protection status: Signed out");
  await capture(phone, "ride-signed-out-sheet");
  await pressButton(phone, "Sign in again");
  await capture(phone, "ride-sign-in-again");
});

test("ride without a destination", async ({ phone }) => {
  await openRideTab(phone);
  await startFreeRide(phone);
  await capture(phone, "ride-free-start");
  await changePhoneSettings(phone, { smsResult: "failed" });
  await pressButton(phone, "Share this ride");
  await pressButton(phone, "Send link");
  await capture(phone, "ride-sharing-failed-text");
  await pressButton(phone, "Back to ride");
  await capture(phone, "ride-failed-text");

  await rideUntil(phone, 30, ({ trip }) => trip!.distanceM > 400, 10);
  await phone.mouse.move(100, 250);
  await phone.mouse.down();
  await phone.mouse.move(130, 200, { steps: 5 });
  await phone.mouse.up();
  await pressButton(phone, "Mute guidance");
  await capture(phone, "ride-free-panned");
  await pressButton(phone, "Recentre");

  await changePhoneSettings(phone, { sampleRateHz: 0, hasGps: false });
  await advanceClock(phone, 15);
  await capture(phone, "ride-detection-stopped");
  await pressButton(phone, /^Protection status/);
  await capture(phone, "ride-protection-problems");
  await pressButton(phone, "Done");
  await pressButton(phone, "End ride");
  await pressButton(phone, "Yes, end ride");
  await capture(phone, "ride-end-sheet-free");
});
