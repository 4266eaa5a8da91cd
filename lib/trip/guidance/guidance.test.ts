import { START_POSITION } from "@/dev/devices/simulated-phone";
import { createSyntheticRoute, type RouteSection } from "@/dev/scenarios/synthetic-route";
import type { Route } from "@/lib/api/types";
import { decodePolyline } from "@/lib/geo/polyline";
import { UNAVAILABLE } from "@/test/fake-api";
import {
  createTestServices,
  startTestRide,
  type TestServices,
  type TestServicesOptions,
} from "@/test/helpers/test-services";

import type { TripPlan } from "../types";

function createRoute(sections: RouteSection[]) {
  return createSyntheticRoute(sections, { ...START_POSITION, headingDeg: 90 });
}

const BEND_ROUTE = createRoute([
  { straightM: 600 },
  { arcDeg: -90, radiusM: 60 },
  { straightM: 600 },
]);
const TURN_ROUTE = createRoute([{ straightM: 500 }, { turnDeg: 90 }, { straightM: 1500 }]);
const STRAIGHT_ROAD = createRoute([{ straightM: 3000 }]);

function createPlan(route: Route): TripPlan {
  const destination = { ...decodePolyline(route.polyline).at(-1)!, name: "La Turbie" };
  return { mode: "fun", destination, route };
}

function rideAlong(app: TestServices, road: Route, speedKmh: number) {
  app.phone.motorcycle.rideRoad(decodePolyline(road.polyline), speedKmh);
}

async function followRoute(route: Route, speedKmh: number, options?: TestServicesOptions) {
  const app = await createTestServices(options);
  await app.trip.startTrip(createPlan(route));
  rideAlong(app, route, speedKmh);
  return app;
}

/** Plans TURN_ROUTE, whose turn comes after 36 s, and rides straight on. */
async function missTurn() {
  const app = await followRoute(TURN_ROUTE, 50);
  rideAlong(app, STRAIGHT_ROAD, 50);
  return app;
}

describe("instructions", () => {
  test("are spoken ahead of the turn", async () => {
    const app = await followRoute(TURN_ROUTE, 50);

    await app.advanceSeconds(35);

    expect(app.getPhoneState().spokenTexts).toContainEqual(expect.stringMatching(/turn right/i));
  });

  test("and bend warnings are silent when muted", async () => {
    const app = await followRoute(BEND_ROUTE, 70);

    app.trip.setMuted(true);
    await app.advanceSeconds(80);

    expect(app.getPhoneState()).toMatchObject({ spokenTexts: [], clips: [] });
  });

  test("mute never silences the crash alarm", async () => {
    const app = await startTestRide();
    app.trip.setMuted(true);

    await app.crash();

    expect(app.getPhoneState().alarm).toBe("countdown");
  });
});

describe("bend warnings", () => {
  test.each([
    [70, ["bend_left"]],
    [55, []],
  ])("a 60 m bend at %d km/h plays %j", async (speedKmh, expectedClips) => {
    const app = await followRoute(BEND_ROUTE, speedKmh);

    await app.advanceSeconds(60);

    expect(app.getPhoneState().clips).toEqual(expectedClips);
  });

  test("with audio off show only the banner", async () => {
    const app = await followRoute(BEND_ROUTE, 70, { rider: { audio_alerts: false } });

    await app.advanceSeconds(25);

    expect(app.getState().guidance.bendWarning).not.toBeNull();
    expect(app.getPhoneState().clips).toEqual([]);
  });

  test("when off show and play nothing", async () => {
    const app = await followRoute(BEND_ROUTE, 70, { rider: { bend_alerts: false } });

    await app.advanceSeconds(25);

    expect(app.getState().guidance.bendWarning).toBeNull();
    expect(app.getPhoneState().clips).toEqual([]);
  });

  test("work without a destination", async () => {
    const app = await startTestRide();
    app.fakeApi.state.lookaheadPath = BEND_ROUTE;

    rideAlong(app, BEND_ROUTE, 70);
    await app.advanceSeconds(60);

    expect(app.getPhoneState().clips).toEqual(["bend_left"]);
  });

  test("work off the route while no reroute arrives", async () => {
    const road = createRoute([
      { straightM: 1200 },
      { arcDeg: -90, radiusM: 60 },
      { straightM: 600 },
    ]);
    const app = await followRoute(TURN_ROUTE, 70);
    app.fakeApi.setFault("GET /routes", UNAVAILABLE);
    app.fakeApi.state.lookaheadPath = road;

    rideAlong(app, road, 70);
    await app.advanceSeconds(70);

    expect(app.getPhoneState().clips).toEqual(["bend_left"]);
  });

  test("request a failing look-ahead path no more than every 20 s", async () => {
    const app = await startTestRide();
    app.fakeApi.setFault("GET /lookahead-path", UNAVAILABLE);

    rideAlong(app, STRAIGHT_ROAD, 70);
    await app.advanceSeconds(59);

    expect(app.fakeApi.getRequests("GET /lookahead-path")).toHaveLength(3);
  });
});

describe("a missed turn", () => {
  test("requests a route in the same mode, with the heading", async () => {
    const app = await missTurn();

    await app.advanceSeconds(46);

    expect(app.fakeApi.getRequests("GET /routes")).toMatchObject([
      { query: { mode: "fun", heading: "90" } },
    ]);
  });

  test("replaces the route, also in storage", async () => {
    const app = await missTurn();
    await app.advanceSeconds(46);

    await app.restart();

    expect(app.getState().trip?.plan?.route.name).toBe("Basse Corniche");
  });

  test("offline keeps the old route and says so", async () => {
    const app = await missTurn();
    app.fakeApi.setOnline(false);

    await app.advanceSeconds(50);

    expect(app.getState().trip?.plan?.route).toBe(TURN_ROUTE);
    expect(app.getState().guidance.rerouteStatus).toBe("offline");
  });

  test("is rerouted once the link returns", async () => {
    const app = await missTurn();
    app.fakeApi.setOnline(false);
    await app.advanceSeconds(50);

    app.fakeApi.setOnline(true);
    await app.advanceSeconds(11);

    expect(app.getState().trip?.plan?.route).not.toBe(TURN_ROUTE);
  });

  test("on a community ride rejoins the line ahead", async () => {
    const app = await createTestServices();
    const ride = app.fakeApi.addCommunityRide(app.rider, {}, decodePolyline(TURN_ROUTE.polyline));
    await app.trip.startTrip({ ...createPlan(TURN_ROUTE), communityRideId: ride.id });

    rideAlong(app, STRAIGHT_ROAD, 50);
    await app.advanceSeconds(46);

    const [request] = app.fakeApi.getRequests("GET /community-rides/{ride_id}/route");
    expect(Number(request?.query.remaining_m)).toBeCloseTo(1500, -2);
  });
});

test("a restored ride resumes at its progress", async () => {
  const app = await followRoute(TURN_ROUTE, 50);
  await app.advanceSeconds(100);

  await app.restart();
  await app.advanceSeconds(2);

  expect(app.getState().guidance.progress).toMatchObject({
    isOffRoute: false,
    offsetM: expect.closeTo(1389, -2),
  });
});

test("an arrival is reported with the trip's end", async () => {
  const app = await followRoute(BEND_ROUTE, 50);
  await app.advanceSeconds(100);

  await app.trip.endTrip();
  await app.advanceSeconds(0);

  expect(app.getServerTrip().value.has_arrived).toBe(true);
});
