import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { goBack } from "@/components/ui/BackButton";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { PendingScreen } from "@/components/ui/PendingScreen";
import { Screen } from "@/components/ui/Screen";
import { showToast } from "@/components/ui/Toast";
import { useRider } from "@/features/profile/use-rider";
import { getTripTitle } from "@/features/trips/trip-text";
import { useTrip } from "@/features/trips/use-trips";
import { ApiError } from "@/lib/api/errors";
import type { CommunityRide } from "@/lib/api/types";

import { PublishConsentScreen } from "./PublishConsentScreen";
import { RideForm } from "./RideForm";
import { RidePreview } from "./RidePreview";
import { usePublishRide, useRidePreview } from "./use-rides";

function openPublishedRide(ride: CommunityRide): void {
  showToast(ride.is_public ? "Ride published" : "Saved as a private ride");
  if (router.canDismiss()) router.dismissAll();
  router.push(`/rides/${ride.id}`);
}

export function PublishRideScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const rider = useRider();
  const trip = useTrip(id);
  const preview = useRidePreview(id);
  const publication = usePublishRide(id);

  // A trip that is too short or has no road data: a retry cannot help.
  if (preview.error instanceof ApiError && preview.error.status === 422) {
    return (
      <Screen hasBackButton>
        <EmptyState
          icon="map-marker-distance"
          tone="amber"
          title="This trip can’t be published"
          message={preview.error.message}
        >
          <Button label="Go back" variant="secondary" onPress={goBack} />
        </EmptyState>
      </Screen>
    );
  }
  if (!preview.data) return <PendingScreen query={preview} itemName="trip" />;
  if (!trip.data) return <PendingScreen query={trip} itemName="trip" />;
  if (!rider?.consent_community) return <PublishConsentScreen preview={preview.data} />;

  return (
    <RideForm
      title="Publish a ride"
      submitLabel="Publish ride"
      initialValues={{
        title: getTripTitle(trip.data),
        description: "",
        route_mode: trip.data.route_mode ?? "fun",
        is_public: true,
      }}
      save={publication.mutateAsync}
      onSaved={openPublishedRide}
    >
      <RidePreview preview={preview.data} />
    </RideForm>
  );
}
