import { fillPermissions, type PhoneSettings } from "@/dev/devices/phone-state";
import { START_POSITION } from "@/dev/devices/simulated-phone";
import type { LatLon } from "@/lib/geo/types";

export const SAVED_STATE_KEY = "simulator";

/** The world outside the app, which outlives a restart of the app. */
export interface SavedState {
  apiUrl: string;
  mailUrl: string;
  clockOffsetMs: number;
  isOnline: boolean;
  position: LatLon;
  permissions: PhoneSettings["permissions"];
}

export function readSavedState(): SavedState {
  return {
    apiUrl: process.env.EXPO_PUBLIC_API_URL ?? "http://localhost:8000",
    mailUrl: "http://localhost:8025",
    clockOffsetMs: 0,
    isOnline: true,
    position: START_POSITION,
    permissions: fillPermissions("undetermined"),
    ...JSON.parse(localStorage.getItem(SAVED_STATE_KEY) ?? "{}"),
  };
}

export function writeSavedState(state: SavedState): void {
  localStorage.setItem(SAVED_STATE_KEY, JSON.stringify(state));
}
