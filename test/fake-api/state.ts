import type { Clock } from "@/lib/adapters";
import type { components, paths } from "@/lib/api/schema";
import type {
  CommunityRideDetail,
  Contact,
  Incident,
  LookaheadPath,
  Place,
  Rider,
  Route,
  ShareMessage,
  TrackPoint,
  Trip,
} from "@/lib/api/types";

import { createNotFoundError } from "./errors";
import { SAMPLE_PLACES } from "./sample-map";

export type Schemas = components["schemas"];

export interface Owned<Value> {
  riderId: string;
  value: Value;
}

export interface TripRecord extends Owned<Trip> {
  /** By `t`, so a repeated point is stored once. */
  points: Map<string, TrackPoint>;
  shareMessages: ShareMessage[];
}

export interface IncidentRecord extends Owned<Incident> {
  /** Whether the incident ever reached the rescue desk. */
  wasOpened: boolean;
  reports: Schemas["IncidentPosition"][];
  /** A cancel arrived after the dispatch. */
  hasLateCancel: boolean;
}

export type RideRecord = Owned<Omit<CommunityRideDetail, "author_name" | "is_mine">>;

export function createState(clock: Clock) {
  return {
    clock,
    codes: new Map<string, { code: string; expiresAtMs: number; tryCount: number }>(),
    /** By token. A renewal adds a token for the same session object. */
    sessions: new Map<string, { riderId: string; expiresAtMs: number }>(),
    riders: new Map<string, Rider>(),
    contacts: new Map<string, Owned<Contact>>(),
    trips: new Map<string, TripRecord>(),
    incidents: new Map<string, IncidentRecord>(),
    rides: new Map<string, RideRecord>(),
    supportMessages: new Map<string, Owned<Schemas["SupportMessage"]>>(),
    places: [...SAMPLE_PLACES] as Place[],
    /** When set, these replace the generated answers of the routing endpoints. */
    routes: null as Route[] | null,
    lookaheadPath: null as LookaheadPath | null,
    incidentListeners: new Set<(incident: IncidentRecord) => void>(),
  };
}

export type FakeState = ReturnType<typeof createState>;

type JsonBody<Message> = Message extends { content: { "application/json": infer Body } }
  ? Body
  : void;

type Handler<Operation> = Operation extends {
  parameters: { path?: infer Path; query?: infer Query };
  requestBody?: infer RequestBody;
  responses: infer Responses;
}
  ? (request: {
      state: FakeState;
      /** Both are unset on a public endpoint. */
      rider: Rider;
      token: string;
      path: NonNullable<Path>;
      query: NonNullable<Query>;
      body: JsonBody<NonNullable<RequestBody>>;
    }) => JsonBody<Responses[keyof Responses & (200 | 201 | 204)]>
  : never;

type Method = "get" | "put" | "post" | "patch" | "delete";

type Endpoint = {
  [Path in keyof paths]: {
    [Verb in Method]: paths[Path][Verb] extends { responses: unknown }
      ? { name: `${Uppercase<Verb>} ${Path}`; handler: Handler<paths[Path][Verb]> }
      : never;
  }[Method];
}[keyof paths];

/** One handler for each JSON endpoint of the generated schema. */
export type Handlers = {
  [
    Entry in Endpoint as Exclude<Entry["name"], `GET /tiles/${string}` | "GET /health">
  ]: Entry["handler"];
};

export type EndpointName = keyof Handlers;

export function formatTime(timeMs: number) {
  return new Date(timeMs).toISOString();
}

export function listOwned<Row extends Owned<unknown>>(rows: Map<string, Row>, rider: Rider) {
  return [...rows.values()].filter(({ riderId }) => riderId === rider.id);
}

/** Another rider's object is a 404. */
export function getOwned<Row extends Owned<unknown>>(
  rows: Map<string, Row>,
  rider: Rider,
  id: string,
  objectName: string,
) {
  const row = rows.get(id);
  if (row?.riderId !== rider.id) throw createNotFoundError(objectName);
  return row;
}

export function getPage<Item>(items: Item[], query: { cursor?: string | null; limit?: number }) {
  const startIndex = Number(query.cursor ?? 0);
  const endIndex = startIndex + (query.limit ?? 20);
  const nextCursor = endIndex < items.length ? String(endIndex) : null;
  return { items: items.slice(startIndex, endIndex), next_cursor: nextCursor };
}
