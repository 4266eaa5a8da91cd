import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { callApi, createRider, type RiderOptions } from "./phone";
import { getStack } from "./stack";

export const CRASH_POINT = { lat: 43.72522, lon: 7.38182 };

export interface IncidentOptions extends RiderOptions {
  /** Overrides fields of `PUT /incidents/{id}`. */
  fields?: object;
}

/** Creates a rider, and through the API an incident whose countdown has run out. */
export async function createOpenIncident({ fields, ...riderOptions }: IncidentOptions = {}) {
  const { token } = await createRider(riderOptions);
  const id = randomUUID();
  const tripId = randomUUID();
  const body = { trip_id: tripId, ...CRASH_POINT, accuracy_m: 6, peak_g: 6.2, elapsed_s: 60 };
  await callApi(token, "PUT", `/incidents/${id}`, { ...body, ...fields });

  return {
    id,
    tripId,
    token,
    url: `${getStack().apiUrl}/console/incidents/${id}`,
    load: () => callApi(token, "GET", `/incidents/${id}`),
    cancel: () => callApi(token, "POST", `/incidents/${id}/cancel`),
    reportPosition: (northOffsetDeg: number) =>
      callApi(token, "POST", `/incidents/${id}/positions`, {
        t: new Date().toISOString(),
        lat: CRASH_POINT.lat + northOffsetDeg,
        lon: CRASH_POINT.lon,
        accuracy_m: 6,
        is_riding: false,
      }),
  };
}

export async function logUnansweredCalls(desk: Page, callCount: number) {
  for (let n = 1; n <= callCount; n++) {
    await desk.getByRole("button", { name: "Log call" }).click();
    await desk.getByTestId("call-count").getByText(`${n} of 3`).waitFor();
  }
}
