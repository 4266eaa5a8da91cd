import { getData, type ApiClient } from "@/lib/api/client";
import { getDistanceM } from "@/lib/geo/distance";
import { getPointAt, measureLine } from "@/lib/geo/measured-line";
import { decodePolyline } from "@/lib/geo/polyline";
import type { LatLon } from "@/lib/geo/types";
import { EZE, MONACO } from "@/test/fake-api/sample-map";

import { describeContract, expect, expectRefusal, recordTrip, test } from "./fixtures";

const FIX_SPACING_M = 20;
const TURIN = { lat: 45.07, lon: 7.68 };

function formatPosition({ lat, lon }: LatLon) {
  return `${lat},${lon}`;
}

function requestRoutes(api: ApiClient, to: LatLon) {
  const query = { from: formatPosition(EZE), to: formatPosition(to), mode: "fast" as const };
  return api.GET("/routes", { params: { query } });
}

/** Records the first `lengthM` of the road from Èze to Monaco. */
async function recordRoadTrip(api: ApiClient, lengthM: number) {
  const [route] = (await getData(requestRoutes(api, MONACO))).routes;
  const line = measureLine(decodePolyline(route!.polyline));
  const positions = Array.from({ length: lengthM / FIX_SPACING_M + 1 }, (_, index) =>
    getPointAt(line, index * FIX_SPACING_M),
  );
  return recordTrip(api, positions);
}

async function publishRide(api: ApiClient) {
  await api.PATCH("/me", { body: { display_name: "Zoë O'Brien", consent_community: true } });
  const body = { trip_id: (await recordRoadTrip(api, 3000)).id, title: "Down to Monaco" };
  const ride = await getData(api.POST("/community-rides", { body }));
  return { ride, params: { path: { ride_id: ride.id } } };
}

describeContract(() => {
  test("search ignores case and accents", async ({ rider: { api } }) => {
    const query = { q: "EZE", lat: EZE.lat, lon: EZE.lon };

    const { items } = await getData(api.GET("/places", { params: { query } }));

    expect(items[0]).toMatchObject({ name: "Èze", kind: "town", has_road_data: true });
  });

  test("a reverse look-up names the town", async ({ rider: { api } }) => {
    const query = { lat: EZE.lat, lon: EZE.lon };

    expect((await getData(api.GET("/reverse", { params: { query } }))).town).toBe("Èze");
  });

  test("a route's steps run from depart to arrive along its line", async ({ rider: { api } }) => {
    const [route] = (await getData(requestRoutes(api, MONACO))).routes;

    const { lengthM } = measureLine(decodePolyline(route!.polyline));
    expect(route?.steps[0]).toMatchObject({ type: "depart", offset_m: 0 });
    expect(route?.steps.at(-1)).toMatchObject({
      type: "arrive",
      offset_m: expect.closeTo(lengthM, -1),
    });
  });

  test("a destination without road data is refused", async ({ rider: { api } }) => {
    await expectRefusal(requestRoutes(api, TURIN), 422, "no_road_data");
  });

  test("a look-ahead path starts at the rider", async ({ rider: { api } }) => {
    const query = { lat: EZE.lat, lon: EZE.lon, heading: 90 };

    const path = await getData(api.GET("/lookahead-path", { params: { query } }));

    expect(getDistanceM(decodePolyline(path.polyline)[0]!, EZE)).toBeLessThan(50);
  });

  test("a preview lacks the first and last 500 m", async ({ rider: { api } }) => {
    const body = { trip_id: (await recordRoadTrip(api, 3000)).id };

    const preview = await getData(api.POST("/community-rides/preview", { body }));

    expect(Math.abs(preview.distance_m - 2000)).toBeLessThan(100);
  });

  test("a trip of 1 km is too short to publish", async ({ rider: { api } }) => {
    const body = { trip_id: (await recordRoadTrip(api, 1000)).id };

    await expectRefusal(api.POST("/community-rides/preview", { body }), 422, "trip_too_short");
  });

  test("publishing needs the consent", async ({ rider: { api } }) => {
    const body = { trip_id: (await recordRoadTrip(api, 3000)).id, title: "Down to Monaco" };

    await expectRefusal(api.POST("/community-rides", { body }), 403, "consent_required");
  });

  test("a published ride is listed for another rider, in its region", async ({
    rider,
    otherRider,
  }) => {
    const { ride } = await publishRide(rider.api);

    const regions = await getData(otherRider.api.GET("/community-rides/regions"));
    const query = { region: ride.region, mode: ride.route_mode };
    const page = await getData(otherRider.api.GET("/community-rides", { params: { query } }));

    expect(regions.items).toContain(ride.region);
    expect(page.items).toContainEqual(
      expect.objectContaining({ id: ride.id, author_name: "Zoë O'Brien", is_mine: false }),
    );
  });

  test("a private ride is visible only to its author", async ({ rider, otherRider }) => {
    const { params } = await publishRide(rider.api);

    await rider.api.PATCH("/community-rides/{ride_id}", { params, body: { is_public: false } });

    expect((await getData(rider.api.GET("/community-rides/{ride_id}", { params }))).is_mine).toBe(
      true,
    );
    await expectRefusal(
      otherRider.api.GET("/community-rides/{ride_id}", { params }),
      404,
      "not_found",
    );
  });

  test("only the author can delete a ride", async ({ rider, otherRider }) => {
    const { params } = await publishRide(rider.api);

    await expectRefusal(
      otherRider.api.DELETE("/community-rides/{ride_id}", { params }),
      404,
      "not_found",
    );
    await getData(rider.api.DELETE("/community-rides/{ride_id}", { params }));
  });

  test("a ride's route ends where its line ends", async ({ rider: { api } }) => {
    const { ride, params } = await publishRide(api);
    const query = { from: formatPosition(EZE) };

    const route = await getData(
      api.GET("/community-rides/{ride_id}/route", { params: { ...params, query } }),
    );

    const [routeEnd, rideEnd] = [route, ride].map(({ polyline }) =>
      decodePolyline(polyline).at(-1)!,
    );
    expect(getDistanceM(routeEnd!, rideEnd!)).toBeLessThan(20);
  });
});
