import type { ComponentType } from "react";

import type { AccelerometerSample } from "@/lib/detection/types";
import type { Fix } from "@/lib/geo/types";
import type { MapProps } from "@/lib/map/types";

export type Unsubscribe = () => void;

/** The ride clock. Samples, fixes and deadlines all use it. */
export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
  /** Runs `callback` once after `delayMs`. Returns a function that cancels it. */
  schedule(callback: () => void, delayMs: number): Unsubscribe;
}

export interface LocationAdapter {
  /** Foreground fixes for the planning map. */
  watchForeground(listener: (fix: Fix) => void): Unsubscribe;
  /** 1 Hz fixes that continue on a locked phone. Safe to call when already started. */
  startTracking(listener: (fix: Fix) => void): Promise<void>;
  stopTracking(): Promise<void>;
}

export interface AccelerometerAdapter {
  /** 50 Hz samples, in batches, that continue on a locked phone. A second call restarts them. */
  start(listener: (samples: AccelerometerSample[]) => void): Promise<void>;
  stop(): Promise<void>;
}

/** `unconfirmed`: Android's composer opened, and does not tell whether anyone pressed Send. */
export type SmsResult = "sent" | "unconfirmed" | "failed";

export interface SmsAdapter {
  /** Opens the system composer. */
  compose(phoneNumbers: string[], body: string): Promise<SmsResult>;
  /** Whether `sendSilently` can work: Android with the SMS permission. */
  canSendSilently(): Promise<boolean>;
  sendSilently(phoneNumber: string, body: string): Promise<SmsResult>;
}

export type AudioClip =
  | "bend_left"
  | "bend_right"
  | "hairpin_left"
  | "hairpin_right"
  | "bend_series"
  | "detection_lost"
  | "detection_restored";

/** `countdown` asks the rider to answer; `bystander` asks passers-by to call 112. */
export type AlarmKind = "countdown" | "bystander";

/** Priority: the alarm, then clips, then speech. A sound interrupts or drops those below it. */
export interface AudioAdapter {
  /** Loops until `stopAlarm`. */
  startAlarm(kind: AlarmKind): void;
  stopAlarm(): void;
  playClip(clip: AudioClip): void;
  speak(text: string): void;
  stopSpeaking(): void;
}

export type HapticKind = "tap" | "selection" | "warning" | "error";

export interface VibrationAdapter {
  startAlarm(): void;
  stopAlarm(): void;
  playHaptic(kind: HapticKind): void;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface StorageAdapter extends KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  clear(): Promise<void>;
}

export interface NetworkAdapter {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
  fetch(request: Request): Promise<Response>;
  /** Opens the live-event connection, which reconnects by itself until closed. */
  openSocket(url: string, token: string): LiveSocket;
}

export interface LiveSocket {
  isConnected(): boolean;
  /** Subscribes to a server event, or to `connect`. */
  on(event: string, listener: (payload: unknown) => void): void;
  /** Resolves with the acknowledgement, and rejects after `timeoutMs` without one. */
  emitWithAck(event: string, payload: unknown, timeoutMs: number): Promise<unknown>;
  close(): void;
}

export type PermissionKind = "location" | "motion" | "notifications" | "sms";

/**
 * `denied` can be requested again; `blocked` needs the system settings; `unavailable` means that
 * the phone lacks the capability. `foreground_only` and `approximate` apply to location only.
 */
export type PermissionStatus =
  | "granted"
  | "undetermined"
  | "denied"
  | "blocked"
  | "unavailable"
  | "foreground_only"
  | "approximate";

export interface PermissionsAdapter {
  getStatus(kind: PermissionKind): Promise<PermissionStatus>;
  request(kind: PermissionKind): Promise<PermissionStatus>;
  /** Calls `listener` when a status may have changed, such as on return from the settings. */
  subscribe(listener: () => void): Unsubscribe;
  openSettings(): Promise<void>;
}

export interface NotificationsAdapter {
  /** The loud lock-screen notification. A second call replaces the first. */
  showAlarm(alarm: { title: string; body: string; hasOkAction: boolean }): Promise<void>;
  dismissAlarm(): Promise<void>;
  showNotice(title: string, body: string): Promise<void>;
  /** Calls `listener` when the rider taps the alarm's "I'm OK" action. */
  subscribeToOkAction(listener: () => void): Unsubscribe;
}

/** Tells the rider about an incident's progress. A crash never depends on it. */
export interface PushSender {
  send(riderId: string, title: string, body: string): Promise<void>;
}

export interface RandomAdapter {
  createUuid(): string;
  getBytes(byteCount: number): Uint8Array;
}

export interface SystemAdapter {
  dial(phoneNumber: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  /** Offers a text file through the share sheet. */
  shareFile(fileName: string, content: string): Promise<void>;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): Unsubscribe;
  /** The phone's ISO 3166-1 alpha-2 region, which preselects the dialling code. */
  getRegionCode(): string | null;
}

/** Everything that the app needs from a phone. Entry points provide it. */
export interface Adapters {
  clock: Clock;
  location: LocationAdapter;
  accelerometer: AccelerometerAdapter;
  sms: SmsAdapter;
  audio: AudioAdapter;
  vibration: VibrationAdapter;
  storage: StorageAdapter;
  secureStorage: KeyValueStorage;
  network: NetworkAdapter;
  permissions: PermissionsAdapter;
  notifications: NotificationsAdapter;
  pushSender: PushSender;
  random: RandomAdapter;
  system: SystemAdapter;
  Map: ComponentType<MapProps>;
}
