import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { showToast } from "@/components/ui/Toast";
import type { PermissionKind, PermissionStatus } from "@/lib/adapters";
import { getErrorMessage } from "@/lib/api/errors";
import { useServices } from "@/lib/services-context";

export const PERMISSION_REQUEST_KEY = ["permission-request"];

export function usePermissionRequest(): UseMutationResult<PermissionStatus, Error, PermissionKind> {
  const { trip } = useServices();
  return useMutation({
    mutationKey: PERMISSION_REQUEST_KEY,
    mutationFn: (kind: PermissionKind) => trip.requestPermission(kind),
    onError: (error) => showToast(getErrorMessage(error), "error"),
  });
}
