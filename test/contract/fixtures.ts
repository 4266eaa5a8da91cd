import { randomUUID } from "node:crypto";

import { test as baseTest, expect } from "@playwright/test";

import type { NetworkAdapter } from "@/lib/adapters";
import { createApiClient, getData, type ApiClient } from "@/lib/api/client";
import type { TrackPoint } from "@/lib/api/types";
import type { LatLon } from "@/lib/geo/types";
import { findOperation, findViolations } from "@/test/fake-api/openapi";
import { EZE } from "@/test/fake-api/sample-map";
import { createEmail } from "@/test/stack/stack";

import { createFakeBackend, createRealBackend, realClock, type Backend } from "./backends";

export interface SignedInRider {
  api: ApiClient;
  email: string;
  token: string;
}

/** Checks every successful response against its schema in the OpenAPI file. */
function withSchemaCheck(network: NetworkAdapter): NetworkAdapter {
  async function fetchChecked(request: Request) {
    const response = await network.fetch(request);
    if (response.ok && response.status !== 204) {
      const operation = findOperation(request.method, new URL(request.url).pathname)!;
      const body = await response.clone().json();
      expect.soft(response.status, operation.name).toBe(operation.successStatus);
      expect.soft(findViolations(operation.responses[response.status], body)).toEqual({});
    }
    return response;
  }
  return { ...network, fetch: fetchChecked };
}

export function createClient({ apiUrl, network }: Backend, token: string | null = null) {
  return createApiClient({
    apiUrl,
    network: withSchemaCheck(network),
    clock: realClock,
    getToken: () => token,
    onTokenRejected() {},
  });
}

export function requestCode(backend: Backend, email: string) {
  const request = () => getData(createClient(backend).POST("/auth/request", { body: { email } }));
  return backend.receiveCode(email, request);
}

/** Deletes the account afterwards, so that its incidents and rides reach no other test. */
async function provideRider(backend: Backend, provide: (rider: SignedInRider) => Promise<void>) {
  const email = createEmail();
  const body = { email, code: await requestCode(backend, email) };
  const { token } = await getData(createClient(backend).POST("/auth/verify", { body }));
  const api = createClient(backend, token);
  await provide({ api, email, token });

  for (const { id } of (await api.GET("/me/export")).data?.incidents ?? []) {
    await api.POST("/incidents/{incident_id}/cancel", { params: { path: { incident_id: id } } });
  }
  await api.DELETE("/me");
}

export const test = baseTest.extend<{
  target: "fake" | "real";
  backend: Backend;
  rider: SignedInRider;
  otherRider: SignedInRider;
}>({
  target: ["fake", { option: true }],
  backend: ({ target, request }, provide) =>
    provide(target === "fake" ? createFakeBackend() : createRealBackend(request)),
  rider: ({ backend }, provide) => provideRider(backend, provide),
  otherRider: ({ backend }, provide) => provideRider(backend, provide),
});

/** Declares the tests twice: against the fake API, and against the real server. */
export function describeContract(declareTests: () => void) {
  for (const target of ["fake", "real"] as const) {
    test.describe(target, () => {
      test.use({ target });
      declareTests();
    });
  }
}

export async function expectRefusal(
  request: Promise<{ error?: unknown; response: Response }>,
  status: number,
  code: string,
) {
  await expect(getData(request)).rejects.toMatchObject({ status, code });
}

/** Returns the `params` that address the new trip. */
export async function startTrip(api: ApiClient) {
  const params = { path: { trip_id: randomUUID() } };
  await getData(api.PUT("/trips/{trip_id}", { params, body: {} }));
  return params;
}

/** One point a second, ending now. */
export function createPoints(positions: LatLon[]): TrackPoint[] {
  const startMs = Date.now() - positions.length * 1000;
  return positions.map(({ lat, lon }, index) => {
    return { t: new Date(startMs + index * 1000).toISOString(), lat, lon, accuracy_m: 5 };
  });
}

export async function recordTrip(api: ApiClient, positions: LatLon[]) {
  const params = await startTrip(api);
  const body = { points: createPoints(positions) };
  await getData(api.POST("/trips/{trip_id}/points", { params, body }));
  return getData(api.POST("/trips/{trip_id}/end", { params, body: {} }));
}

export function createIncidentBody(changes: object = {}) {
  const { lat, lon } = EZE;
  return { trip_id: randomUUID(), lat, lon, accuracy_m: 5, peak_g: 6, elapsed_s: 0, ...changes };
}

export { expect };
