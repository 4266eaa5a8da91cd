import { getDestinationPoint, getDistanceM } from "./distance";
import { getPointAt, measureLine, sliceLine } from "./measured-line";

const start = { lat: 43.74, lon: 7.4 };
const corner = getDestinationPoint(start, 100, 0);
const end = getDestinationPoint(corner, 200, 90);
const line = measureLine([start, corner, corner, end]);

test("measuring drops duplicate points", () => {
  expect(line.offsetsM.map(Math.round)).toEqual([0, 100, 300]);
});

test("measuring refuses an empty line", () => {
  expect(() => measureLine([])).toThrow("points must hold at least 1 point");
});

test("a point between vertices has its segment's heading", () => {
  const point = getPointAt(line, 150);
  expect(getDistanceM(point, corner)).toBeCloseTo(50);
  expect(point.headingDeg).toBeCloseTo(90);
});

test("an offset outside the line gives its nearest end", () => {
  expect(getPointAt(line, -10)).toMatchObject(start);
  expect(getPointAt(line, 999)).toMatchObject(end);
});

test("a line of one point gives that point", () => {
  expect(getPointAt(measureLine([start]), 10)).toMatchObject(start);
});

test("a slice keeps the vertices between its ends", () => {
  const slice = sliceLine(line, 60, 130);
  expect(slice[1]).toEqual(corner);
  expect(measureLine(slice).lengthM).toBeCloseTo(70);
});
