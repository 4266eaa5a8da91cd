import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { useTripState } from "@/lib/services-context";

import { AppFrame } from "./AppFrame";

/** Replaces the root layout after a render error, and still shows an incident above it. */
export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const isRiding = useTripState((state) => state.trip !== null);
  return (
    <AppFrame>
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          tone="amber"
          title="This screen stopped working"
          message={
            isRiding
              ? "Your ride and crash detection are still running."
              : "Your account and trips are safe."
          }
        >
          <Button label="Try again" onPress={retry} />
        </EmptyState>
      </Screen>
    </AppFrame>
  );
}
