import { randomUUID } from "node:crypto";

import type { LiveSocket } from "@/lib/adapters";
import { getData } from "@/lib/api/client";
import { EZE } from "@/test/fake-api/sample-map";

import {
  createIncidentBody,
  createPoints,
  describeContract,
  expect,
  startTrip,
  test as contractTest,
} from "./fixtures";

const ACK_TIMEOUT_MS = 15_000;

const test = contractTest.extend<{ socket: LiveSocket }>({
  async socket({ backend, rider }, provide) {
    const socket = backend.network.openSocket(backend.apiUrl, rider.token);
    await new Promise((resolve) => socket.on("connect", resolve));
    await provide(socket);
    socket.close();
  },
});

describeContract(() => {
  test("trip:position stores the points", async ({ rider: { api }, socket }) => {
    const payload = { ...(await startTrip(api)).path, points: createPoints([EZE]) };

    const ack = await socket.emitWithAck("trip:position", payload, ACK_TIMEOUT_MS);

    expect(ack).toEqual({ status: 204, body: null });
    expect((await getData(api.GET("/me/export"))).trips[0]?.points).toHaveLength(1);
  });

  test("a refused event is acknowledged with the error", async ({ socket }) => {
    const payload = { trip_id: randomUUID(), points: createPoints([EZE]) };

    const ack = await socket.emitWithAck("trip:position", payload, ACK_TIMEOUT_MS);

    expect(ack).toMatchObject({ status: 404, body: { code: "not_found" } });
  });

  test("incident:create and incident:position answer with the incident", async ({ socket }) => {
    const id = randomUUID();
    const report = { incident_id: id, ...createPoints([EZE])[0], is_riding: true };

    const acks = [
      await socket.emitWithAck("incident:create", createIncidentBody({ id }), ACK_TIMEOUT_MS),
      await socket.emitWithAck("incident:position", report, ACK_TIMEOUT_MS),
    ];

    expect(acks).toMatchObject([
      { status: 200, body: { id, status: "countdown" } },
      { status: 200, body: { id, status: "cancelled_movement" } },
    ]);
  });

  test("incident:update tells the rider of the desk's action", async ({ backend, socket }) => {
    const operator = await backend.signInOperator();
    const id = randomUUID();
    const updates: unknown[] = [];
    socket.on("incident:update", (payload) => updates.push(payload));
    await socket.emitWithAck(
      "incident:create",
      createIncidentBody({ id, elapsed_s: 60 }),
      ACK_TIMEOUT_MS,
    );

    await operator.closeIncident(id);

    await expect.poll(() => updates.at(-1)).toMatchObject({ id, status: "closed_ok" });
  });
});
