/** The trip controller's own messages, recorded offline on a simulated clock and then uploaded. */
import { setImmediate } from "node:timers/promises";

import { createMemoryStorage } from "@/dev/devices/memory-storage";
import { createSimulatedClock } from "@/dev/devices/simulated-clock";
import { createSimulatedPhone, START_POSITION } from "@/dev/devices/simulated-phone";
import { scenarios } from "@/dev/scenarios/catalog";
import type { NetworkAdapter } from "@/lib/adapters";
import { getData } from "@/lib/api/client";
import type { LatLon } from "@/lib/geo/types";
import { createServices } from "@/lib/services";
import { createCredentialsStore } from "@/lib/session/credentials";

import type { Backend } from "./backends";
import { describeContract, expect, test, type SignedInRider } from "./fixtures";

const HOUR_MS = 3_600_000;

const OFFLINE_NETWORK: NetworkAdapter = {
  subscribe: () => () => {},
  fetch: () => Promise.reject(new TypeError("Network request failed")),
  openSocket: () => ({
    isConnected: () => false,
    on() {},
    emitWithAck: () => Promise.reject(),
    close() {},
  }),
};

async function createPhone(backend: Backend, { email, token }: SignedInRider, startMs: number) {
  const clock = createSimulatedClock(startMs, () => setImmediate());
  const storages = { storage: createMemoryStorage(), secureStorage: createMemoryStorage() };
  await createCredentialsStore(storages.secureStorage).save({
    email,
    token,
    expiresAtMs: startMs + 100 * HOUR_MS,
  });

  async function launchApp(network: NetworkAdapter, position: LatLon = START_POSITION) {
    const phone = createSimulatedPhone({ clock, network, position, ...storages });
    const services = createServices(phone.adapters, { apiUrl: backend.apiUrl });
    await services.ready;
    function kill() {
      phone.kill();
      services.dispose();
    }
    return { motorcycle: phone.motorcycle, trip: services.trip, kill };
  }

  async function uploadOutbox() {
    const { trip, kill } = await launchApp(backend.network);
    await expect.poll(() => trip.store.getState().hasUnsentData, { timeout: 60_000 }).toBe(false);
    kill();
  }

  return { clock, launchApp, uploadOutbox };
}

describeContract(() => {
  test("a two-hour ride with a kill keeps every point and its distance", async ({
    backend,
    rider,
  }) => {
    const { clock, launchApp, uploadOutbox } = await createPhone(
      backend,
      rider,
      Date.now() - 3 * HOUR_MS,
    );
    const firstRun = await launchApp(OFFLINE_NETWORK);
    await firstRun.trip.startTrip(null);
    firstRun.motorcycle.setSpeed(60);
    await clock.advance(HOUR_MS);
    firstRun.kill();
    const secondRun = await launchApp(OFFLINE_NETWORK, firstRun.motorcycle.getPosition());
    secondRun.motorcycle.setSpeed(60);
    await clock.advance(HOUR_MS);
    await secondRun.trip.endTrip();
    secondRun.kill();

    await uploadOutbox();

    const [trip] = (await getData(rider.api.GET("/me/export"))).trips;
    expect(trip?.points).toHaveLength(7200);
    expect(Math.abs(trip!.distance_m / 120_000 - 1)).toBeLessThan(0.02);
  });

  for (const offsetH of [-1, 1]) {
    test(`a crash opens with a phone clock off by ${offsetH} h`, async ({ backend, rider }) => {
      const { clock, launchApp, uploadOutbox } = await createPhone(
        backend,
        rider,
        Date.now() + offsetH * HOUR_MS,
      );
      const { trip, motorcycle, kill } = await launchApp(OFFLINE_NETWORK);
      await trip.startTrip(null);
      motorcycle.play(scenarios.impact);
      await clock.advance(100_000);
      const elapsedMs = clock.now() - trip.store.getState().incident!.detectedAtMs;
      kill();

      await uploadOutbox();

      const [incident] = (await getData(rider.api.GET("/me/export"))).incidents;
      expect(incident?.status).toBe("open");
      expect(Math.abs(Date.now() - elapsedMs - Date.parse(incident!.detected_at))).toBeLessThan(
        60_000,
      );
    });
  }
});
