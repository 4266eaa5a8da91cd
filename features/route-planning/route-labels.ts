import type { Route } from "@/lib/api/types";
import { getDistanceM } from "@/lib/geo/distance";
import { getPointAt, measureLine } from "@/lib/geo/measured-line";
import type { LatLon } from "@/lib/geo/types";

const SAMPLE_COUNT = 40;
/** Labels stay off the first and last fifth of a line, clear of its end markers. */
const END_SAMPLE_COUNT = 8;
/** A label needs more room from another label than from another line. */
const LABEL_DISTANCE_WEIGHT = 0.2;

/** What sets `route` apart from the other `routes`, or null when nothing does. */
export function getRouteTrait(route: Route, routes: Route[]): string | null {
  const others = routes.filter((other) => other !== route);
  if (others.length === 0) return null;
  if (others.every((other) => route.bend_score > other.bend_score)) return "Most bends";
  if (others.every((other) => route.duration_s < other.duration_s)) return "Fastest";
  if (others.every((other) => route.bend_score < other.bend_score)) return "Gentlest";
  if (others.every((other) => route.distance_m < other.distance_m)) return "Shortest";
  return null;
}

/** For each line, its point that is furthest from the other lines and their labels. */
export function getLabelPositions(lines: LatLon[][]): LatLon[] {
  const sampledLines = lines.map(sampleLine);
  const labelPositions: LatLon[] = [];

  for (const samples of sampledLines) {
    const otherSamples = sampledLines.filter((other) => other !== samples).flat();
    const candidates = samples.slice(END_SAMPLE_COUNT, -END_SAMPLE_COUNT);
    const clearancesM = candidates.map((candidate) =>
      Math.min(
        getNearestDistanceM(candidate, otherSamples),
        getNearestDistanceM(candidate, labelPositions) * LABEL_DISTANCE_WEIGHT,
      ),
    );
    labelPositions.push(candidates[clearancesM.indexOf(Math.max(...clearancesM))]!);
  }
  return labelPositions;
}

function sampleLine(points: LatLon[]): LatLon[] {
  const line = measureLine(points);
  return Array.from({ length: SAMPLE_COUNT + 1 }, (_, index) =>
    getPointAt(line, (line.lengthM * index) / SAMPLE_COUNT),
  );
}

function getNearestDistanceM(position: LatLon, others: LatLon[]): number {
  return Math.min(...others.map((other) => getDistanceM(position, other)));
}
