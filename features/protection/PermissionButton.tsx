import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { useAction } from "@/components/ui/use-action";
import { usePermissionRequest } from "@/features/permissions/use-permission-request";
import { useServices, useTripState } from "@/lib/services-context";

/** Asks for a missing permission, or opens the settings when the system no longer asks. */
export function PermissionButton({ kind }: { kind: "location" | "motion" }): ReactElement | null {
  const { adapters } = useServices();
  const status = useTripState((state) => state.permissions?.[kind]);
  const request = usePermissionRequest();
  const settings = useAction(() => adapters.permissions.openSettings());
  if (!status || status === "granted" || status === "unavailable") return null;

  const needsSettings = status === "blocked" || status === "approximate" || request.isSuccess;
  return needsSettings ? (
    <Button label="Open Settings" onPress={() => settings.mutate()} />
  ) : (
    <Button
      label={`Allow ${kind}`}
      isLoading={request.isPending}
      onPress={() => request.mutate(kind)}
    />
  );
}
