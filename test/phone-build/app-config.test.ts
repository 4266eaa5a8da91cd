import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";

function runJsonCommand(...args: string[]) {
  const env = { ...process.env, EXPO_OFFLINE: "1", GOOGLE_MAPS_API_KEY: "test-key" };
  return JSON.parse(execFileSync("npx", [...args, "--json"], { env, encoding: "utf8" }));
}

const { ios, android } = runJsonCommand("expo", "config", "--type", "introspect")._internal
  .modResults;

describe("iOS", () => {
  test("runs location and audio in the background", () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(expect.arrayContaining(["location", "audio"]));
  });

  test.each([
    "NSLocationAlwaysAndWhenInUseUsageDescription",
    "NSLocationWhenInUseUsageDescription",
    "NSMotionUsageDescription",
  ])("explains %s", (key) => {
    expect(ios.infoPlist[key]).toContain("detect a crash");
  });

  test("may send time-sensitive notifications", () => {
    expect(ios.entitlements["com.apple.developer.usernotifications.time-sensitive"]).toBe(true);
  });

  test("does not ask for the microphone", () => {
    expect(ios.infoPlist.NSMicrophoneUsageDescription).toBeUndefined();
  });
});

describe("Android", () => {
  type ManifestElement = { $: Record<string, string> };
  const { manifest } = android.manifest;
  const permissions = manifest["uses-permission"]
    .filter(({ $ }: ManifestElement) => $["tools:node"] !== "remove")
    .map(({ $ }: ManifestElement) => $["android:name"]?.replace("android.permission.", ""));

  test.each([
    "ACCESS_FINE_LOCATION",
    "ACCESS_BACKGROUND_LOCATION",
    "FOREGROUND_SERVICE_LOCATION",
    "HIGH_SAMPLING_RATE_SENSORS",
    "SEND_SMS",
    "VIBRATE",
    "WAKE_LOCK",
  ])("declares %s", (permission) => {
    expect(permissions).toContain(permission);
  });

  test("does not ask for the microphone", () => {
    expect(permissions).not.toContain("RECORD_AUDIO");
  });

  test("takes the map view's key from the environment", () => {
    expect(manifest.application[0]["meta-data"]).toContainEqual({
      $: { "android:name": "com.google.android.geo.API_KEY", "android:value": "test-key" },
    });
  });

  describe("autolinking", () => {
    const autolinking = runJsonCommand(
      "expo-modules-autolinking",
      "resolve",
      "--platform",
      "android",
    );

    test("finds the local module", () => {
      expect(JSON.stringify(autolinking.modules)).toContain(
        "app.outrider.ridemonitor.RideMonitorModule",
      );
    });

    test.each(["expo-location", "expo-task-manager"])("builds %s from source", (packageName) => {
      expect(autolinking.configuration.buildFromSource).toContain(packageName);
    });
  });

  test("defers the map's padding until the map exists", () => {
    const sourcePath =
      "node_modules/react-native-maps/android/src/main/java/com/rnmaps/maps/MapView.java";

    expect(readFileSync(sourcePath, "utf8")).toMatch(
      /void applyBaseMapPadding\(.*\s+if \(map == null \|\|/,
    );
  });

  test("delivers fixes without a job while the foreground service runs", () => {
    const sourcePath =
      "node_modules/expo-location/android/src/main/java/expo/modules/location/taskConsumers/LocationTaskConsumer.kt";

    expect(readFileSync(sourcePath, "utf8")).toContain("if (mService?.isPromoted == true) {");
  });

  test("writes no fix, and so no speed, into a persisted job", () => {
    const sourcePath =
      "node_modules/expo-task-manager/android/src/main/java/expo/modules/taskManager/TaskManagerUtils.java";

    expect(readFileSync(sourcePath, "utf8").match(/setPersisted\(\w+\)/g)).toEqual([
      "setPersisted(false)",
    ]);
  });
});
