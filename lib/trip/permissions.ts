import type { PermissionKind, PermissionStatus } from "@/lib/adapters";
import { ActionError } from "@/lib/api/errors";
import { runSafely } from "@/lib/run-safely";

import type { TripContext } from "./context";

export async function refreshPermissions({ adapters, store }: TripContext): Promise<void> {
  async function getStatus(kind: PermissionKind): Promise<PermissionStatus> {
    const status = await runSafely(`Reading permission kind=${kind}`, () =>
      adapters.permissions.getStatus(kind),
    );
    return status ?? store.getState().permissions?.[kind] ?? "undetermined";
  }

  const [location, motion, notifications, sms] = await Promise.all([
    getStatus("location"),
    getStatus("motion"),
    getStatus("notifications"),
    getStatus("sms"),
  ]);
  store.setState({ permissions: { location, motion, notifications, sms } });
}

/** Rejects, with the reason, unless precise background location is allowed. */
export async function ensureLocationPermission(context: TripContext): Promise<void> {
  await refreshPermissions(context);
  const status = context.store.getState().permissions?.location;
  if (status === "granted") return;
  throw new ActionError(
    status === "approximate"
      ? "Turn on precise location, so that rescue can find you."
      : 'Set location access to "Always", so that you stay protected with the screen off.',
  );
}
