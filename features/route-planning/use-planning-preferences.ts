import { useQuery, useQueryClient } from "@tanstack/react-query";
import { z } from "zod";

import { routeModeSchema } from "@/lib/api/stored-schemas";
import type { Place, RouteMode } from "@/lib/api/types";
import { useAdapters } from "@/lib/services-context";
import { createStoredValue } from "@/lib/storage/stored-value";

const STORAGE_KEY = "planning-preferences";
const MAX_RECENT_COUNT = 8;

const preferencesSchema = z.object({
  mode: routeModeSchema,
  recentPlaces: z.array(
    z.object({
      name: z.string(),
      detail: z.string(),
      kind: z.enum(["town", "street", "pass", "fuel", "landmark", "coordinates"]),
      lat: z.number(),
      lon: z.number(),
      has_road_data: z.boolean(),
    }),
  ),
});

type Preferences = z.infer<typeof preferencesSchema>;

const DEFAULT_PREFERENCES: Preferences = { mode: "fun", recentPlaces: [] };

interface PlanningPreferences extends Preferences {
  setMode(mode: RouteMode): void;
  addRecentPlace(place: Place): void;
  clearRecentPlaces(): void;
}

export function getPlaceId({ name, lat, lon }: Place): string {
  return `${name}@${lat},${lon}`;
}

/** The route mode and recent destinations, stored on the phone and shared by the query cache. */
export function usePlanningPreferences(): PlanningPreferences {
  const queryClient = useQueryClient();
  const storedValue = createStoredValue(useAdapters().storage, STORAGE_KEY, preferencesSchema);
  const { data: preferences = DEFAULT_PREFERENCES } = useQuery({
    queryKey: [STORAGE_KEY],
    queryFn: async () => (await storedValue.read()) ?? DEFAULT_PREFERENCES,
    staleTime: Infinity,
  });

  function updatePreferences(changes: Partial<Preferences>): void {
    const updated = { ...preferences, ...changes };
    queryClient.setQueryData([STORAGE_KEY], updated);
    void storedValue.write(updated);
  }

  return {
    ...preferences,
    setMode: (mode) => updatePreferences({ mode }),
    addRecentPlace(place) {
      const others = preferences.recentPlaces.filter(
        (recent) => getPlaceId(recent) !== getPlaceId(place),
      );
      updatePreferences({ recentPlaces: [place, ...others].slice(0, MAX_RECENT_COUNT) });
    },
    clearRecentPlaces: () => updatePreferences({ recentPlaces: [] }),
  };
}
