import { randomInt, randomUUID } from "node:crypto";

import type { Rider, Session } from "@/lib/api/types";

import { createError } from "../errors";
import { formatTime, type FakeState, type Handlers } from "../state";

const CODE_LIFETIME_MS = 10 * 60_000;
const MAX_TRY_COUNT = 5;
const SESSION_LIFETIME_MS = 90 * 24 * 3_600_000;

export function ensureRider(state: FakeState, email: string): Rider {
  const rider = [...state.riders.values()].find((candidate) => candidate.email === email) ?? {
    id: randomUUID(),
    email,
    display_name: null,
    phone_e164: null,
    blood_type: null,
    medical_notes: null,
    share_default: true,
    bend_alerts: true,
    audio_alerts: true,
    consent_community: false,
    consent_medical: false,
    created_at: formatTime(state.clock.now()),
  };
  state.riders.set(rider.id, rider);
  return rider;
}

export function issueToken(
  state: FakeState,
  session: { riderId: string; expiresAtMs?: number },
): Session {
  const token = randomUUID();
  const expiresAtMs = state.clock.now() + SESSION_LIFETIME_MS;
  state.sessions.set(token, Object.assign(session, { expiresAtMs }));
  return { token, expires_at: formatTime(expiresAtMs) };
}

export function findSessionRider(state: FakeState, token: string) {
  const session = state.sessions.get(token);
  const isValid = session && session.expiresAtMs > state.clock.now();
  return isValid ? state.riders.get(session.riderId) : undefined;
}

export const authHandlers = {
  "POST /auth/request": ({ state, body }) => {
    state.codes.set(body.email.toLowerCase(), {
      code: String(randomInt(1_000_000)).padStart(6, "0"),
      expiresAtMs: state.clock.now() + CODE_LIFETIME_MS,
      tryCount: 0,
    });
  },
  "POST /auth/verify": ({ state, body }) => {
    const email = body.email.toLowerCase();
    const entry = state.codes.get(email);
    if (entry) entry.tryCount += 1;
    const isUsable =
      entry && entry.tryCount <= MAX_TRY_COUNT && entry.expiresAtMs > state.clock.now();
    if (!isUsable || entry.code !== body.code) {
      throw createError(401, "invalid_code", "That code is wrong or has expired.");
    }
    state.codes.delete(email);
    return issueToken(state, { riderId: ensureRider(state, email).id });
  },
  "POST /auth/renew": ({ state, token }) => issueToken(state, state.sessions.get(token)!),
  "POST /auth/sign-out": ({ state, token }) => {
    state.sessions.get(token)!.expiresAtMs = 0;
  },
} satisfies Partial<Handlers>;
