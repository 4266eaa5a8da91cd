import { createCruise, type Motion, type Scenario } from "@/dev/scenarios/motion";
import type { Clock } from "@/lib/adapters";
import { getDestinationPoint } from "@/lib/geo/distance";
import { getPointAt, measureLine, type MeasuredLine } from "@/lib/geo/measured-line";
import type { LatLon } from "@/lib/geo/types";

export interface MotorcycleState extends Motion {
  position: LatLon;
  headingDeg: number;
}

export interface SimulatedMotorcycle {
  /** Plays a scenario from the current position: along the current road, or straight ahead. */
  play(scenario: Scenario): void;
  /** Rides `points` from the first one, and stops at the last. */
  rideRoad(points: LatLon[], speedKmh: number): void;
  /** Changes speed on the current road. 0 stops upright. */
  setSpeed(speedKmh: number): void;
  /** Jumps to a position and leaves the road. The scenario goes on. */
  moveTo(position: LatLon): void;
  moveBy(distanceM: number): void;
  getPosition(): LatLon;
  /** Moves to the state at `timeMs`. Calls must be in time order. */
  moveUntil(timeMs: number): MotorcycleState;
}

export function createSimulatedMotorcycle(clock: Clock, start: LatLon): SimulatedMotorcycle {
  let position = start;
  let headingDeg = 90;
  let road: { line: MeasuredLine; offsetM: number } | null = null;
  let scenario = createCruise(0);
  let scenarioStartMs = clock.now();
  let lastTimeMs = clock.now();

  function play(nextScenario: Scenario): void {
    scenario = nextScenario;
    scenarioStartMs = clock.now();
  }

  function moveTo(nextPosition: LatLon): void {
    position = nextPosition;
    road = null;
  }

  function travel(distanceM: number): void {
    if (!road) {
      position = getDestinationPoint(position, distanceM, headingDeg);
      return;
    }
    road.offsetM += distanceM;
    ({ headingDeg, ...position } = getPointAt(road.line, road.offsetM));
    if (road.offsetM >= road.line.lengthM) {
      road = null;
      if (scenario.durationS === Infinity) play(createCruise(0));
    }
  }

  return {
    play,
    moveTo,
    rideRoad(points, speedKmh) {
      road = { line: measureLine(points), offsetM: 0 };
      ({ headingDeg, ...position } = getPointAt(road.line, 0));
      play(createCruise(speedKmh));
    },
    setSpeed: (speedKmh) => play(createCruise(speedKmh)),
    moveBy: (distanceM) => moveTo(getDestinationPoint(position, distanceM, headingDeg)),
    getPosition: () => position,
    moveUntil(timeMs) {
      const motion = scenario.getMotion(Math.max(0, timeMs - scenarioStartMs) / 1000);
      if (motion.speedMps > 0) travel((motion.speedMps * (timeMs - lastTimeMs)) / 1000);
      lastTimeMs = timeMs;
      return { ...motion, position, headingDeg };
    },
  };
}
