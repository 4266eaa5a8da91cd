import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "@/lib/theme";

/** The vertical padding that keeps content clear of the status bar and the home indicator. */
export function useScreenPadding(): { top: number; bottom: number } {
  const insets = useSafeAreaInsets();
  return {
    top: Math.max(insets.top + spacing.sm, spacing.lg),
    bottom: Math.max(insets.bottom, spacing.lg),
  };
}
