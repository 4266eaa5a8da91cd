import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { StatusBar } from "expo-status-bar";
import { type PropsWithChildren, type ReactElement, useEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { ToastHost } from "@/components/ui/Toast";
import { IncidentOverlay } from "@/features/incident/IncidentOverlay";
import { useTripState } from "@/lib/services-context";
import { colors } from "@/lib/theme";

/** Stacks the layers: screens, their sheets, the incident with its own sheets, then toasts. */
export function AppFrame({ children }: PropsWithChildren): ReactElement {
  const hasIncident = useTripState((state) => state.incident !== null);

  // An open keyboard would cover "I'm OK".
  useEffect(() => {
    if (hasIncident) Keyboard.dismiss();
  }, [hasIncident]);

  return (
    <GestureHandlerRootView style={styles.layer}>
      <StatusBar style="dark" />
      <View aria-hidden={hasIncident} collapsable={false} style={styles.layer}>
        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      </View>
      {hasIncident && (
        <View style={StyleSheet.absoluteFill}>
          <BottomSheetModalProvider>
            <IncidentOverlay />
          </BottomSheetModalProvider>
        </View>
      )}
      <ToastHost />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, overflow: "hidden", backgroundColor: colors.page },
});
