import { createRouteFixes, createWrongTurnFixes } from "@/dev/scenarios/route-fixes";
import { createSyntheticRoute, type RouteSection } from "@/dev/scenarios/synthetic-route";
import type { Route } from "@/lib/api/types";
import type { Fix } from "@/lib/geo/types";

import { getAdvisorySpeedKmh } from "./bend-warner";
import { createRouteNavigator } from "./route-navigator";

const BEND: RouteSection = { arcDeg: 90, radiusM: 60 };

/** `sections` start at 1,000 m. */
function createRoute(...sections: RouteSection[]) {
  return createSyntheticRoute([{ straightM: 1000 }, ...sections, { straightM: 1000 }]);
}

function ride(route: Route, fixes: Fix[]) {
  const navigator = createRouteNavigator(route);
  return fixes.map((fix) => navigator.addFix(fix));
}

function getWarnings(route: Route, speedKmh: number | ((offsetM: number) => number)) {
  const fixes = createRouteFixes(route, { speedKmh, noiseM: 5 });
  return ride(route, fixes).flatMap(({ newWarning }) => newWarning ?? []);
}

test("the advisory speed of a 60 m bend is 51.7 km/h", () => {
  expect(getAdvisorySpeedKmh(60)).toBeCloseTo(51.7, 1);
});

test("a 60 m bend at 70 km/h gives one warning, as it comes within 300 m", () => {
  const warnings = getWarnings(createRoute(BEND), 70);
  expect(warnings).toMatchObject([
    { bend: { direction: "right" }, advisorySpeedKmh: 51, bendCount: 1, isHairpin: false },
  ]);
  expect(warnings[0]!.distanceM).toBeGreaterThan(260);
  expect(warnings[0]!.distanceM).toBeLessThanOrEqual(300);
});

test.each([
  [55, 0],
  [56.8, 0],
  [56.9, 1],
])("a 60 m bend at %d km/h gives %d warnings", (speedKmh, expectedCount) => {
  expect(getWarnings(createRoute(BEND), speedKmh)).toHaveLength(expectedCount);
});

test.each<[string, RouteSection]>([
  ["a junction", { turnDeg: 90 }],
  ["a roundabout", { arcDeg: -180, radiusM: 15, step: { exit: 2 } }],
  ["a radius of 150 m", { arcDeg: 90, radiusM: 150 }],
])("%s gives no warning", (_, section) => {
  expect(getWarnings(createRoute(section), 120)).toEqual([]);
});

test("speeding up close to the bend gives a warning", () => {
  expect(getWarnings(createRoute(BEND), (offsetM) => (offsetM < 900 ? 50 : 70))).toHaveLength(1);
});

test("slowing down and speeding up again gives no second warning", () => {
  const getSpeedKmh = (offsetM: number) => (offsetM > 780 && offsetM < 880 ? 40 : 70);
  expect(getWarnings(createRoute(BEND), getSpeedKmh)).toHaveLength(1);
});

test("a tight U-shaped bend is a hairpin", () => {
  expect(getWarnings(createRoute({ arcDeg: -170, radiusM: 19 }), 60)).toMatchObject([
    { isHairpin: true, bend: { direction: "left" }, advisorySpeedKmh: 29 },
  ]);
});

test("bends that qualify together give one warning with the lowest advisory speed", () => {
  const route = createRoute(BEND, { arcDeg: -90, radiusM: 30 });
  expect(getWarnings(route, (offsetM) => (offsetM < 900 ? 30 : 70))).toMatchObject([
    { bendCount: 2, advisorySpeedKmh: 36, bend: { radius_m: 60 } },
  ]);
});

test("every bend of a winding road is in exactly one warning", () => {
  const pair = [BEND, { straightM: 20 }, { arcDeg: -90, radiusM: 20 }];
  const warnings = getWarnings(createRoute(...Array.from({ length: 10 }, () => pair).flat()), 80);
  expect(warnings.reduce((count, { bendCount }) => count + bendCount, 0)).toBe(20);
});

test("one banner counts down from the warning to the end of the bend", () => {
  const route = createRoute(BEND);
  const updates = ride(route, createRouteFixes(route, { speedKmh: 72 }));
  const banners = updates.flatMap(({ activeWarning }) => activeWarning ?? []);

  expect(new Set(banners.map(({ id }) => id)).size).toBe(1);
  expect(updates[45]!.activeWarning?.distanceM).toBeCloseTo(100, 0);
  expect(updates[54]!.activeWarning?.distanceM).toBe(0);
  expect(updates[55]!.activeWarning).toBeNull();
});

test("leaving the route clears the banner", () => {
  const route = createRoute(BEND);
  const fixes = createWrongTurnFixes(
    route,
    { startM: 0, junctionM: 850, turnDeg: -90 },
    { speedKmh: 70 },
  );
  expect(ride(route, fixes).at(-1)!.activeWarning).toBeNull();
});

test("a new route over the same bend does not warn again", () => {
  const route = createRoute(BEND);
  const fixes = createRouteFixes(route, { speedKmh: 72 });
  const navigator = createRouteNavigator(route);
  fixes.slice(0, 40).forEach((fix) => navigator.addFix(fix));

  const start = { ...fixes[40]!, headingDeg: fixes[40]!.headingDeg! };
  navigator.setRoute(createSyntheticRoute([{ straightM: 200 }, BEND, { straightM: 500 }], start));
  const updates = fixes.slice(40, 50).map((fix) => navigator.addFix(fix));

  expect(updates.filter(({ newWarning }) => newWarning)).toEqual([]);
  expect(updates.at(-1)!.activeWarning).not.toBeNull();
});

describe("beside a turn instruction", () => {
  /** At 72 km/h, the turn at 1,010 m is due at second 43. */
  function getEventTimesS(bendAfterTurnM: number, getSpeedKmh = (_: number) => 72) {
    const route = createRoute(
      { straightM: 10 },
      { turnDeg: 90 },
      { straightM: bendAfterTurnM },
      BEND,
    );
    const updates = ride(route, createRouteFixes(route, { speedKmh: getSpeedKmh }));
    return {
      instructionS: updates.findIndex(({ announcement }) => announcement?.text === "Turn right"),
      warningS: updates.findIndex(({ newWarning }) => newWarning),
    };
  }

  test("an instruction waits for a warning to end", () => {
    expect(getEventTimesS(140)).toEqual({ warningS: 43, instructionS: 46 });
  });

  test("a distant bend lets an instruction finish", () => {
    expect(getEventTimesS(160)).toEqual({ instructionS: 43, warningS: 47 });
  });

  test("a bend less than 8 s ahead interrupts an instruction", () => {
    const { instructionS, warningS } = getEventTimesS(20, (offsetM) => (offsetM < 910 ? 54 : 72));
    expect(warningS - instructionS).toBe(1);
  });
});
