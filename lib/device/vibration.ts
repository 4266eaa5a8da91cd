import * as Haptics from "expo-haptics";
import { Vibration } from "react-native";

import type { HapticKind, VibrationAdapter } from "@/lib/adapters";

const ALARM_PATTERN_MS = [0, 700, 300];

const HAPTICS: Record<HapticKind, () => Promise<void>> = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  selection: () => Haptics.selectionAsync(),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export const vibration: VibrationAdapter = {
  // expo-haptics has no effect in the background.
  startAlarm: () => Vibration.vibrate(ALARM_PATTERN_MS, true),
  stopAlarm: () => Vibration.cancel(),
  playHaptic: (kind) => void HAPTICS[kind](),
};
