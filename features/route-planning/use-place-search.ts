import { keepPreviousData, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { getData } from "@/lib/api/client";
import type { Place } from "@/lib/api/types";
import { normalizeSearchText } from "@/lib/search-text";
import { useServices } from "@/lib/services-context";

import { getPlaceId } from "./use-planning-preferences";

export const MIN_QUERY_LENGTH = 2;
const DEBOUNCE_MS = 200;
const PLACES_QUERY_KEY = "places";

interface PlaceSearch {
  /** Undefined until the first answer. After a failure, the matches among saved results. */
  places: Place[] | undefined;
  error: Error | null;
  isSearching: boolean;
  retry(): void;
}

export function usePlaceSearch(text: string, recentPlaces: Place[]): PlaceSearch {
  const { api, trip } = useServices();
  const queryClient = useQueryClient();
  const searchText = useDebouncedValue(text, DEBOUNCE_MS);

  const query = useQuery({
    queryKey: [PLACES_QUERY_KEY, searchText],
    async queryFn({ signal }) {
      const { position } = trip.store.getState();
      const params = { query: { q: searchText, lat: position?.lat, lon: position?.lon } };
      return (await getData(api.GET("/places", { params, signal }))).items;
    },
    enabled: searchText.length >= MIN_QUERY_LENGTH,
    placeholderData: keepPreviousData,
    meta: { isPersisted: true },
  });

  function findSavedPlaces(): Place[] {
    const cachedPlaces = queryClient
      .getQueriesData<Place[]>({ queryKey: [PLACES_QUERY_KEY] })
      .flatMap(([, places]) => places ?? []);
    const matches = [...recentPlaces, ...cachedPlaces].filter((place) =>
      normalizeSearchText(place.name).includes(normalizeSearchText(searchText)),
    );
    return [...new Map(matches.map((place) => [getPlaceId(place), place])).values()];
  }

  return {
    places: query.data ?? (query.isError ? findSavedPlaces() : undefined),
    error: query.error,
    isSearching: query.isFetching || searchText !== text,
    retry: () => void query.refetch(),
  };
}

function useDebouncedValue(value: string, delayMs: number): string {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
}
