/** Sample data, put straight into the fake's state. */
import { randomUUID } from "node:crypto";

import type { KeyValueStorage } from "@/lib/adapters";
import type { Contact, Rider, Trip } from "@/lib/api/types";
import type { LatLon } from "@/lib/geo/types";
import { createCredentialsStore } from "@/lib/session/credentials";

import { ensureRider, issueToken } from "./handlers/auth";
import { createRideRecord, describeLine, serializeRide } from "./handlers/community";
import { createTripRecord, summarizeTrip } from "./handlers/trips";
import { EZE, LA_TURBIE, ROQUEBRUNE } from "./sample-map";
import { formatTime, type FakeState, type RideRecord } from "./state";

const SAMPLE_LINE = [EZE, LA_TURBIE, ROQUEBRUNE];
const MINUTE_MS = 60_000;

export function createSeeds(state: FakeState) {
  return {
    /** An onboarded rider. The returned object is the stored one. */
    addRider(changes: Partial<Rider> = {}): Rider {
      const rider = ensureRider(state, changes.email ?? "camille@example.com");
      const profile = { display_name: "Camille Roux", phone_e164: "+33639981234" };
      return Object.assign(rider, profile, changes);
    },

    /** Stores a session on the phone. Call it before `createServices`. */
    async signIn(secureStorage: KeyValueStorage, rider: Rider) {
      const { token, expires_at: expiresAt } = issueToken(state, { riderId: rider.id });
      const credentials = { email: rider.email, token, expiresAtMs: Date.parse(expiresAt) };
      await createCredentialsStore(secureStorage).save(credentials);
    },

    addContact(rider: Rider, changes: Partial<Contact> = {}): Contact {
      const value = {
        id: randomUUID(),
        name: "Léa Moreau",
        phone_e164: `+3363998410${state.contacts.size % 10}`,
        share_enabled: true,
        ...changes,
      };
      state.contacts.set(value.id, { riderId: rider.id, value });
      return value;
    },

    /** An ended trip of 30 minutes along `points`. Each added trip is an hour older. */
    addTrip(rider: Rider, changes: Partial<Trip> = {}, points: LatLon[] = SAMPLE_LINE): Trip {
      const startMs = changes.started_at
        ? Date.parse(changes.started_at)
        : state.clock.now() - (state.trips.size + 1) * 60 * MINUTE_MS;
      const trip = createTripRecord(state, rider, changes.id ?? randomUUID());
      points.forEach(({ lat, lon }, index) => {
        const t = formatTime(startMs + (index * 30 * MINUTE_MS) / points.length);
        trip.points.set(t, { t, lat, lon, accuracy_m: 5 });
      });
      trip.value.status = "ended";
      trip.value.started_at = formatTime(startMs);
      trip.value.ended_at = formatTime(startMs + 30 * MINUTE_MS);
      summarizeTrip(trip);
      return Object.assign(trip.value, changes);
    },

    /** Also turns on the author's consent. Each added ride is listed first. */
    addCommunityRide(
      author: Rider,
      changes: Partial<RideRecord["value"]> = {},
      points: LatLon[] = SAMPLE_LINE,
    ) {
      author.consent_community = true;
      const fields = { ...describeLine(points), title: "The three corniches", ...changes };
      return serializeRide(state, createRideRecord(state, author, fields), author);
    },
  };
}
