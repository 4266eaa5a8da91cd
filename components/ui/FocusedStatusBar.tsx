import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";

/** Sets the status bar's text colour only while its screen is focused. */
export function FocusedStatusBar({ style }: { style: "light" | "dark" }): ReactElement | null {
  return useIsFocused() ? <StatusBar style={style} /> : null;
}
