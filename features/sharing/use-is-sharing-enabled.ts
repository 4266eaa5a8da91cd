import { useRider } from "@/features/profile/use-rider";

/** The Profile's sharing toggle. While it is off, no screen offers a link. */
export function useIsSharingEnabled(): boolean {
  return useRider()?.share_default ?? false;
}
