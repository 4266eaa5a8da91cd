import type { Page } from "@playwright/test";

import { fillPermissions } from "@/dev/devices/phone-state";
import { SAVED_STATE_KEY, type SavedState } from "@/dev/simulator/saved-state";
import type { ScenarioName } from "@/dev/simulator/simulator";

import { createEmail, getStack, receiveCode } from "./stack";

export const SAMPLE_RIDER = { display_name: "Camille Roux", phone_e164: "+33639981248" };
export const SAMPLE_CONTACT = { name: "Léa Moreau", phone_e164: "+33639984107" };

/** Opens the dev entry, signed out. `state` sets the simulated phone's first state. */
export async function openApp(page: Page, state: Partial<SavedState> = {}) {
  const { appUrl, apiUrl, mailUrl } = getStack();
  await page.addInitScript(
    ([key, value]) => {
      if (!localStorage.getItem(key)) localStorage.setItem(key, value);
    },
    [SAVED_STATE_KEY, JSON.stringify({ apiUrl, mailUrl, ...state })] as const,
  );
  // A development bundle opens Metro's reload sockets. They stay open here and carry nothing.
  await page.routeWebSocket(/\/(hot|message)\b/, () => {});
  await page.goto(appUrl);
}

export async function callApi(token: string | null, method: string, path: string, body?: object) {
  const response = await fetch(getStack().apiUrl + path, {
    method,
    headers: {
      "Content-Type": "application/json",
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: body && JSON.stringify(body),
  });
  if (!response.ok)
    throw new Error(`${method} ${path}: ${response.status} ${await response.text()}`);
  return response.status === 204 ? null : response.json();
}

/** Returns a session token, with which a test reads what the server has stored. */
export async function signInByApi(email: string): Promise<string> {
  const code = await receiveCode(email, () => callApi(null, "POST", "/auth/request", { email }));
  return (await callApi(null, "POST", "/auth/verify", { email, code })).token;
}

export interface RiderOptions {
  profile?: Record<string, unknown>;
  contacts?: object[];
}

/** Creates an onboarded rider through the API. */
export async function createRider({ profile = {}, contacts = [] }: RiderOptions = {}) {
  const email = createEmail();
  const token = await signInByApi(email);
  await callApi(token, "PATCH", "/me", { ...SAMPLE_RIDER, ...profile });
  for (const contact of contacts) await callApi(token, "POST", "/contacts", contact);
  return { email, token };
}

/** Signs in from the welcome screen. */
export async function submitSignIn(page: Page, email: string) {
  const code = await receiveCode(email, async () => {
    await page.getByRole("textbox", { name: "Email" }).fill(email);
    await page.getByRole("button", { name: "Send my code" }).click();
  });
  await page.getByRole("textbox", { name: /code/i }).fill(code);
}

/** Opens the app on its Ride tab, signed in as `email`, with every permission granted. */
export async function openSignedInApp(page: Page, email: string, state: Partial<SavedState> = {}) {
  await openApp(page, { permissions: fillPermissions("granted"), ...state });
  await submitSignIn(page, email);
  await page.getByRole("tab", { name: "Profile" }).waitFor();
}

export function playScenario(page: Page, name: ScenarioName) {
  return page.evaluate((scenarioName) => window.simulator.playScenario(scenarioName), name);
}

export function advanceClock(page: Page, durationS: number) {
  return page.evaluate((seconds) => window.simulator.advanceClock(seconds), durationS);
}

export function setOnline(page: Page, isOnline: boolean) {
  return page.evaluate((state) => window.simulator.link.setState(state), { isOnline });
}

/** What the simulated phone has sent, shown and played. */
export function getPhoneRecords(page: Page) {
  return page.evaluate(() => window.simulator.phone.store.getState());
}

export function getTripState(page: Page) {
  return page.evaluate(() => window.simulator.services.trip.store.getState());
}
