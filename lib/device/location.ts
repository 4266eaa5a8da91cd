import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { Platform } from "react-native";

import type { Clock, LocationAdapter } from "@/lib/adapters";
import type { Fix } from "@/lib/geo/types";
import { runSafely } from "@/lib/run-safely";
import { colors } from "@/lib/theme";

import { isInForeground, subscribeToForeground } from "./foreground";
import { createClockOffsetTracker } from "./sensor-time";

const TASK_NAME = "ride-location";

/** The defaults filter by distance, which gives a fallen rider no fix. */
const EVERY_SECOND: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  distanceInterval: 0,
  timeInterval: 1000,
};

const TRACKING_OPTIONS: Location.LocationTaskOptions = {
  ...EVERY_SECOND,
  activityType: Location.ActivityType.AutomotiveNavigation,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: "Ride in progress",
    notificationBody: "Outrider is following your ride.",
    notificationColor: colors.blue,
    killServiceOnDestroy: false,
  },
};

type LocationsListener = (locations: Location.LocationObject[]) => void;

function convertLocations(clock: Clock, listener: (fix: Fix) => void): LocationsListener {
  const getOffsetMs = createClockOffsetTracker(clock);
  return (locations) => {
    const offsetMs = getOffsetMs(Math.max(...locations.map(({ timestamp }) => timestamp)));
    for (const { timestamp, coords } of locations) {
      // A negative accuracy marks an invalid position on iOS.
      if (coords.accuracy === null || coords.accuracy < 0) continue;
      // An unknown value is negative on iOS and 0 on Android.
      const hasSpeed = coords.speed !== null && coords.speed >= 0;
      const hasHeading = coords.heading !== null && coords.heading > 0;
      listener({
        timeMs: timestamp + offsetMs,
        lat: coords.latitude,
        lon: coords.longitude,
        accuracyM: coords.accuracy,
        speedMps: hasSpeed ? coords.speed : null,
        headingDeg: hasHeading ? coords.heading : null,
      });
    }
  };
}

/** Call at module scope: the system runs the task with no screen after it has killed the app. */
export function createLocation(clock: Clock): LocationAdapter {
  let trackingListener: LocationsListener | null = null;
  let finishPendingEvent: (() => void) | null = null;

  TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
    TASK_NAME,
    async ({ data, error }) => {
      if (!error && data.locations.length > 0) trackingListener?.(data.locations);
      // Android destroys an app that it started without a screen 2 s after its last task event
      // has finished. One event stays pending, so that detection outlasts a tunnel.
      if (Platform.OS === "android" && !finishPendingEvent) {
        await new Promise<void>((resolve) => (finishPendingEvent = resolve));
      }
    },
  );

  // Android gives no foreground service to a task that it restored in the background, and
  // expo-task-manager does not tell that task when the app opens. Registering again starts it.
  async function restartTask(): Promise<void> {
    const isStarted = await Location.hasStartedLocationUpdatesAsync(TASK_NAME);
    if (!isStarted || !trackingListener) return;
    await Location.startLocationUpdatesAsync(TASK_NAME, TRACKING_OPTIONS);
  }
  subscribeToForeground(() => void runSafely("Restarting the location task", restartTask));

  return {
    watchForeground(listener) {
      const handleLocations = convertLocations(clock, listener);
      const subscription = Location.watchPositionAsync(EVERY_SECOND, (location) =>
        handleLocations([location]),
      ).catch((error: unknown) => console.warn("watchPositionAsync failed", error));
      return () => void subscription.then((started) => started?.remove());
    },
    async startTracking(listener) {
      trackingListener = convertLocations(clock, listener);
      // The system restores the task itself, and Android refuses a start from the background.
      if (!isInForeground() && (await Location.hasStartedLocationUpdatesAsync(TASK_NAME))) return;
      // With location off, Android registers the task without an error and never requests a fix.
      if (!(await Location.hasServicesEnabledAsync())) throw new Error("Location services are off");
      // `stopTracking` ran during the checks above.
      if (!trackingListener) return;
      await Location.startLocationUpdatesAsync(TASK_NAME, TRACKING_OPTIONS);
    },
    async stopTracking() {
      trackingListener = null;
      if (await TaskManager.isTaskRegisteredAsync(TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(TASK_NAME);
      }
      finishPendingEvent?.();
      finishPendingEvent = null;
    },
  };
}
