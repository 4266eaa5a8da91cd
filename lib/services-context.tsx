import { QueryClientProvider } from "@tanstack/react-query";
import { createContext, useContext, type ReactElement, type ReactNode } from "react";
import { useStore } from "zustand";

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

/** `selector` must return a primitive or an existing object, never a new one. */
export function useTripState<Selection>(selector: (state: TripState) => Selection): Selection {
  return useStore(useServices().trip.store, selector);
}

export function useSessionState<Selection>(
  selector: (state: SessionState) => Selection,
): Selection {
  return useStore(useServices().session.store, selector);
}
