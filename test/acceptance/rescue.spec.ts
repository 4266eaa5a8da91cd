import type { Page } from "@playwright/test";

import { expect, test } from "@/test/stack/fixtures";
import { logUnansweredCalls } from "@/test/stack/incidents";
import {
  advanceClock,
  getPhoneRecords,
  openApp,
  playScenario,
  SAMPLE_CONTACT,
  setOnline,
} from "@/test/stack/phone";
import { fillField, getButton, pressButton, startFreeRide } from "@/test/stack/rider-steps";
import { createRiderName, signInNewRider } from "@/test/stack/riders";
import { createEmail, receiveCode } from "@/test/stack/stack";

const getHeading = (page: Page, name: string) => page.getByRole("heading", { name });

async function crashOnRide(phone: Page) {
  await startFreeRide(phone);
  await playScenario(phone, "impact");
  await expect(getHeading(phone, "Are you OK?")).toBeVisible();
}

async function selectIncident(desk: Page, riderName: string) {
  await desk
    .getByRole("navigation", { name: "Open incidents" })
    .getByRole("link", { name: riderName })
    .click();
  await expect(getHeading(desk, riderName)).toBeVisible();
}

/** A crash whose countdown has expired, selected in the console. */
async function openIncident(phone: Page, desk: Page) {
  const rider = await signInNewRider(phone);
  await crashOnRide(phone);
  await advanceClock(phone, 60);
  await selectIncident(desk, rider.name);
  return rider;
}

async function dispatchRescue(desk: Page) {
  await logUnansweredCalls(desk, 3);
  await desk.getByRole("button", { name: "Dispatch rescue" }).click();
  await pressButton(desk, "Confirm dispatch");
}

async function signUp(phone: Page, name: string) {
  const email = createEmail();
  await openApp(phone);
  await fillField(phone, "Email", email);
  await fillField(
    phone,
    "6-digit code",
    await receiveCode(email, () => pressButton(phone, "Send my code")),
  );
  for (const kind of ["location", "motion", "notifications"])
    await pressButton(phone, `Allow ${kind}`);
  await pressButton(phone, "Continue");
  await fillField(phone, "Name", name);
  await fillField(phone, "Mobile number", "06 39 98 12 48");
  await pressButton(phone, "Continue");
  await pressButton(phone, "Skip for now");
}

test("a new rider crashes, and the operator sends rescue", async ({ phone, desk }) => {
  const name = createRiderName();
  await signUp(phone, name);
  await crashOnRide(phone);

  await advanceClock(phone, 60);
  await expect(getHeading(phone, "Help is being contacted")).toBeVisible();
  await selectIncident(desk, name);
  await expect(desk.getByRole("link", { name: "+33 6 39 98 12 48" })).toBeVisible();
  await dispatchRescue(desk);

  await expect(getHeading(phone, "Rescue is on its way")).toBeVisible();
});

test("check 4: “I’m OK” cancels the countdown", async ({ phone }) => {
  const rider = await signInNewRider(phone);
  await crashOnRide(phone);

  await pressButton(phone, "I’m OK");

  await expect.poll(rider.loadIncidentStatuses).toEqual(["cancelled_by_rider"]);
  expect(await getPhoneRecords(phone)).toMatchObject({ alarm: null, isVibrating: false });
});

test("check 5: an expired countdown opens the incident, with position and place", async ({
  phone,
  desk,
}) => {
  await openIncident(phone, desk);

  const { lat, lon } = await phone.evaluate(() => window.simulator.phone.motorcycle.getPosition());
  await expect(desk.getByTestId("incident-status")).toHaveText("Open");
  await expect(desk.getByRole("main")).toContainText(`${lat.toFixed(5)}, ${lon.toFixed(5)}`);
  await expect(desk.getByRole("main")).toContainText(/Èze.*France/);
});

test("check 6: three unanswered calls and a dispatch send rescue, with no fourth call", async ({
  phone,
  desk,
}) => {
  const rider = await openIncident(phone, desk);

  await dispatchRescue(desk);

  await expect.poll(rider.loadIncidentStatuses).toEqual(["rescue_sent"]);
  await expect(getButton(desk, "Log call")).toBeHidden();
});

test("check 7: a move of 60 m cancels an open incident within 20 s", async ({ phone, desk }) => {
  const rider = await openIncident(phone, desk);

  await phone.evaluate(() => window.simulator.phone.motorcycle.moveBy(60));
  await advanceClock(phone, 20);

  expect(await rider.loadIncidentStatuses()).toEqual(["cancelled_movement"]);
  await expect(desk.getByTestId("incident-status")).toHaveText("Movement");
});

test("a crash without a data link texts the contacts, and reaches the desk later", async ({
  phone,
  desk,
}) => {
  const rider = await signInNewRider(phone, { contacts: [SAMPLE_CONTACT] });
  await startFreeRide(phone);
  await setOnline(phone, false);
  await playScenario(phone, "impact");

  await advanceClock(phone, 65);
  expect((await getPhoneRecords(phone)).textMessages).toMatchObject([
    { phoneNumbers: [SAMPLE_CONTACT.phone_e164], body: expect.stringContaining("43.729") },
  ]);

  await setOnline(phone, true);
  await selectIncident(desk, rider.name);
  await expect(getHeading(phone, "Help is being contacted")).toBeVisible();
});

test("a countdown survives a restart of the app", async ({ phone }) => {
  await signInNewRider(phone);
  await crashOnRide(phone);

  await phone.reload();

  await expect(getHeading(phone, "Are you OK?")).toBeVisible();
  expect((await getPhoneRecords(phone)).alarm).toBe("countdown");
});
