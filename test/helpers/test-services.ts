import { createMemoryStorage } from "@/dev/devices/memory-storage";
import type { PhoneSettings } from "@/dev/devices/phone-state";
import { createSimulatedPhone, START_POSITION } from "@/dev/devices/simulated-phone";
import { scenarios } from "@/dev/scenarios/catalog";
import type { Adapters } from "@/lib/adapters";
import type { Rider } from "@/lib/api/types";
import type { LatLon } from "@/lib/geo/types";
import { createServices } from "@/lib/services";
import { createFakeApi, FAKE_API_URL } from "@/test/fake-api";

import { createTestClock } from "./test-clock";

export const OUTSIDE_COVERAGE = { lat: 47.141, lon: 9.5209 };
const DETECTION_TIMEOUT_S = 60;

export interface TestServicesOptions {
  rider?: Partial<Rider>;
  isSignedIn?: boolean;
  contactCount?: number;
  position?: LatLon;
  settings?: Partial<PhoneSettings>;
  /** How far the phone's clock is ahead of the server's. */
  clockOffsetMs?: number;
  /** Changes the simulated adapters at each launch, to inject a fault. */
  modifyAdapters?(adapters: Adapters): void;
}

/** Launches the app's services, with no screen, on a simulated phone and the fake API. */
export async function createTestServices(options: TestServicesOptions = {}) {
  const clock = createTestClock();
  const fakeApi = createFakeApi({ clock });
  const rider = fakeApi.addRider(options.rider);
  const contacts = Array.from({ length: options.contactCount ?? 2 }, () =>
    fakeApi.addContact(rider),
  );
  const storedItems = new Map<string, string>();
  const secureItems = new Map<string, string>();
  if (options.isSignedIn ?? true) await fakeApi.signIn(createMemoryStorage(secureItems), rider);

  async function launchApp(position: LatLon) {
    const phone = createSimulatedPhone({
      clock: { ...clock, now: () => clock.now() + (options.clockOffsetMs ?? 0) },
      network: fakeApi.network,
      storage: createMemoryStorage(storedItems),
      secureStorage: createMemoryStorage(secureItems),
      position,
      settings: options.settings,
    });
    options.modifyAdapters?.(phone.adapters);
    const services = createServices(phone.adapters, { apiUrl: FAKE_API_URL });
    await services.ready;
    await clock.advance(0);
    return { phone, services, trip: services.trip, session: services.session };
  }

  const app = {
    ...(await launchApp(options.position ?? START_POSITION)),
    clock,
    fakeApi,
    rider,
    contacts,
    storedItems,
    secureItems,
    getState: () => app.trip.store.getState(),
    getPhoneState: () => app.phone.store.getState(),
    getServerTrip: () => [...fakeApi.state.trips.values()].at(-1)!,
    getServerIncident: () => [...fakeApi.state.incidents.values()].at(-1)!,
    advanceSeconds: (durationS: number) => clock.advance(durationS * 1000),

    /** Kills the app, waits, and launches it again with the same storage and empty records. */
    async restart(downtimeS = 0) {
      app.phone.kill();
      app.services.dispose();
      await app.advanceSeconds(downtimeS);
      Object.assign(app, await launchApp(app.phone.motorcycle.getPosition()));
    },

    /** Plays an impact, and returns within a second of its detection. */
    async crash() {
      const previousId = app.getState().incident?.id;
      app.phone.motorcycle.play(scenarios.impact);
      for (let elapsedS = 0; app.getState().incident?.id === previousId; elapsedS++) {
        if (elapsedS > DETECTION_TIMEOUT_S) throw new Error(`No detection in ${elapsedS} s`);
        await app.advanceSeconds(1);
      }
      return app.getState().incident!;
    },

    async signIn(email: string) {
      await app.session.requestCode(email);
      await app.session.verifyCode(email, fakeApi.getCode(email.trim().toLowerCase()));
      await clock.advance(0);
    },
  };
  return app;
}

/** As `createTestServices`, two seconds into a ride without a destination. */
export async function startTestRide(options: TestServicesOptions = {}) {
  const app = await createTestServices(options);
  await app.trip.startTrip(null);
  await app.advanceSeconds(2);
  return app;
}

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;

/** Silences logged failures, and returns the mock that records them. */
export function captureWarnings() {
  return jest.spyOn(console, "warn").mockClear().mockImplementation();
}
