import type { Clock } from "@/lib/adapters";

import { createFakeNetwork } from "./network";
import { createOperator } from "./operator";
import { createSeeds } from "./seeds";
import { createState } from "./state";

/** The fake answers in memory, so this address is never contacted. */
export const FAKE_API_URL = "https://outrider.example";

export const UNAVAILABLE = {
  status: 503,
  body: { code: "service_unavailable", message: "Outrider is unavailable. Try again." },
};

/** The rider API and its live events in memory, on `clock`. test/contract keeps it faithful. */
export function createFakeApi({ clock }: { clock: Clock }) {
  const state = createState(clock);
  return {
    state,
    ...createFakeNetwork(state),
    ...createSeeds(state),
    operator: createOperator(state),
    /** The code in the latest sign-in mail to `email`. */
    getCode: (email: string) => state.codes.get(email)!.code,
    revokeSessions: () => state.sessions.clear(),
  };
}

export type FakeApi = ReturnType<typeof createFakeApi>;
