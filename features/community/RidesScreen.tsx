import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Notice } from "@/components/ui/Notice";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { useRider } from "@/features/profile/use-rider";

import { FilterBar } from "./FilterBar";
import type { RideFilters } from "./filters";
import { RIDE_CARD_HEIGHT, RideCard } from "./RideCard";
import { useRegions, useRides } from "./use-rides";

const EMPTY_TITLE = "No rides here yet.";

function openTripChoice(): void {
  router.navigate("/rides/publish");
}

export function RidesScreen(): ReactElement {
  const [filters, setFilters] = useState<RideFilters>({});
  const rider = useRider();
  const rides = useRides(filters);
  const regions = useRegions();
  const isNarrowed = !!(filters.region || filters.length || filters.mode);
  const areOwnRidesHidden =
    filters.mine && !rider?.consent_community && !!rides.data?.pages[0]?.items.length;

  return (
    <Screen
      isTab
      isScrollable={false}
      kicker="From the community"
      title="Rides"
      action={
        <Button
          label="Publish"
          icon="plus"
          variant="tinted"
          size="compact"
          onPress={openTripChoice}
        />
      }
    >
      <FilterBar filters={filters} onChange={setFilters} />
      <PagedList
        key={JSON.stringify(filters)}
        query={rides}
        itemsName="rides"
        rowHeight={RIDE_CARD_HEIGHT}
        renderRow={(ride) => <RideCard ride={ride} />}
        onRefresh={regions.refetch}
        header={
          areOwnRidesHidden && (
            <Notice
              icon="eye-off-outline"
              message="Publishing is off, so only you can see these."
              action={{ label: "Change", onPress: () => router.navigate("/profile") }}
            />
          )
        }
        emptyState={
          isNarrowed ? (
            <EmptyState
              icon="filter-variant"
              title={EMPTY_TITLE}
              message="Nothing matches these filters. Try a wider search."
            >
              <Button label="Clear filters" variant="secondary" onPress={() => setFilters({})} />
            </EmptyState>
          ) : (
            <EmptyState
              isIllustrated
              icon="compass-outline"
              title={EMPTY_TITLE}
              message="Know a good road? Turn one of your trips into a ride that others can follow."
            >
              <Button label="Choose a trip" onPress={openTripChoice} />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}
