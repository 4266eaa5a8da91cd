import { randomUUID } from "node:crypto";

import { getData, type ApiClient } from "@/lib/api/client";
import { getDestinationPoint } from "@/lib/geo/distance";
import { EZE, MUNICH } from "@/test/fake-api/sample-map";

import {
  createIncidentBody,
  describeContract,
  expect,
  expectRefusal,
  startTrip,
  test,
} from "./fixtures";

const VADUZ = { lat: 47.141, lon: 9.5209 };

async function createIncident(api: ApiClient, changes: object = {}) {
  const id = randomUUID();
  const params = { path: { incident_id: id } };
  const body = createIncidentBody(changes);
  const incident = await getData(api.PUT("/incidents/{incident_id}", { params, body }));
  const load = () => getData(api.GET("/incidents/{incident_id}", { params }));
  return { id, params, body, incident, load };
}

describeContract(() => {
  test("an incident of an unknown trip starts in countdown", async ({ rider: { api } }) => {
    const { incident } = await createIncident(api);

    expect(incident).toMatchObject({
      status: "countdown",
      attempts: 0,
      place_label: expect.stringContaining("Èze"),
    });
  });

  test("coverage follows the position", async ({ rider: { api } }) => {
    const inside = await createIncident(api, { lat: MUNICH.lat, lon: MUNICH.lon });
    const outside = await createIncident(api, VADUZ);

    expect([inside.incident.is_covered, outside.incident.is_covered]).toEqual([true, false]);
  });

  test("a retry does not postpone the deadline", async ({ rider: { api } }) => {
    const { params, body, load } = await createIncident(api, { elapsed_s: 59 });

    await api.PUT("/incidents/{incident_id}", { params, body: { ...body, elapsed_s: 0 } });

    await expect.poll(async () => (await load()).status).toBe("open");
  });

  test("a cancelled creation never opens", async ({ rider: { api } }) => {
    const { incident } = await createIncident(api, { elapsed_s: 300, is_cancelled: true });

    expect(incident.status).toBe("cancelled_by_rider");
  });

  test("a retry can carry the cancel", async ({ rider: { api } }) => {
    const { params, body, load } = await createIncident(api);

    await api.PUT("/incidents/{incident_id}", { params, body: { ...body, is_cancelled: true } });

    expect((await load()).status).toBe("cancelled_by_rider");
  });

  test("escalating opens it with a higher revision", async ({ rider: { api } }) => {
    const { params, incident } = await createIncident(api);

    const opened = await getData(api.POST("/incidents/{incident_id}/escalate", { params }));

    expect(opened.status).toBe("open");
    expect(opened.revision).toBeGreaterThan(incident.revision);
  });

  test("escalating a cancelled incident changes nothing", async ({ rider: { api } }) => {
    const { params } = await createIncident(api, { is_cancelled: true });

    const incident = await getData(api.POST("/incidents/{incident_id}/escalate", { params }));

    expect(incident.status).toBe("cancelled_by_rider");
  });

  for (const [distanceM, accuracyM, isRiding, expectedStatus] of [
    [60, 5, false, "cancelled_movement"],
    [40, 5, false, "open"],
    [60, 30, false, "open"],
    [0, 30, true, "cancelled_movement"],
  ] as const) {
    test(`a report at ${distanceM} ± ${accuracyM} m with is_riding ${isRiding} gives ${expectedStatus}`, async ({
      rider: { api },
    }) => {
      const { params } = await createIncident(api, { elapsed_s: 60 });
      const position = getDestinationPoint(EZE, distanceM, 0);
      const body = {
        ...position,
        t: new Date().toISOString(),
        accuracy_m: accuracyM,
        is_riding: isRiding,
      };

      const incident = await getData(
        api.POST("/incidents/{incident_id}/positions", { params, body }),
      );

      expect(incident.status).toBe(expectedStatus);
    });
  }

  test("an unresolved incident blocks the trip's end and the account's deletion", async ({
    rider: { api },
  }) => {
    const params = await startTrip(api);

    await createIncident(api, params.path);

    await expectRefusal(
      api.POST("/trips/{trip_id}/end", { params, body: {} }),
      409,
      "incident_unresolved",
    );
    await expectRefusal(api.DELETE("/me"), 409, "incident_unresolved");
  });

  test("another rider's incident is not found", async ({ rider, otherRider }) => {
    const { params } = await createIncident(rider.api);

    await expectRefusal(
      otherRider.api.POST("/incidents/{incident_id}/cancel", { params }),
      404,
      "not_found",
    );
  });

  test("three unanswered calls unlock the dispatch", async ({ backend, rider: { api } }) => {
    const operator = await backend.signInOperator();
    const { id, load } = await createIncident(api, { elapsed_s: 60 });
    for (const n of [1, 2]) await operator.logCall(id, n, "no_answer");
    await expect(operator.dispatchRescue(id)).rejects.toMatchObject({ code: "dispatch_locked" });

    await operator.logCall(id, 3, "no_answer");
    await operator.dispatchRescue(id);

    expect(await load()).toMatchObject({
      status: "rescue_sent",
      calls: [{ n: 1 }, { n: 2 }, { n: 3 }],
    });
  });

  test("a cancel after the dispatch keeps the status", async ({ backend, rider: { api } }) => {
    const operator = await backend.signInOperator();
    const { id, params } = await createIncident(api, { elapsed_s: 60 });
    await operator.logCall(id, 1, "answered");
    await operator.dispatchRescue(id);

    const incident = await getData(api.POST("/incidents/{incident_id}/cancel", { params }));

    expect(incident.status).toBe("rescue_sent");
  });
});
