import { format, startOfMonth } from "date-fns";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import { Figure, FigureRow } from "@/components/ui/Figure";
import { HeroPanel } from "@/components/ui/HeroPanel";
import { IconButton } from "@/components/ui/IconButton";
import { Notice } from "@/components/ui/Notice";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import type { Trip, TripTotals } from "@/lib/api/types";
import { getDistanceParts, getDurationParts } from "@/lib/format";
import { useAdapters, useTripState } from "@/lib/services-context";
import { colors, sizes } from "@/lib/theme";

import { DeleteTripDialog } from "./DeleteTripDialog";
import { NoTrips } from "./NoTrips";
import { getTripTitle } from "./trip-text";
import { TRIP_ROW_HEIGHT, TripRow } from "./TripRow";
import { useTrips, useTripTotals } from "./use-trips";

const UNKNOWN_QUANTITY = { value: "–" };

export function TripsScreen(): ReactElement {
  const month = startOfMonth(useAdapters().clock.now());
  const trips = useTrips();
  const totals = useTripTotals(month);
  const hasUnsentData = useTripState((state) => state.hasUnsentData);
  const [tripToDelete, setTripToDelete] = useState<Trip | null>(null);
  const hasTrips = trips.data?.pages.some((page) => page.items.length > 0);
  const closeDialog = (): void => setTripToDelete(null);

  return (
    <Screen isTab isScrollable={false} kicker="Only you see these" title="Trips">
      {hasUnsentData && (
        <Notice
          tone="blue"
          icon="cloud-upload-outline"
          message="Your latest trip appears here once it has uploaded."
        />
      )}
      <PagedList
        query={trips}
        itemsName="trips"
        rowHeight={TRIP_ROW_HEIGHT}
        header={hasTrips && <MonthTotals month={month} totals={totals.data} />}
        emptyState={
          <NoTrips message="Each protected ride is saved here with its map, distance and duration. Never your speed." />
        }
        onRefresh={totals.refetch}
        renderRow={(trip) => (
          <TripRow
            trip={trip}
            onPress={() => router.navigate(`/trips/${trip.id}`)}
            action={
              <IconButton
                icon="trash-can-outline"
                label={`Delete ${getTripTitle(trip)}`}
                variant="plain"
                size={sizes.touchTarget}
                color={colors.textMuted}
                onPress={() => setTripToDelete(trip)}
              />
            }
          />
        )}
      />
      {tripToDelete && (
        <DeleteTripDialog trip={tripToDelete} onDeleted={closeDialog} onCancel={closeDialog} />
      )}
    </Screen>
  );
}

function MonthTotals({ month, totals }: { month: Date; totals?: TripTotals }): ReactElement {
  return (
    <HeroPanel>
      <FigureRow>
        <Figure
          label={format(month, "MMMM")}
          variant="highlight"
          {...(totals ? getDistanceParts(totals.distance_m) : UNKNOWN_QUANTITY)}
        />
        <Figure label="Trips" value={String(totals?.trip_count ?? UNKNOWN_QUANTITY.value)} />
        <Figure
          label="Time riding"
          {...(totals ? getDurationParts(totals.duration_s) : UNKNOWN_QUANTITY)}
        />
      </FigureRow>
    </HeroPanel>
  );
}
