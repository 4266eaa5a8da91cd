import type { Page } from "@playwright/test";

import type { SavedState } from "@/dev/simulator/saved-state";
import { advanceClock, createRider, openSignedInApp, type RiderOptions } from "@/test/stack/phone";

import { emulateSafeArea } from "./capture";

export const SAMPLE_CONTACTS = [
  { name: "Léa Moreau", phone_e164: "+33639984107" },
  { name: "Hugo Vasseur", phone_e164: "+33639987215" },
  { name: "Inès Barral", phone_e164: "+33639983064", share_enabled: false },
];

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true }).click();
}

export async function openRideTab(
  page: Page,
  rider: RiderOptions = { contacts: SAMPLE_CONTACTS },
  state: Partial<SavedState> = {},
) {
  await emulateSafeArea(page);
  const { email } = await createRider(rider);
  await openSignedInApp(page, email, state);
  await advanceClock(page, 2);
}

export async function openRoutesTo(page: Page, placeName: string) {
  await pressButton(page, "Where to?");
  await page.getByRole("searchbox").fill(placeName);
  await page
    .getByRole("button", { name: new RegExp(`^${placeName}`) })
    .first()
    .click();
}

export async function startFreeRide(page: Page) {
  await pressButton(page, "Start protected ride");
  await pressButton(page, "Ride without sharing");
  await page.getByRole("button", { name: "End ride" }).waitFor();
  await advanceClock(page, 6);
}

export function changePhoneSettings(page: Page, settings: object) {
  return page.evaluate((changes) => window.simulator.phone.store.setState(changes), settings);
}
