import * as fc from "fast-check";

import { getDestinationPoint } from "./distance";
import { measureLine } from "./measured-line";
import { findProjections } from "./projection";

const start = { lat: 43.74, lon: 7.4 };
const straightLine = measureLine([start, getDestinationPoint(start, 1000, 30)]);
const position = getDestinationPoint(getDestinationPoint(start, 400, 30), 15, 120);

test("projects at a right angle", () => {
  expect(
    findProjections(straightLine, position, { startM: 0, endM: 1000, maxDistanceM: 20 }),
  ).toEqual([
    {
      offsetM: expect.closeTo(400, 1),
      distanceM: expect.closeTo(15, 1),
      headingDeg: expect.closeTo(30, 1),
    },
  ]);
});

test("ignores the part of a segment outside the range", () => {
  expect(
    findProjections(straightLine, position, { startM: 0, endM: 300, maxDistanceM: 20 }),
  ).toEqual([]);
});

test("skipping distant stretches loses no projection", () => {
  const segment = fc.tuple(fc.integer({ min: 1, max: 150 }), fc.nat(359));
  fc.assert(
    fc.property(
      fc.array(segment, { minLength: 100, maxLength: 200 }),
      fc.nat(100),
      (segments, index) => {
        const points = [start];
        for (const [lengthM, bearingDeg] of segments) {
          points.push(getDestinationPoint(points.at(-1)!, lengthM, bearingDeg));
        }
        const line = measureLine(points);
        const project = (maxDistanceM: number) =>
          findProjections(line, points[index]!, { startM: 0, endM: line.lengthM, maxDistanceM });

        expect(project(30)).toEqual(project(Infinity).filter(({ distanceM }) => distanceM <= 30));
      },
    ),
    { seed: 1, numRuns: 50 },
  );
});
