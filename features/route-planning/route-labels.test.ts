import { getDistanceM } from "@/lib/geo/distance";
import { createRoute, EZE, LA_TURBIE, MONACO, ROQUEBRUNE } from "@/test/fake-api/sample-map";

import { getLabelPositions, getRouteTrait } from "./route-labels";

const createOption = (bendScore: number, durationS: number) =>
  createRoute([EZE, MONACO], { bend_score: bendScore, duration_s: durationS });

describe("getRouteTrait", () => {
  it("names what sets each route apart", () => {
    const routes = [createOption(40, 1320), createOption(36, 1020), createOption(33, 1080)];

    expect(routes.map((route) => getRouteTrait(route, routes))).toEqual([
      "Most bends",
      "Fastest",
      "Gentlest",
    ]);
  });

  it("claims nothing for a tie", () => {
    const routes = [createOption(40, 1320), createOption(40, 1320)];

    expect(getRouteTrait(routes[0]!, routes)).toBeNull();
  });

  it("claims nothing for the only route", () => {
    const route = createOption(40, 1320);

    expect(getRouteTrait(route, [route])).toBeNull();
  });
});

describe("getLabelPositions", () => {
  it("labels a line where it leaves the others", () => {
    const [position] = getLabelPositions([
      [EZE, MONACO, ROQUEBRUNE],
      [EZE, LA_TURBIE, ROQUEBRUNE],
    ]);

    expect(getDistanceM(position!, MONACO)).toBeLessThan(300);
  });
});
