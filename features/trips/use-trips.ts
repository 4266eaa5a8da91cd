import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import { getData } from "@/lib/api/client";
import { TRIPS_QUERY_KEY } from "@/lib/api/queries";
import type { TripDetail, TripPage, TripTotals } from "@/lib/api/types";
import { CURSOR_QUERY_OPTIONS, removeListItem } from "@/lib/pagination";
import { useServices } from "@/lib/services-context";

const LIST_KEY = [...TRIPS_QUERY_KEY, "list"];
const TOTALS_KEY = [...TRIPS_QUERY_KEY, "totals"];

export function useTrips(): UseInfiniteQueryResult<InfiniteData<TripPage>> {
  const { api } = useServices();
  return useInfiniteQuery({
    ...CURSOR_QUERY_OPTIONS,
    queryKey: LIST_KEY,
    queryFn: ({ pageParam: cursor }) =>
      getData(api.GET("/trips", { params: { query: { cursor } } })),
  });
}

export function useTripTotals(since: Date): UseQueryResult<TripTotals> {
  const { api } = useServices();
  const query = { since: since.toISOString() };
  return useQuery({
    queryKey: [...TOTALS_KEY, query],
    queryFn: () => getData(api.GET("/trips/totals", { params: { query } })),
    meta: { isPersisted: true },
  });
}

export function useTrip(tripId: string): UseQueryResult<TripDetail> {
  const { api } = useServices();
  return useQuery({
    queryKey: [...TRIPS_QUERY_KEY, "detail", tripId],
    queryFn: () => getData(api.GET("/trips/{trip_id}", { params: { path: { trip_id: tripId } } })),
  });
}

export function useDeleteTrip(): UseMutationResult<unknown, Error, string> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (tripId: string) =>
      getData(api.DELETE("/trips/{trip_id}", { params: { path: { trip_id: tripId } } })),
    onSuccess: (_, tripId) => removeListItem(queryClient, LIST_KEY, tripId),
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: LIST_KEY });
      void queryClient.invalidateQueries({ queryKey: TOTALS_KEY });
    },
  });
}
