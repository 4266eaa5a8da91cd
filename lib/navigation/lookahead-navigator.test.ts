import { createRouteFixes, createWrongTurnFixes } from "@/dev/scenarios/route-fixes";
import { createSyntheticRoute } from "@/dev/scenarios/synthetic-route";
import type { LookaheadPath } from "@/lib/api/types";
import { measureLine, sliceLine } from "@/lib/geo/measured-line";
import { decodePolyline, encodePolyline } from "@/lib/geo/polyline";

import { createLookaheadNavigator } from "./lookahead-navigator";

const road = createSyntheticRoute(
  Array.from({ length: 20 }, (_, index) => [
    { straightM: 350 },
    { arcDeg: index % 2 === 0 ? 80 : -80, radiusM: 60 },
  ]).flat(),
);
const roadLine = measureLine(decodePolyline(road.polyline));
const fixes = createRouteFixes(road, { speedKmh: 70, noiseM: 5 });

/** What the server answers: the next 2 km of the road. */
function getPathFrom(startM: number): LookaheadPath {
  const endM = startM + 2000;
  return {
    polyline: encodePolyline(sliceLine(roadLine, startM, endM)),
    bends: road.bends
      .filter(({ start_m, end_m }) => start_m >= startM && end_m <= endM)
      .map((bend) => ({ ...bend, start_m: bend.start_m - startM, end_m: bend.end_m - startM })),
  };
}

function getRequestTimesS(rideFixes: typeof fixes, path?: LookaheadPath) {
  const navigator = createLookaheadNavigator();
  if (path) navigator.setPath(path);
  return rideFixes
    .filter((fix) => navigator.addFix(fix).pathRequest)
    .map(({ timeMs }) => timeMs / 1000);
}

test("every bend is warned of once across successive paths", () => {
  const navigator = createLookaheadNavigator();
  const warnings = fixes.flatMap((fix) => {
    const { newWarning, pathRequest } = navigator.addFix(fix);
    if (pathRequest) navigator.setPath(getPathFrom(fix.trueOffsetM));
    return newWarning ?? [];
  });
  expect(warnings.map(({ bend }) => bend.lat)).toEqual(road.bends.map(({ lat }) => lat));
});

test("a path along the wrong road in between causes no second warning", () => {
  const navigator = createLookaheadNavigator();
  const countWarnings = (start: number, end: number) =>
    fixes.slice(start, end).filter((fix) => navigator.addFix(fix).newWarning).length;
  navigator.setPath(getPathFrom(0));
  expect(countWarnings(0, 5)).toBe(1);

  navigator.setPath(
    createSyntheticRoute([{ straightM: 2000 }], { lat: 43, lon: 7, headingDeg: 0 }),
  );
  countWarnings(5, 10);
  navigator.setPath(getPathFrom(fixes[10]!.trueOffsetM));
  expect(countWarnings(10, 18)).toBe(0);
});

test("the first moving fix requests a path from its position and heading, without its speed", () => {
  const { lat, lon, headingDeg } = fixes[0]!;
  expect(createLookaheadNavigator().addFix(fixes[0]!).pathRequest).toEqual({
    lat,
    lon,
    headingDeg,
  });
});

test("an unanswered request is repeated every 5 s", () => {
  expect(getRequestTimesS(fixes.slice(0, 12))).toEqual([0, 5, 10]);
});

test("a rider at rest requests nothing", () => {
  const restFixes = fixes.slice(0, 30).map(({ timeMs }) => ({ ...fixes[0]!, timeMs, speedMps: 0 }));
  expect(getRequestTimesS(restFixes)).toEqual([]);
});

test("the next path is requested 20 s before the warning distance runs out", () => {
  const [firstRequestS] = getRequestTimesS(fixes, getPathFrom(0));
  expect(firstRequestS).toBe(Math.ceil((2000 - 300) / (70 / 3.6)) - 20);
});

test("leaving the path requests a new one within 10 s", () => {
  const wrongFixes = createWrongTurnFixes(
    road,
    { startM: 0, junctionM: 200, turnDeg: -90 },
    { speedKmh: 36 },
  );
  const [firstRequestS] = getRequestTimesS(wrongFixes, getPathFrom(0));
  expect(firstRequestS).toBeGreaterThan(20);
  expect(firstRequestS).toBeLessThanOrEqual(30);
});

test.each([null, -1, 0])("a heading of %p is derived from positions", (headingDeg) => {
  const navigator = createLookaheadNavigator();
  const [request] = createRouteFixes(road, { speedKmh: 70 }).flatMap(
    (fix) => navigator.addFix({ ...fix, headingDeg }).pathRequest ?? [],
  );
  expect(request?.headingDeg).toBeCloseTo(30, 0);
});

test("an empty path counts as missing", () => {
  expect(getRequestTimesS(fixes.slice(0, 1), { polyline: "", bends: [] })).toEqual([0]);
});
