import type { Clock } from "@/lib/adapters";
import { getData, type ApiClient } from "@/lib/api/client";
import { ActionError } from "@/lib/api/errors";

import type { CredentialsStore } from "./credentials";

/** The session lifetime that a ride needs at its start. */
export const MIN_RIDE_SESSION_MS = 48 * 3_600_000;

/** Returns whether the session was renewed. A failure leaves the current token in place. */
export async function renewSession(
  api: ApiClient,
  credentials: CredentialsStore,
): Promise<boolean> {
  const previous = credentials.store.getState();
  if (!previous?.token) return false;
  const session = await getData(api.POST("/auth/renew")).catch(() => null);
  const hasRiderChanged = credentials.store.getState()?.email !== previous.email;
  if (!session || hasRiderChanged) return false;
  const expiresAtMs = Date.parse(session.expires_at);
  await credentials.save({ email: previous.email, token: session.token, expiresAtMs });
  return true;
}

/** Rejects unless the session outlasts a ride that starts now. */
export async function ensureRideSession(
  api: ApiClient,
  credentials: CredentialsStore,
  clock: Clock,
): Promise<void> {
  const current = credentials.store.getState();
  if (!current?.token) throw new ActionError("Sign in again to start a protected ride.");
  if (current.expiresAtMs - clock.now() >= MIN_RIDE_SESSION_MS) return;
  if (await renewSession(api, credentials)) return;
  throw new ActionError(
    "Your sign-in is about to expire. Connect to the internet and try again, so that it lasts the whole ride.",
  );
}
