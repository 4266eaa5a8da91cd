import { ApiError } from "@/lib/api/errors";

import { createError, createValidationError } from "./errors";
import { authHandlers, findSessionRider } from "./handlers/auth";
import { communityHandlers } from "./handlers/community";
import { incidentHandlers } from "./handlers/incidents";
import { mapHandlers } from "./handlers/maps";
import { riderHandlers } from "./handlers/riders";
import { tripHandlers } from "./handlers/trips";
import { findViolations, parseQuery, type Operation } from "./openapi";
import type { EndpointName, FakeState, Handlers } from "./state";

const handlers: Handlers = {
  ...authHandlers,
  ...communityHandlers,
  ...incidentHandlers,
  ...mapHandlers,
  ...riderHandlers,
  ...tripHandlers,
};

export interface FakeRequest {
  url: URL;
  token: string;
  body: unknown;
}

/** The shape of a socket acknowledgement too. */
export interface FakeResponse {
  status: number;
  body: unknown;
}

function runHandler(state: FakeState, operation: Operation, { url, token, body }: FakeRequest) {
  const rider = findSessionRider(state, token);
  if (operation.security && !rider) throw createError(401, "unauthorized", "Please sign in again.");
  const violations = findViolations(operation.requestBody, body ?? {});
  if (Object.keys(violations).length > 0) throw createValidationError(violations);

  const path = operation.pathPattern.exec(url.pathname)?.groups;
  const query = parseQuery(operation, url.searchParams);
  const handler = handlers[operation.name as EndpointName] as (request: unknown) => unknown;
  return handler({ state, rider, token, path, query, body: body ?? {} });
}

export function handleRequest(
  state: FakeState,
  operation: Operation,
  request: FakeRequest,
): FakeResponse {
  try {
    return { status: operation.successStatus, body: runHandler(state, operation, request) ?? null };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const { status, code, message, fields } = error;
    return { status, body: { code, message, ...(status === 422 && { fields }) } };
  }
}
