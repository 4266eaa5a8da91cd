import type { ReactElement } from "react";

import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { showToast } from "@/components/ui/Toast";
import { getErrorMessage } from "@/lib/api/errors";
import type { Trip } from "@/lib/api/types";

import { getTripTitle } from "./trip-text";
import { useDeleteTrip } from "./use-trips";

interface DeleteTripDialogProps {
  trip: Trip;
  onDeleted: () => void;
  onCancel: () => void;
}

/** Open for as long as it is mounted. */
export function DeleteTripDialog({
  trip,
  onDeleted,
  onCancel,
}: DeleteTripDialogProps): ReactElement {
  const deletion = useDeleteTrip();

  function handleDeleted(): void {
    showToast("Trip deleted");
    onDeleted();
  }

  return (
    <ConfirmDialog
      isOpen
      title="Delete this trip?"
      message={`“${getTripTitle(trip)}” and its trail are removed for good. A ride you published from it stays.`}
      confirmLabel="Delete"
      isDestructive
      isLoading={deletion.isPending}
      error={deletion.error && getErrorMessage(deletion.error)}
      onConfirm={() => deletion.mutate(trip.id, { onSuccess: handleDeleted })}
      onCancel={onCancel}
    />
  );
}
