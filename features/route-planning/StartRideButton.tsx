import { useIsFocused } from "expo-router";
import { useState, type ReactElement } from "react";

import { Button, type ButtonProps } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { useAction } from "@/components/ui/use-action";
import { useIsCompact } from "@/components/ui/use-is-compact";
import { useLocationBlock } from "@/features/protection/location-block";
import { PermissionButton } from "@/features/protection/PermissionButton";
import { ShareLinkForm } from "@/features/sharing/ShareLinkForm";
import { useIsSharingEnabled } from "@/features/sharing/use-is-sharing-enabled";
import type { Contact } from "@/lib/api/types";
import { useServices } from "@/lib/services-context";
import type { TripPlan } from "@/lib/trip/types";

interface StartRideButtonProps extends Pick<
  ButtonProps,
  "label" | "variant" | "icon" | "iconColor"
> {
  plan: TripPlan | null;
}

/** Starts a ride: at once when sharing is off, otherwise through the Trip start sheet. */
export function StartRideButton({ plan, ...buttonProps }: StartRideButtonProps): ReactElement {
  const { trip } = useServices();
  const isSharingEnabled = useIsSharingEnabled();
  const isFocused = useIsFocused();
  const isCompact = useIsCompact();
  const locationBlock = useLocationBlock();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);

  const start = useAction(async (contacts: Contact[]) => {
    await trip.startTrip(plan);
    if (contacts.length > 0) await trip.shareTrip(contacts);
  });

  function startRide(contacts: Contact[]): void {
    closeSheet();
    start.mutate(contacts);
  }

  return (
    <>
      <Button
        {...buttonProps}
        isLoading={start.isPending}
        onPress={() => (isSharingEnabled || locationBlock ? setIsSheetOpen(true) : startRide([]))}
      />
      {locationBlock && (
        <Sheet
          isOpen={isSheetOpen}
          onClose={closeSheet}
          kicker="Before you go"
          title={locationBlock.title}
          description={locationBlock.message}
        >
          <PermissionButton kind="location" />
        </Sheet>
      )}
      <Sheet
        isOpen={isSheetOpen && isFocused && isSharingEnabled && !locationBlock}
        onClose={closeSheet}
        kicker="Before you go"
        title="Share this ride live?"
        description={isCompact ? undefined : "They follow you in a browser, no app needed."}
      >
        <ShareLinkForm plan={plan} onSend={startRide}>
          <Button label="Ride without sharing" variant="secondary" onPress={() => startRide([])} />
        </ShareLinkForm>
      </Sheet>
    </>
  );
}
