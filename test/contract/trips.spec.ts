import { randomUUID } from "node:crypto";

import { getData } from "@/lib/api/client";
import { getDestinationPoint } from "@/lib/geo/distance";
import { EZE } from "@/test/fake-api/sample-map";

import {
  createPoints,
  describeContract,
  expect,
  expectRefusal,
  recordTrip,
  startTrip,
  test,
} from "./fixtures";

const KILOMETRE_LINE = Array.from({ length: 51 }, (_, index) =>
  getDestinationPoint(EZE, index * 20, 0),
);

function createShareToken() {
  return randomUUID().replaceAll("-", "");
}

describeContract(() => {
  test("an omitted share token is kept and a null one is revoked", async ({ rider: { api } }) => {
    const params = await startTrip(api);
    const token = createShareToken();
    await api.PUT("/trips/{trip_id}", { params, body: { share_token: token } });

    const kept = await getData(
      api.PUT("/trips/{trip_id}", { params, body: { route_mode: "fun" } }),
    );
    const revoked = await getData(
      api.PUT("/trips/{trip_id}", { params, body: { share_token: null } }),
    );

    expect([kept.share_token, revoked.share_token]).toEqual([token, null]);
  });

  test("with sharing off a token is dropped", async ({ rider: { api } }) => {
    await api.PATCH("/me", { body: { share_default: false } });
    const params = await startTrip(api);

    const body = { share_token: createShareToken() };
    const trip = await getData(api.PUT("/trips/{trip_id}", { params, body }));

    expect(trip.share_token).toBeNull();
  });

  test("repeated points are stored once", async ({ rider: { api } }) => {
    const params = await startTrip(api);
    const body = { points: createPoints(KILOMETRE_LINE) };

    await api.POST("/trips/{trip_id}/points", { params, body });
    await api.POST("/trips/{trip_id}/points", { params, body });

    expect((await getData(api.GET("/me/export"))).trips[0]?.points).toHaveLength(51);
  });

  test("a point with a speed is refused", async ({ rider: { api } }) => {
    const params = await startTrip(api);
    const body = { points: createPoints([EZE]).map((point) => ({ ...point, speed: 12 })) };

    await expectRefusal(
      api.POST("/trips/{trip_id}/points", { params, body }),
      422,
      "validation_error",
    );
  });

  test("points of an unknown trip are refused", async ({ rider: { api } }) => {
    const params = { path: { trip_id: randomUUID() } };
    const body = { points: createPoints([EZE]) };

    await expectRefusal(api.POST("/trips/{trip_id}/points", { params, body }), 404, "not_found");
  });

  test("an ended trip has its distance and counts in the totals", async ({ rider: { api } }) => {
    const trip = await recordTrip(api, KILOMETRE_LINE);

    expect(trip).toMatchObject({ status: "ended", distance_m: expect.closeTo(1000, -1) });
    expect(await getData(api.GET("/trips/totals"))).toMatchObject({
      trip_count: 1,
      distance_m: trip.distance_m,
    });
  });

  test("the list pages through ended trips only", async ({ rider: { api } }) => {
    const trips = [await recordTrip(api, [EZE]), await recordTrip(api, [EZE])];
    await startTrip(api);

    const first = await getData(api.GET("/trips", { params: { query: { limit: 1 } } }));
    const query = { limit: 1, cursor: first.next_cursor };
    const second = await getData(api.GET("/trips", { params: { query } }));

    const listedIds = [...first.items, ...second.items].map(({ id }) => id);
    expect(listedIds.sort()).toEqual(trips.map(({ id }) => id).sort());
    expect(second.next_cursor).toBeNull();
  });

  test("a sent share message stays sent", async ({ rider: { api } }) => {
    const contactBody = { name: "Léa", phone_e164: "+33639984107" };
    const contact = await getData(api.POST("/contacts", { body: contactBody }));
    const tripParams = await startTrip(api);
    const params = { path: { ...tripParams.path, message_id: randomUUID() } };

    for (const status of ["queued", "sent", "queued"] as const) {
      const body = { contact_id: contact.id, kind: "start" as const, status };
      await api.PUT("/trips/{trip_id}/share-messages/{message_id}", { params, body });
    }

    const trip = await getData(api.GET("/trips/{trip_id}", { params: tripParams }));
    expect(trip.share_messages).toMatchObject([{ status: "sent" }]);
  });

  test("a deleted trip is gone", async ({ rider: { api } }) => {
    const params = await startTrip(api);

    await getData(api.DELETE("/trips/{trip_id}", { params }));

    await expectRefusal(api.GET("/trips/{trip_id}", { params }), 404, "not_found");
  });

  test("another rider's trip is not found", async ({ rider, otherRider }) => {
    const params = await startTrip(rider.api);

    await expectRefusal(
      otherRider.api.PUT("/trips/{trip_id}", { params, body: {} }),
      404,
      "not_found",
    );
  });
});
