import { screen } from "@testing-library/react-native";

import { UNAVAILABLE } from "@/test/fake-api";
import { createBend } from "@/test/fake-api/sample-map";
import { applyChange, pressButton } from "@/test/screens/interactions";
import { createPlan, getMapProps, renderRide, ROAD, TestMap } from "@/test/screens/render-ride";

const LONDON = { lat: 51.5072, lon: -0.1276 };

type App = Awaited<ReturnType<typeof renderRide>>;

const getStatus = (label: string) =>
  screen.getByRole("button", { name: `Protection status: ${label}` });

function rideRoad({ phone, advanceClock }: App, speedKmh: number, distanceM: number) {
  phone.motorcycle.rideRoad(ROAD, speedKmh);
  return advanceClock(Math.round(distanceM / (speedKmh / 3.6)) * 1000);
}

async function leaveRoute(app: App) {
  await rideRoad(app, 36, 200);
  app.phone.motorcycle.rideRoad([app.phone.motorcycle.getPosition(), LONDON], 50);
  await app.advanceClock(20_000);
}

describe("guidance", () => {
  it("shows the next manoeuvre and its distance", async () => {
    await rideRoad(await renderRide({ plan: createPlan() }), 36, 600);

    expect(screen.getByRole("button", { name: /^In 4[01]0 m: Turn right/ })).toBeVisible();
  });

  it("shows the distance left", async () => {
    await renderRide({ plan: createPlan() });

    expect(screen.getByText("1.5")).toBeVisible();
    expect(screen.getByText("km left")).toBeVisible();
  });

  it("lists the remaining steps", async () => {
    await renderRide({ plan: createPlan() });

    await pressButton(/Show all steps/);

    expect(screen.getAllByRole("listitem")).toHaveLength(2);
  });

  it("says that the rider has arrived", async () => {
    await rideRoad(await renderRide({ plan: createPlan() }), 54, 1600);

    expect(screen.getByText("You’ve arrived")).toBeVisible();
  });

  it("says that it is rerouting", async () => {
    const app = await renderRide({ plan: createPlan() });
    app.fakeApi.setFault("GET /routes", "stall");

    await rideRoad(app, 36, 200);
    app.phone.motorcycle.rideRoad([app.phone.motorcycle.getPosition(), LONDON], 50);
    await app.advanceClock(12_000);

    expect(screen.getByText("Rerouting")).toBeVisible();
  });

  it("says that it cannot reroute offline", async () => {
    const app = await renderRide({ plan: createPlan() });
    await applyChange(() => app.fakeApi.setOnline(false));

    await leaveRoute(app);

    expect(screen.getByText(/No data to reroute/)).toBeVisible();
  });

  it("says when the server gives no new route", async () => {
    const app = await renderRide({ plan: createPlan() });
    app.fakeApi.setFault("GET /routes", UNAVAILABLE);

    await leaveRoute(app);

    expect(screen.getByText(/No new route from here/)).toBeVisible();
  });

  it("shows the distance ridden without a destination", async () => {
    await rideRoad(await renderRide(), 54, 1200);

    expect(screen.getByText("1.2")).toBeVisible();
    expect(screen.getByText("km ridden")).toBeVisible();
  });

  it("speaks no instruction while muted", async () => {
    const app = await renderRide({ plan: createPlan() });
    await pressButton("Mute guidance");
    const { spokenTexts } = app.phone.store.getState();

    await rideRoad(app, 54, 1000);

    expect(app.phone.store.getState().spokenTexts).toEqual(spokenTexts);
  });
});

describe("bend banner", () => {
  const plan = createPlan({ bends: [createBend(ROAD, 600, 60)] });

  it("shows the advisory speed of a 60 m bend approached at 70 km/h", async () => {
    await rideRoad(await renderRide({ plan }), 70, 450);

    expect(screen.getByRole("alert", { name: /^Bend left, slow to 5[12] km\/h$/ })).toBeVisible();
  });

  it("does not show the rider's speed", async () => {
    await rideRoad(await renderRide({ plan }), 73, 450);

    expect(screen.queryByText(/\b73\b/)).toBeNull();
  });

  it("does not appear at 55 km/h", async () => {
    await rideRoad(await renderRide({ plan }), 55, 450);

    expect(screen.queryByRole("alert")).toBeNull();
  });
});

describe("map", () => {
  it("turns to the route's heading", async () => {
    await rideRoad(await renderRide({ plan: createPlan() }), 54, 1200);

    expect(getMapProps().camera).toMatchObject({ headingDeg: expect.closeTo(180, 0) });
  });

  it("follows the rider again after Recentre", async () => {
    const app = await renderRide({ plan: createPlan() });
    await applyChange(() => getMapProps().onGesture!());
    await rideRoad(app, 36, 100);
    const { camera } = getMapProps();

    await pressButton("Recentre");

    expect(getMapProps().camera).not.toEqual(camera);
  });

  it("follows again by itself once the rider has ridden on", async () => {
    const app = await renderRide({ plan: createPlan() });
    await applyChange(() => getMapProps().onGesture!());

    await rideRoad(app, 54, 400);

    expect(screen.queryByRole("button", { name: "Recentre" })).toBeNull();
  });

  it("changes only its top line at a fix", async () => {
    const app = await renderRide({ plan: createPlan() });
    await rideRoad(app, 36, 200);
    const lowerLines = getMapProps().lines.slice(0, -1);

    await app.advanceClock(1000);

    expect(lowerLines.filter((line) => !getMapProps().lines.includes(line))).toEqual([]);
  });
});

describe("detection status", () => {
  it("reads Detection on while all is well", async () => {
    await renderRide();

    expect(getStatus("Detection on")).toBeVisible();
  });

  it.each([
    ["Detection stopped", { sampleRateHz: 0 }],
    ["Detection limited", { sampleRateHz: 10 }],
    ["No GPS", { hasGps: false }],
  ])("reads %s", async (label, settings) => {
    const { phone, advanceClock } = await renderRide();

    phone.store.setState(settings);
    await advanceClock(15_000);

    expect(getStatus(label)).toBeVisible();
  });

  it("reads No data link", async () => {
    const { fakeApi } = await renderRide();

    await applyChange(() => fakeApi.setOnline(false));

    expect(getStatus("No data link")).toBeVisible();
  });

  it("follows a border crossing", async () => {
    const { phone, advanceClock } = await renderRide();

    phone.motorcycle.moveTo(LONDON);
    await advanceClock(10_000);

    expect(getStatus("Outside covered area")).toBeVisible();
  });

  it("adds a banner when no crash can be detected", async () => {
    const { phone, advanceClock } = await renderRide();

    phone.store.setState({ sampleRateHz: 0 });
    await advanceClock(15_000);

    expect(screen.getByRole("alert")).toHaveTextContent(/Not protected/);
  });
});

describe("ride", () => {
  it("keeps the screen awake", async () => {
    const { phone } = await renderRide();

    expect(phone.store.getState().isScreenKeptAwake).toBe(true);
  });

  it("is not ended by one tap", async () => {
    const { services } = await renderRide();

    await pressButton("End ride");

    expect(services.trip.store.getState().trip).not.toBeNull();
  });

  it("renders nothing for accelerometer samples", async () => {
    const Map = jest.fn(TestMap);
    const { phone, services, advanceClock } = await renderRide({ Map });
    phone.store.setState({ hasGps: false });
    await advanceClock(15_000);
    const onStateChange = jest.fn();
    services.trip.store.subscribe(onStateChange);
    Map.mockClear();

    await advanceClock(60_000);

    expect(phone.store.getState().isSampling).toBe(true);
    expect(onStateChange).not.toHaveBeenCalled();
    expect(Map).not.toHaveBeenCalled();
  });
});
