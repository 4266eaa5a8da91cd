import type { ReactElement } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import Toast, { type ToastConfig } from "react-native-toast-message";

import { colors, radii, shadows, sizes, spacing } from "@/lib/theme";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { useScreenPadding } from "./use-screen-padding";

const TOAST_KINDS = {
  success: { icon: "check-circle", color: colors.greenOnDark, durationMs: 3000 },
  error: { icon: "alert-circle", color: colors.amber, durationMs: 6000 },
} as const;

type ToastKind = keyof typeof TOAST_KINDS;

export function showToast(message: string, kind: ToastKind = "success"): void {
  Toast.show({ type: kind, text1: message, visibilityTime: TOAST_KINDS[kind].durationMs });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastMessage({ kind, message }: { kind: ToastKind; message?: string }): ReactElement {
  const { icon, color } = TOAST_KINDS[kind];
  return (
    <View style={styles.toast}>
      <Icon name={icon} color={color} />
      <Text variant="bodyStrong" color="textOnDark" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <ToastMessage kind="success" message={text1} />,
  error: ({ text1, isVisible }) => isVisible && <ToastMessage kind="error" message={text1} />,
};

export function ToastHost(): ReactElement {
  return <Toast config={TOAST_CONFIG} topOffset={useScreenPadding().top} />;
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "stretch",
    gap: spacing.md,
    minHeight: sizes.control,
    marginHorizontal: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.navyLight,
    boxShadow: shadows.ridingBanner,
    // It covers the back button, which must stay usable.
    pointerEvents: "none",
  },
  message: { flex: 1 },
});
