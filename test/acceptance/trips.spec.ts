import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { expect, test } from "@/test/stack/fixtures";
import {
  endRide,
  fillField,
  getButton,
  openTab,
  pressButton,
  rideFor,
  startFreeRide,
} from "@/test/stack/rider-steps";
import { signInNewRider } from "@/test/stack/riders";

async function recordTrip(phone: Page, durationS: number) {
  await startFreeRide(phone);
  await rideFor(phone, durationS, 70);
  await endRide(phone);
  await pressButton(phone, "Done");
}

test("check 10: a published ride appears for another account until it is deleted", async ({
  phone,
  otherPhone,
}) => {
  const title = `Corniche ${randomUUID().slice(0, 6)}`;
  const rideCard = getButton(otherPhone, new RegExp(`^${title}`));
  await signInNewRider(phone);
  await recordTrip(phone, 150);

  await openTab(phone, "Rides");
  await pressButton(phone, "Publish");
  await pressButton(phone, /^Èze to /);
  await pressButton(phone, "Allow publishing");
  await fillField(phone, "Title", title);
  await pressButton(phone, "Publish ride");
  await getButton(phone, "Ride it").waitFor();
  await signInNewRider(otherPhone);
  await openTab(otherPhone, "Rides");
  await expect(rideCard).toBeVisible();

  await pressButton(phone, "Delete ride");
  await pressButton(phone, "Delete");
  await expect(getButton(phone, "Ride it")).toBeHidden();
  await openTab(otherPhone, "Profile");
  await openTab(otherPhone, "Rides");
  await expect(rideCard).toBeHidden();
});

test("check 11: no stored track point holds speed", async ({ phone }) => {
  const rider = await signInNewRider(phone);

  await recordTrip(phone, 30);

  await expect.poll(async () => (await rider.load("/trips")).items).toHaveLength(1);
  const { points } = (await rider.load("/me/export")).trips[0];
  expect(points.length).toBeGreaterThan(5);
  for (const point of points) expect(Object.keys(point)).toEqual(["t", "lat", "lon", "accuracy_m"]);
  expect(await phone.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/speed/i);
});
