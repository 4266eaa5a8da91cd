import * as fc from "fast-check";

import { createRouteFixes, createWrongTurnFixes } from "@/dev/scenarios/route-fixes";
import { createSyntheticRoute, type RouteSection } from "@/dev/scenarios/synthetic-route";
import type { Route } from "@/lib/api/types";
import { getDestinationPoint } from "@/lib/geo/distance";
import type { Fix } from "@/lib/geo/types";

import { createRouteNavigator } from "./route-navigator";

function ride(route: Route, fixes: Fix[]) {
  const navigator = createRouteNavigator(route);
  return fixes.map((fix) => navigator.addFix(fix));
}

function getSpokenTexts(route: Route, fixes: Fix[]) {
  return ride(route, fixes).flatMap(({ announcement }) => announcement?.text ?? []);
}

function hasReroute(route: Route, fixes: Fix[]) {
  return ride(route, fixes).some(({ needsReroute }) => needsReroute);
}

function moveSideways<T extends Fix>(fix: T, distanceM: number): T {
  return { ...fix, ...getDestinationPoint(fix, distanceM, 120) };
}

function renumberFixes(fixes: Fix[]): Fix[] {
  return fixes.map((fix, index) => ({ ...fix, timeMs: index * 1000 }));
}

const straightRoute = createSyntheticRoute([{ straightM: 3000 }]);
const turnRoute = createSyntheticRoute([
  { straightM: 1500 },
  { turnDeg: 90, step: { name: "Rue Grimaldi" } },
  { straightM: 1500 },
]);
const hairpinPair: RouteSection[] = [
  { straightM: 200 },
  { arcDeg: 180, radiusM: 8 },
  { straightM: 200 },
  { arcDeg: -180, radiusM: 8 },
];
const hairpinRoute = createSyntheticRoute([...hairpinPair, ...hairpinPair, { straightM: 200 }]);

describe("progress", () => {
  test("gives the distance and time left, and the next manoeuvre", () => {
    const { progress } = ride(turnRoute, createRouteFixes(turnRoute, { speedKmh: 54 }))[40]!;
    expect(progress).toMatchObject({
      offsetM: expect.closeTo(600, 0),
      remainingDistanceM: expect.closeTo(2400, 0),
      remainingDurationS: expect.closeTo(160, 0),
      nextStepIndex: 1,
      nextStepDistanceM: expect.closeTo(900, 0),
    });
  });

  test("never goes back, and never jumps to the next leg of a hairpin 16 m away", () => {
    const speedKmh = fc.integer({ min: 15, max: 70 });
    fc.assert(
      fc.property(fc.nat(), speedKmh, fc.boolean(), (seed, speed, hasHeading) => {
        const fixes = createRouteFixes(hairpinRoute, {
          speedKmh: speed,
          noiseM: 5,
          seed,
          hasHeading,
        });
        const offsetsM = ride(hairpinRoute, fixes).map(({ progress }) => progress.offsetM);
        const errorsM = fixes.map((fix, index) => Math.abs(offsetsM[index]! - fix.trueOffsetM));

        expect(offsetsM).toEqual([...offsetsM].sort((first, second) => first - second));
        expect(Math.max(...errorsM)).toBeLessThan(40);
      }),
      { seed: 1, numRuns: 60 },
    );
  });

  test("keeps a roundabout's step while the rider is on it", () => {
    const route = createSyntheticRoute([
      { straightM: 500 },
      { arcDeg: -270, radiusM: 15, step: { exit: 3 } },
      { straightM: 500 },
    ]);
    const { progress } = ride(route, createRouteFixes(route, { speedKmh: 36 }))[55]!;
    expect(progress).toMatchObject({ nextStepIndex: 1, nextStepDistanceM: 0 });
  });

  test("resumes at a stored offset", () => {
    const navigator = createRouteNavigator(turnRoute);
    navigator.setRoute(turnRoute, 1900);
    const update = navigator.addFix(createRouteFixes(turnRoute, { speedKmh: 36 })[200]!);
    expect(update.progress.offsetM).toBeCloseTo(2000, 0);
    expect(update.announcement).toBeNull();
  });

  test.each([{ lat: NaN }, { accuracyM: -1 }, { accuracyM: 300 }])(
    "ignores a fix with %p",
    (fields) => {
      const fix = { ...createRouteFixes(turnRoute, { speedKmh: 36 })[5]!, ...fields };
      expect(ride(turnRoute, [fix])[0]!.progress.offsetM).toBe(0);
    },
  );
});

describe("announcements", () => {
  test("each step is spoken once in advance and once at the turn", () => {
    expect(
      getSpokenTexts(turnRoute, createRouteFixes(turnRoute, { speedKmh: 30, noiseM: 5 })),
    ).toEqual([
      "Head northeast",
      "In 250 metres, turn right onto Rue Grimaldi",
      "Turn right onto Rue Grimaldi",
      "In 250 metres, arrive at your destination",
      "You have arrived at your destination",
    ]);
  });

  test.each([
    [36, 80],
    [108, 240],
  ])("at %d km/h the turn is spoken about %d m ahead", (speedKmh, expectedM) => {
    const update = ride(turnRoute, createRouteFixes(turnRoute, { speedKmh })).find(
      ({ announcement }) => announcement?.text.startsWith("Turn right"),
    );
    expect(Math.abs(update!.progress.nextStepDistanceM - expectedM)).toBeLessThan(speedKmh / 3);
  });

  test("a turn that follows closely is named with the first", () => {
    const route = createSyntheticRoute([
      { straightM: 500 },
      { turnDeg: 90 },
      { straightM: 15 },
      { turnDeg: -90 },
      { straightM: 500 },
    ]);
    expect(getSpokenTexts(route, createRouteFixes(route, { speedKmh: 60 }))).toContain(
      "Turn right, then turn left",
    );
  });

  test("waiting at the junction repeats nothing", () => {
    const fixes = createRouteFixes(turnRoute, {
      speedKmh: (offsetM) => (offsetM > 1470 && offsetM < 1490 ? 1 : 90),
      noiseM: 5,
    });
    const texts = getSpokenTexts(turnRoute, fixes).filter((text) => text.includes("Rue Grimaldi"));
    expect(texts).toHaveLength(2);
  });
});

describe("rerouting", () => {
  const fixes = createRouteFixes(straightRoute, { speedKmh: 50, noiseM: 5 });

  test.each([
    ["a missed turn", 1499, 0],
    ["a wrong turn", 700, -90],
    ["a fork at 30°", 700, 30],
    ["a U-turn", 700, 180],
  ])("%s reroutes within 10 s", (_, junctionM, turnDeg) => {
    const wrongFixes = createWrongTurnFixes(
      turnRoute,
      { startM: 0, junctionM, turnDeg },
      { speedKmh: 36, noiseM: 5 },
    );
    const rerouteIndex = ride(turnRoute, wrongFixes).findIndex(({ needsReroute }) => needsReroute);
    const delayS = wrongFixes[rerouteIndex]!.trueOffsetM / 10;
    expect(delayS).toBeGreaterThan(0);
    expect(delayS).toBeLessThanOrEqual(10);
  });

  test("a 60 s tunnel without fixes causes none, even through hairpins", () => {
    const tunnelFixes = createRouteFixes(hairpinRoute, { speedKmh: 40, noiseM: 5 }).filter(
      ({ timeMs }) => timeMs < 10_000 || timeMs > 70_000,
    );
    expect(hasReroute(hairpinRoute, tunnelFixes)).toBe(false);
  });

  test("a 60 s tunnel with inaccurate fixes causes none", () => {
    const tunnelFixes = fixes.map((fix, index) =>
      index > 20 && index <= 80 ? { ...moveSideways(fix, 150), accuracyM: 45 } : fix,
    );
    expect(hasReroute(straightRoute, tunnelFixes)).toBe(false);
  });

  test("two outliers in a row cause none", () => {
    const noisyFixes = fixes.map((fix, index) => (index % 10 > 7 ? moveSideways(fix, 80) : fix));
    expect(hasReroute(straightRoute, noisyFixes)).toBe(false);
  });

  test("a fuel stop 60 m from the road causes none", () => {
    const forecourtFixes = Array.from({ length: 300 }, (_, index) => ({
      ...moveSideways(fixes[50]!, Math.min(60, 3 * index, 3 * (299 - index))),
      speedMps: index < 20 || index >= 280 ? 3 : 0,
    }));
    const stopFixes = renumberFixes([...fixes.slice(0, 50), ...forecourtFixes, ...fixes.slice(51)]);
    expect(hasReroute(straightRoute, stopFixes)).toBe(false);
  });

  test("riding down a driveway to the route's start causes none", () => {
    const drivewayFixes = Array.from({ length: 40 }, (_, index) => ({
      ...moveSideways(fixes[0]!, 200 - 5 * index),
      speedMps: 5,
    }));
    expect(hasReroute(straightRoute, renumberFixes([...drivewayFixes, ...fixes]))).toBe(false);
  });

  test("riding away from the route's start reroutes", () => {
    const awayFixes = fixes.slice(0, 10).map((fix, index) => moveSideways(fix, 100 + 14 * index));
    expect(hasReroute(straightRoute, awayFixes)).toBe(true);
  });

  test("without a new route, guidance resumes where the rider rejoins", () => {
    const detourFixes = fixes.map((fix, index) =>
      index > 20 && index < 100 ? moveSideways(fix, 300) : fix,
    );
    const updates = ride(straightRoute, detourFixes);
    expect(updates[99]!.progress.isOffRoute).toBe(true);
    expect(updates[110]!.progress.isOffRoute).toBe(false);
    expect(Math.abs(updates[110]!.progress.offsetM - fixes[110]!.trueOffsetM)).toBeLessThan(20);
  });

  test("a rider who rejoins before a turn hears it again", () => {
    const turnFixes = createRouteFixes(turnRoute, { speedKmh: 36 });
    const texts = getSpokenTexts(
      turnRoute,
      renumberFixes([...turnFixes.slice(0, 170), ...turnFixes.slice(100)]),
    );
    expect(texts.filter((text) => text === "Turn right onto Rue Grimaldi")).toHaveLength(2);
  });

  test("a new route clears the off-route state", () => {
    const navigator = createRouteNavigator(hairpinRoute);
    const lastUpdate = fixes
      .slice(0, 40)
      .map((fix) => navigator.addFix(fix))
      .at(-1);
    navigator.setRoute(straightRoute);
    expect(lastUpdate?.needsReroute).toBe(true);
    expect(navigator.addFix(fixes[40]!).progress.isOffRoute).toBe(false);
  });
});

describe("arrival", () => {
  const side: RouteSection[] = [{ straightM: 300 }, { turnDeg: 90 }];
  const loopRoute = createSyntheticRoute([...side, ...side, ...side, { straightM: 300 }]);

  test("a loop arrives at its end, and not at its start", () => {
    const fixes = createRouteFixes(loopRoute, { speedKmh: 30, noiseM: 5 });
    const arrivalIndex = ride(loopRoute, fixes).findIndex(({ progress }) => progress.hasArrived);
    expect(fixes[arrivalIndex]!.trueOffsetM).toBeGreaterThan(1150);
  });

  test("waiting ten minutes at the start of a loop is no arrival", () => {
    const [start] = createRouteFixes(loopRoute, { speedKmh: 30 });
    const fixes = Array.from({ length: 600 }, (_, index) => ({
      ...moveSideways(start!, index % 15),
      speedMps: 0,
    }));
    expect(ride(loopRoute, renumberFixes(fixes)).at(-1)!.progress.hasArrived).toBe(false);
  });

  test("reaching the destination by another street is an arrival", () => {
    const fixes = createRouteFixes(straightRoute, { speedKmh: 36 }).map((fix, index) =>
      index > 270 && index < 300 ? moveSideways(fix, 80) : fix,
    );
    expect(ride(straightRoute, fixes).at(-1)!.progress).toMatchObject({
      hasArrived: true,
      isOffRoute: false,
      remainingDistanceM: 0,
    });
  });

  test("riding on after the arrival causes no reroute", () => {
    const shortRoute = createSyntheticRoute([{ straightM: 500 }]);
    expect(hasReroute(shortRoute, createRouteFixes(straightRoute, { speedKmh: 50 }))).toBe(false);
  });
});
