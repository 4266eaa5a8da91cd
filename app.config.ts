import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const APPLICATION_ID = "app.outrider";
const NAVY = "#0F172A";
const LOCATION_PURPOSE =
  "Outrider follows your position during a ride, also when the phone is locked, to detect a crash and send rescue to you.";

const config: ExpoConfig = {
  name: "Outrider",
  slug: "outrider",
  scheme: "outrider",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
  },
  android: {
    package: APPLICATION_ID,
    // A backup would copy trails and medical data to a cloud account.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: "./assets/images/adaptive-icon.png", backgroundColor: NAVY },
    permissions: ["HIGH_SAMPLING_RATE_SENSORS", "SEND_SMS", "VIBRATE", "WAKE_LOCK"],
    blockedPermissions: [
      "android.permission.ACTIVITY_RECOGNITION",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    "expo-router",
    "expo-task-manager",
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    ["expo-audio", { microphonePermission: false, recordAudioAndroid: false }],
    ["expo-sensors", { motionPermission: "Outrider reads the motion sensor to detect a crash." }],
    [
      "expo-location",
      {
        locationAlwaysAndWhenInUsePermission: LOCATION_PURPOSE,
        locationAlwaysPermission: LOCATION_PURPOSE,
        locationWhenInUsePermission: LOCATION_PURPOSE,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: "./assets/images/notification-icon.png",
      },
    ],
    [
      "expo-notifications",
      {
        icon: "./assets/images/notification-icon.png",
        color: "#2563EB",
        sounds: ["./assets/audio/alarm_tone.wav"],
      },
    ],
    [
      "expo-splash-screen",
      { image: "./assets/images/splash-icon.png", imageWidth: 160, backgroundColor: NAVY },
    ],
    // Android's map view needs a key even though it shows only Outrider's own tiles.
    ["react-native-maps", { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY }],
  ],
};

export default config;
