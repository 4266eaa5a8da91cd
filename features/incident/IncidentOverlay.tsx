import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MaxFontScaleContext } from "@/components/ui/Text";
import { useBackButton } from "@/components/ui/use-back-button";
import { useAdapters, useTripState } from "@/lib/services-context";
import { MAX_RIDING_FONT_SCALE } from "@/lib/theme";
import type { PhoneIncident } from "@/lib/trip/types";

import { CountdownScreen } from "./CountdownScreen";
import { IncidentStatusScreen } from "./IncidentStatusScreen";

/** Covers every screen and sheet from a suspected crash until its outcome is dismissed. */
export function IncidentOverlay(): ReactElement | null {
  const incident = useTripState((state) => state.incident);
  return incident && <IncidentLayer key={incident.id} incident={incident} />;
}

/** Android's back button neither cancels the alert nor leaves it. */
function ignoreBackButton(): void {}

function IncidentLayer({ incident }: { incident: PhoneIncident }): ReactElement {
  const { system } = useAdapters();
  useBackButton(ignoreBackButton);
  useEffect(() => system.keepScreenAwake(), [system]);

  return (
    <View role="alertdialog" aria-label="Crash alert" style={StyleSheet.absoluteFill}>
      <StatusBar style="light" />
      {incident.status === "countdown" ? (
        <MaxFontScaleContext value={MAX_RIDING_FONT_SCALE}>
          <CountdownScreen incident={incident} />
        </MaxFontScaleContext>
      ) : (
        <IncidentStatusScreen incident={incident} />
      )}
    </View>
  );
}
