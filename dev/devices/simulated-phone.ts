import type { Adapters, Clock, PermissionsAdapter } from "@/lib/adapters";
import type { LatLon } from "@/lib/geo/types";

import { createMemoryStorage } from "./memory-storage";
import {
  createPhoneStore,
  setPermission,
  type PhoneSettings,
  type PhoneStore,
} from "./phone-state";
import { createRecordingAdapters } from "./recording-adapters";
import { createSimulatedMotorcycle, type SimulatedMotorcycle } from "./simulated-motorcycle";
import { createSimulatedSensors } from "./simulated-sensors";

/** On the Moyenne Corniche at Èze, inside the bundled region. */
export const START_POSITION: LatLon = { lat: 43.72971, lon: 7.36183 };

export interface SimulatedPhoneOptions
  extends
    Pick<Adapters, "clock" | "network">,
    Partial<Pick<Adapters, "storage" | "secureStorage" | "Map">> {
  position?: LatLon;
  settings?: Partial<PhoneSettings>;
}

export interface SimulatedPhone {
  adapters: Adapters;
  motorcycle: SimulatedMotorcycle;
  /** The phone's settings, and the record of what it has done. */
  store: PhoneStore;
  /** Taps "I'm OK" on the alarm notification. */
  tapOkAction(): void;
  /** Drops every timer and sensor callback, as when the system kills the app. */
  kill(): void;
}

function createPermissions(store: PhoneStore): PermissionsAdapter {
  return {
    getStatus: async (kind) => store.getState().permissions[kind],
    async request(kind) {
      const { permissions, promptAnswers } = store.getState();
      const showsPrompt = ["undetermined", "denied", "foreground_only"].includes(permissions[kind]);
      if (showsPrompt) setPermission(store, kind, promptAnswers[kind]);
      return store.getState().permissions[kind];
    },
    subscribe: (listener) =>
      store.subscribe((state, previous) => {
        if (state.permissions !== previous.permissions) listener();
      }),
    openSettings: async () =>
      store.setState(({ settingsOpenCount }) => ({ settingsOpenCount: settingsOpenCount + 1 })),
  };
}

/** A phone on a motorcycle, for the dev entry and for tests. */
export function createSimulatedPhone(options: SimulatedPhoneOptions): SimulatedPhone {
  let isKilled = false;
  const clock: Clock = {
    now: options.clock.now,
    schedule: (callback, delayMs) =>
      options.clock.schedule(() => {
        if (!isKilled) callback();
      }, delayMs),
  };
  const store = createPhoneStore(options.settings ?? {});
  const motorcycle = createSimulatedMotorcycle(clock, options.position ?? START_POSITION);
  const okActionListeners = new Set<() => void>();

  return {
    adapters: {
      ...createSimulatedSensors(clock, motorcycle, store),
      ...createRecordingAdapters(store, okActionListeners),
      clock,
      network: options.network,
      storage: options.storage ?? createMemoryStorage(),
      secureStorage: options.secureStorage ?? createMemoryStorage(),
      permissions: createPermissions(store),
      random: {
        createUuid: () => crypto.randomUUID(),
        getBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
      },
      Map: options.Map ?? (() => null),
    },
    motorcycle,
    store,
    tapOkAction: () => okActionListeners.forEach((listener) => listener()),
    kill() {
      isKilled = true;
    },
  };
}
