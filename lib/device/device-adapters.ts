import AsyncStorage from "@react-native-async-storage/async-storage";
import { getRandomBytes, randomUUID } from "expo-crypto";

import type { Adapters } from "@/lib/adapters";

import { createAccelerometer } from "./accelerometer";
import { createAudio } from "./audio";
import { createClock } from "./clock";
import { createLocation } from "./location";
import { NativeMap } from "./NativeMap";
import { createNetwork } from "./network";
import { createNotifications } from "./notifications";
import { permissions } from "./permissions";
import { secureStorage } from "./secure-storage";
import { sms } from "./sms";
import { system } from "./system";
import { vibration } from "./vibration";

export function createDeviceAdapters(): Adapters {
  const clock = createClock();
  const notifications = createNotifications();
  return {
    clock,
    location: createLocation(clock),
    accelerometer: createAccelerometer(clock),
    sms,
    audio: createAudio(clock),
    vibration,
    storage: AsyncStorage,
    secureStorage,
    network: createNetwork(),
    permissions,
    notifications,
    // The app runs throughout an incident, so a local notification reaches the rider.
    pushSender: { send: (_riderId, title, body) => notifications.showNotice(title, body) },
    random: { createUuid: randomUUID, getBytes: getRandomBytes },
    system,
    Map: NativeMap,
  };
}
