import createClient, { type Client } from "openapi-fetch";

import type { Clock, NetworkAdapter } from "@/lib/adapters";
import { withTimeout } from "@/lib/timing";

import { ApiError, ConnectionError } from "./errors";
import type { paths } from "./schema";

export const DEFAULT_TIMEOUT_MS = 30_000;

export type ApiClient = Client<paths>;

export interface ApiClientOptions {
  apiUrl: string;
  network: NetworkAdapter;
  clock: Clock;
  getToken(): string | null;
  /** Called with the token that the server answered with 401. */
  onTokenRejected(token: string): void;
  timeoutMs?: number;
}

/** Creates a typed client whose requests reject with a ConnectionError when no response arrives. */
export function createApiClient(options: ApiClientOptions): ApiClient {
  const { apiUrl, network, clock, timeoutMs = DEFAULT_TIMEOUT_MS } = options;

  /** Reads the body too, so that the timeout covers a link that stalls after the headers. */
  async function fetchBuffered(request: Request, token: string | null): Promise<Response> {
    const response = await network.fetch(request);
    const { status, headers } = response;
    const body = await response.text();
    // A proxy's or a captive portal's 401 says nothing about the token.
    const isJson = headers.get("Content-Type")?.startsWith("application/json");
    if (status === 401 && isJson && token) options.onTokenRejected(token);
    return new Response(body || null, { status, headers });
  }

  async function sendRequest(request: Request): Promise<Response> {
    const token = options.getToken();
    if (token) request.headers.set("Authorization", `Bearer ${token}`);

    const abortController = new AbortController();
    request.signal.addEventListener("abort", () => abortController.abort());
    const abortableRequest = new Request(request, { signal: abortController.signal });
    try {
      return await withTimeout(clock, fetchBuffered(abortableRequest, token), timeoutMs);
    } catch (error) {
      abortController.abort();
      throw new ConnectionError(`${request.method} request received no response`, { cause: error });
    }
  }

  return createClient<paths>({ baseUrl: apiUrl, fetch: sendRequest });
}

/** Returns the body of a successful response, and throws an ApiError for any other. */
export async function getData<Data>(
  request: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await request;
  if (!response.ok) throw new ApiError(response.status, error);
  return data as Data;
}
