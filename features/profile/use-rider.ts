import { useMutation, type UseMutationResult, useQuery } from "@tanstack/react-query";

import { invalidateRideLists } from "@/features/community/use-rides";
import { getData } from "@/lib/api/client";
import { getRiderQuery } from "@/lib/api/queries";
import type { components } from "@/lib/api/schema";
import type { Rider } from "@/lib/api/types";
import { useServices } from "@/lib/services-context";

type RiderUpdate = components["schemas"]["RiderUpdate"];

/** The root layout loads the rider, so this is undefined only while a sign-out unmounts screens. */
export function useRider(): Rider | undefined {
  return useQuery(getRiderQuery(useServices().api)).data;
}

/** Updates run one at a time, so that an older response never overwrites a newer one. */
export function useUpdateRider(): UseMutationResult<Rider, Error, RiderUpdate> {
  const { api, queryClient } = useServices();
  const { queryKey } = getRiderQuery(api);
  return useMutation({
    scope: { id: "rider" },
    mutationFn: (body: RiderUpdate) => getData(api.PATCH("/me", { body })),
    async onSuccess(rider) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, rider);
      // The lists show the rider's name, and depend on their consent.
      invalidateRideLists(queryClient);
    },
  });
}
