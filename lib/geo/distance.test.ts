import {
  getBearingDeg,
  getBearingDifferenceDeg,
  getDestinationPoint,
  getDistanceM,
} from "./distance";

const ORIGIN = { lat: 43.74, lon: 7.4 };

test("one degree of latitude is 111,195 m, as on the server", () => {
  expect(getDistanceM(ORIGIN, { lat: 44.74, lon: 7.4 })).toBeCloseTo(111_195, 0);
});

test.each([10, 90, 200, 350])(
  "a destination at %d° has that bearing and distance",
  (bearingDeg) => {
    const destination = getDestinationPoint(ORIGIN, 500, bearingDeg);
    expect(getBearingDeg(ORIGIN, destination)).toBeCloseTo(bearingDeg);
    expect(getDistanceM(ORIGIN, destination)).toBeCloseTo(500);
  },
);

test("the difference between bearings wraps at north", () => {
  expect(getBearingDifferenceDeg(350, 10)).toBe(20);
});
