import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { goBack } from "@/components/ui/BackButton";
import { PendingScreen } from "@/components/ui/PendingScreen";
import { showToast } from "@/components/ui/Toast";

import { RideForm } from "./RideForm";
import { useRide, useUpdateRide } from "./use-rides";

function handleSaved(): void {
  showToast("Ride saved");
  goBack();
}

export function EditRideScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRide(id);
  const update = useUpdateRide(id);
  if (!query.data) return <PendingScreen query={query} itemName="ride" />;
  if (!query.data.is_mine) return <Redirect href={`/rides/${id}`} />;

  const { title, description, route_mode, is_public } = query.data;
  return (
    <RideForm
      title="Edit ride"
      submitLabel="Save ride"
      initialValues={{ title, description, route_mode, is_public }}
      save={update.mutateAsync}
      onSaved={handleSaved}
    />
  );
}
