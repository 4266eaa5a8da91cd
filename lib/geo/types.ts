export interface LatLon {
  lat: number;
  lon: number;
}

/** A satellite position. `speedMps` lives in memory only: never store, log or send a Fix whole. */
export interface Fix extends LatLon {
  /** On the ride clock (`Clock.now`). */
  timeMs: number;
  accuracyM: number;
  /** Null when the receiver reports none. */
  speedMps: number | null;
  /** Clockwise from north. Null when the receiver reports none. */
  headingDeg: number | null;
}
