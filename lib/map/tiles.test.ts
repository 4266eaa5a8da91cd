import { createStaticMapLayout } from "./tiles";

const EZE = { lat: 43.7278, lon: 7.3617 };
const ROQUEBRUNE = { lat: 43.7642, lon: 7.4628 };
const SIZE = { width: 358, height: 140 };
const MARGIN = 16;
const TEMPLATE = "/tiles/light/{z}/{x}/{y}.png";

describe("createStaticMapLayout", () => {
  it("fits the points to the margin on the tighter axis", () => {
    const layout = createStaticMapLayout([EZE, ROQUEBRUNE], SIZE, MARGIN, TEMPLATE);

    expect(layout.getFramePoint(ROQUEBRUNE).y).toBeCloseTo(MARGIN, -0.5);
    expect(layout.getFramePoint(EZE).y).toBeCloseTo(SIZE.height - MARGIN, -0.5);
  });

  it("covers the frame with tiles", () => {
    const { tiles, tileSize } = createStaticMapLayout([EZE, ROQUEBRUNE], SIZE, MARGIN, TEMPLATE);

    expect(tiles[0]!.left).toBeLessThanOrEqual(0);
    expect(tiles[0]!.top).toBeLessThanOrEqual(0);
    expect(tiles.at(-1)!.left + tileSize).toBeGreaterThanOrEqual(SIZE.width);
    expect(tiles.at(-1)!.top + tileSize).toBeGreaterThanOrEqual(SIZE.height);
  });

  it("uses the standard XYZ tile of a position", () => {
    const { tiles } = createStaticMapLayout([EZE, ROQUEBRUNE], SIZE, MARGIN, TEMPLATE);

    expect(tiles.map((tile) => tile.url)).toContain("/tiles/light/12/2131/1493.png");
  });

  it("draws tiles no larger than maxTileScale", () => {
    const { tileSize } = createStaticMapLayout([EZE, ROQUEBRUNE], SIZE, MARGIN, TEMPLATE, 0.5);

    expect(tileSize).toBeLessThanOrEqual(128);
  });

  it("centres a single point", () => {
    const { x, y } = createStaticMapLayout([EZE], SIZE, MARGIN, TEMPLATE).getFramePoint(EZE);

    expect([Math.round(x), Math.round(y)]).toEqual([SIZE.width / 2, SIZE.height / 2]);
  });
});
