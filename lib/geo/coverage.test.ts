import { readFileSync } from "node:fs";
import { join } from "node:path";

import { parse } from "csv-parse/sync";

import { isCovered } from "./coverage";

const referencePoints = parse<{ name: string; lat: string; lon: string; covered: string }>(
  readFileSync(join(__dirname, "../../server/tests/data/coverage-points.csv")),
  { columns: true },
);

test("classifies all 288 coastal, border and enclave points", () => {
  const misclassifiedPoints = referencePoints.filter(
    ({ lat, lon, covered }) =>
      isCovered({ lat: Number(lat), lon: Number(lon) }) !== (covered === "true"),
  );

  expect(referencePoints).toHaveLength(288);
  expect(misclassifiedPoints).toEqual([]);
});

test("a position with NaN coordinates is not covered", () => {
  expect(isCovered({ lat: NaN, lon: NaN })).toBe(false);
});
