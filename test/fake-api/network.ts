import type { LiveSocket, NetworkAdapter } from "@/lib/adapters";

import { findSessionRider } from "./handlers/auth";
import { findOperation } from "./openapi";
import { handleRequest, type FakeRequest, type FakeResponse } from "./router";
import type { EndpointName, FakeState, IncidentRecord } from "./state";

type Transport = "http" | "socket";

/** `stall` never answers; `lose_response` applies the request and then fails. */
export type Fault = "stall" | "lose_response" | FakeResponse;

export interface RecordedRequest {
  /** A socket event is recorded under its HTTP endpoint. */
  name: EndpointName;
  transport: Transport;
  timeMs: number;
  query: Record<string, string>;
  body: unknown;
}

/** Each event's HTTP method, path, and the payload field that holds the path's id. */
const EVENT_ENDPOINTS: Record<string, [string, string, string]> = {
  "trip:position": ["POST", "/trips/:id/points", "trip_id"],
  "incident:create": ["PUT", "/incidents/:id", "id"],
  "incident:position": ["POST", "/incidents/:id/positions", "incident_id"],
};

function copyAsJson<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value));
}

export function createFakeNetwork(state: FakeState) {
  const requests: RecordedRequest[] = [];
  const faults = new Map<EndpointName, Fault>();
  const onlineListeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  let isSocketSilent = false;

  async function receiveRequest(transport: Transport, method: string, request: FakeRequest) {
    const { url, body } = request;
    const operation = findOperation(method, url.pathname);
    if (!operation) throw new Error(`No endpoint for ${method} ${url.pathname}`);
    if (!isOnline) throw new TypeError("Network request failed");

    const name = operation.name as EndpointName;
    const query = Object.fromEntries(url.searchParams);
    requests.push({ name, transport, timeMs: state.clock.now(), query, body });
    const fault = faults.get(name);
    if (fault === "stall") return new Promise<never>(() => {});
    if (typeof fault === "object") return fault;
    const response = copyAsJson(handleRequest(state, operation, request));
    if (fault === "lose_response") throw new TypeError("Network request failed");
    return response;
  }

  async function fetchResponse(request: Request) {
    const text = await request.text();
    const { status, body } = await receiveRequest("http", request.method, {
      url: new URL(request.url),
      token: request.headers.get("Authorization")?.replace("Bearer ", "") ?? "",
      body: text ? JSON.parse(text) : undefined,
    });
    const headers = { "Content-Type": "application/json" };
    return new Response(status === 204 ? null : JSON.stringify(body), { status, headers });
  }

  function openSocket(url: string, token: string): LiveSocket {
    const listeners = new Map<string, (payload: unknown) => void>();
    const isConnected = () => isOnline && findSessionRider(state, token) !== undefined;

    function notifyConnect() {
      if (isConnected()) listeners.get("connect")?.(undefined);
    }

    function forwardIncident({ riderId, value }: IncidentRecord) {
      if (!isConnected() || isSocketSilent) return;
      if (findSessionRider(state, token)?.id !== riderId) return;
      const payload = copyAsJson(value);
      void Promise.resolve().then(() => listeners.get("incident:update")?.(payload));
    }

    onlineListeners.add(notifyConnect);
    state.incidentListeners.add(forwardIncident);
    void Promise.resolve().then(notifyConnect);
    return {
      isConnected,
      on: (event, listener) => void listeners.set(event, listener),
      emitWithAck(event, payload, timeoutMs) {
        const [method, path, idField] = EVENT_ENDPOINTS[event]!;
        const { [idField]: id, ...body } = copyAsJson(payload as Record<string, string>);
        const request = { url: new URL(url + path.replace(":id", id!)), token, body };
        return new Promise((resolve, reject) => {
          const cancelTimer = state.clock.schedule(() => reject(new Error("timeout")), timeoutMs);
          if (isSocketSilent) return;
          receiveRequest("socket", method, request).then(resolve, reject).finally(cancelTimer);
        });
      },
      close() {
        listeners.clear();
        onlineListeners.delete(notifyConnect);
        state.incidentListeners.delete(forwardIncident);
      },
    };
  }

  const network: NetworkAdapter = {
    fetch: fetchResponse,
    openSocket,
    subscribe(listener) {
      onlineListeners.add(listener);
      listener(isOnline);
      return () => onlineListeners.delete(listener);
    },
  };

  return {
    network,
    /** The requests that arrived, oldest first: all of them, or one endpoint's. */
    getRequests: (name?: EndpointName) =>
      requests.filter((request) => name === undefined || request.name === name),
    setOnline(value: boolean) {
      isOnline = value;
      onlineListeners.forEach((listener) => listener(value));
    },
    /** Applies to both transports until it is set to null. */
    setFault(name: EndpointName, fault: Fault | null) {
      if (fault) faults.set(name, fault);
      else faults.delete(name);
    },
    /** A silent socket looks connected, but carries nothing in either direction. */
    setSocketSilent(value: boolean) {
      isSocketSilent = value;
    },
  };
}
