import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { ErrorState } from "@/components/ui/ErrorState";
import { Logo } from "@/components/ui/Logo";
import { Screen } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import { SignOutButton } from "@/features/auth/SignOutButton";
import { getRiderQuery } from "@/lib/api/queries";
import { useServices } from "@/lib/services-context";

/** Shown from sign-in until the first copy of the rider's profile is on the phone. */
export function AccountLoadingScreen(): ReactElement {
  const { error, refetch } = useQuery(getRiderQuery(useServices().api));
  return (
    <Screen topBar={<Logo hasWordmark height={36} />} footer={error && <SignOutButton />}>
      {error ? (
        <ErrorState title="Couldn’t load your account" error={error} onRetry={refetch} />
      ) : (
        <Skeleton label="Loading your account" heights={[176, 104, 104]} />
      )}
    </Screen>
  );
}
