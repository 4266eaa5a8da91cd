import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { useServices } from "@/lib/services-context";

/** Keeps the trip store's `position` current while the screen is focused. */
export function usePositionWatch(): void {
  const { trip } = useServices();
  useFocusEffect(useCallback(() => trip.watchPosition(), [trip]));
}
