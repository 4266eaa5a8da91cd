import { cleanup } from "@testing-library/react-native";
import { getMockContext, renderRouter } from "expo-router/testing-library";

import type { PhoneSettings } from "@/dev/devices/phone-state";
import {
  createSimulatedPhone,
  type SimulatedPhone,
  type SimulatedPhoneOptions,
} from "@/dev/devices/simulated-phone";
import type { Rider } from "@/lib/api/types";
import { createServices, type Services } from "@/lib/services";
import { ServicesProvider } from "@/lib/services-context";
import { createFakeApi, FAKE_API_URL, type FakeApi } from "@/test/fake-api";
import { createTestClock } from "@/test/helpers/test-clock";

import { applyChange, settleApp } from "./interactions";

const ROUTES_DIRECTORY = "./app";

interface RenderAppOptions extends Pick<SimulatedPhoneOptions, "position" | "Map"> {
  url?: string;
  /** Changes to the sample rider, who is onboarded. */
  rider?: Partial<Rider>;
  isSignedIn?: boolean;
  settings?: Partial<PhoneSettings>;
  /** Seeds data or sets faults before the app starts. */
  prepare?(context: { fakeApi: FakeApi; rider: Rider; phone: SimulatedPhone }): unknown;
}

// Loading the routes here keeps a cold transform cache out of the first test's timeout.
const routes = getMockContext(ROUTES_DIRECTORY);
routes.keys().forEach((key) => routes(key));

const runningServices = new Set<Services>();

afterEach(() => {
  cleanup();
  runningServices.forEach((services) => services.dispose());
  runningServices.clear();
});

/** Renders the real routes on a simulated phone, against the fake API, and waits for them. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { url = "/", rider: riderChanges, isSignedIn = true, prepare, ...phoneOptions } = options;
  // `renderRouter` fakes the timers too, but only after the services have started theirs.
  jest.useFakeTimers();
  const clock = createTestClock();
  const fakeApi = createFakeApi({ clock });
  const phone = createSimulatedPhone({ clock, network: fakeApi.network, ...phoneOptions });
  const rider = fakeApi.addRider(riderChanges);
  if (isSignedIn) await fakeApi.signIn(phone.adapters.secureStorage, rider);
  await prepare?.({ fakeApi, rider, phone });

  const services = createServices(phone.adapters, { apiUrl: FAKE_API_URL });
  runningServices.add(services);
  await services.ready;
  // With the rider cached, as on any start but the first, the guards admit `url`.
  await settleApp();

  const { getPathname } = renderRouter(ROUTES_DIRECTORY, {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
  await settleApp();

  return {
    clock,
    fakeApi,
    phone,
    /** The fake API's stored record, so it reflects every saved change. */
    rider,
    services,
    getPathname,
    /** Moves the ride clock, and renders the effects. */
    advanceClock: (durationMs: number) => applyChange(() => clock.advance(durationMs)),
  };
}
