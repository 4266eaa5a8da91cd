import type { LatLon } from "@/lib/geo/types";

import { getBounds, getFitZoom, MAX_TILE_ZOOM, projectPosition, TILE_SIZE } from "./projection";
import type { Point, Size } from "./projection";

export type MapStyle = "light" | "dark";

export function getTileUrlTemplate(apiUrl: string, style: MapStyle): string {
  return `${apiUrl}/tiles/${style}/{z}/{x}/{y}.png`;
}

export interface StaticMapLayout {
  /** `left` and `top` are relative to the frame. */
  tiles: { url: string; left: number; top: number }[];
  tileSize: number;
  getFramePoint(position: LatLon): Point;
}

/**
 * Positions the tiles of a map without gestures, so that `points` fit `margin` inside `size`.
 * Tiles, and so their labels, are drawn at `maxTileScale` or smaller.
 */
export function createStaticMapLayout(
  points: LatLon[],
  size: Size,
  margin: number,
  tileUrlTemplate: string,
  maxTileScale = 1,
): StaticMapLayout {
  const bounds = getBounds(points);
  const innerSize = { width: size.width - 2 * margin, height: size.height - 2 * margin };
  const fitZoom = getFitZoom(bounds, innerSize);
  const tileZoom = Math.min(MAX_TILE_ZOOM, Math.ceil(fitZoom - Math.log2(maxTileScale)));
  // Whole-point tile sizes and offsets leave no seam between tiles.
  const tileSize = Math.floor(TILE_SIZE * 2 ** (fitZoom - tileZoom));
  const zoom = tileZoom + Math.log2(tileSize / TILE_SIZE);

  const southWest = projectPosition(bounds.southWest, zoom);
  const northEast = projectPosition(bounds.northEast, zoom);
  const originX = Math.round((southWest.x + northEast.x - size.width) / 2);
  const originY = Math.round((southWest.y + northEast.y - size.height) / 2);

  const getTileIndexes = (origin: number, length: number): number[] => {
    const first = Math.max(0, Math.floor(origin / tileSize));
    const last = Math.min(2 ** tileZoom - 1, Math.floor((origin + length - 1) / tileSize));
    return Array.from({ length: last - first + 1 }, (_, index) => first + index);
  };
  const tiles = getTileIndexes(originY, size.height).flatMap((y) =>
    getTileIndexes(originX, size.width).map((x) => ({
      url: tileUrlTemplate.replace("{z}/{x}/{y}", `${tileZoom}/${x}/${y}`),
      left: x * tileSize - originX,
      top: y * tileSize - originY,
    })),
  );

  return {
    tiles,
    tileSize,
    getFramePoint(position) {
      const { x, y } = projectPosition(position, zoom);
      return { x: x - originX, y: y - originY };
    },
  };
}
