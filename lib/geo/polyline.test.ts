import { decodePolyline, encodePolyline } from "./polyline";

test("a round trip keeps six decimals", () => {
  const points = [
    { lat: 43.725221, lon: 7.381823 },
    { lat: -20.899224, lon: -61.060865 },
  ];
  expect(decodePolyline(encodePolyline(points))).toEqual(points);
});
