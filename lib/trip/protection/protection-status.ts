import type { ProtectionProblem, ProtectionStatus, TripState } from "../types";

export const MIN_SAMPLE_RATE_HZ = 40;
export const SAMPLE_TIMEOUT_MS = 3_000;
export const FIX_TIMEOUT_MS = 10_000;

export interface ProtectionInputs {
  permissions: TripState["permissions"];
  /** Null without a position. */
  isCovered: boolean | null;
  hasDataLink: boolean;
  hasSession: boolean;
  /** Time since the last fix, or since the wait for one began. Null when none is awaited. */
  fixAgeMs: number | null;
  /** Null outside a ride. The ages count from the ride's start until the first event. */
  ride: { hasFix: boolean; sampleAgeMs: number; sampleRateHz: number | null } | null;
}

function findLocationProblem({ permissions }: ProtectionInputs): ProtectionProblem | null {
  if (!permissions || permissions.location === "granted") return null;
  return permissions.location === "approximate" ? "location_approximate" : "location_denied";
}

function findMotionProblem({ permissions, ride }: ProtectionInputs): ProtectionProblem | null {
  if (permissions && permissions.motion !== "granted") return "motion_unavailable";
  if (!ride) return null;
  if (ride.sampleAgeMs > SAMPLE_TIMEOUT_MS) return "samples_stalled";
  const isSlow = ride.sampleRateHz !== null && ride.sampleRateHz < MIN_SAMPLE_RATE_HZ;
  return isSlow ? "samples_slow" : null;
}

export function getProtectionStatus(inputs: ProtectionInputs): ProtectionStatus {
  const { permissions, isCovered, fixAgeMs, ride } = inputs;
  const locationProblem = findLocationProblem(inputs);
  const isFixOverdue = fixAgeMs !== null && fixAgeMs > FIX_TIMEOUT_MS;
  const candidates: (ProtectionProblem | null)[] = [
    locationProblem,
    findMotionProblem(inputs),
    isFixOverdue && !locationProblem ? "no_gps" : null,
    ride && !inputs.hasSession ? "session_expired" : null,
    isCovered === false ? "outside_coverage" : null,
    inputs.hasDataLink ? null : "no_data_link",
  ];
  const problems = candidates.filter((problem) => problem !== null);

  const isMeasuring = ride !== null && (!ride.hasFix || ride.sampleRateHz === null);
  const isIncomplete = permissions === null || isCovered === null || isMeasuring;
  return { isChecking: isIncomplete && problems.length === 0, problems };
}
