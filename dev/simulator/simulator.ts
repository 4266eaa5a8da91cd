import { createBrowserNetwork, type BrowserNetwork } from "@/dev/devices/browser-network";
import { createBrowserStorage } from "@/dev/devices/browser-storage";
import { setPermission } from "@/dev/devices/phone-state";
import { createSimulatedClock } from "@/dev/devices/simulated-clock";
import { createSimulatedPhone, type SimulatedPhone } from "@/dev/devices/simulated-phone";
import { BrowserMap } from "@/dev/map/BrowserMap";
import { scenarios } from "@/dev/scenarios/catalog";
import type { PermissionKind, PermissionStatus } from "@/lib/adapters";
import { getData } from "@/lib/api/client";
import { getDistanceM } from "@/lib/geo/distance";
import { measureLine, sliceLine } from "@/lib/geo/measured-line";
import { decodePolyline } from "@/lib/geo/polyline";
import type { LatLon } from "@/lib/geo/types";
import { createServices, type Services } from "@/lib/services";

import { PLACES } from "./places";
import { readSavedState, writeSavedState } from "./saved-state";

const TICK_INTERVAL_MS = 200;
/** How long simulated time waits for a slow request before it moves on. */
const MAX_REQUEST_WAIT_MS = 1500;

export type ScenarioName = keyof typeof scenarios;

/** The app on a simulated phone, with the controls that the panel and browser tests use. */
export interface Simulator {
  services: Services;
  phone: SimulatedPhone;
  link: BrowserNetwork["link"];
  mailUrl: string;
  /** Runs the phone faster than real time. The server's clock does not move. */
  advanceClock(durationS: number): Promise<void>;
  /** Plays a scenario to its end, faster than real time. */
  playScenario(name: ScenarioName): Promise<void>;
  /** Rides the rest of the current route or, without one, a road along the coast. */
  ride(speedKmh: number): Promise<void>;
  /** Jumps to the approach of an isolated 60 m bend, and rides through it. */
  approachBend(speedKmh: number): Promise<void>;
  setPermission(kind: PermissionKind, status: PermissionStatus): void;
}

declare global {
  interface Window {
    simulator: Simulator;
  }
}

function sleep(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

export function createSimulator(): Simulator {
  const saved = readSavedState();
  const network = createBrowserNetwork(saved.isOnline);
  const clock = createSimulatedClock(Date.now() + saved.clockOffsetMs, async () => {
    await Promise.race([network.waitForRequests(), sleep(MAX_REQUEST_WAIT_MS)]);
    await sleep(0);
  });
  const phone = createSimulatedPhone({
    clock,
    network: network.adapter,
    storage: createBrowserStorage("storage:"),
    secureStorage: createBrowserStorage("secure:"),
    Map: BrowserMap,
    position: saved.position,
    settings: { permissions: saved.permissions },
  });
  const services = createServices(phone.adapters, { apiUrl: saved.apiUrl });

  async function followRealTime(): Promise<never> {
    for (let lastTickMs = Date.now(); ;) {
      await sleep(TICK_INTERVAL_MS);
      const elapsedMs = Date.now() - lastTickMs;
      lastTickMs += elapsedMs;
      await clock.advance(elapsedMs);
    }
  }
  void followRealTime();

  window.addEventListener("pagehide", () =>
    writeSavedState({
      ...saved,
      clockOffsetMs: clock.now() - Date.now(),
      isOnline: network.link.getState().isOnline,
      position: phone.motorcycle.getPosition(),
      permissions: phone.store.getState().permissions,
    }),
  );

  async function rideBetween(start: LatLon, end: LatLon, speedKmh: number): Promise<void> {
    const query = { from: `${start.lat},${start.lon}`, to: `${end.lat},${end.lon}` };
    const { routes } = await getData(
      services.api.GET("/routes", { params: { query: { ...query, mode: "fast" } } }),
    );
    phone.motorcycle.rideRoad(decodePolyline(routes[0]!.polyline), speedKmh);
  }

  async function ride(speedKmh: number): Promise<void> {
    const { trip, guidance } = services.trip.store.getState();
    if (trip?.plan) {
      const line = measureLine(decodePolyline(trip.plan.route.polyline));
      const offsetM = guidance.progress?.offsetM ?? 0;
      phone.motorcycle.rideRoad(sliceLine(line, offsetM, line.lengthM), speedKmh);
      return;
    }
    const start = phone.motorcycle.getPosition();
    const isNearEze = getDistanceM(start, PLACES.eze) < getDistanceM(start, PLACES.roquebrune);
    await rideBetween(start, isNearEze ? PLACES.roquebrune : PLACES.eze, speedKmh);
  }

  return {
    services,
    phone,
    link: network.link,
    mailUrl: saved.mailUrl,
    advanceClock: (durationS) => clock.advance(durationS * 1000),
    playScenario(name) {
      phone.motorcycle.play(scenarios[name]);
      return clock.advance(scenarios[name].durationS * 1000);
    },
    ride,
    approachBend: (speedKmh) => rideBetween(PLACES.bendApproach, PLACES.bendExit, speedKmh),
    setPermission: (kind, status) => setPermission(phone.store, kind, status),
  };
}
