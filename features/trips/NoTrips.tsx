import { router } from "expo-router";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";

export function NoTrips({ message }: { message: string }): ReactElement {
  return (
    <EmptyState isIllustrated icon="road-variant" title="No trips yet" message={message}>
      <Button
        label="Go for a ride"
        onPress={() => (router.canDismiss() ? router.dismissTo("/") : router.navigate("/"))}
      />
    </EmptyState>
  );
}
