import type { Page } from "@playwright/test";

import { PLACES } from "@/dev/simulator/places";
import type { CallAttempt, Incident } from "@/lib/api/types";
import { test } from "@/test/stack/fixtures";
import { advanceClock, playScenario, setOnline } from "@/test/stack/phone";
import { changePhoneSettings, pressButton, startFreeRide } from "@/test/stack/rider-steps";

import { capture } from "./capture";
import { openRideTab } from "./ride-steps";

const POLL_INTERVAL_S = 5;

let revision = 1000;

/** Changes what the phone's poll returns, in place of an operator. */
async function captureDeskState(page: Page, name: string, changes: Partial<Incident>) {
  await page.route("**/incidents/*", async (route) => {
    const response = await route.fetch();
    const json = { ...(await response.json()), ...changes, revision: revision++ };
    await route.fulfill({ response, json });
  });
  await advanceClock(page, POLL_INTERVAL_S);
  await capture(page, name);
}

async function openAlert(page: Page) {
  await openRideTab(page);
  await startFreeRide(page);
  await playScenario(page, "impact");
  await pressButton(page, "I need help now");
  await page.getByText("Help is being contacted").waitFor();
}

function createCalls(...outcomes: CallAttempt["outcome"][]): CallAttempt[] {
  return outcomes.map((outcome, index) => ({
    n: index + 1,
    at: new Date().toISOString(),
    outcome,
  }));
}

test.afterEach(({ phone }) => phone.unrouteAll({ behavior: "ignoreErrors" }));

test("countdown to rescue", async ({ phone }) => {
  await openRideTab(phone);
  await startFreeRide(phone);
  await playScenario(phone, "impact");
  await advanceClock(phone, 14);
  await capture(phone, "incident-countdown");
  await pressButton(phone, "I need help now");
  await capture(phone, "incident-open");
  await pressButton(phone, "Cancel alert");
  await capture(phone, "incident-cancel-confirmation");
  await pressButton(phone, "Keep the alert");

  const calls = createCalls("no_answer", "no_answer", "no_answer");
  await captureDeskState(phone, "incident-calling", {
    status: "calling",
    calls: calls.slice(0, 2),
  });
  await captureDeskState(phone, "incident-answered", {
    status: "calling",
    calls: createCalls("no_answer", "answered"),
  });
  await captureDeskState(phone, "incident-rescue-sent", { status: "rescue_sent", calls });
});

test("alert closed by the desk", async ({ phone }) => {
  await openAlert(phone);
  await captureDeskState(phone, "incident-closed-by-desk", {
    status: "closed_ok",
    calls: createCalls("answered"),
  });
});

test("cancellation without a data link", async ({ phone }) => {
  await openAlert(phone);
  await setOnline(phone, false);
  await pressButton(phone, "Cancel alert");
  await pressButton(phone, "Yes, I’m OK");
  await capture(phone, "incident-cancel-pending");
});

test("alert on a phone that cannot send texts by itself", async ({ phone }) => {
  await openRideTab(phone);
  await startFreeRide(phone);
  await phone.evaluate(() => window.simulator.setPermission("sms", "unavailable"));
  await changePhoneSettings(phone, { smsResult: "failed" });
  await setOnline(phone, false);
  await playScenario(phone, "impact");
  await advanceClock(phone, 65);
  await capture(phone, "incident-press-send");
  await changePhoneSettings(phone, { smsResult: "unconfirmed" });
  await advanceClock(phone, 35);
  await phone.getByText("Check Messages").last().scrollIntoViewIfNeeded();
  await capture(phone, "incident-texts-unconfirmed");
  await pressButton(phone, "Cancel alert");
  await pressButton(phone, "Yes, I’m OK");
  await capture(phone, "incident-cancelled-after-unconfirmed-texts");
});

test("alert without a data link", async ({ phone }) => {
  await openRideTab(phone);
  await startFreeRide(phone);
  await setOnline(phone, false);
  await playScenario(phone, "impact");
  await advanceClock(phone, 65);
  await capture(phone, "incident-undelivered");
  await pressButton(phone, "Cancel alert");
  await pressButton(phone, "Yes, I’m OK");
  await capture(phone, "incident-cancelled-after-texts");
});

test("alert outside the covered area", async ({ phone }) => {
  await openRideTab(phone, undefined, { position: PLACES.london });
  await startFreeRide(phone);
  await playScenario(phone, "impact");
  await capture(phone, "incident-countdown-outside-coverage");
  await pressButton(phone, "I need help now");
  await capture(phone, "incident-outside-coverage");
  await phone.evaluate(() => window.simulator.phone.motorcycle.setSpeed(40));
  await advanceClock(phone, 35);
  await capture(phone, "incident-cancelled-by-movement");
});
