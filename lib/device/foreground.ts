import { AppState } from "react-native";

import type { Unsubscribe } from "@/lib/adapters";

export function isInForeground(): boolean {
  return AppState.currentState === "active";
}

/** Calls `listener` each time the app returns to the foreground. */
export function subscribeToForeground(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active") listener();
  });
  return () => subscription.remove();
}

export function waitForForeground(): Promise<void> {
  if (isInForeground()) return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = subscribeToForeground(() => {
      unsubscribe();
      resolve();
    });
  });
}
