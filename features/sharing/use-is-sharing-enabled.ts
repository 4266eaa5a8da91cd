import { useQuery } from "@tanstack/react-query";

import { getRiderQuery } from "@/lib/api/queries";
import { useServices } from "@/lib/services-context";

/** The Profile's sharing toggle. While it is off, no screen offers a link. */
export function useIsSharingEnabled(): boolean {
  return useQuery(getRiderQuery(useServices().api)).data?.share_default ?? false;
}
