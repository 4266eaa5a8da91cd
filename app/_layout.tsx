import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { AppFrame } from "@/features/shell/AppFrame";
import { useAppPhase } from "@/features/shell/use-app-phase";
import { useSessionState } from "@/lib/services-context";
import { colors } from "@/lib/theme";

export { RenderErrorScreen as ErrorBoundary } from "@/features/shell/RenderErrorScreen";

const SCREEN_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: colors.page } };
const PHASE_ENTRY_OPTIONS = { animation: "fade" } as const;

/** When the phase changes, the router opens the first screen that the guards still allow. */
export default function RootLayout(): ReactElement {
  const phase = useAppPhase();
  const isSignedOut = useSessionState((state) => state.status === "signed_out");
  return (
    <AppFrame>
      <Stack screenOptions={SCREEN_OPTIONS}>
        <Stack.Protected guard={phase === "riding"}>
          <Stack.Screen name="active-trip" options={PHASE_ENTRY_OPTIONS} />
        </Stack.Protected>
        <Stack.Protected guard={phase === "summary"}>
          <Stack.Screen name="trip-summary" options={PHASE_ENTRY_OPTIONS} />
        </Stack.Protected>
        {/* A session that expires during a ride can be renewed without ending the ride. */}
        <Stack.Protected guard={isSignedOut && phase !== "summary"}>
          <Stack.Screen name="welcome" options={PHASE_ENTRY_OPTIONS} />
          <Stack.Screen name="verify" />
        </Stack.Protected>
        <Stack.Protected guard={phase === "loading"}>
          <Stack.Screen name="loading" options={PHASE_ENTRY_OPTIONS} />
        </Stack.Protected>
        <Stack.Protected guard={phase === "onboarding"}>
          <Stack.Screen name="onboarding/permissions" options={PHASE_ENTRY_OPTIONS} />
        </Stack.Protected>
        <Stack.Protected guard={phase === "ready"}>
          <Stack.Screen name="(tabs)" options={PHASE_ENTRY_OPTIONS} />
          <Stack.Screen name="search" />
          <Stack.Screen name="route-preview" />
          <Stack.Screen name="rides/publish" />
          <Stack.Screen name="rides/[id]/index" />
          <Stack.Screen name="rides/[id]/edit" />
          <Stack.Screen name="trips/[id]/index" />
          <Stack.Screen name="trips/[id]/publish" />
          <Stack.Screen name="profile/edit" />
          <Stack.Screen name="profile/permissions" />
          <Stack.Screen name="profile/support" />
          <Stack.Screen name="profile/credits" />
          <Stack.Screen name="profile/delete-account" />
        </Stack.Protected>
        {/* Saving the profile ends the onboarding phase, before the optional contacts step. */}
        <Stack.Protected guard={phase === "onboarding" || phase === "ready"}>
          <Stack.Screen name="onboarding/profile" />
          <Stack.Screen name="onboarding/contacts" />
        </Stack.Protected>
        <Stack.Protected guard={phase === "ready" || phase === "riding"}>
          <Stack.Screen name="contacts/index" />
          <Stack.Screen name="contacts/new" />
          <Stack.Screen name="contacts/[id]" />
        </Stack.Protected>
      </Stack>
    </AppFrame>
  );
}
