import { randomUUID } from "node:crypto";

import { parsePhoneNumberFromString, type CountryCode } from "libphonenumber-js";

import { createError, createValidationError } from "../errors";
import { formatTime, getOwned, listOwned, type Handlers } from "../state";
import { serializeRide } from "./community";
import { checkNoUnresolvedIncident } from "./incidents";
import { listPoints } from "./trips";

const MAX_CONTACT_COUNT = 5;

/** Returns `body` with its phone number in E.164, and without `phone_country`. */
function normalizePhone<Body extends { phone_e164?: string; phone_country?: string | null }>({
  phone_country: country,
  ...body
}: Body) {
  if (body.phone_e164 === undefined) return body;
  const text = body.phone_e164.trim().replace(/^00/, "+");
  const number = parsePhoneNumberFromString(text, (country ?? undefined) as CountryCode);
  if (!number?.isValid())
    throw createValidationError({ phone_e164: "Enter a valid phone number." });
  return { ...body, phone_e164: number.number };
}

export const riderHandlers = {
  "GET /me": ({ rider }) => rider,
  "PATCH /me": ({ state, rider, body }) => {
    Object.assign(rider, normalizePhone(body));
    rider.medical_notes ||= null;
    if (!rider.share_default) {
      for (const { value } of listOwned(state.trips, rider)) value.share_token = null;
    }
    return rider;
  },
  "DELETE /me": ({ state, rider }) => {
    checkNoUnresolvedIncident(listOwned(state.incidents, rider));
    const { sessions, contacts, trips, incidents, rides, supportMessages } = state;
    for (const rows of [sessions, contacts, trips, incidents, rides, supportMessages]) {
      for (const [id, { riderId }] of rows) if (riderId === rider.id) rows.delete(id);
    }
    state.riders.delete(rider.id);
  },
  "GET /me/export": ({ state, rider }) => ({
    format_version: 1,
    exported_at: formatTime(state.clock.now()),
    rider,
    contacts: listOwned(state.contacts, rider).map(({ value }) => value),
    incidents: listOwned(state.incidents, rider).map(({ value }) => value),
    community_rides: listOwned(state.rides, rider).map((ride) => serializeRide(state, ride, rider)),
    support_messages: listOwned(state.supportMessages, rider).map(({ value }) => value),
    trips: listOwned(state.trips, rider).map((trip) => ({
      ...trip.value,
      share_messages: trip.shareMessages,
      points: listPoints(trip),
    })),
  }),

  "GET /contacts": ({ state, rider }) => ({
    items: listOwned(state.contacts, rider).map(({ value }) => value),
  }),
  "POST /contacts": ({ state, rider, body }) => {
    const contact = { id: randomUUID(), share_enabled: true, ...normalizePhone(body) };
    if (listOwned(state.contacts, rider).length >= MAX_CONTACT_COUNT) {
      const message = "You can have up to 5 contacts. Remove one to add another.";
      throw createError(409, "contact_limit", message);
    }
    state.contacts.set(contact.id, { riderId: rider.id, value: contact });
    return contact;
  },
  "PATCH /contacts/{contact_id}": ({ state, rider, path, body }) => {
    const { value } = getOwned(state.contacts, rider, path.contact_id, "contact");
    return Object.assign(value, normalizePhone(body));
  },
  "DELETE /contacts/{contact_id}": ({ state, rider, path }) => {
    state.contacts.delete(getOwned(state.contacts, rider, path.contact_id, "contact").value.id);
  },

  "POST /support-messages": ({ state, rider, body }) => {
    const createdAt = formatTime(state.clock.now());
    const value = {
      ...body,
      id: randomUUID(),
      created_at: createdAt,
      answer: null,
      answered_at: null,
    };
    state.supportMessages.set(value.id, { riderId: rider.id, value });
    return value;
  },
} satisfies Partial<Handlers>;
