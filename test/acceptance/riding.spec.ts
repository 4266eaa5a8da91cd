import type { Page } from "@playwright/test";

import { PLACES } from "@/dev/simulator/places";
import type { Route } from "@/lib/api/types";
import { expect, test } from "@/test/stack/fixtures";
import { advanceClock, getPhoneRecords, getTripState } from "@/test/stack/phone";
import { getButton, openRoutesTo, pressButton, startFreeRide } from "@/test/stack/rider-steps";
import { signInNewRider } from "@/test/stack/riders";

async function approachBend(phone: Page, speedKmh: number) {
  await signInNewRider(phone, {}, { position: PLACES.bendApproach });
  await startFreeRide(phone);
  await phone.evaluate((speed) => window.simulator.approachBend(speed), speedKmh);
}

test("check 8: fun mode takes the best bend score within 1.5 times the fastest", async ({
  phone,
}) => {
  const rider = await signInNewRider(phone);
  await phone.getByRole("radio", { name: "Fun" }).click();
  const request = phone.waitForRequest("**/routes?*");
  await openRoutesTo(phone, "Roquebrune-Cap-Martin");
  const query = new URL((await request).url()).searchParams;

  await pressButton(phone, "Go");
  await pressButton(phone, "Ride without sharing");
  await getButton(phone, "End ride").waitFor();

  const candidates: Route[] = [];
  for (const mode of ["fast", "fun", "compromise"]) {
    query.set("mode", mode);
    candidates.push(...(await rider.load(`/routes?${query}`)).routes);
  }
  const maxDurationS = 1.5 * Math.min(...candidates.map((route) => route.duration_s));
  const eligibleRoutes = candidates.filter((route) => route.duration_s <= maxDurationS);
  const chosenRoute = (await getTripState(phone)).trip!.plan!.route;
  expect(chosenRoute.duration_s).toBeLessThanOrEqual(maxDurationS);
  expect(chosenRoute.bend_score).toBe(Math.max(...eligibleRoutes.map((route) => route.bend_score)));
});

test("check 9: a 60 m bend at 70 km/h gives one banner and one audio warning", async ({
  phone,
}) => {
  await approachBend(phone, 70);
  const banner = phone.getByRole("alert", { name: /Bend left, slow to 5[12] km\/h/ });

  await advanceClock(phone, 10);
  await expect(banner).toBeVisible();
  await advanceClock(phone, 30);

  await expect(banner).toBeHidden();
  expect((await getPhoneRecords(phone)).clips).toEqual(["bend_left"]);
});

test("the same bend at 55 km/h gives no warning", async ({ phone }) => {
  await approachBend(phone, 55);

  await advanceClock(phone, 45);

  expect((await getTripState(phone)).trip!.distanceM).toBeGreaterThan(500);
  expect((await getPhoneRecords(phone)).clips).toEqual([]);
});

test("check 12: the badge warns in a country that is not covered", async ({ phone }) => {
  await signInNewRider(phone);
  await expect(getButton(phone, "Protection status: Protected")).toBeVisible();

  await phone.evaluate(
    (position) => window.simulator.phone.motorcycle.moveTo(position),
    PLACES.london,
  );

  await expect(phone.getByText("Outside covered area").first()).toBeVisible();
});
