import type { NetworkAdapter } from "@/lib/adapters";
import { createTestClock } from "@/test/helpers/test-clock";

import { createApiClient, DEFAULT_TIMEOUT_MS, getData } from "./client";
import { ActionError, ApiError, ConnectionError, getErrorMessage } from "./errors";

function createTestClient(fetch: NetworkAdapter["fetch"]) {
  const clock = createTestClock();
  const onTokenRejected = jest.fn();
  const network = { fetch } as NetworkAdapter;
  const apiUrl = "https://outrider.example";
  const api = createApiClient({
    apiUrl,
    network,
    clock,
    getToken: () => "secret",
    onTokenRejected,
  });
  return { api, clock, onTokenRejected };
}

test("sends the token as a bearer header", async () => {
  const fetch = jest.fn(async (_request: Request) => Response.json({}));

  await createTestClient(fetch).api.GET("/me");

  expect(fetch.mock.lastCall?.[0].headers.get("Authorization")).toBe("Bearer secret");
});

test("throws an error response as an ApiError", async () => {
  const body = { code: "validation_error", message: "Check this.", fields: { name: "Too long." } };
  const { api } = createTestClient(async () => Response.json(body, { status: 422 }));

  await expect(getData(api.GET("/me"))).rejects.toMatchObject({ status: 422, ...body });
});

test("reports the token of a 401", async () => {
  const { api, onTokenRejected } = createTestClient(async () =>
    Response.json({ code: "unauthorized", message: "Please sign in again." }, { status: 401 }),
  );

  await api.GET("/me");

  expect(onTokenRejected).toHaveBeenCalledWith("secret");
});

test("keeps the token after a 401 that is not the API's", async () => {
  const { api, onTokenRejected } = createTestClient(
    async () => new Response("<html>Log in to this Wi-Fi</html>", { status: 401 }),
  );

  await api.GET("/me");

  expect(onTokenRejected).not.toHaveBeenCalled();
});

test("aborts a request that exceeds the timeout", async () => {
  const fetch = jest.fn((_request: Request) => new Promise<Response>(() => {}));
  const { api, clock } = createTestClient(fetch);

  const result = api.GET("/me").catch((error) => error);
  await clock.advance(DEFAULT_TIMEOUT_MS);

  expect(await result).toBeInstanceOf(ConnectionError);
  expect(fetch.mock.lastCall?.[0].signal.aborted).toBe(true);
});

test("applies the timeout to a body that stalls", async () => {
  const { api, clock } = createTestClient(async () => new Response(new ReadableStream()));

  const result = api.GET("/me").catch((error) => error);
  await clock.advance(DEFAULT_TIMEOUT_MS);

  expect(await result).toBeInstanceOf(ConnectionError);
});

test.each([
  [new ApiError(409, { code: "contact_limit", message: "Up to 5." }), "Up to 5."],
  [new ApiError(503, { code: "mail_unavailable", message: "No mail. Try again." }), "No mail"],
  [new ApiError(502, "<html>Bad Gateway</html>"), "unavailable right now"],
  [new ConnectionError("GET request received no response"), "Check your connection"],
  [new ActionError("End your ride first."), "End your ride first."],
  [new TypeError("undefined is not a function"), "Something went wrong"],
])("getErrorMessage words %s for the rider", (error, expectedText) => {
  expect(getErrorMessage(error)).toContain(expectedText);
});
