import { router } from "expo-router";
import type { ReactElement } from "react";

import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { NoTrips } from "@/features/trips/NoTrips";
import { TRIP_ROW_HEIGHT, TripRow } from "@/features/trips/TripRow";
import { useTrips } from "@/features/trips/use-trips";

export function ChooseTripScreen(): ReactElement {
  return (
    <Screen
      hasBackButton
      isScrollable={false}
      title="Choose a trip"
      description="You’ll see a preview before anything is published."
    >
      <PagedList
        query={useTrips()}
        itemsName="trips"
        rowHeight={TRIP_ROW_HEIGHT}
        emptyState={
          <NoTrips message="A ride is made from one of your own trips. Ride the road first, then come back to publish it." />
        }
        renderRow={(trip) => (
          <TripRow trip={trip} onPress={() => router.navigate(`/trips/${trip.id}/publish`)} />
        )}
      />
    </Screen>
  );
}
