import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import { goBack } from "@/components/ui/BackButton";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { IconButton } from "@/components/ui/IconButton";
import { showToast } from "@/components/ui/Toast";
import { getErrorMessage } from "@/lib/api/errors";
import type { CommunityRide } from "@/lib/api/types";

import { useDeleteRide } from "./use-rides";

function handleDeleted(): void {
  showToast("Ride deleted");
  goBack();
}

export function OwnRideActions({ ride }: { ride: CommunityRide }): ReactElement {
  const deletion = useDeleteRide(ride.id);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="pencil-outline"
        label="Edit ride"
        variant="overlay"
        onPress={() => router.navigate(`/rides/${ride.id}/edit`)}
      />
      <IconButton
        icon="trash-can-outline"
        label="Delete ride"
        variant="overlay"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title="Delete this ride?"
        message={`“${ride.title}” disappears for everyone. The trip it came from stays in Trips.`}
        confirmLabel="Delete"
        isDestructive
        isLoading={deletion.isPending}
        error={deletion.error && getErrorMessage(deletion.error)}
        onConfirm={() => deletion.mutate(undefined, { onSuccess: handleDeleted })}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
