import { createStore, type StoreApi } from "zustand/vanilla";

import type {
  AlarmKind,
  AudioClip,
  PermissionKind,
  PermissionStatus,
  SmsResult,
} from "@/lib/adapters";

/** How the simulated phone behaves. Tests and the simulator panel change these. */
export interface PhoneSettings {
  permissions: Record<PermissionKind, PermissionStatus>;
  /** What the rider answers to each permission prompt. */
  promptAnswers: Record<PermissionKind, PermissionStatus>;
  /** A divisor of 50, or 0 for a stalled sensor. */
  sampleRateHz: number;
  hasGps: boolean;
  smsResult: SmsResult;
  isPushFailing: boolean;
}

/** What the simulated phone has done. */
export interface PhoneRecords {
  isTracking: boolean;
  isSampling: boolean;
  isVibrating: boolean;
  isScreenKeptAwake: boolean;
  alarm: AlarmKind | null;
  alarmNotification: { title: string; body: string; hasOkAction: boolean } | null;
  clips: AudioClip[];
  spokenTexts: string[];
  notices: { title: string; body: string }[];
  pushMessages: { riderId: string; title: string; body: string }[];
  textMessages: { phoneNumbers: string[]; body: string; isSilent: boolean; result: SmsResult }[];
  dialledNumbers: string[];
  openedUrls: string[];
  sharedFiles: { fileName: string; content: string }[];
  settingsOpenCount: number;
}

export type PhoneStore = StoreApi<PhoneSettings & PhoneRecords>;

type ListKey = {
  [Key in keyof PhoneRecords]: PhoneRecords[Key] extends unknown[] ? Key : never;
}[keyof PhoneRecords];

export function fillPermissions(status: PermissionStatus): PhoneSettings["permissions"] {
  return { location: status, motion: status, notifications: status, sms: status };
}

export function createPhoneStore(settings: Partial<PhoneSettings>): PhoneStore {
  return createStore<PhoneSettings & PhoneRecords>(() => ({
    permissions: fillPermissions("granted"),
    promptAnswers: fillPermissions("granted"),
    sampleRateHz: 50,
    hasGps: true,
    smsResult: "sent",
    isPushFailing: false,
    ...settings,
    isTracking: false,
    isSampling: false,
    isVibrating: false,
    isScreenKeptAwake: false,
    alarm: null,
    alarmNotification: null,
    clips: [],
    spokenTexts: [],
    notices: [],
    pushMessages: [],
    textMessages: [],
    dialledNumbers: [],
    openedUrls: [],
    sharedFiles: [],
    settingsOpenCount: 0,
  }));
}

export function appendRecord<Key extends ListKey>(
  store: PhoneStore,
  key: Key,
  record: PhoneRecords[Key][number],
): void {
  store.setState((state) => ({ [key]: [...state[key], record] }));
}

export function setPermission(
  store: PhoneStore,
  kind: PermissionKind,
  status: PermissionStatus,
): void {
  store.setState(({ permissions }) => ({ permissions: { ...permissions, [kind]: status } }));
}
