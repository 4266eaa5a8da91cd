import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorState } from "@/components/ui/ErrorState";
import { IconButton } from "@/components/ui/IconButton";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { Skeleton } from "@/components/ui/Skeleton";
import type { Place } from "@/lib/api/types";
import { colors, radii, sizes, spacing, typography } from "@/lib/theme";

import { PlaceList } from "./PlaceList";
import { createEndParams, type RouteEnd, type RouteParams } from "./route-params";
import { MIN_QUERY_LENGTH, usePlaceSearch } from "./use-place-search";
import { usePlanningPreferences } from "./use-planning-preferences";

const MAX_QUERY_LENGTH = 100;

/** Picks the destination, or the start point when the `end` parameter is "from". */
export function SearchScreen(): ReactElement {
  const { end: endParam, ...routeParams } = useLocalSearchParams<RouteParams & { end?: string }>();
  const end: RouteEnd = endParam === "from" ? "from" : "to";
  const { addRecentPlace } = usePlanningPreferences();
  const [text, setText] = useState("");
  const label = end === "from" ? "Start from" : "Where to?";
  const hasQuery = text.trim().length >= MIN_QUERY_LENGTH;

  function selectPlace(place: Place | null): void {
    if (place && end === "to") addRecentPlace(place);
    const params = { ...routeParams, ...createEndParams(end, place) };
    router.dismissTo({ pathname: "/route-preview", params });
  }

  return (
    <Screen
      hasBackButton
      topBar={
        <View style={styles.searchBox}>
          <TextInput
            autoFocus
            role="searchbox"
            aria-label={label}
            placeholder={label}
            placeholderTextColor={colors.textMuted}
            selectionColor={colors.blue}
            autoCorrect={false}
            enterKeyHint="search"
            maxLength={MAX_QUERY_LENGTH}
            maxFontSizeMultiplier={2}
            value={text}
            onChangeText={setText}
            style={styles.input}
          />
          {text !== "" && (
            <IconButton
              icon="close"
              label="Clear search"
              variant="plain"
              onPress={() => setText("")}
            />
          )}
        </View>
      }
    >
      {end === "from" && !hasQuery && (
        <Card padding="rows">
          <ListRow
            title="Your position"
            leading={<IconTile icon="crosshairs-gps" tone="blueSolid" />}
            onPress={() => selectPlace(null)}
          />
        </Card>
      )}
      {hasQuery ? (
        <SearchResults text={text.trim()} onSelect={selectPlace} />
      ) : (
        <RecentPlaces onSelect={selectPlace} />
      )}
    </Screen>
  );
}

interface SearchResultsProps {
  text: string;
  onSelect: (place: Place) => void;
}

function SearchResults({ text, onSelect }: SearchResultsProps): ReactElement {
  const { recentPlaces } = usePlanningPreferences();
  const { places, error, isSearching, retry } = usePlaceSearch(text, recentPlaces);

  if (places && places.length > 0) {
    return (
      <>
        {error && (
          <Notice
            icon="cloud-off-outline"
            message="Search is unreachable. These are saved results."
            action={{ label: "Retry", onPress: retry }}
          />
        )}
        <PlaceList places={places} onSelect={onSelect} />
      </>
    );
  }
  if (isSearching) return <Skeleton label="Searching" heights={[64, 64, 64]} />;
  if (error) return <ErrorState title="Couldn’t search" error={error} onRetry={retry} />;
  return (
    <EmptyState
      icon="map-search-outline"
      title="No places found"
      message={`Nothing matches “${text}”. Check the spelling, or try the nearest town.`}
    />
  );
}

function RecentPlaces({ onSelect }: Pick<SearchResultsProps, "onSelect">): ReactElement {
  const { recentPlaces, clearRecentPlaces } = usePlanningPreferences();
  if (recentPlaces.length === 0) {
    return (
      <EmptyState
        icon="map-marker-path"
        title="Find your road"
        message="Search for a town, street, pass or fuel station, or paste coordinates. You can also press and hold on the map."
      />
    );
  }
  return (
    <Section title="Recent destinations">
      <PlaceList places={recentPlaces} onSelect={onSelect} />
      <Button label="Clear recent" variant="plain" size="compact" onPress={clearRecentPlaces} />
    </Section>
  );
}

const styles = StyleSheet.create({
  searchBox: {
    flex: 1,
    flexDirection: "row",
    minHeight: sizes.row,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: spacing.lg,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
