import * as fc from "fast-check";

import { createMemoryStorage } from "@/dev/devices/memory-storage";
import { createTestClock, TEST_START_MS } from "@/test/helpers/test-clock";
import { captureWarnings } from "@/test/helpers/test-services";

import { ApiError, ConnectionError } from "../errors";
import type { Incident } from "../types";
import type { IncidentMessage, TripMessage } from "./messages";
import { createOutbox } from "./outbox";
import { MAX_CHUNK_COUNT, MAX_CHUNK_POINT_COUNT } from "./point-chunks";

const TRIP_ID = "trip";
const TRIP_END: TripMessage = {
  kind: "trip_end",
  tripId: TRIP_ID,
  endedAtMs: 0,
  hasArrived: false,
};
const LINK_UPDATE: TripMessage = {
  kind: "trip_update",
  tripId: TRIP_ID,
  body: { share_token: "a" },
};

beforeEach(captureWarnings);

async function createTestOutbox(storedItems = new Map<string, string>()) {
  const clock = createTestClock();
  const server = {
    messages: [] as (IncidentMessage | TripMessage)[],
    errors: [] as Error[],
    isOnline: true,
  };
  async function sendMessage(message: IncidentMessage | TripMessage) {
    const error = server.isOnline ? server.errors.shift() : new ConnectionError();
    if (error) throw error;
    server.messages.push(message);
    return {} as Incident;
  }
  const outbox = createOutbox({
    clock,
    storage: createMemoryStorage(storedItems),
    canSend: () => true,
    sendIncidentMessage: sendMessage,
    sendTripMessage: sendMessage,
    onIncidentMessageSettled() {},
    onTripMessageSettled() {},
  });
  await outbox.restore();

  return {
    clock,
    server,
    outbox,
    storedItems,
    addPoints(pointCount: number, firstIndex = 0) {
      for (let index = firstIndex; index < firstIndex + pointCount; index++) {
        const position = { lat: 43.7 + index / 7e4, lon: 7.3, accuracyM: 4.25 };
        outbox.addPoint(TRIP_ID, {
          ...position,
          timeMs: TEST_START_MS + index,
          speedMps: 20,
          headingDeg: 9,
        });
      }
    },
    getSentKinds: () => server.messages.map(({ kind }) => kind),
    getSentIndexes: () =>
      server.messages.flatMap((message) =>
        message.kind === "trip_points"
          ? message.points.map(([timeMs]) => timeMs - TEST_START_MS)
          : [],
      ),
  };
}

test("uploads points in one batch after 5 s", async () => {
  const { addPoints, clock, getSentKinds } = await createTestOutbox();
  addPoints(5);

  await clock.advance(4_999);
  expect(getSentKinds()).toEqual([]);
  await clock.advance(1);

  expect(getSentKinds()).toEqual(["trip_points"]);
});

test("keeps a point that is added during an upload", async () => {
  const { addPoints, outbox, getSentIndexes } = await createTestOutbox();
  addPoints(1);

  const flush = outbox.flush();
  await Promise.resolve();
  addPoints(1, 1);
  await flush;
  await outbox.flush();

  expect(getSentIndexes()).toEqual([0, 1]);
});

test("restores more than ten chunks in order", async () => {
  const before = await createTestOutbox();
  before.addPoints(12 * MAX_CHUNK_POINT_COUNT);

  const after = await createTestOutbox(before.storedItems);
  await after.outbox.flush();

  expect(after.getSentIndexes()).toEqual([...Array(12 * MAX_CHUNK_POINT_COUNT).keys()]);
});

test("leaves nothing in storage once all is sent", async () => {
  const { addPoints, outbox, storedItems } = await createTestOutbox();
  addPoints(450);

  await outbox.flush();

  expect(storedItems.size).toBe(0);
});

test("skips a corrupt row and sends the others", async () => {
  const before = await createTestOutbox();
  before.addPoints(MAX_CHUNK_POINT_COUNT + 1);
  before.storedItems.set("outbox/trip/0", '{"version":1,"val');

  const after = await createTestOutbox(before.storedItems);
  await after.outbox.flush();

  expect(after.getSentIndexes()).toEqual([MAX_CHUNK_POINT_COUNT]);
});

test("sends a change of the link ahead of queued points", async () => {
  const { addPoints, outbox, getSentKinds } = await createTestOutbox();
  addPoints(1);

  outbox.addTripMessage(LINK_UPDATE);
  await outbox.flush();

  expect(getSentKinds()).toEqual(["trip_update", "trip_points"]);
});

test("sends a link created after the trip's end after that end", async () => {
  const { addPoints, outbox, getSentKinds } = await createTestOutbox();
  addPoints(1);

  outbox.addTripMessage(TRIP_END);
  outbox.addTripMessage(LINK_UPDATE);
  await outbox.flush();

  expect(getSentKinds()).toEqual(["trip_points", "trip_end", "trip_update"]);
});

test.each([403, 404, 409, 422])("drops a message that the API refuses with %d", async (status) => {
  const { addPoints, outbox, server, getSentKinds } = await createTestOutbox();
  server.errors.push(new ApiError(status, { code: "refused", message: "Refused" }));
  addPoints(1);

  outbox.addTripMessage(TRIP_END);
  await outbox.flush();

  expect(getSentKinds()).toEqual(["trip_end"]);
});

test.each([
  ["401", new ApiError(401, { code: "unauthorized", message: "" })],
  ["429", new ApiError(429, { code: "rate_limited", message: "" })],
  ["500", new ApiError(500, { code: "server_error", message: "" })],
  ["a proxy's 403", new ApiError(403, "<html>Forbidden</html>")],
  ["a captive portal's 200", new SyntaxError("Unexpected token <")],
])("retries a message after %s", async (_name, error) => {
  const { outbox, server, clock, getSentKinds } = await createTestOutbox();
  server.errors.push(error);

  outbox.addTripMessage(TRIP_END);
  await clock.advance(5_000);

  expect(getSentKinds()).toEqual(["trip_end"]);
});

test("delivers each point once and in order through any outages", async () => {
  const stepsArbitrary = fc.array(
    fc.record({ pointCount: fc.nat(250), isOnline: fc.boolean(), waitS: fc.nat(6) }),
    { maxLength: 8 },
  );

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const { addPoints, outbox, server, clock, getSentIndexes } = await createTestOutbox();
      let totalCount = 0;
      for (const { pointCount, isOnline, waitS } of steps) {
        server.isOnline = isOnline;
        addPoints(pointCount, totalCount);
        totalCount += pointCount;
        await clock.advance(waitS * 1000);
      }
      server.isOnline = true;
      await outbox.flush();

      expect(getSentIndexes()).toEqual([...Array(totalCount).keys()]);
    }),
    { seed: 1, numRuns: 30 },
  );
});

test("thins the oldest points of a backlog beyond the limit, each chunk once", async () => {
  const storedItems = new Map<string, string>();
  for (let chunkIndex = 0; chunkIndex < MAX_CHUNK_COUNT; chunkIndex++) {
    const points = Array.from({ length: MAX_CHUNK_POINT_COUNT }, (_, index) => {
      const timeMs = (chunkIndex * MAX_CHUNK_POINT_COUNT + index) * 1000;
      return [TEST_START_MS + timeMs, 43.7, 7.3, 4];
    });
    const value = { kind: "trip_points", tripId: TRIP_ID, points };
    storedItems.set(`outbox/trip/${chunkIndex}`, JSON.stringify({ version: 1, value }));
  }
  const { outbox, getSentIndexes } = await createTestOutbox(storedItems);

  for (let index = 0; index < 2 * MAX_CHUNK_POINT_COUNT; index++) {
    const timeMs = TEST_START_MS + (MAX_CHUNK_COUNT * MAX_CHUNK_POINT_COUNT + index) * 1000;
    outbox.addPoint(TRIP_ID, {
      timeMs,
      lat: 43.7,
      lon: 7.3,
      accuracyM: 4,
      speedMps: 9,
      headingDeg: 9,
    });
  }

  expect(storedItems.size).toBe(MAX_CHUNK_COUNT);
  await outbox.flush();
  const timesMs = getSentIndexes();
  const intervalsMs = timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]!);
  expect(intervalsMs.lastIndexOf(2000)).toBe(2 * MAX_CHUNK_POINT_COUNT - 1);
  expect(new Set(intervalsMs)).toEqual(new Set([1000, 2000]));
});
