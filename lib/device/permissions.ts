import * as Location from "expo-location";
import * as Notifications from "expo-notifications";
import { Accelerometer } from "expo-sensors";
import { Linking, PermissionsAndroid, Platform } from "react-native";

import type { PermissionKind, PermissionsAdapter, PermissionStatus } from "@/lib/adapters";

import { subscribeToForeground } from "./foreground";

interface Permission {
  getStatus(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
}

function convertResponse({ status, canAskAgain }: Location.PermissionResponse): PermissionStatus {
  if (status === Location.PermissionStatus.GRANTED) return "granted";
  if (status === Location.PermissionStatus.UNDETERMINED) return "undetermined";
  return canAskAgain ? "denied" : "blocked";
}

const location: Permission = {
  async getStatus() {
    const foreground = await Location.getForegroundPermissionsAsync();
    if (!foreground.granted) return convertResponse(foreground);
    if (foreground.ios?.accuracy === "reduced" || foreground.android?.accuracy === "coarse") {
      return "approximate";
    }
    const background = await Location.getBackgroundPermissionsAsync();
    return background.granted ? "granted" : "foreground_only";
  },
  async request() {
    // Both systems offer "always" only after "while using" was granted.
    const foreground = await Location.requestForegroundPermissionsAsync();
    if (foreground.granted) await Location.requestBackgroundPermissionsAsync();
    return location.getStatus();
  },
};

// The accelerometer's permission calls always answer "granted", so its presence decides.
const motion: Permission = {
  getStatus: async () => ((await Accelerometer.isAvailableAsync()) ? "granted" : "unavailable"),
  request: () => motion.getStatus(),
};

let hasRequestedNotifications = false;

const notifications: Permission = {
  async getStatus() {
    const status = convertResponse(await Notifications.getPermissionsAsync());
    // Android 13 and later report "denied" before the first prompt, so onboarding would skip it.
    return status === "denied" && !hasRequestedNotifications ? "undetermined" : status;
  },
  async request() {
    hasRequestedNotifications = true;
    return convertResponse(await Notifications.requestPermissionsAsync());
  },
};

const sms: Permission = {
  async getStatus() {
    if (Platform.OS !== "android") return "unavailable";
    const isGranted = await PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.SEND_SMS);
    // Android does not tell a refusal from a prompt that was never shown.
    return isGranted ? "granted" : "undetermined";
  },
  async request() {
    if (Platform.OS !== "android") return "unavailable";
    const result = await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.SEND_SMS);
    return result === "never_ask_again" ? "blocked" : result;
  },
};

const PERMISSIONS: Record<PermissionKind, Permission> = { location, motion, notifications, sms };

export const permissions: PermissionsAdapter = {
  getStatus: (kind) => PERMISSIONS[kind].getStatus(),
  request: (kind) => PERMISSIONS[kind].request(),
  subscribe: subscribeToForeground,
  openSettings: () => Linking.openSettings(),
};
