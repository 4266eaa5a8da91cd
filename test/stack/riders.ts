import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import type { SavedState } from "@/dev/simulator/saved-state";

import { callApi, createRider, getTripState, openSignedInApp, type RiderOptions } from "./phone";

/** Tests share one console queue, so each rider's name is unique. */
export function createRiderName() {
  return `Camille ${randomUUID().slice(0, 6)}`;
}

/** Signs a new, onboarded rider in on `phone`, and returns readers of what the server stores. */
export async function signInNewRider(
  phone: Page,
  options: RiderOptions = {},
  state: Partial<SavedState> = {},
) {
  const profile = { display_name: createRiderName(), ...options.profile };
  const { email, token } = await createRider({ ...options, profile });
  await openSignedInApp(phone, email, state);

  const load = (path: string) => callApi(token, "GET", path);
  return {
    name: String(profile.display_name),
    email,
    load,
    loadTrip: async () => load(`/trips/${(await getTripState(phone)).trip?.id}`),
    loadIncidentStatuses: async () =>
      (await load("/me/export")).incidents.map(({ status }: { status: string }) => status),
  };
}
