import type { Page } from "@playwright/test";

import { listViolations } from "@/test/stack/accessibility";
import { expect, test } from "@/test/stack/fixtures";
import { advanceClock, playScenario, SAMPLE_CONTACT } from "@/test/stack/phone";
import { getButton, openRoutesTo, pressButton, startFreeRide } from "@/test/stack/rider-steps";
import { signInNewRider } from "@/test/stack/riders";

/** Phones have no landmarks or heading levels, so axe's advice on web documents is left out. */
const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];
const TRANSITION_DURATION_MS = 900;

async function expectAccessible(phone: Page, screenName: string) {
  await phone.waitForTimeout(TRANSITION_DURATION_MS);
  expect.soft(await listViolations(phone, WCAG_TAGS), screenName).toEqual([]);
}

test.beforeEach(({ phone }) => signInNewRider(phone, { contacts: [SAMPLE_CONTACT] }));

test("axe finds no violation on the planning screens", async ({ phone }) => {
  await expectAccessible(phone, "Ride");
  await pressButton(phone, "Where to?");
  await phone.getByRole("searchbox").fill("La Turbie");
  const result = getButton(phone, /^La Turbie/).first();
  await result.waitFor();
  await expectAccessible(phone, "Search");
  await result.click();
  await getButton(phone, "Go").waitFor();
  await expectAccessible(phone, "Route preview");
  await pressButton(phone, "Go");
  await expectAccessible(phone, "Trip start sheet");
});

test("axe finds no violation on the riding screens", async ({ phone }) => {
  await openRoutesTo(phone, "La Turbie");
  await pressButton(phone, "Go");
  await pressButton(phone, "Send link");
  await advanceClock(phone, 6);
  await expectAccessible(phone, "Active ride");
  await pressButton(phone, /Show all steps$/);
  await expectAccessible(phone, "Step list");
  await pressButton(phone, "Close directions");
  await pressButton(phone, "End ride");
  await pressButton(phone, "Yes, end ride");
  await expectAccessible(phone, "End sheet");
});

test("axe finds no violation on the incident screens", async ({ phone }) => {
  await startFreeRide(phone);
  await playScenario(phone, "impact");
  await expectAccessible(phone, "Countdown");
  await pressButton(phone, "I need help now");
  await expectAccessible(phone, "Help is being contacted");
  await pressButton(phone, "Cancel alert");
  await pressButton(phone, "Yes, I’m OK");
  await expectAccessible(phone, "Alert cancelled");
});
