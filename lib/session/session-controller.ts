import { z } from "zod";
import { createStore } from "zustand/vanilla";

import type { Clock, KeyValueStorage } from "@/lib/adapters";
import { getData, type ApiClient } from "@/lib/api/client";
import { ActionError } from "@/lib/api/errors";
import { runSafely } from "@/lib/run-safely";
import { createStoredValue } from "@/lib/storage/stored-value";
import { withTimeout } from "@/lib/timing";

import type { CredentialsStore } from "./credentials";
import type { SessionController, SessionState } from "./types";

/** How long each of signing out's two network steps may take. */
export const SIGN_OUT_STEP_TIMEOUT_MS = 5_000;

interface SessionControllerOptions {
  api: ApiClient;
  clock: Clock;
  storage: KeyValueStorage;
  credentials: CredentialsStore;
  isRiding(): boolean;
  flushOutbox(): Promise<void>;
  /** Removes every trace of the current rider from memory and storage. */
  clearRiderData(): Promise<void>;
}

export interface RestorableSessionController extends SessionController {
  restore(): Promise<void>;
}

export function createSessionController(
  options: SessionControllerOptions,
): RestorableSessionController {
  const { api, clock, credentials } = options;
  const store = createStore<SessionState>(() => ({ status: "restoring", isExpired: false }));
  // Kept beside the data, because a backup or a reinstall restores only one of the two storages.
  const ownerEmail = createStoredValue(options.storage, "owner", z.string());

  function updateStatus(): void {
    const current = credentials.store.getState();
    store.setState({
      status: current?.token ? "signed_in" : "signed_out",
      isExpired: current?.token === null,
    });
  }

  async function claimStorage(email: string): Promise<void> {
    const previousEmail = (await ownerEmail.read()) ?? credentials.store.getState()?.email;
    if (previousEmail && previousEmail !== email) await options.clearRiderData();
    await ownerEmail.write(email);
  }

  async function clearPhone(): Promise<void> {
    await Promise.all([credentials.remove(), options.clearRiderData()]);
  }

  return {
    store,
    async restore() {
      await credentials.restore();
      const email = credentials.store.getState()?.email;
      if (email) await claimStorage(email);
      credentials.store.subscribe(updateStatus);
      updateStatus();
    },
    async requestCode(email) {
      await getData(api.POST("/auth/request", { body: { email: normalizeEmail(email) } }));
    },
    async verifyCode(typedEmail, code) {
      const email = normalizeEmail(typedEmail);
      const session = await getData(api.POST("/auth/verify", { body: { email, code } }));
      await claimStorage(email);
      const expiresAtMs = Date.parse(session.expires_at);
      await credentials.save({ email, token: session.token, expiresAtMs });
    },
    async signOut() {
      if (options.isRiding()) throw new ActionError("End your ride before you sign out.");
      await runSafely("Flushing the outbox", () =>
        withTimeout(clock, options.flushOutbox(), SIGN_OUT_STEP_TIMEOUT_MS),
      );
      await runSafely("Revoking the session", () =>
        withTimeout(clock, api.POST("/auth/sign-out"), SIGN_OUT_STEP_TIMEOUT_MS),
      );
      await clearPhone();
    },
    async deleteAccount() {
      if (options.isRiding()) {
        throw new ActionError("End your ride before you delete your account.");
      }
      await getData(api.DELETE("/me"));
      await clearPhone();
    },
  };
}

function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}
