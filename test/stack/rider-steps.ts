import type { Page } from "@playwright/test";

import type { PhoneSettings } from "@/dev/devices/phone-state";
import type { TripState } from "@/lib/trip/types";

import { advanceClock, getTripState } from "./phone";

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

export function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

/** For a name that a dialog shares with the screen below it. */
export function pressTopmostButton(page: Page, name: string | RegExp) {
  return getButton(page, name).last().click();
}

export function fillField(page: Page, name: string, text: string) {
  return page.getByRole("textbox", { name, exact: true }).fill(text);
}

export function openTab(page: Page, name: string) {
  return page.getByRole("tab", { name, exact: true }).click();
}

export async function openRoutesTo(page: Page, placeName: string) {
  await pressButton(page, "Where to?");
  await page.getByRole("searchbox").fill(placeName);
  await getButton(page, new RegExp(`^${placeName}`))
    .first()
    .click();
}

/** Starts a ride with no destination and no sharing, and lets the sensors settle. */
export async function startFreeRide(page: Page) {
  await pressButton(page, "Start protected ride");
  await pressButton(page, "Ride without sharing");
  await getButton(page, "End ride").waitFor();
  await advanceClock(page, 6);
}

export async function rideFor(page: Page, durationS: number, speedKmh = 50) {
  await page.evaluate((speed) => window.simulator.ride(speed), speedKmh);
  await advanceClock(page, durationS);
  await page.evaluate(() => window.simulator.phone.motorcycle.setSpeed(0));
}

export async function rideUntil(
  page: Page,
  speedKmh: number,
  isReached: (state: TripState) => unknown,
  stepS = 2,
) {
  await page.evaluate((speed) => window.simulator.ride(speed), speedKmh);
  while (!isReached(await getTripState(page))) await advanceClock(page, stepS);
  await page.evaluate(() => window.simulator.phone.motorcycle.setSpeed(0));
}

/** Revokes the phone's session on the server, and lets the app find out. */
export function expireSession(page: Page) {
  return page.evaluate(async () => {
    const { api } = window.simulator.services;
    await api.POST("/auth/sign-out");
    await api.GET("/me");
  });
}

export async function endRide(page: Page) {
  await pressButton(page, "End ride");
  await pressButton(page, "Yes, end ride");
}

export function changePhoneSettings(page: Page, settings: Partial<PhoneSettings>) {
  return page.evaluate((changes) => window.simulator.phone.store.setState(changes), settings);
}
