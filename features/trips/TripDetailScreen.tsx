import { router, useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";

import { goBack } from "@/components/ui/BackButton";
import { Button } from "@/components/ui/Button";
import { Figure, FigureRow } from "@/components/ui/Figure";
import { Heading } from "@/components/ui/Heading";
import { HeroPanel } from "@/components/ui/HeroPanel";
import { IconButton } from "@/components/ui/IconButton";
import { isNotFoundError, PendingScreen } from "@/components/ui/PendingScreen";
import { formatTime, getDistanceParts, getDurationParts } from "@/lib/format";
import { ROUTE_MODES } from "@/lib/route-modes";
import { useAdapters } from "@/lib/services-context";

import { DeleteTripDialog } from "./DeleteTripDialog";
import { RouteDetailLayout } from "./RouteDetailLayout";
import { SharedWithSection } from "./SharedWithSection";
import { formatTripStart, getTripDurationS, getTripTitle } from "./trip-text";
import { useTrip } from "./use-trips";

export function TripDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { clock } = useAdapters();
  const query = useTrip(id);
  const [isDeleting, setIsDeleting] = useState(false);
  const trip = query.data;
  if (!trip || isNotFoundError(query.error)) return <PendingScreen query={query} itemName="trip" />;

  const routeName = trip.route_mode ? `${ROUTE_MODES[trip.route_mode].label} route` : "Free ride";
  return (
    <RouteDetailLayout
      polyline={trip.polyline}
      actions={
        <IconButton
          icon="trash-can-outline"
          label="Delete trip"
          variant="overlay"
          onPress={() => setIsDeleting(true)}
        />
      }
      footer={
        trip.polyline !== "" && (
          <Button
            label="Publish as a ride"
            onPress={() => router.navigate(`/trips/${id}/publish`)}
          />
        )
      }
    >
      <Heading
        variant="sheetTitle"
        kicker={routeName}
        title={getTripTitle(trip)}
        description={formatTripStart(trip, clock.now())}
      />
      <HeroPanel>
        <FigureRow>
          <Figure label="Distance" variant="highlight" {...getDistanceParts(trip.distance_m)} />
          <Figure label="Duration" {...getDurationParts(getTripDurationS(trip))} />
          {trip.ended_at && (
            <Figure
              label={trip.has_arrived ? "Arrived" : "Ended"}
              value={formatTime(trip.ended_at)}
            />
          )}
        </FigureRow>
      </HeroPanel>
      {trip.share_messages.length > 0 && <SharedWithSection messages={trip.share_messages} />}
      {isDeleting && (
        <DeleteTripDialog trip={trip} onDeleted={goBack} onCancel={() => setIsDeleting(false)} />
      )}
    </RouteDetailLayout>
  );
}
