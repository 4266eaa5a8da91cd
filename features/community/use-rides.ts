import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import { getData } from "@/lib/api/client";
import type { CommunityRideDetail, CommunityRidePage, CommunityRidePreview } from "@/lib/api/types";
import { CURSOR_QUERY_OPTIONS, removeListItem } from "@/lib/pagination";
import { useServices } from "@/lib/services-context";

import { LENGTH_RANGES, type RideFilters } from "./filters";
import type { RideValues } from "./schemas";

const RIDE_PATH = "/community-rides/{ride_id}";
const LIST_KEY = ["community-rides", "list"];
const REGIONS_KEY = ["community-rides", "regions"];
const DETAIL_KEY = ["community-rides", "detail"];

export function useRides({
  length,
  ...filters
}: RideFilters): UseInfiniteQueryResult<InfiniteData<CommunityRidePage>> {
  const { api } = useServices();
  const query = { ...filters, ...(length && LENGTH_RANGES[length].query) };
  return useInfiniteQuery({
    ...CURSOR_QUERY_OPTIONS,
    queryKey: [...LIST_KEY, query],
    queryFn: ({ pageParam: cursor }) =>
      getData(api.GET("/community-rides", { params: { query: { ...query, cursor } } })),
  });
}

export function useRegions(): UseQueryResult<string[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: REGIONS_KEY,
    queryFn: async () => (await getData(api.GET("/community-rides/regions"))).items,
    meta: { isPersisted: true },
  });
}

export function useRide(rideId: string): UseQueryResult<CommunityRideDetail> {
  const { api } = useServices();
  return useQuery({
    queryKey: [...DETAIL_KEY, rideId],
    queryFn: () => getData(api.GET(RIDE_PATH, { params: { path: { ride_id: rideId } } })),
  });
}

/** The line that publishing the trip would show: stripped of its ends and matched to roads. */
export function useRidePreview(tripId: string): UseQueryResult<CommunityRidePreview> {
  const { api } = useServices();
  return useQuery({
    queryKey: ["community-rides", "preview", tripId],
    queryFn: () => getData(api.POST("/community-rides/preview", { body: { trip_id: tripId } })),
    staleTime: Infinity,
  });
}

export function invalidateRideLists(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: LIST_KEY });
  void queryClient.invalidateQueries({ queryKey: REGIONS_KEY });
}

type RideMutation = UseMutationResult<CommunityRideDetail, Error, RideValues>;

function useRideMutation(
  mutationFn: (values: RideValues) => Promise<CommunityRideDetail>,
): RideMutation {
  const { queryClient } = useServices();
  return useMutation({
    mutationFn,
    onSuccess: (ride) => queryClient.setQueryData([...DETAIL_KEY, ride.id], ride),
    onSettled: () => invalidateRideLists(queryClient),
  });
}

export function usePublishRide(tripId: string): RideMutation {
  const { api } = useServices();
  return useRideMutation((values) =>
    getData(api.POST("/community-rides", { body: { ...values, trip_id: tripId } })),
  );
}

export function useUpdateRide(rideId: string): RideMutation {
  const { api } = useServices();
  return useRideMutation((body) =>
    getData(api.PATCH(RIDE_PATH, { params: { path: { ride_id: rideId } }, body })),
  );
}

export function useDeleteRide(rideId: string): UseMutationResult<unknown, Error, void> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: () => getData(api.DELETE(RIDE_PATH, { params: { path: { ride_id: rideId } } })),
    onSuccess: () => removeListItem(queryClient, LIST_KEY, rideId),
    onSettled: () => invalidateRideLists(queryClient),
  });
}
