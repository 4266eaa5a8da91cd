import { QueryClientProvider } from "@tanstack/react-query";
import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from "react";
import { AppState } from "react-native";
import { useStore, type StoreApi } from "zustand";

import type { Adapters } from "@/lib/adapters";
import type { Services } from "@/lib/services";
import type { SessionState } from "@/lib/session/types";
import type { TripState } from "@/lib/trip/types";

const ServicesContext = createContext<Services | null>(null);

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

export function ServicesProvider({ services, children }: ServicesProviderProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error("useServices requires a ServicesProvider ancestor");
  return services;
}

export function useAdapters(): Adapters {
  return useServices().adapters;
}

/**
 * A view of `store` that notifies no subscriber in the background, and catches up on return.
 * Android queues every view update while the activity is paused, so rendering each fix on a locked
 * phone would fill the memory and delay the crash countdown's screen after unlocking.
 */
function createForegroundStore<State>(store: StoreApi<State>): StoreApi<State> {
  return {
    ...store,
    subscribe(listener) {
      let notifiedState = store.getState();
      function notifyListener(): void {
        if (AppState.currentState === "background") return;
        const previousState = notifiedState;
        notifiedState = store.getState();
        listener(notifiedState, previousState);
      }
      const unsubscribe = store.subscribe(notifyListener);
      const appStateSubscription = AppState.addEventListener("change", notifyListener);
      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    },
  };
}

/** `selector` must return a primitive or an existing object, never a new one. */
export function useTripState<Selection>(selector: (state: TripState) => Selection): Selection {
  const { store } = useServices().trip;
  const foregroundStore = useMemo(() => createForegroundStore(store), [store]);
  return useStore(foregroundStore, selector);
}

export function useSessionState<Selection>(
  selector: (state: SessionState) => Selection,
): Selection {
  return useStore(useServices().session.store, selector);
}
