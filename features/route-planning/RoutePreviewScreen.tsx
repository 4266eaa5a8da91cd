import { Redirect, router, useLocalSearchParams } from "expo-router";
import { useCallback, useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { MapScreen } from "@/components/map/MapScreen";
import { Button } from "@/components/ui/Button";
import { Heading } from "@/components/ui/Heading";
import { Notice } from "@/components/ui/Notice";
import { Skeleton } from "@/components/ui/Skeleton";
import { useScreenPadding } from "@/components/ui/use-screen-padding";
import { useLocationBlock } from "@/features/protection/location-block";
import { LocationBlockCard } from "@/features/protection/LocationBlockCard";
import { spacing } from "@/lib/theme";
import type { TripPlan } from "@/lib/trip/types";

import { ModeMenu } from "./ModeMenu";
import { getRouteTrait } from "./route-labels";
import type { RouteEnd, RouteParams } from "./route-params";
import { ROUTE_ENDS_CARD_HEIGHT, RouteEndsCard } from "./RouteEndsCard";
import { RouteOptionCard } from "./RouteOptionCard";
import { RouteOptionsMap } from "./RouteOptionsMap";
import { RouteProblem } from "./RouteProblem";
import { StartRideButton } from "./StartRideButton";
import { usePlanningPreferences } from "./use-planning-preferences";
import { useRouteEnds } from "./use-route-ends";
import { useRouteOptions } from "./use-route-options";

const NO_PLANS: TripPlan[] = [];

export function RoutePreviewScreen(): ReactElement {
  const params = useLocalSearchParams<RouteParams>();
  const { communityRideId } = params;
  const padding = useScreenPadding();
  const { mode, setMode } = usePlanningPreferences();
  const { origin, originName, destination, destinationName } = useRouteEnds(params);
  const target = communityRideId ? { communityRideId } : destination && { destination, mode };
  const { data: plans = NO_PLANS, error, refetch } = useRouteOptions(origin, target);

  // New options do not contain the chosen one, so the selection returns to their best.
  const [chosenPlan, setChosenPlan] = useState<TripPlan>();
  const selectedIndex = Math.max(0, chosenPlan ? plans.indexOf(chosenPlan) : 0);
  const selectedPlan = plans[selectedIndex];
  const selectPlan = useCallback((index: number) => setChosenPlan(plans[index]), [plans]);

  if (!target) return <Redirect href="/search" />;

  const name = destinationName ?? selectedPlan?.destination.name ?? "Community ride";
  const retry = (): void => void refetch();
  const editEnd = (end: RouteEnd): void =>
    router.push({ pathname: "/search", params: { ...params, end } });

  function renderOptions(): ReactElement {
    if (!origin) return <MissingOrigin onChooseOrigin={() => editEnd("from")} />;
    if (selectedPlan) {
      return <OptionList plans={plans} selectedIndex={selectedIndex} onSelect={selectPlan} />;
    }
    if (!error) return <Skeleton label="Finding routes" heights={[72, 72, 72, 56]} />;
    const onEditDestination = communityRideId ? undefined : () => editEnd("to");
    return (
      <RouteProblem
        error={error}
        onRetry={retry}
        onEditOrigin={() => editEnd("from")}
        onEditDestination={onEditDestination}
      />
    );
  }

  return (
    <MapScreen
      map={
        <RouteOptionsMap
          origin={origin}
          destination={destination}
          plans={plans}
          selectedIndex={selectedIndex}
          topInset={padding.top + ROUTE_ENDS_CARD_HEIGHT}
          onSelect={selectPlan}
        />
      }
      header={
        <RouteEndsCard
          originName={originName}
          destinationName={name}
          canEditDestination={!communityRideId}
          onEdit={editEnd}
        />
      }
      panelStyle={[styles.panel, { paddingBottom: padding.bottom }]}
    >
      <Heading
        variant="sheetTitle"
        title={communityRideId ? "Community ride" : getTitle(plans.length)}
        description={communityRideId && "We guide you to its start, then along the published line."}
        action={!communityRideId && <ModeMenu mode={mode} onChange={setMode} />}
      />
      <ScrollView contentContainerStyle={styles.options}>
        {selectedPlan && error && (
          <Notice
            icon="cloud-off-outline"
            message="Couldn’t refresh. These are saved routes."
            action={{ label: "Retry", onPress: retry }}
          />
        )}
        {renderOptions()}
      </ScrollView>
      {selectedPlan && (
        <StartRideButton
          label="Go"
          plan={{ ...selectedPlan, destination: { ...selectedPlan.destination, name } }}
        />
      )}
    </MapScreen>
  );
}

function getTitle(routeCount: number): string {
  if (routeCount === 0) return "Routes";
  return routeCount === 1 ? "1 route" : `${routeCount} routes`;
}

interface OptionListProps {
  plans: TripPlan[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

function OptionList({ plans, selectedIndex, onSelect }: OptionListProps): ReactElement {
  const routes = plans.map((plan) => plan.route);
  return (
    <View role="radiogroup" aria-label="Route options" style={styles.options}>
      {routes.map((route, index) => (
        <RouteOptionCard
          key={index}
          route={route}
          trait={getRouteTrait(route, routes)}
          isSelected={index === selectedIndex}
          onPress={() => onSelect(index)}
        />
      ))}
    </View>
  );
}

function MissingOrigin({ onChooseOrigin }: { onChooseOrigin: () => void }): ReactElement {
  const locationBlock = useLocationBlock();
  return (
    <>
      {locationBlock ? (
        <LocationBlockCard block={locationBlock} />
      ) : (
        <Notice
          tone="blue"
          icon="crosshairs"
          title="Finding your position"
          message="This is quickest under open sky."
        />
      )}
      <Button label="Choose a start point" variant="secondary" onPress={onChooseOrigin} />
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, maxHeight: "54%", paddingTop: spacing.lg },
  options: { gap: spacing.sm },
});
